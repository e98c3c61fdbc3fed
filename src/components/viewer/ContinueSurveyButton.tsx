import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MIN_WIDTH_WITH_ZOOM_BUTTONS } from "~/components/map/ViewportControls";
import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";

import { MIN_WIDTH_WITH_SECONDARY_ACTION } from "./ViewerHeader";

const ICON = "map-marker-plus-outline";
const MIN_WIDTH_WITH_LABEL = 370;

interface ContinueSurveyButtonProps {
  mapWidth: number;
  isStacked: boolean;
  onPress: () => void;
}

/** A child of `ViewportControls`. It renders nothing where the header has room for the same action. */
export function ContinueSurveyButton({
  mapWidth,
  isStacked,
  onPress,
}: ContinueSurveyButtonProps): ReactElement | null {
  const { t } = useTranslation(["viewer", "common"]);
  if (mapWidth >= MIN_WIDTH_WITH_SECONDARY_ACTION) return null;

  const props = { icon: ICON, accessibilityLabel: t("actions.continueSurvey"), onPress } as const;
  const hasLabel =
    !isStacked && mapWidth >= MIN_WIDTH_WITH_LABEL && mapWidth < MIN_WIDTH_WITH_ZOOM_BUTTONS;
  if (!hasLabel) return <IconButton {...props} />;
  return <Button {...props} size="compact" variant="secondary" label={t("common:continue")} />;
}
