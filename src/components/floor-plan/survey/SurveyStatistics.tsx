import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatRow, type Stat } from "~/components/ui/StatRow";
import { Text } from "~/components/ui/Text";
import { useUnitSystem } from "~/hooks/useSettings";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { formatArea, formatDbm, formatPercent } from "~/lib/units/format";

const MISSING_VALUE = "–";

interface SurveyStatisticsProps {
  statistics: MapStatistics | null;
  isRoomy: boolean;
}

export function SurveyStatistics({ statistics, isRoomy }: SurveyStatisticsProps): ReactElement {
  const { t } = useTranslation("survey");
  const unitSystem = useUnitSystem();
  const { coverage = null, medianDbm = null, surveyedAreaM2 = 0 } = statistics ?? {};
  const stats: Stat[] = [
    {
      label: t("statistics.covered"),
      value: coverage === null ? MISSING_VALUE : formatPercent(coverage),
    },
    { label: t("statistics.area"), value: formatArea(surveyedAreaM2, unitSystem) },
    {
      label: t("statistics.median"),
      value: medianDbm === null ? MISSING_VALUE : formatDbm(medianDbm),
    },
  ];
  if (isRoomy) return <StatRow stats={stats} />;

  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 border-t border-border pt-2">
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className="flex-row items-baseline gap-1"
        >
          <Text variant="label" className="normal-case tracking-[0.3px]">
            {label}
          </Text>
          <Text variant="control" className="tracking-normal">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
