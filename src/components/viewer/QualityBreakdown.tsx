import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { Text } from "~/components/ui/Text";
import { useUnitSystem } from "~/hooks/useSettings";
import type { ColorSettings } from "~/lib/database/records";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { getSignalColor } from "~/lib/heatmap/palettes";
import { SIGNAL_QUALITIES } from "~/lib/signal/signalQuality";
import { TYPICAL_DBM_BY_QUALITY } from "~/lib/signal/typicalDbm";
import { formatArea, formatPercent } from "~/lib/units/format";
import { useTheme } from "~/theme/ThemeProvider";

interface QualityBreakdownProps {
  statistics: MapStatistics;
  colorSettings: ColorSettings;
}

/** The surveyed area by quality, as one stacked bar and a row for each quality that occurs. */
export function QualityBreakdown({
  statistics,
  colorSettings,
}: QualityBreakdownProps): ReactElement {
  const { t } = useTranslation(["viewer", "common"]);
  const { colors } = useTheme();
  const unitSystem = useUnitSystem();
  const rows = [
    ...SIGNAL_QUALITIES.map((quality) => ({
      label: t(`common:quality.${quality}`),
      meaning: t(`common:qualityMeaning.${quality}`),
      areaM2: statistics.areaM2ByQuality[quality],
      color: getSignalColor(TYPICAL_DBM_BY_QUALITY[quality], colorSettings),
    })),
    {
      label: t("noSignal.label"),
      meaning: t("noSignal.meaning"),
      areaM2: statistics.noSignalAreaM2,
      color: colors.borderStrong,
    },
  ].filter(({ areaM2 }) => areaM2 > 0);

  return (
    <Card className="gap-2.5 p-4">
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {rows.map(({ label, areaM2, color }) => (
          <View key={label} style={{ flexGrow: areaM2, minWidth: 3, backgroundColor: color }} />
        ))}
      </View>
      {rows.map(({ label, meaning, areaM2, color }) => (
        <View key={label} accessible className="flex-row items-center gap-3">
          <View className="h-8 w-1.5 rounded-full" style={{ backgroundColor: color }} />
          <View className="flex-1">
            <Text variant="strong">{label}</Text>
            <Text variant="caption">{meaning}</Text>
          </View>
          <View className="items-end">
            <Text variant="control" className="font-display-bold text-[15px] leading-[20px]">
              {formatPercent(areaM2 / statistics.surveyedAreaM2)}
            </Text>
            <Text variant="caption">{formatArea(areaM2, unitSystem)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
