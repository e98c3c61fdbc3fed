/** What the hub shows of a scan is cached, so that listing scans never loads their readings. */
import type { Scan } from "~/lib/database/records";
import { pickColorSettings } from "~/lib/heatmap/palettes";
import type { SqlExecutor } from "~/services/database";

import { scanThumbnailSchema, type ScanThumbnail } from "./scanThumbnail";

/** Increase when the statistics or the thumbnail format change; every summary is then recomputed. */
const SUMMARY_VERSION = 1;

export interface ScanFigures {
  coverage: number | null;
  surveyedAreaM2: number;
}

export interface ScanSummary extends ScanFigures {
  thumbnail: ScanThumbnail;
}

/** Changes whenever something that a summary depends on changes. */
export function getSummaryCacheKey(scan: Scan, targetDbm: number): string {
  return JSON.stringify([SUMMARY_VERSION, scan.revision, targetDbm, pickColorSettings(scan)]);
}

/** Weights each coverage by its surveyed area. */
export function combineFigures(figuresList: readonly ScanFigures[]): ScanFigures {
  let surveyedAreaM2 = 0;
  let coveredAreaM2 = 0;
  for (const figures of figuresList) {
    surveyedAreaM2 += figures.surveyedAreaM2;
    coveredAreaM2 += figures.surveyedAreaM2 * (figures.coverage ?? 0);
  }
  return { surveyedAreaM2, coverage: surveyedAreaM2 > 0 ? coveredAreaM2 / surveyedAreaM2 : null };
}

/** Does nothing if the scan has been deleted meanwhile. */
export function storeScanSummary(
  executor: SqlExecutor,
  scanId: string,
  cacheKey: string,
  { coverage, surveyedAreaM2, thumbnail }: ScanSummary,
): Promise<void> {
  return executor.run(
    "INSERT OR REPLACE INTO scanSummaries SELECT id, ?, ?, ?, ? FROM scans WHERE id = ?",
    [cacheKey, coverage, surveyedAreaM2, JSON.stringify(thumbnail), scanId],
  );
}

export async function getScanThumbnail(
  executor: SqlExecutor,
  scanId: string,
): Promise<ScanThumbnail | null> {
  const [row] = await executor.getAll<{ thumbnailJson: string }>(
    "SELECT thumbnailJson FROM scanSummaries WHERE scanId = ?",
    [scanId],
  );
  return row ? scanThumbnailSchema.parse(JSON.parse(row.thumbnailJson)) : null;
}
