import type { ScanContent } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { buildScanMap } from "~/lib/map/buildScanMap";
import type { MapDescription } from "~/lib/map/mapDescription";
import { loadScanModel } from "~/lib/point-cloud/loadScanModel";
import {
  createPresetView,
  type CurrentModelView,
  type ModelView,
} from "~/lib/point-cloud/modelView";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import type { FileStorage } from "~/services/fileStorage";

import { hasModel, SUPERSAMPLED_PIXEL_COUNT } from "./exportOptions";

const DEFAULT_MODEL_SIZE: Size = { width: 800, height: 600 };

/** What the PNG image shows. Only the aspect ratio of `size` matters. */
export type ExportPicture = { size: Size } & (
  | { kind: "map"; description: MapDescription; statistics: MapStatistics }
  | { kind: "model"; model: ScanModel; view: ModelView }
);

interface PictureOptions {
  targetDbm: number;
  /** Defaults to the perspective view. */
  modelView?: CurrentModelView;
  signal?: AbortSignal;
}

export async function loadExportPicture(
  fileStorage: FileStorage,
  content: ScanContent,
  { targetDbm, modelView, signal }: PictureOptions,
): Promise<ExportPicture> {
  if (!hasModel(content.scan)) {
    const { description, statistics } = await buildScanMap(content, {
      targetDbm,
      supersampledPixelCount: SUPERSAMPLED_PIXEL_COUNT,
      signal,
    });
    return { kind: "map", size: description.bounds, description, statistics };
  }
  const model = await loadScanModel(fileStorage, content);
  const size = modelView?.size ?? DEFAULT_MODEL_SIZE;
  const view = modelView?.view ?? createPresetView(model, "perspective", size);
  return { kind: "model", size, model, view };
}
