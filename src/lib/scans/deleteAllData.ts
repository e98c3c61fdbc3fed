import { SCANS_DIRECTORY, TEMPORARY_DIRECTORY } from "~/lib/files/paths";
import { updateSettings } from "~/lib/settings/settings";

import type { StorageServices } from "./deleteScans";

/** Deletes everything that the user recorded. The entitlement, counters and preferences stay. */
export async function deleteAllData({ database, fileStorage }: StorageServices): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await transaction.execute("DELETE FROM projects; DELETE FROM speedResults;");
    await updateSettings(transaction, { selectedProjectId: null, surveyorName: "" });
  });
  await fileStorage.deletePath(SCANS_DIRECTORY);
  await fileStorage.deletePath(TEMPORARY_DIRECTORY);
  await fileStorage.deleteCachedCopies();
  // Deleted rows otherwise remain readable in free pages and in the write-ahead log.
  await database.execute("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");
}
