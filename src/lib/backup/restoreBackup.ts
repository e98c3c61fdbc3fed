import { insertRecords } from "~/lib/database/recordQueries";
import { insertScanContent, listContentFiles } from "~/lib/database/scanContent";
import type { TableName } from "~/lib/database/tables";
import { getScanDirectory } from "~/lib/files/paths";
import type { SqlExecutor } from "~/services/database";

import { getRecordsPath } from "./backupSchema";
import {
  BackupError,
  createCheckpoint,
  type BackupServices,
  type BackupTaskOptions,
} from "./backupTask";
import { openArchive, readEntry } from "./openArchive";
import { validateArchive } from "./validateArchive";

export interface RestoreCounts {
  projectCount: number;
  scanCount: number;
  speedResultCount: number;
  /** Scans that were on the phone already. They keep their present content. */
  skippedScanCount: number;
}

async function getStoredIds(executor: SqlExecutor, table: TableName): Promise<Set<string>> {
  const rows = await executor.getAll<{ id: string }>(`SELECT id FROM ${table}`);
  return new Set(rows.map(({ id }) => id));
}

/**
 * Adds the records of a backup whose ids are new, whatever the caps. Everything is validated first.
 * Files go only into new scans' directories and records into one transaction, so a failure or a
 * kill at any step leaves the stored data as it was.
 */
export async function restoreBackup(
  services: BackupServices,
  uri: string,
  options: BackupTaskOptions = {},
): Promise<RestoreCounts> {
  const { crypto, database, fileStorage } = services;
  const zip = await openArchive(
    services,
    uri,
    options.password,
    createCheckpoint(options, 0, 0.25),
  );
  const { manifest, scans } = await validateArchive(
    crypto,
    zip,
    createCheckpoint(options, 0.25, 0.55),
  );

  const storedScanIds = await getStoredIds(database, "scans");
  const newScans = scans.filter(({ scan }) => !storedScanIds.has(scan.id));
  const getByteCount = (path: string): number => manifest.entries[path]?.byteCount ?? 0;
  const filePaths = newScans.flatMap(listContentFiles).filter((path) => path in manifest.entries);
  const requiredByteCount = [
    ...filePaths,
    ...newScans.map(({ scan }) => getRecordsPath(scan.id)),
  ].reduce((total, path) => total + getByteCount(path), 0);
  if (requiredByteCount > (await fileStorage.getAvailableByteCount()))
    throw new BackupError("diskFull", `The restore needs ${requiredByteCount} free bytes.`);

  try {
    const fileCheckpoint = createCheckpoint(options, 0.55, 0.85);
    for (const [index, path] of filePaths.entries()) {
      const bytes = await readEntry(zip, path, getByteCount(path), () =>
        fileCheckpoint(index / filePaths.length),
      );
      await fileStorage.writeFile(path, bytes);
    }

    const recordCheckpoint = createCheckpoint(options, 0.85, 1);
    return await database.runTransaction(async (transaction) => {
      const storedProjectIds = await getStoredIds(transaction, "projects");
      const storedResultIds = await getStoredIds(transaction, "speedResults");
      const newProjects = manifest.projects.filter(({ id }) => !storedProjectIds.has(id));
      const newResults = manifest.speedResults.filter(({ id }) => !storedResultIds.has(id));
      await insertRecords(transaction, "projects", newProjects);
      await insertRecords(transaction, "speedResults", newResults);
      for (const [index, content] of newScans.entries()) {
        await recordCheckpoint(index / newScans.length);
        await insertScanContent(transaction, content);
      }
      return {
        projectCount: newProjects.length,
        scanCount: newScans.length,
        speedResultCount: newResults.length,
        skippedScanCount: scans.length - newScans.length,
      };
    });
  } catch (error) {
    for (const { scan } of newScans) await fileStorage.deletePath(getScanDirectory(scan.id));
    throw error;
  }
}
