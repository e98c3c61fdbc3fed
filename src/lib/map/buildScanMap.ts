import type { ScanContent, ScanDisplay } from "~/lib/database/records";
import { computeMapStatistics } from "~/lib/heatmap/computeMapStatistics";
import type { HeatmapGrid } from "~/lib/heatmap/heatmapGrid";
import type { DocumentOptions } from "~/lib/heatmap/heatmapImage";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";

import { describeMap } from "./describeMap";
import { createHeatmapBuilder } from "./heatmapBuilder";
import type { MapDescription } from "./mapDescription";
import { getMapGeometry, type MapGeometry } from "./mapGeometry";

interface ScanMapOptions extends DocumentOptions {
  targetDbm: number;
  /** Replaces display choices that are saved with the scan. */
  display?: Partial<ScanDisplay>;
  signal?: AbortSignal;
}

export interface ScanMap {
  geometry: MapGeometry;
  grid: HeatmapGrid;
  description: MapDescription;
  statistics: MapStatistics;
}

/** Computes in slices. Rejects with MapTooLargeError past the area limit, or once aborted. */
export async function buildScanMap(
  content: ScanContent,
  { targetDbm, display: displayOverrides, signal, ...documentOptions }: ScanMapOptions,
): Promise<ScanMap> {
  const display = { ...content.scan, ...displayOverrides };
  const geometry = getMapGeometry(content, content.scan.mode, display.filterApId);
  const heatmap = await createHeatmapBuilder({ ...documentOptions, signal }).update(geometry);
  return {
    geometry,
    grid: heatmap.grid,
    description: describeMap(geometry, heatmap, display),
    statistics: await computeMapStatistics(heatmap.grid, { ...geometry, targetDbm, signal }),
  };
}
