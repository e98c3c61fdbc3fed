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

interface SummaryKeys {
  figuresKey: string;
  thumbnailKey: string;
}

/** Each key changes whenever something that its part of a summary depends on changes. */
export function getSummaryKeys(scan: Scan, targetDbm: number): SummaryKeys {
  return {
    figuresKey: JSON.stringify([SUMMARY_VERSION, scan.revision, targetDbm]),
    thumbnailKey: JSON.stringify([SUMMARY_VERSION, scan.revision, pickColorSettings(scan)]),
  };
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
  keys: SummaryKeys,
  { coverage, surveyedAreaM2, thumbnail }: ScanSummary,
): Promise<void> {
  return executor.run(
    "INSERT OR REPLACE INTO scanSummaries SELECT id, ?, ?, ?, ? FROM scans WHERE id = ?",
    [JSON.stringify(keys), coverage, surveyedAreaM2, JSON.stringify(thumbnail), scanId],
  );
}

/** Returns null unless the stored thumbnail has `thumbnailKey`. */
export async function getScanThumbnail(
  executor: SqlExecutor,
  scanId: string,
  thumbnailKey: string,
): Promise<ScanThumbnail | null> {
  const [row] = await executor.getAll<{ thumbnailJson: string }>(
    "SELECT thumbnailJson FROM scanSummaries WHERE scanId = ? AND cacheKey ->> 'thumbnailKey' = ?",
    [scanId, thumbnailKey],
  );
  return row ? scanThumbnailSchema.parse(JSON.parse(row.thumbnailJson)) : null;
}
