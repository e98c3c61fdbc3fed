export type ColorScheme = "light" | "dark";

const DARK_COLORS = {
  background: "#090F14",
  surface: "#121B22",
  surfaceRaised: "#1B262F",
  surfacePressed: "#26333E",
  border: "#33434F",
  borderStrong: "#5A7080",
  shadow: "#04080B",
  text: "#F2F6F8",
  textSecondary: "#A9B8C2",
  textTertiary: "#8A9BA7",
  primary: "#2CCBF0",
  primaryStrong: "#7BE3FA",
  primaryDark: "#1595B8",
  onPrimary: "#03202A",
  success: "#4ADE80",
  warning: "#FBBF24",
  danger: "#F97A7E",
  pro: "#F7C14B",
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorName = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  background: "#EFF4F7",
  surface: "#FFFFFF",
  surfaceRaised: "#F4F7F9",
  surfacePressed: "#E3EAEF",
  border: "#CDD8DF",
  borderStrong: "#7C8F9C",
  shadow: "#B5C3CC",
  text: "#0E1B24",
  textSecondary: "#41545F",
  textTertiary: "#566975",
  primary: "#086B8A",
  primaryStrong: "#05566F",
  primaryDark: "#064F66",
  onPrimary: "#F3FBFD",
  success: "#146C37",
  warning: "#8A5A06",
  danger: "#B4232A",
  pro: "#8A5A06",
};

/** Each text color reaches a contrast of 4.5:1 on each surface of its scheme. */
export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
