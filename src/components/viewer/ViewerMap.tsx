import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAP_PADDING, ViewportControls } from "~/components/map/ViewportControls";
import { MapProgress } from "~/components/map/MapProgress";
import { MapView } from "~/components/map/MapView";
import { PhotoSheet } from "~/components/map/PhotoSheet";
import { createRulerLine, Ruler } from "~/components/map/Ruler";
import { useHasStackedControls } from "~/components/map/useHasStackedControls";
import { useViewport } from "~/components/map/useViewport";
import { IconButton } from "~/components/ui/IconButton";
import type { LiveScanMap } from "~/hooks/map/useScanMap";
import { useUnitSystem } from "~/hooks/useSettings";
import type { Point } from "~/lib/geometry/types";
import type { WeakArea } from "~/lib/heatmap/mapStatistics";
import { getSummaryText } from "~/lib/heatmap/summaryText";
import { findNearest, inspectMap } from "~/lib/map/inspectMap";
import type { MapPhoto } from "~/lib/map/mapDescription";
import type { MapGeometry } from "~/lib/map/mapGeometry";
import type { Line } from "~/lib/viewport/dimensionLines";

import { ContinueSurveyButton } from "./ContinueSurveyButton";
import { SelectionPopover, type MapSelection } from "./SelectionPopover";
import { getWeakAreaViewBounds, WeakAreaOutline, WeakAreaPins } from "./WeakAreaOverlay";

/** In points. That of a reading is smaller, so that the spots between readings can be tapped too. */
const MARKER_TAP_RADIUS = 22;
const READING_TAP_RADIUS = 12;

const STACKED_CONTROLS_PADDING = { ...MAP_PADDING, right: 72, bottom: 10 };

interface ViewerMapProps {
  map: LiveScanMap;
  /** The weak area to zoom to and outline. */
  weakArea: WeakArea | null;
  onFilterChange: (apId: string | null) => void;
  /** Adds a button wherever the header is too narrow for its own. */
  onContinueSurvey?: () => void;
}

/** The map with what a tap opens on it, the ruler and the selected weak area. */
export function ViewerMap({
  map,
  weakArea,
  onFilterChange,
  onContinueSurvey,
}: ViewerMapProps): ReactElement {
  const { t } = useTranslation("viewer");
  const unitSystem = useUnitSystem();
  const { description, geometry, grid, statistics } = map;
  const isStacked = useHasStackedControls();
  const padding = isStacked ? STACKED_CONTROLS_PADDING : MAP_PADDING;
  const viewport = useViewport(description.bounds, { padding });
  const [rulerLine, setRulerLine] = useState<Line | null>(null);
  const [photo, setPhoto] = useState<MapPhoto | null>(null);

  // A selection ends when the filter or the content that it describes changes.
  const [lastTap, setLastTap] = useState<{
    geometry: MapGeometry;
    selection: MapSelection | null;
  }>();
  const selection = lastTap?.geometry === geometry ? lastTap.selection : null;

  const zoomToWeakArea = useEffectEvent((area: WeakArea) =>
    viewport.zoomToRect(getWeakAreaViewBounds(area)),
  );
  // Selecting a weak area resizes the panel and so the map, which is why this follows the size too.
  useEffect(() => {
    if (weakArea) zoomToWeakArea(weakArea);
  }, [weakArea, viewport.size]);

  const hasWeakArea = weakArea !== null;
  const fitMap = useEffectEvent(() => viewport.fit());
  useEffect(() => {
    if (!hasWeakArea) fitMap();
  }, [hasWeakArea]);

  function findSelection(point: Point): MapSelection | null {
    const { scale } = viewport.transform;
    const accessPoint = findNearest(description.accessPoints, point, MARKER_TAP_RADIUS / scale);
    if (accessPoint) return { kind: "accessPoint", position: accessPoint, accessPoint };
    return grid && inspectMap(grid, geometry, point, READING_TAP_RADIUS / scale);
  }

  function handleTap(point: Point): void {
    const tappedPhoto = findNearest(
      description.photos,
      point,
      MARKER_TAP_RADIUS / viewport.transform.scale,
    );
    setPhoto(tappedPhoto);
    setLastTap({ geometry, selection: tappedPhoto ? null : findSelection(point) });
  }

  return (
    <>
      <MapView
        description={description}
        viewport={viewport}
        summary={statistics ? getSummaryText(t, statistics, unitSystem) : undefined}
        onTap={handleTap}
        vectors={weakArea && <WeakAreaOutline viewport={viewport} weakArea={weakArea} />}
      >
        {weakArea && <WeakAreaPins viewport={viewport} weakArea={weakArea} />}
        {rulerLine && <Ruler viewport={viewport} line={rulerLine} onChange={setRulerLine} />}
        <MapProgress map={map} />
        <ViewportControls viewport={viewport} isStacked={isStacked}>
          {onContinueSurvey && (
            <ContinueSurveyButton
              mapWidth={viewport.limits.size.width}
              isStacked={isStacked}
              onPress={onContinueSurvey}
            />
          )}
          <IconButton
            icon="ruler"
            accessibilityLabel={t("ruler")}
            isSelected={rulerLine !== null}
            onPress={() => setRulerLine(rulerLine ? null : createRulerLine(viewport))}
          />
        </ViewportControls>
        {selection && (
          <SelectionPopover
            viewport={viewport}
            selection={selection}
            description={description}
            onFilterChange={onFilterChange}
            onClose={() => setLastTap(undefined)}
          />
        )}
      </MapView>
      <PhotoSheet photo={photo} onClose={() => setPhoto(null)} />
    </>
  );
}
