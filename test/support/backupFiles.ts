import { createBackup } from "~/lib/backup/createBackup";
import { restoreBackup } from "~/lib/backup/restoreBackup";

const PICKED_URI = "file:///cache/picked";

export async function createBackupBytes(services, options = {}, maxPartBytes = undefined) {
  const files = await createBackup(services, options, maxPartBytes);
  return Promise.all(files.map(({ path }) => services.fileStorage.readBytes(path)));
}

export function restoreBytes(services, bytes, options = {}) {
  services.fileStorage.externalFiles.set(PICKED_URI, bytes);
  return restoreBackup(services, PICKED_URI, options);
}
