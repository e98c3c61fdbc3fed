import JSZip from "jszip";

import { concatBytes } from "~/lib/files/concatBytes";
import { withFileReader } from "~/lib/files/withFileReader";
import { MAX_BACKUP_BYTES } from "~/lib/limits";

import { BackupError, type BackupServices, type Checkpoint } from "./backupTask";
import { decryptArchive, FRAME_BYTE_COUNT, MAGIC_BYTES } from "./encryption";
import { readInChunks } from "./readInChunks";
import { readZipStream } from "./zipStream";

const ZIP_MAGIC_BYTES = Uint8Array.of(0x50, 0x4b, 0x03, 0x04);
const UNSAFE_PATH_PATTERN = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

/** jszip documents this method but does not declare it. */
type StreamableEntry = JSZip.JSZipObject & {
  internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array>;
};

function startsWith(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** Reads the file at `uri`, decrypts it if needed, and refuses an archive with an unsafe path. */
export async function openArchive(
  { crypto, fileStorage }: BackupServices,
  uri: string,
  password: string | undefined,
  checkpoint: Checkpoint,
): Promise<JSZip> {
  const { byteCount, signature } = await withFileReader(fileStorage, uri, async (reader) => ({
    byteCount: reader.byteCount,
    signature: await reader.read(MAGIC_BYTES.length),
  }));
  const isEncrypted = startsWith(signature, MAGIC_BYTES);
  if (!isEncrypted && !startsWith(signature, ZIP_MAGIC_BYTES))
    throw new BackupError("foreign", "The file starts with neither known signature.");
  if (byteCount > MAX_BACKUP_BYTES)
    throw new BackupError(
      "tooLarge",
      `The file has ${byteCount} bytes; the limit is ${MAX_BACKUP_BYTES}.`,
    );

  const bytes = await withFileReader(fileStorage, uri, (reader) =>
    isEncrypted
      ? decryptArchive(crypto, reader, password, checkpoint)
      : readInChunks(reader, checkpoint),
  );
  const zip = await JSZip.loadAsync(bytes).catch((error: unknown) => {
    throw new BackupError("damaged", `The zip archive cannot be read: ${String(error)}`);
  });
  for (const { name, unsafeOriginalName = name } of Object.values(zip.files)) {
    if (UNSAFE_PATH_PATTERN.test(unsafeOriginalName))
      throw new BackupError(
        "unsafePath",
        `Entry "${unsafeOriginalName}" points outside the archive.`,
      );
  }
  return zip;
}

/** Stops past `maxByteCount`, because a compressed entry can understate its size. */
export async function readEntry(
  zip: JSZip,
  path: string,
  maxByteCount: number,
  onBatch: () => Promise<void>,
): Promise<Uint8Array> {
  const entry = zip.file(path) as StreamableEntry | null;
  if (entry === null) throw new BackupError("damaged", `Entry "${path}" is missing.`);
  const entryChunks: Uint8Array[] = [];
  let byteCount = 0;
  await readZipStream(entry.internalStream("uint8array"), FRAME_BYTE_COUNT, async (chunks) => {
    for (const chunk of chunks) byteCount += chunk.length;
    if (byteCount > maxByteCount)
      throw new BackupError("damaged", `Entry "${path}" exceeds ${maxByteCount} bytes.`);
    entryChunks.push(...chunks);
    await onBatch();
  });
  return concatBytes(entryChunks);
}
