import { selectRecords } from "~/lib/database/recordQueries";
import { SCAN_MODES, type Scan, type ScanMode } from "~/lib/database/records";
import type { SqlExecutor } from "~/services/database";

import { getSummaryKeys, type ScanFigures } from "./scanSummary";

export interface ScanListEntry {
  scan: Scan;
  readingCount: number;
  /** Null until they have been computed for the scan's present content and the target. */
  figures: ScanFigures | null;
  /** Identifies the stored thumbnail, which may be outdated. Null if there is none. */
  thumbnailKey: string | null;
  isSummaryCurrent: boolean;
}

interface ScanListRow extends ScanFigures {
  id: string;
  readingCount: number;
  figuresKey: string | null;
  thumbnailKey: string | null;
}

async function selectScanEntries(
  executor: SqlExecutor,
  column: "id" | "projectId",
  value: string,
  targetDbm: number,
): Promise<ScanListEntry[]> {
  const scans = await selectRecords(
    executor,
    "scans",
    `WHERE ${column} = ? ORDER BY createdAt DESC, rowid DESC`,
    [value],
  );
  const rows = await executor.getAll<ScanListRow>(
    `SELECT id, coverage, surveyedAreaM2,
       cacheKey ->> 'figuresKey' AS figuresKey, cacheKey ->> 'thumbnailKey' AS thumbnailKey,
       (SELECT count(*) FROM readings WHERE readings.scanId = scans.id) AS readingCount
     FROM scans LEFT JOIN scanSummaries ON scanSummaries.scanId = scans.id WHERE ${column} = ?`,
    [value],
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return scans.flatMap((scan) => {
    const row = rowsById.get(scan.id);
    if (row === undefined) return [];
    const { readingCount, coverage, surveyedAreaM2, figuresKey, thumbnailKey } = row;
    const currentKeys = getSummaryKeys(scan, targetDbm);
    const figures = figuresKey === currentKeys.figuresKey ? { coverage, surveyedAreaM2 } : null;
    const isSummaryCurrent = figures !== null && thumbnailKey === currentKeys.thumbnailKey;
    return { scan, readingCount, figures, thumbnailKey, isSummaryCurrent };
  });
}

/** Lists a project's scans by mode, then newest first, without loading a reading or a thumbnail. */
export async function listScanEntries(
  executor: SqlExecutor,
  projectId: string,
  targetDbm: number,
): Promise<ScanListEntry[]> {
  const entries = await selectScanEntries(executor, "projectId", projectId, targetDbm);
  return SCAN_MODES.flatMap((mode) => entries.filter(({ scan }) => scan.mode === mode));
}

export async function getScanEntry(
  executor: SqlExecutor,
  scanId: string,
  targetDbm: number,
): Promise<ScanListEntry | null> {
  const [entry] = await selectScanEntries(executor, "id", scanId, targetDbm);
  return entry ?? null;
}

export async function findUnfinishedScan(
  executor: SqlExecutor,
  mode: ScanMode,
): Promise<Scan | null> {
  const [scan] = await selectRecords(
    executor,
    "scans",
    "WHERE mode = ? AND state != 'saved' ORDER BY createdAt LIMIT 1",
    [mode],
  );
  return scan ?? null;
}
