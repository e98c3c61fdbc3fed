import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "~/components/ui/Notice";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { Skeleton } from "~/components/ui/Skeleton";
import { StatRow, type Stat } from "~/components/ui/StatRow";
import { Text } from "~/components/ui/Text";
import type { LiveScanMap } from "~/hooks/map/useScanMap";
import { useUnitSystem } from "~/hooks/useSettings";
import type { Scan } from "~/lib/database/records";
import { getSummaryText } from "~/lib/heatmap/summaryText";
import { getTrailLength } from "~/lib/map/mapGeometry";
import { formatArea, formatLength, formatNumber } from "~/lib/units/format";

import { QualityBreakdown } from "./QualityBreakdown";
import { ScanActions } from "./ScanActions";
import { WeakAreaList } from "./WeakAreaList";

interface MapDetailsProps {
  scan: Scan;
  map: LiveScanMap;
  onWeakAreaSelect: (number: number) => void;
}

/** The verdict, the weak areas, the area by quality, and what can be done with the scan. */
export function MapDetails({ scan, map, onWeakAreaSelect }: MapDetailsProps): ReactElement {
  const { t } = useTranslation("viewer");
  const unitSystem = useUnitSystem();
  const { statistics, geometry, description } = map;
  const walkedLengthM = useMemo(() => getTrailLength(geometry.trailSegments), [geometry]);
  if (statistics === null) return <Skeleton className="h-60" />;

  const { readingCount, surveyedAreaM2 } = statistics;
  const sizeStats: Stat[] = [
    { value: formatNumber(readingCount), label: t("stats.readings", { count: readingCount }) },
    { value: formatArea(surveyedAreaM2, unitSystem), label: t("stats.surveyed") },
    ...(scan.mode === "floorplan"
      ? []
      : [{ value: formatLength(walkedLengthM, unitSystem), label: t("stats.walked") }]),
  ];

  return (
    <View className="gap-2.5">
      <View className="gap-1">
        <Text>{getSummaryText(t, statistics, unitSystem)}</Text>
        <Text variant="caption">{t("summary.unmeasured")}</Text>
      </View>
      {scan.wasOffWifi && <Notice tone="warning" icon="wifi-off" message={t("summary.offWifi")} />}
      {scan.isExample && <Notice icon="flask-outline" message={t("example.note")} />}

      <SectionHeader className="mt-2" icon="wifi-strength-1-alert" title={t("weakArea.heading")} />
      <WeakAreaList statistics={statistics} onSelect={onWeakAreaSelect} />

      <SectionHeader className="mt-2" icon="chart-bar-stacked" title={t("qualityHeading")} />
      <QualityBreakdown statistics={statistics} colorSettings={description.colorSettings} />

      <SectionHeader className="mt-2" icon="clipboard-text-outline" title={t("actions.heading")} />
      <StatRow stats={sizeStats} />
      <ScanActions scan={scan} plan={geometry.plan} />
    </View>
  );
}
