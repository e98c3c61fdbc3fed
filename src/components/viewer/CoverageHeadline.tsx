import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Skeleton } from "~/components/ui/Skeleton";
import { Text } from "~/components/ui/Text";
import { useUnitSystem } from "~/hooks/useSettings";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { getCoverageGrade, type CoverageGrade } from "~/lib/heatmap/summaryText";
import { formatArea, formatPercent } from "~/lib/units/format";
import type { ColorName } from "~/theme/colors";

const GRADE_ICONS: Record<CoverageGrade, { name: IconName; color: ColorName }> = {
  good: { name: "wifi-check", color: "success" },
  partial: { name: "wifi-strength-2-alert", color: "warning" },
  poor: { name: "wifi-strength-1-alert", color: "danger" },
};

/** The verdict in two words, with the area that it covers. Null statistics are loading. */
export function CoverageHeadline({
  statistics,
}: {
  statistics: MapStatistics | null;
}): ReactElement {
  const { t } = useTranslation("viewer");
  const unitSystem = useUnitSystem();
  if (statistics === null) return <Skeleton className="h-9 w-44 rounded-sm" />;
  const { coverage, surveyedAreaM2 } = statistics;
  if (coverage === null) return <Text variant="strong">{t("headline.empty")}</Text>;

  const grade = getCoverageGrade(coverage);
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Icon size={26} {...GRADE_ICONS[grade]} />
      <View className="flex-1">
        <Text variant="strong">{t(`summary.verdict.${grade}`)}</Text>
        <Text variant="caption" className="text-[12px] leading-[17px]">
          {t("headline.detail", {
            percent: formatPercent(coverage),
            area: formatArea(surveyedAreaM2, unitSystem),
          })}
        </Text>
      </View>
    </View>
  );
}
