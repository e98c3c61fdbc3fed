import type { BackupServices } from "~/lib/backup/backupTask";
import { restoreBackup } from "~/lib/backup/restoreBackup";
import { updateSettings } from "~/lib/settings/settings";

/**
 * Restores the backup at `archiveUri`, then sets `hasInstalledExamples`. A restore is atomic and
 * skips the ids that exist, so running this again after a kill neither loses nor doubles a scan.
 */
export async function installExamples(services: BackupServices, archiveUri: string): Promise<void> {
  await restoreBackup(services, archiveUri);
  await updateSettings(services.database, { hasInstalledExamples: true });
}
