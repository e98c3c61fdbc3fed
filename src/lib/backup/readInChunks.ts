import type { FileReader } from "~/services/fileStorage";

import type { Checkpoint } from "./backupTask";

const CHUNK_BYTE_COUNT = 1024 * 1024;

/** A whole-file read would hold a second, native copy and could not be cancelled. */
export async function readInChunks(
  reader: FileReader,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  if (reader.byteCount <= CHUNK_BYTE_COUNT) return reader.read(reader.byteCount);
  const bytes = new Uint8Array(reader.byteCount);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    bytes.set(await reader.read(CHUNK_BYTE_COUNT), offset);
    await checkpoint(offset / bytes.length);
  }
  return bytes;
}
