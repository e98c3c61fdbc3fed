import type { ScanContent } from "~/lib/database/records";
import { getScanContent } from "~/lib/database/scanContent";
import { buildScanMap } from "~/lib/map/buildScanMap";
import { loadScanModel } from "~/lib/point-cloud/loadScanModel";
import { createPresetView } from "~/lib/point-cloud/modelView";
import { renderModelImage } from "~/lib/point-cloud/renderModelImage";
import { splitByStorey } from "~/lib/point-cloud/storeys";
import type { FileStorage } from "~/services/fileStorage";

import { DEFAULT_HEATMAP_OPACITY, DEFAULT_LAYERS } from "./createScan";
import type { StorageServices } from "./deleteScans";
import { combineFigures, getScanThumbnail, getSummaryKeys, storeScanSummary } from "./scanSummary";
import { toMapThumbnail, type ScanThumbnail } from "./scanThumbnail";

const MODEL_THUMBNAIL_SIZE = { width: 256, height: 176 };
const MODEL_THUMBNAIL_PIXEL_RATIO = 2;

async function renderModelThumbnail(
  fileStorage: FileStorage,
  content: ScanContent,
): Promise<ScanThumbnail> {
  const model = await loadScanModel(fileStorage, content);
  if (model.pointCount === 0) return { kind: "empty" };
  const view = createPresetView(model, "perspective", MODEL_THUMBNAIL_SIZE);
  const { imageUri } = await renderModelImage(
    model,
    view,
    MODEL_THUMBNAIL_SIZE,
    content.scan,
    MODEL_THUMBNAIL_PIXEL_RATIO,
  );
  return { kind: "image", imageUri };
}

/** A summary covers all readings, whatever filter and layers the viewer last showed. */
export async function updateScanSummary(
  { database, fileStorage }: StorageServices,
  scanId: string,
  targetDbm: number,
  signal?: AbortSignal,
): Promise<void> {
  const content = await getScanContent(database, scanId);
  if (content === null) return;
  const { scan } = content;
  const display = {
    filterApId: null,
    visibleLayers: DEFAULT_LAYERS[scan.mode],
    heatmapOpacity: DEFAULT_HEATMAP_OPACITY,
  };

  const storeyMaps = [];
  for (const storey of splitByStorey(content)) {
    storeyMaps.push(
      await buildScanMap(storey.content, { targetDbm, display, isCompressed: true, signal }),
    );
  }
  const [firstMap] = storeyMaps;
  const isFlatMap =
    firstMap !== undefined && (scan.mode === "floorplan" || scan.mode === "heatmap");

  const keys = getSummaryKeys(scan, targetDbm);
  const thumbnail = isFlatMap
    ? toMapThumbnail(firstMap.description)
    : ((await getScanThumbnail(database, scanId, keys.thumbnailKey)) ??
      (await renderModelThumbnail(fileStorage, content)));
  await storeScanSummary(database, scanId, keys, {
    ...combineFigures(storeyMaps.map(({ statistics }) => statistics)),
    thumbnail,
  });
}
