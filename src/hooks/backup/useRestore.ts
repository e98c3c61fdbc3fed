import { getDocumentAsync } from "expo-document-picker";

import { queryClient } from "~/hooks/queryClient";
import { reportWriteError } from "~/hooks/reportWriteError";
import type { BackupTaskOptions } from "~/lib/backup/backupTask";
import { restoreBackup, type RestoreCounts } from "~/lib/backup/restoreBackup";
import { TEMPORARY_DIRECTORY } from "~/lib/files/paths";
import { useServices } from "~/services/ServicesContext";

import { useBackupTask, type BackupTask } from "./useBackupTask";

/** The picker's copy moves here, so that no copy of the user's data lingers in the cache. */
const PICKED_FILE_PATH = `${TEMPORARY_DIRECTORY}/restore/backup`;

export interface Restore {
  task: BackupTask<RestoreCounts>;
  chooseFile: () => void;
  /** Tries the chosen file again. */
  submitPassword: (password: string) => void;
}

export function useRestore(): Restore {
  const services = useServices();
  const { fileStorage } = services;
  const task = useBackupTask<RestoreCounts>();

  async function restorePickedFile(options: BackupTaskOptions): Promise<RestoreCounts> {
    const counts = await restoreBackup(services, fileStorage.getUri(PICKED_FILE_PATH), options);
    await fileStorage.deletePath(PICKED_FILE_PATH);
    await queryClient.invalidateQueries();
    return counts;
  }

  async function chooseFile(): Promise<void> {
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (file === undefined) return;
    task.start(async (options) => {
      await fileStorage.importFile(file.uri, PICKED_FILE_PATH);
      return restorePickedFile(options);
    });
  }

  return {
    task,
    chooseFile: () => void chooseFile().catch(reportWriteError),
    submitPassword: (password) =>
      task.start((options) => restorePickedFile({ ...options, password })),
  };
}
