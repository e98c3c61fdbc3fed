import { router } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/ui/Card";
import { ListRow } from "~/components/ui/ListRow";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { StatRow } from "~/components/ui/StatRow";
import { Text } from "~/components/ui/Text";
import { CoverageStats } from "~/components/viewer/CoverageStats";
import { useUnitSystem } from "~/hooks/useSettings";
import type { ScanContent } from "~/lib/database/records";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { getSummaryNotes, getSummaryText } from "~/lib/heatmap/summaryText";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import { formatLength } from "~/lib/units/format";

interface ModelDetailsProps {
  content: ScanContent;
  model: ScanModel;
  /** Lowest storey first. */
  storeyStatistics: readonly MapStatistics[];
}

export function ModelDetails({
  content,
  model,
  storeyStatistics,
}: ModelDetailsProps): ReactElement {
  const { t } = useTranslation("cloud");
  const { t: translateViewer } = useTranslation("viewer");
  const unitSystem = useUnitSystem();
  const { scan, floorPlan } = content;
  const { box, surface } = model;
  const planAction = floorPlan ? "alignPlan" : "attachPlan";

  return (
    <>
      {storeyStatistics.map((statistics, index) => (
        <Fragment key={index}>
          {storeyStatistics.length > 1 && (
            <>
              <SectionHeader title={t("storey.name", { number: index + 1 })} />
              <CoverageStats statistics={statistics} />
            </>
          )}
          <Text variant="caption">{getSummaryText(translateViewer, statistics, unitSystem)}</Text>
        </Fragment>
      ))}
      <Text variant="caption" className="text-tertiary">
        {getSummaryNotes(translateViewer, scan).join(" ")}
      </Text>
      <SectionHeader title={t("stats.dimensions")} />
      <StatRow
        stats={[
          { value: formatLength(box.length, unitSystem), label: t("stats.length") },
          { value: formatLength(box.width, unitSystem), label: t("stats.width") },
          {
            value: formatLength(box.height, unitSystem),
            label: t(surface ? "stats.rise" : "stats.height"),
          },
        ]}
      />
      {surface && (
        <Text variant="caption">
          {t("stats.contours", { interval: formatLength(surface.contourIntervalM, unitSystem) })}
        </Text>
      )}
      <Card>
        <ListRow
          icon="floor-plan"
          title={translateViewer(`actions.${planAction}`)}
          description={translateViewer(`actions.${planAction}Hint`)}
          onPress={() => router.push(`/scan/${scan.id}/align`)}
        />
      </Card>
    </>
  );
}
