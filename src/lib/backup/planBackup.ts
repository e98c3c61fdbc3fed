import { selectRecords } from "~/lib/database/recordQueries";
import { getScanContent, listContentFiles } from "~/lib/database/scanContent";
import { MAX_BACKUP_BYTES } from "~/lib/limits";

import { BackupError, type BackupServices, type Checkpoint } from "./backupTask";
import { validateScanContent } from "./validateScanContent";

/** jszip holds a whole archive in memory, so a larger backup is split into several files. */
export const MAX_PART_BYTES = 100_000_000;

/** Covers an entry's zip headers and its line in the manifest. */
const ENTRY_OVERHEAD_BYTES = 600;
/** Leaves room for the projects, the speed results and encryption. */
const MAX_SCAN_BYTES = MAX_BACKUP_BYTES - 5_000_000;

export interface PlannedPart {
  scanIds: string[];
  byteCount: number;
}

async function measureScan(
  { database, fileStorage }: BackupServices,
  scanId: string,
  scanName: string,
): Promise<number> {
  const content = await validateScanContent(await getScanContent(database, scanId)).catch(
    (error: unknown) => {
      throw new BackupError(
        "scanUnreadable",
        `Scan "${scanId}" is invalid: ${String(error)}`,
        scanName,
      );
    },
  );
  let byteCount = new TextEncoder().encode(JSON.stringify(content)).length + ENTRY_OVERHEAD_BYTES;
  for (const path of listContentFiles(content))
    byteCount += ((await fileStorage.getByteCount(path)) ?? 0) + ENTRY_OVERHEAD_BYTES;
  if (byteCount > MAX_SCAN_BYTES)
    throw new BackupError(
      "scanTooLarge",
      `Scan "${scanId}" needs ${byteCount} bytes; the limit is ${MAX_SCAN_BYTES}.`,
      scanName,
    );
  return byteCount;
}

/** Checks every scan, and groups whole scans into at least one part. */
export async function planBackup(
  services: BackupServices,
  maxPartBytes: number,
  checkpoint: Checkpoint,
): Promise<PlannedPart[]> {
  const scans = await selectRecords(services.database, "scans", "ORDER BY rowid");
  let part: PlannedPart = { scanIds: [], byteCount: 0 };
  const parts = [part];
  for (const [index, { id, name }] of scans.entries()) {
    const byteCount = await measureScan(services, id, name);
    if (part.scanIds.length > 0 && part.byteCount + byteCount > maxPartBytes) {
      part = { scanIds: [], byteCount: 0 };
      parts.push(part);
    }
    part.scanIds.push(id);
    part.byteCount += byteCount;
    await checkpoint((index + 1) / scans.length);
  }
  return parts;
}
