import { format } from "date-fns/format";

import { TEMPORARY_DIRECTORY } from "~/lib/files/paths";

import {
  BackupError,
  createCheckpoint,
  type BackupServices,
  type BackupTaskOptions,
} from "./backupTask";
import { buildArchive } from "./buildArchive";
import { createFrameSealer, FRAME_BYTE_COUNT } from "./encryption";
import { createFrameBuffer } from "./frameBuffer";
import { MAX_PART_BYTES, planBackup, type PlannedPart } from "./planBackup";
import { readZipStream } from "./zipStream";

const OUTPUT_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;
const PLANNING_SHARE = 0.1;
/** The share of one part's time that reading its files takes. */
const READING_SHARE = 0.2;

export interface BackupFile {
  path: string;
  fileName: string;
  byteCount: number;
  scanCount: number;
  isEncrypted: boolean;
}

async function writePart(
  services: BackupServices,
  part: PlannedPart,
  path: string,
  options: BackupTaskOptions,
): Promise<number> {
  const zip = await buildArchive(
    services,
    part.scanIds,
    createCheckpoint(options, 0, READING_SHARE),
  );
  const checkpoint = createCheckpoint(options, READING_SHARE, 1);
  const sealer =
    options.password === undefined
      ? null
      : await createFrameSealer(services.crypto, options.password);

  const writer = await services.fileStorage.openWriter(path);
  let byteCount = 0;
  async function writeBytes(bytes: Uint8Array): Promise<void> {
    await writer.write(bytes);
    byteCount += bytes.length;
  }

  try {
    if (sealer) await writeBytes(sealer.preamble);
    // Media is compressed already, and DEFLATE in JavaScript takes about two seconds a megabyte.
    const stream = zip.generateInternalStream({ type: "uint8array", compression: "STORE" });
    const frames = createFrameBuffer(async (frame, isLast) =>
      writeBytes(sealer ? await sealer.sealFrame(frame, isLast) : frame),
    );
    await readZipStream(stream, FRAME_BYTE_COUNT, async (chunks) => {
      for (const chunk of chunks) await frames.append(chunk);
      await checkpoint(Math.min(1, byteCount / part.byteCount));
    });
    await frames.finish();
    await checkpoint(1);
  } finally {
    await writer.close();
  }
  return byteCount;
}

/** Writes the backup's files to a temporary directory, in place of those of the previous backup. */
export async function createBackup(
  services: BackupServices,
  options: BackupTaskOptions = {},
  maxPartBytes = MAX_PART_BYTES,
): Promise<BackupFile[]> {
  const { fileStorage } = services;
  await fileStorage.deletePath(OUTPUT_DIRECTORY);
  const parts = await planBackup(
    services,
    maxPartBytes,
    createCheckpoint(options, 0, PLANNING_SHARE),
  );
  const requiredByteCount = parts.reduce((total, part) => total + part.byteCount, 0);
  if (requiredByteCount > (await fileStorage.getAvailableByteCount()))
    throw new BackupError("diskFull", `The backup needs ${requiredByteCount} free bytes.`);

  const isEncrypted = options.password !== undefined;
  const baseName = `Wavewalk-backup-${format(new Date(), "yyyy-MM-dd-HHmm")}`;
  const files: BackupFile[] = [];
  try {
    for (const [index, part] of parts.entries()) {
      const partSuffix = parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : "";
      const fileName = `${baseName}${partSuffix}.${isEncrypted ? "wavewalk" : "zip"}`;
      const path = `${OUTPUT_DIRECTORY}/${fileName}`;
      const onProgress = (fraction: number): void =>
        options.onProgress?.(
          PLANNING_SHARE + ((1 - PLANNING_SHARE) * (index + fraction)) / parts.length,
        );
      const byteCount = await writePart(services, part, path, { ...options, onProgress });
      files.push({ path, fileName, byteCount, scanCount: part.scanIds.length, isEncrypted });
    }
    return files;
  } catch (error) {
    await fileStorage.deletePath(OUTPUT_DIRECTORY);
    throw error;
  }
}
