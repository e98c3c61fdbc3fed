import { fromByteArray } from "base64-js";
import JSZip from "jszip";

import { selectRecords } from "~/lib/database/recordQueries";
import { getScanContent, listContentFiles } from "~/lib/database/scanContent";
import { withFileReader } from "~/lib/files/withFileReader";

import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getRecordsPath,
  MANIFEST_PATH,
  manifestSchema,
  type Manifest,
} from "./backupSchema";
import type { BackupServices, Checkpoint } from "./backupTask";
import { readInChunks } from "./readInChunks";

/** Every archive carries all projects and speed results, so that each part restores alone. */
export async function buildArchive(
  { crypto, database, fileStorage }: BackupServices,
  scanIds: string[],
  checkpoint: Checkpoint,
): Promise<JSZip> {
  const zip = new JSZip();
  const entries: Manifest["entries"] = {};

  async function addEntry(path: string, bytes: Uint8Array): Promise<void> {
    entries[path] = {
      byteCount: bytes.length,
      sha256: fromByteArray(await crypto.computeSha256(bytes)),
    };
    zip.file(path, bytes, { createFolders: false });
  }

  for (const [index, scanId] of scanIds.entries()) {
    const content = await getScanContent(database, scanId);
    if (content === null) throw new Error(`Scan "${scanId}" was deleted during the backup.`);
    await addEntry(getRecordsPath(scanId), new TextEncoder().encode(JSON.stringify(content)));
    const reportScan = (): Promise<void> => checkpoint(index / scanIds.length);
    for (const path of listContentFiles(content)) {
      // A scan that has lost a file still opens, so that must not stop the backup of everything.
      if ((await fileStorage.getByteCount(path)) === null) continue;
      await addEntry(
        path,
        await withFileReader(fileStorage, fileStorage.getUri(path), (reader) =>
          readInChunks(reader, reportScan),
        ),
      );
    }
    await reportScan();
  }

  const manifest = manifestSchema.parse({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: new Date().toISOString(),
    projects: await selectRecords(database, "projects", "ORDER BY rowid"),
    speedResults: await selectRecords(database, "speedResults", "ORDER BY rowid"),
    scanIds,
    entries,
  });
  return zip.file(MANIFEST_PATH, new TextEncoder().encode(JSON.stringify(manifest)));
}
