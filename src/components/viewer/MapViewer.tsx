import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportSheet } from "~/components/export/ExportSheet";
import { AccessPointFilter } from "~/components/map/AccessPointFilter";
import { useScanDisplay } from "~/hooks/map/useScanDisplay";
import { useScanMap } from "~/hooks/map/useScanMap";
import { useSettings } from "~/hooks/useSettings";
import { LAYER_IDS, type LayerId, type ScanContent } from "~/lib/database/records";

import { CoverageHeadline } from "./CoverageHeadline";
import { CoverageStats } from "./CoverageStats";
import { DisplayControls } from "./DisplayControls";
import { MapDetails } from "./MapDetails";
import { getMapProblem, MapProblemNotice } from "./MapProblemNotice";
import { ViewerLayout } from "./ViewerLayout";
import { ViewerMap } from "./ViewerMap";
import { WeakAreaCard } from "./WeakAreaCard";

interface MapViewerProps {
  content: ScanContent;
  isEmbedded: boolean;
}

function listAvailableLayers({ floorPlan, photos }: ScanContent): LayerId[] {
  return LAYER_IDS.filter(
    (id) => (id !== "plan" || floorPlan !== null) && (id !== "photos" || photos.length > 0),
  );
}

/** The viewer of a floor plan or a walked heatmap. */
export function MapViewer({ content, isEmbedded }: MapViewerProps): ReactElement {
  const { t } = useTranslation("viewer");
  const { scan, accessPoints, readings } = content;
  const { targetDbm } = useSettings();
  const controls = useScanDisplay(scan);
  const map = useScanMap(content, { targetDbm, display: controls.display });
  const [isExpanded, setIsExpanded] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [weakAreaNumber, setWeakAreaNumber] = useState<number | null>(null);

  const { statistics } = map;
  const weakAreas = statistics?.weakAreas ?? [];
  const weakArea = weakAreas.find(({ number }) => number === weakAreaNumber) ?? null;
  const problem = getMapProblem(map);
  const isBlank =
    problem !== null && content.floorPlan === null && content.trailPoints.length === 0;
  const canContinue =
    scan.mode === "floorplan" && scan.state === "saved" && problem !== "noReadings";
  const continueSurvey = (): void => router.push(`/scan/${scan.id}/survey`);

  function changeFilter(filterApId: string | null): void {
    setWeakAreaNumber(null);
    controls.saveDisplay({ filterApId });
  }

  const replacement = problem ? (
    <MapProblemNotice
      problem={problem}
      scan={scan}
      map={map}
      onFilterChange={changeFilter}
      isFullScreen={isBlank}
    />
  ) : (
    weakArea && (
      <WeakAreaCard
        weakArea={weakArea}
        totalCount={weakAreas.length}
        onSelect={setWeakAreaNumber}
      />
    )
  );

  const panel = {
    isExpanded,
    onExpandedChange: setIsExpanded,
    replacement,
    headline: <CoverageHeadline statistics={statistics} />,
    summary: <CoverageStats statistics={statistics} />,
    controls: (
      <DisplayControls controls={controls} layerIds={listAvailableLayers(content)} hasOpacity />
    ),
    details: !problem && <MapDetails scan={scan} map={map} onWeakAreaSelect={setWeakAreaNumber} />,
  };

  return (
    <ViewerLayout
      scan={scan}
      isEmbedded={isEmbedded}
      onExport={() => setIsExportOpen(true)}
      secondaryAction={
        canContinue ? { label: t("actions.continueSurvey"), onPress: continueSurvey } : undefined
      }
      panel={isBlank ? null : panel}
    >
      {accessPoints.length > 0 && (
        <AccessPointFilter
          accessPoints={accessPoints}
          readings={readings}
          selectedId={map.geometry.filter?.id ?? null}
          onChange={changeFilter}
        />
      )}
      {isBlank ? (
        replacement
      ) : (
        <ViewerMap
          map={map}
          weakArea={weakArea}
          onFilterChange={changeFilter}
          onContinueSurvey={canContinue ? continueSurvey : undefined}
        />
      )}
      <ExportSheet scanId={scan.id} isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </ViewerLayout>
  );
}
