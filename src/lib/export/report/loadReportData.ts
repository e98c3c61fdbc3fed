import { selectRecords } from "~/lib/database/recordQueries";
import type { ScanContent } from "~/lib/database/records";
import { getScanContent } from "~/lib/database/scanContent";
import type { Services } from "~/services/services";

import { embedImage, type ImageServices } from "../embedImage";
import { mapWithProgress, sliceProgress, type Progress } from "../progress";
import { buildReportScan } from "./buildReportScan";
import type { ReportData, ReportScan } from "./reportData";

/** About 300 dpi across the page, and about 200 dpi in a photo's frame. */
const PLAN_SIDE_PX = 2200;
const PHOTO_SIDE_PX = 720;

type ReportServices = ImageServices & Pick<Services, "database">;

export interface ReportScope {
  projectId: string;
  /** Null reports every saved scan of the project. */
  scanId: string | null;
}

async function loadContents(
  { database }: ReportServices,
  { projectId, scanId }: ReportScope,
): Promise<ScanContent[]> {
  const clause = "WHERE projectId = ? AND state = 'saved' ORDER BY createdAt, rowid";
  const scanIds =
    scanId === null
      ? (await selectRecords(database, "scans", clause, [projectId])).map(({ id }) => id)
      : [scanId];
  const contents = await Promise.all(scanIds.map((id) => getScanContent(database, id)));
  return contents.filter((content) => content !== null);
}

/** Returns the long side at which to embed each image that the report shows, by path. */
function listImages(scans: readonly ReportScan[]): Map<string, number> {
  const sidePxByPath = new Map<string, number>();
  for (const { description } of scans.flatMap(({ maps }) => maps)) {
    if (description.plan) sidePxByPath.set(description.plan.imagePath, PLAN_SIDE_PX);
    for (const photo of description.photos) sidePxByPath.set(photo.imagePath, PHOTO_SIDE_PX);
  }
  return sidePxByPath;
}

export async function loadReportData(
  services: ReportServices,
  scope: ReportScope,
  targetDbm: number,
  progress: Progress,
): Promise<ReportData> {
  const scans = await mapWithProgress(
    await loadContents(services, scope),
    sliceProgress(progress, 0.05, 0.7),
    (content, scanProgress) =>
      buildReportScan(services.fileStorage, content, targetDbm, scanProgress),
  );
  const images = await mapWithProgress(
    [...listImages(scans)],
    sliceProgress(progress, 0.7, 1),
    async ([path, sidePx]) => [path, await embedImage(services, path, sidePx)] as const,
  );
  return { isProjectReport: scope.scanId === null, scans, imageUriByPath: new Map(images) };
}
