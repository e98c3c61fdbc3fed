import type { ScanContent } from "~/lib/database/records";
import { renderPassFailRaster } from "~/lib/heatmap/passFailRaster";
import { buildScanMap } from "~/lib/map/buildScanMap";
import { describeMap } from "~/lib/map/describeMap";
import { createHeatmapBuilder } from "~/lib/map/heatmapBuilder";
import type { MapDescription } from "~/lib/map/mapDescription";
import type { MapGeometry } from "~/lib/map/mapGeometry";
import { splitByStorey } from "~/lib/point-cloud/storeys";
import type { FileStorage } from "~/services/fileStorage";

import { hasModel } from "../exportOptions";
import { groupItems } from "../groupItems";
import { mapWithProgress, sliceProgress, type Progress } from "../progress";
import { buildReportModel } from "./buildReportModel";
import type { AccessPointMap, ReportMap, ReportScan } from "./reportData";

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
    const heatmap = await createHeatmapBuilder({
      isCompressed: true,
      signal: progress.signal,
    }).update(ownGeometry);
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
    isCompressed: true,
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
