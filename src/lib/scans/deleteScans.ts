import { deleteRecords } from "~/lib/database/recordQueries";
import { getScanDirectory, SCANS_DIRECTORY } from "~/lib/files/paths";
import type { Services } from "~/services/services";

export type StorageServices = Pick<Services, "database" | "fileStorage">;

/** Records go first: a kill in between leaves files for the next launch, never a broken scan. */
export async function deleteScan(
  { database, fileStorage }: StorageServices,
  scanId: string,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await deleteRecords(transaction, "scans", [scanId]);
    // The example project takes no new scans, so it has no use once it is empty.
    await transaction.run(
      "DELETE FROM projects WHERE isExample AND id NOT IN (SELECT projectId FROM scans)",
    );
  });
  await fileStorage.deletePath(getScanDirectory(scanId));
}

export async function deleteProject(
  { database, fileStorage }: StorageServices,
  projectId: string,
): Promise<void> {
  const scans = await database.getAll<{ id: string }>("SELECT id FROM scans WHERE projectId = ?", [
    projectId,
  ]);
  await deleteRecords(database, "projects", [projectId]);
  for (const { id } of scans) await fileStorage.deletePath(getScanDirectory(id));
}

/** Call only at launch: while the app runs, a scan's files may precede its record. */
export async function deleteOrphanedScanFiles({
  database,
  fileStorage,
}: StorageServices): Promise<void> {
  const scans = await database.getAll<{ id: string }>("SELECT id FROM scans");
  const scanIds = new Set(scans.map(({ id }) => id));
  for (const directoryName of await fileStorage.listDirectory(SCANS_DIRECTORY)) {
    if (!scanIds.has(directoryName)) await fileStorage.deletePath(getScanDirectory(directoryName));
  }
}
