import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatRow, type Stat } from "~/components/ui/StatRow";
import { useUnitSystem } from "~/hooks/useSettings";
import type { ScanListEntry } from "~/lib/scans/scanList";
import { combineFigures } from "~/lib/scans/scanSummary";
import { formatArea, formatNumber, formatPercent } from "~/lib/units/format";

export function ProjectStats({ entries }: { entries: readonly ScanListEntry[] }): ReactElement {
  const { t } = useTranslation("hub");
  const unitSystem = useUnitSystem();
  const readingCount = entries.reduce((total, entry) => total + entry.readingCount, 0);
  const knownFigures = entries.flatMap(({ figures }) => figures ?? []);
  const { coverage, surveyedAreaM2 } = combineFigures(knownFigures);

  const coverageStat: Stat =
    coverage === null || knownFigures.length < entries.length
      ? { value: "–", label: t("stats.covered") }
      : {
          value: formatPercent(coverage),
          label: t("stats.coveredArea", { area: formatArea(surveyedAreaM2, unitSystem) }),
          tone: "primary",
          keepsLetterCase: true,
        };
  return (
    <StatRow
      stats={[
        { value: formatNumber(entries.length), label: t("stats.scans", { count: entries.length }) },
        { value: formatNumber(readingCount), label: t("stats.readings", { count: readingCount }) },
        coverageStat,
      ]}
    />
  );
}
