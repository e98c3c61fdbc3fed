import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/Badge";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import { TickGauge } from "~/components/ui/TickGauge";
import type { SpeedTestState } from "~/hooks/speed-test/useSpeedTest";
import {
  formatMbps,
  GAUGE_MAX_MBPS,
  getGaugeFraction,
  getSpeedRating,
} from "~/lib/speed-test/speedFigures";
import { formatNumber } from "~/lib/units/format";
import { useTheme } from "~/theme/ThemeProvider";

/** The live rate during a test, and the download rate after it. */
function getShownMbps(state: SpeedTestState): number | undefined {
  if (state.status === "running") return state.progress.upMbps ?? state.progress.downMbps;
  return state.status === "done" ? state.measurement.downMbps : undefined;
}

export function SpeedGauge({ state }: { state: SpeedTestState }): ReactElement {
  const { t } = useTranslation("speedTest");
  const { colors } = useTheme();
  const mbps = getShownMbps(state);
  const value = mbps === undefined ? null : formatMbps(mbps);
  const phase = state.status === "running" ? state.progress.phase : "download";
  const isUpload = phase === "upload";
  const caption =
    state.status === "done"
      ? t(`rating.${getSpeedRating(state.measurement.downMbps)}`)
      : t(`caption.${state.status}`);

  return (
    <TickGauge
      accessibilityLabel={
        value === null ? caption : t("gaugeLabel", { phase: t(`phase.${phase}`), value, caption })
      }
      fraction={mbps === undefined ? null : getGaugeFraction(mbps)}
      getTickColor={() => (isUpload ? colors.success : colors.primary)}
      value={value}
      unit="Mbps"
      minLabel={formatNumber(0)}
      maxLabel={formatNumber(GAUGE_MAX_MBPS)}
    >
      {(state.status === "running" || state.status === "done") && (
        <Badge label={t(`phase.${phase}`)} tone={isUpload ? "success" : "primary"} />
      )}
      {state.status === "running" ? (
        <View className="h-[19px] w-28 justify-center">
          <ProgressBar accessibilityLabel={t("progress")} progress={state.progress.fraction} />
        </View>
      ) : (
        <Text
          variant="caption"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          className="text-center"
        >
          {caption}
        </Text>
      )}
    </TickGauge>
  );
}
