import type { ScanContent } from "~/lib/database/records";
import { renderPassFailRaster } from "~/lib/heatmap/passFailRaster";
import { buildScanMap } from "~/lib/map/buildScanMap";
import { describeMap } from "~/lib/map/describeMap";
import { createHeatmapBuilder } from "~/lib/map/heatmapBuilder";
import type { MapGeometry } from "~/lib/map/mapGeometry";
import { loadScanModel } from "~/lib/point-cloud/loadScanModel";
import { createPresetView } from "~/lib/point-cloud/modelView";
import { renderModelImage } from "~/lib/point-cloud/renderModelImage";
import { splitByStorey } from "~/lib/point-cloud/storeys";
import type { FileStorage } from "~/services/fileStorage";

import { hasModel } from "../exportOptions";
import { groupItems } from "../groupItems";
import { mapWithProgress, sliceProgress, type Progress } from "../progress";
import { getBodySize } from "./paper";
import type { AccessPointMap, ReportMap, ReportModel, ReportScan } from "./reportData";

/** Both views and their legend share one page of either paper. */
const MODEL_FIGURE_SIZE = { width: getBodySize("a4").width, height: 350 };
const MODEL_PIXEL_RATIO = 2;

function buildAccessPointMaps(
  { scan, accessPoints }: ScanContent,
  geometry: MapGeometry,
  progress: Progress,
): Promise<AccessPointMap[]> {
  const readingsByApId = groupItems(geometry.readings, ({ apId }) => apId);
  const usedAccessPoints = accessPoints.filter(({ id }) => readingsByApId.has(id));
  return mapWithProgress(usedAccessPoints, progress, async (accessPoint) => {
    const ownGeometry = {
      ...geometry,
      accessPoints: [accessPoint],
      readings: readingsByApId.get(accessPoint.id) ?? [],
      noSignalMarkers: [],
    };
    const heatmap = await createHeatmapBuilder({ signal: progress.signal }).update(ownGeometry);
    const description = describeMap(ownGeometry, heatmap, {
      ...scan,
      visibleLayers: [...scan.visibleLayers, "heatmap", "readings"],
    });
    return { accessPoint, description };
  });
}

async function buildReportMap(
  content: ScanContent,
  targetDbm: number,
  progress: Progress,
): Promise<Omit<ReportMap, "storeyNumber">> {
  const { signal } = progress;
  const { geometry, grid, description, statistics } = await buildScanMap(content, {
    targetDbm,
    signal,
  });
  await progress.report(0.35);
  const { clipBounds } = geometry;
  const passFailRaster = await renderPassFailRaster(grid, { clipBounds, targetDbm, signal });
  // With a filter, the one small map would repeat the heatmap.
  const accessPointMaps = geometry.filter
    ? []
    : await buildAccessPointMaps(content, geometry, sliceProgress(progress, 0.55, 1));
  return { content, description, statistics, passFailRaster, accessPointMaps };
}

async function buildReportModel(
  fileStorage: FileStorage,
  content: ScanContent,
  progress: Progress,
): Promise<ReportModel | null> {
  const model = await loadScanModel(fileStorage, content);
  if (model.pointCount === 0) return null;
  const size = MODEL_FIGURE_SIZE;
  const figures = await mapWithProgress(["perspective", "top"] as const, progress, (viewName) => {
    const view = createPresetView(model, viewName, size);
    return {
      viewName,
      size,
      ...renderModelImage(model, view, size, content.scan, MODEL_PIXEL_RATIO),
    };
  });
  return { box: model.box, isDamaged: model.damagedFileCount > 0, figures };
}

export async function buildReportScan(
  fileStorage: FileStorage,
  content: ScanContent,
  targetDbm: number,
  progress: Progress,
): Promise<ReportScan> {
  const mapsEnd = hasModel(content.scan) ? 0.4 : 1;
  const storeys = splitByStorey(content);
  const maps = await mapWithProgress(
    storeys,
    sliceProgress(progress, 0, mapsEnd),
    async ({ storey, content: storeyContent }, storeyProgress) => ({
      ...(await buildReportMap(storeyContent, targetDbm, storeyProgress)),
      storeyNumber: storeys.length > 1 ? storey.number : null,
    }),
  );
  const model = hasModel(content.scan)
    ? await buildReportModel(fileStorage, content, sliceProgress(progress, mapsEnd, 1))
    : null;
  return { content, maps, model };
}
