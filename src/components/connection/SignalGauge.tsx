import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QualityBadge } from "~/components/ui/QualityBadge";
import { Text } from "~/components/ui/Text";
import { TickGauge } from "~/components/ui/TickGauge";
import { useFreshSample } from "~/hooks/signal/feed";
import { useSettings } from "~/hooks/useSettings";
import { getColorFraction, getSignalColor } from "~/lib/heatmap/palettes";
import { DEFAULT_COLOR_SETTINGS } from "~/lib/settings/settings";
import { getSignalQuality } from "~/lib/signal/signalQuality";
import { formatDbm, formatNumber } from "~/lib/units/format";

const { colorMin: MIN_DBM, colorMax: MAX_DBM } = DEFAULT_COLOR_SETTINGS;

/** The live dBm on a fixed scale, in the colors that the user has chosen for maps. */
export function SignalGauge(): ReactElement {
  const { t } = useTranslation(["connection", "common"]);
  const { defaultColorSettings } = useSettings();
  const isFocused = useIsFocused();
  const dbm = useFreshSample({ isPaused: !isFocused })?.rssi;
  const hasDbm = dbm !== undefined;
  const meaning = hasDbm ? t(`common:qualityMeaning.${getSignalQuality(dbm)}`) : t("noReading");

  return (
    <TickGauge
      accessibilityLabel={hasDbm ? t("gaugeLabel", { dbm: formatDbm(dbm), meaning }) : meaning}
      fraction={hasDbm ? getColorFraction(dbm, DEFAULT_COLOR_SETTINGS) : null}
      getTickColor={(fraction) =>
        getSignalColor(MIN_DBM + fraction * (MAX_DBM - MIN_DBM), defaultColorSettings)
      }
      value={hasDbm ? formatNumber(dbm) : null}
      unit="dBm"
      minLabel={formatNumber(MIN_DBM)}
      maxLabel={formatNumber(MAX_DBM)}
    >
      {hasDbm && <QualityBadge dbm={dbm} />}
      <Text
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        className="text-center"
      >
        {meaning}
      </Text>
    </TickGauge>
  );
}
