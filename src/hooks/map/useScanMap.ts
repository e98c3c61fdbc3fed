import { useMemo } from "react";

import type { ScanContent, ScanDisplay } from "~/lib/database/records";
import type { HeatmapGrid } from "~/lib/heatmap/heatmapGrid";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { describeMap } from "~/lib/map/describeMap";
import type { MapDescription } from "~/lib/map/mapDescription";
import { getMapGeometry, type MapGeometry } from "~/lib/map/mapGeometry";

import { useHeatmap } from "./useHeatmap";

interface UseScanMapOptions {
  /** Statistics are computed only with a target, and at most every few seconds. */
  targetDbm?: number;
  /** Replaces display choices that are saved with the scan. Keep `visibleLayers` stable. */
  display?: Partial<ScanDisplay>;
}

export interface LiveScanMap {
  geometry: MapGeometry;
  /** Available at once. Its raster follows when the grid has been computed. */
  description: MapDescription;
  /** Null until it has been computed. */
  grid: HeatmapGrid | null;
  /** From 0 to 1, while `grid` is computed. */
  progress: number;
  statistics: MapStatistics | null;
  /** Null, a MapTooLargeError or an unexpected error. */
  error: unknown;
  retry: () => void;
}

/** A change to a few readings updates only their cells, and a change of colors only the palette. */
export function useScanMap(content: ScanContent, options: UseScanMapOptions = {}): LiveScanMap {
  const { scan, floorPlan, accessPoints, readings, noSignalMarkers, trailPoints, photos } = content;
  const display = { ...scan, ...options.display };
  const { filterApId, visibleLayers, heatmapOpacity } = display;
  const { paletteId, customHue, colorMin, colorMax, invert } = display;

  const geometry = useMemo(() => {
    const records = { floorPlan, accessPoints, readings, noSignalMarkers, trailPoints, photos };
    return getMapGeometry(records, scan.mode, filterApId);
  }, [
    floorPlan,
    accessPoints,
    readings,
    noSignalMarkers,
    trailPoints,
    photos,
    scan.mode,
    filterApId,
  ]);

  const resetKey = `${scan.id}/${geometry.filter?.id}`;
  const { heatmap, ...status } = useHeatmap(geometry, resetKey, options.targetDbm);

  const description = useMemo(() => {
    const colorSettings = { paletteId, customHue, colorMin, colorMax, invert };
    return describeMap(geometry, heatmap, { ...colorSettings, visibleLayers, heatmapOpacity });
  }, [
    geometry,
    heatmap,
    paletteId,
    customHue,
    colorMin,
    colorMax,
    invert,
    visibleLayers,
    heatmapOpacity,
  ]);

  return { geometry, description, grid: heatmap?.grid ?? null, ...status };
}
