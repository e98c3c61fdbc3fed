import type { ScanContent } from "~/lib/database/records";
import { loadScanModel } from "~/lib/point-cloud/loadScanModel";
import { createPresetView } from "~/lib/point-cloud/modelView";
import { createProjector } from "~/lib/point-cloud/orbitCamera";
import { projectTrail } from "~/lib/point-cloud/projectTrail";
import { renderModelImage } from "~/lib/point-cloud/renderModelImage";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import type { FileStorage } from "~/services/fileStorage";

import { mapWithProgress, type Progress } from "../progress";
import type { Pin } from "../svg/mapSymbols";
import { getBodySize } from "./paper";
import type { ModelFigure, ReportModel } from "./reportData";

/** With its heading and legend, it fits a page of either paper. */
const FIGURE_SIZE = { width: getBodySize("a4").width, height: 660 };
const PIXEL_RATIO = 2;

async function renderFigure(
  { scan, trailPoints, photos }: ScanContent,
  model: ScanModel,
  viewName: ModelFigure["viewName"],
): Promise<ModelFigure> {
  const view = createPresetView(model, viewName, FIGURE_SIZE);
  const project = createProjector(view.camera, FIGURE_SIZE);
  const photoPins = photos.flatMap((photo, index): Pin[] => {
    const position = project(photo);
    return position ? [{ ...position, kind: "photo", label: `${index + 1}` }] : [];
  });
  return {
    ...(await renderModelImage(model, view, FIGURE_SIZE, scan, PIXEL_RATIO)),
    viewName,
    size: FIGURE_SIZE,
    trailPath: scan.visibleLayers.includes("trail") ? projectTrail(trailPoints, null, project) : "",
    photoPins: scan.visibleLayers.includes("photos") ? photoPins : [],
  };
}

/** Returns null if the scan has no point to draw. */
export async function buildReportModel(
  fileStorage: FileStorage,
  content: ScanContent,
  progress: Progress,
): Promise<ReportModel | null> {
  const model = await loadScanModel(fileStorage, content);
  if (model.pointCount === 0) return null;
  const figures = await mapWithProgress(["perspective", "top"] as const, progress, (viewName) =>
    renderFigure(content, model, viewName),
  );
  return { box: model.box, isDamaged: model.damagedFileCount > 0, figures };
}
