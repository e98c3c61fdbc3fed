import { selectRecords } from "~/lib/database/recordQueries";
import type { Scan, ScanMode } from "~/lib/database/records";
import type { SqlExecutor } from "~/services/database";

import { getSummaryCacheKey, type ScanFigures } from "./scanSummary";

export interface ScanListEntry {
  scan: Scan;
  readingCount: number;
  /** Null until the summary of the scan's present state has been computed. */
  figures: ScanFigures | null;
}

interface ScanListRow extends ScanFigures {
  id: string;
  readingCount: number;
  cacheKey: string | null;
}

/** Lists a project's scans, newest first, without loading a reading or a thumbnail. */
export async function listScanEntries(
  executor: SqlExecutor,
  projectId: string,
  targetDbm: number,
): Promise<ScanListEntry[]> {
  const scans = await selectRecords(
    executor,
    "scans",
    "WHERE projectId = ? ORDER BY createdAt DESC, rowid DESC",
    [projectId],
  );
  const rows = await executor.getAll<ScanListRow>(
    `SELECT id, cacheKey, coverage, surveyedAreaM2,
       (SELECT count(*) FROM readings WHERE readings.scanId = scans.id) AS readingCount
     FROM scans LEFT JOIN scanSummaries ON scanSummaries.scanId = scans.id WHERE projectId = ?`,
    [projectId],
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return scans.map((scan) => {
    const row = rowsById.get(scan.id);
    const isCurrent = row !== undefined && row.cacheKey === getSummaryCacheKey(scan, targetDbm);
    return {
      scan,
      readingCount: row?.readingCount ?? 0,
      figures: isCurrent ? { coverage: row.coverage, surveyedAreaM2: row.surveyedAreaM2 } : null,
    };
  });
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
