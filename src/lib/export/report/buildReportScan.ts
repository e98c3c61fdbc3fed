import type { Scan, ScanContent, ScanDisplay } from "~/lib/database/records";
import { renderPassFailRaster } from "~/lib/heatmap/passFailRaster";
import { buildScanMap, type ScanMap } from "~/lib/map/buildScanMap";
import { describeMap } from "~/lib/map/describeMap";
import { createHeatmapBuilder } from "~/lib/map/heatmapBuilder";
import type { MapDescription } from "~/lib/map/mapDescription";
import { splitByStorey } from "~/lib/point-cloud/storeys";
import type { FileStorage } from "~/services/fileStorage";

import { hasModel, SUPERSAMPLED_PIXEL_COUNT } from "../exportOptions";
import { groupItems } from "../groupItems";
import { mapWithProgress, sliceProgress, type Progress } from "../progress";
import { buildReportModel } from "./buildReportModel";
import type { AccessPointMap, ReportMap, ReportScan } from "./reportData";

/**
 * Interpolating once more per access point would double the time of a survey beyond these limits.
 * Its small maps show the readings themselves, which at that scale cover the same ground.
 */
const MAX_INTERPOLATED = { surveyedAreaM2: 1000, readingCount: 1500 };

function buildAccessPointMaps(
  { scan, accessPoints }: ScanContent,
  { geometry, statistics }: ScanMap,
  progress: Progress,
): Promise<AccessPointMap[]> {
  const isInterpolated =
    statistics.surveyedAreaM2 <= MAX_INTERPOLATED.surveyedAreaM2 &&
    statistics.readingCount <= MAX_INTERPOLATED.readingCount;
  const readingsByApId = groupItems(geometry.readings, ({ apId }) => apId);
  const usedAccessPoints = accessPoints.filter(({ id }) => readingsByApId.has(id));
  return mapWithProgress(usedAccessPoints, progress, async (accessPoint) => {
    const readings = readingsByApId.get(accessPoint.id) ?? [];
    const ownGeometry = { ...geometry, accessPoints: [accessPoint], readings, noSignalMarkers: [] };
    const heatmap = isInterpolated
      ? await createHeatmapBuilder({ isCompressed: true, signal: progress.signal }).update(
          ownGeometry,
        )
      : null;
    const visibleLayers = [...scan.visibleLayers, "heatmap" as const];
    const description = describeMap(ownGeometry, heatmap, { ...scan, visibleLayers });
    return { accessPoint, readings, description };
  });
}

/** The 2D map of a 3D scan needs its trail for orientation. Dimensions belong to the 3D views. */
function getMapDisplay(scan: Scan): Partial<ScanDisplay> {
  if (!hasModel(scan)) return {};
  return { visibleLayers: [...scan.visibleLayers.filter((id) => id !== "dimensions"), "trail"] };
}

async function buildReportMap(
  content: ScanContent,
  targetDbm: number,
  progress: Progress,
): Promise<Omit<ReportMap, "storeyNumber">> {
  const options = {
    targetDbm,
    isCompressed: true,
    supersampledPixelCount: SUPERSAMPLED_PIXEL_COUNT,
    signal: progress.signal,
  };
  const scanMap = await buildScanMap(content, { ...options, display: getMapDisplay(content.scan) });
  const { geometry, grid, description, statistics } = scanMap;
  await progress.report(0.5);
  const passFailRaster = await renderPassFailRaster(grid, {
    ...options,
    clipBounds: geometry.clipBounds,
  });
  // With a filter, the one small map would repeat the heatmap.
  const accessPointMaps = geometry.filter
    ? []
    : await buildAccessPointMaps(content, scanMap, sliceProgress(progress, 0.7, 1));
  return { content, description, statistics, passFailRaster, accessPointMaps };
}

/** Numbers a storey's photos as the viewer does, through the whole scan. */
function renumberPhotos(description: MapDescription, content: ScanContent): MapDescription {
  const photos = description.photos.map((photo) => ({
    ...photo,
    number: content.photos.findIndex(({ id }) => id === photo.id) + 1,
  }));
  return { ...description, photos };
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
    async ({ storey, content: storeyContent }, storeyProgress) => {
      const map = await buildReportMap(storeyContent, targetDbm, storeyProgress);
      return {
        ...map,
        description: renumberPhotos(map.description, content),
        storeyNumber: storeys.length > 1 ? storey.number : null,
      };
    },
  );
  const model = hasModel(content.scan)
    ? await buildReportModel(fileStorage, content, sliceProgress(progress, mapsEnd, 1))
    : null;
  return { content, maps, model };
}
