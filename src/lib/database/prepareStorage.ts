import { TEMPORARY_DIRECTORY } from "~/lib/files/paths";
import { deleteOrphanedScanFiles, type StorageServices } from "~/lib/scans/deleteScans";

import { migrateDatabase } from "./migrations";

/** Runs at launch: upgrades the schema and removes what an interrupted run left behind. */
export async function prepareStorage(services: StorageServices): Promise<void> {
  await migrateDatabase(services.database);
  await services.fileStorage.deletePath(TEMPORARY_DIRECTORY);
  // A picked original still has its EXIF data.
  await services.fileStorage.deleteCachedCopies();
  await deleteOrphanedScanFiles(services);
}
