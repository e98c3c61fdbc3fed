import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "~/components/ui/Icon";
import { Notice } from "~/components/ui/Notice";
import type { TrackingHint } from "~/lib/ar/trackingHint";

const HINT_ICONS: Record<TrackingHint, IconName> = {
  initializing: "cellphone-screenshot",
  excessiveMotion: "speedometer-slow",
  insufficientFeatures: "image-filter-center-focus-weak",
  insufficientLight: "lightbulb-on-outline",
  relocalizing: "map-marker-question-outline",
  cameraUnavailable: "camera-off-outline",
  swinging: "vibrate",
  walkingTooFast: "run-fast",
  pointingDown: "arrow-up-thin-circle-outline",
  pointingUp: "arrow-down-thin-circle-outline",
};

export function TrackingHintBanner({ hint }: { hint: TrackingHint | null }): ReactElement | null {
  const { t } = useTranslation("quickScan");
  if (hint === null) return null;
  return (
    <Notice
      tone={hint === "initializing" ? "primary" : "warning"}
      icon={HINT_ICONS[hint]}
      title={t(`hint.${hint}.title`)}
      message={t(`hint.${hint}.message`)}
    />
  );
}
