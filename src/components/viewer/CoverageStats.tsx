import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Skeleton } from "~/components/ui/Skeleton";
import { StatRow } from "~/components/ui/StatRow";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { formatDbm, formatNumber, formatPercent } from "~/lib/units/format";

const NO_VALUE = "–";

/** Null statistics are loading. */
export function CoverageStats({ statistics }: { statistics: MapStatistics | null }): ReactElement {
  const { t } = useTranslation("viewer");
  if (statistics === null) return <Skeleton className="h-[71px]" />;
  const { coverage, targetDbm, medianDbm, weakAreas } = statistics;

  return (
    <StatRow
      stats={[
        {
          value: coverage === null ? NO_VALUE : formatPercent(coverage),
          label: `≥ ${formatDbm(targetDbm)}`,
          tone: "primary",
          keepsLetterCase: true,
        },
        {
          value: medianDbm === null ? NO_VALUE : formatNumber(medianDbm),
          label: t("stats.median"),
        },
        {
          value: coverage === null ? NO_VALUE : formatNumber(weakAreas.length),
          label: t("stats.weakAreas", { count: weakAreas.length }),
          tone: weakAreas.length > 0 ? "danger" : undefined,
        },
      ]}
    />
  );
}
