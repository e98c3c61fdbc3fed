import { COLORS } from "~/theme/colors";

/** A plan lies on white under both color schemes, so what is drawn on it ignores the theme. */
export const MAP_COLORS = {
  paper: COLORS.light.surface,
  ink: COLORS.light.text,
  accent: COLORS.light.primary,
  highlight: COLORS.dark.primary,
  danger: COLORS.light.danger,
};
