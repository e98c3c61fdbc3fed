import type { ScanContent, TrailPoint } from "~/lib/database/records";
import { loadScanModel } from "~/lib/point-cloud/loadScanModel";

import type { ScanExportRequest } from "../createExports";
import { embedImage, type ImageServices } from "../embedImage";
import { formatSurveyDate, hasModel, type ExportOptions } from "../exportOptions";
import { FONT_FACES_CSS } from "../fontFaces.generated";
import { mapWithProgress, sliceProgress, type Progress } from "../progress";
import { PAGE_SCRIPT, PAGE_STYLES } from "./pageBundle.generated";
import { supportsPageEditing, type PageDocument, type PageImages } from "./pageDocument";
import { encodePageDocument } from "./pageEncoding";
import { renderPageHtml } from "./pageHtml";
import { thinModel } from "./thinModel";

const PLAN_SIDE_PX = 3200;
const PHOTO_SIDE_PX = 1024;
const MAX_TRAIL_POINT_COUNT = 10_000;

/** Also keeps both ends of every segment. */
function thinTrail(trailPoints: readonly TrailPoint[]): TrailPoint[] {
  const stride = Math.ceil(trailPoints.length / MAX_TRAIL_POINT_COUNT);
  return trailPoints.filter(
    ({ segmentIndex }, index) =>
      index % stride === 0 ||
      segmentIndex !== trailPoints[index - 1]?.segmentIndex ||
      segmentIndex !== trailPoints[index + 1]?.segmentIndex,
  );
}

/** Hidden layers are included, because the reader can turn them on. */
async function embedImages(
  services: ImageServices,
  { floorPlan, photos }: ScanContent,
  progress: Progress,
): Promise<PageImages> {
  const sources = [
    ...(floorPlan ? [{ path: floorPlan.imageUri, sidePx: PLAN_SIDE_PX }] : []),
    ...photos.map((photo) => ({ path: photo.uri, sidePx: PHOTO_SIDE_PX })),
  ];
  const entries = await mapWithProgress(
    sources,
    progress,
    async ({ path, sidePx }) => [path, await embedImage(services, path, sidePx)] as const,
  );
  return Object.fromEntries(entries);
}

/** Returns one self-contained HTML page. With Pro, the page of a floor plan has an editor. */
export async function buildWebPage(
  services: ImageServices,
  { project, content, isPro, progress }: ScanExportRequest,
  { unitSystem, targetDbm }: Pick<ExportOptions, "unitSystem" | "targetDbm">,
): Promise<string> {
  const { scan } = content;
  const images = await embedImages(services, content, sliceProgress(progress, 0, 0.4));
  const model = hasModel(scan) ? await loadScanModel(services.fileStorage, content) : null;
  await progress.report(0.6);

  const pageDocument: PageDocument = {
    projectName: project.name,
    dateLabel: formatSurveyDate(scan.createdAt),
    utcOffsetMinutes: -new Date(scan.createdAt).getTimezoneOffset(),
    notes: project.reportNotes,
    unitSystem,
    targetDbm,
    isEditable: isPro && supportsPageEditing(scan),
    hasEditedReadings: false,
    content: { ...content, trailPoints: thinTrail(content.trailPoints), pointCloudChunks: [] },
    model: model && thinModel(model),
  };
  await progress.report(0.7);
  const encodedDocument = await encodePageDocument(pageDocument, progress.signal);
  await progress.report(1);

  return renderPageHtml({
    title: scan.name,
    encodedDocument,
    images,
    styles: FONT_FACES_CSS + PAGE_STYLES,
    script: PAGE_SCRIPT,
  });
}
