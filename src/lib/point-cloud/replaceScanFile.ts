import { editScanContent } from "~/lib/database/scanContent";
import { createScanFilePath } from "~/lib/files/paths";
import type { SqlExecutor } from "~/services/database";

import type { RecorderOptions } from "./surfaceRecorder";

interface FileReplacement {
  extension: string;
  bytes: Uint8Array;
  previousPath: string | undefined;
  storeRecord: (transaction: SqlExecutor, path: string) => Promise<unknown>;
}

/**
 * Writes a new file, points its record at it, and only then deletes `previousPath`, so that the
 * record refers to a complete file whenever the app is killed. Returns the new path.
 */
export async function replaceScanFile(
  { database, fileStorage, scanId }: RecorderOptions,
  { extension, bytes, previousPath, storeRecord }: FileReplacement,
): Promise<string> {
  const path = createScanFilePath(scanId, extension);
  try {
    await fileStorage.writeFile(path, bytes);
    await editScanContent(database, scanId, (transaction) => storeRecord(transaction, path));
  } catch (error) {
    await fileStorage.deletePath(path);
    throw error;
  }
  if (previousPath !== undefined) await fileStorage.deletePath(previousPath);
  return path;
}
