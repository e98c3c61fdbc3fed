/** An encrypted backup is a header, a password check, and the zip archive in sealed frames. */
import { concatBytes } from "~/lib/files/concatBytes";
import type { Cipher, Crypto } from "~/services/crypto";
import type { FileReader } from "~/services/fileStorage";

import { BackupError, type Checkpoint } from "./backupTask";

export const MAGIC_BYTES = new TextEncoder().encode("WAVEWALK");
export const FRAME_BYTE_COUNT = 1024 * 1024;

const ENCRYPTION_VERSION = 1;
const ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;
const HEADER_BYTE_COUNT = MAGIC_BYTES.length + 1 + SALT_BYTE_COUNT;
/** The nonce and the tag. */
const SEAL_BYTE_COUNT = 28;

export interface FrameSealer {
  /** The header and the password check. */
  preamble: Uint8Array;
  /** Every frame but the last holds FRAME_BYTE_COUNT bytes. */
  sealFrame(plaintext: Uint8Array, isLast: boolean): Promise<Uint8Array>;
}

/** Binds a frame to its file and position, so that frames cannot be reordered or dropped. */
function getAdditionalData(header: Uint8Array, frameIndex: number, isLast: boolean): Uint8Array {
  const suffix = new Uint8Array(5);
  new DataView(suffix.buffer).setUint32(0, frameIndex);
  suffix[4] = Number(isLast);
  return concatBytes([header, suffix]);
}

/** Keyboards differ in how they compose accents, so the password is normalized first. */
function deriveCipher(crypto: Crypto, password: string, header: Uint8Array): Promise<Cipher> {
  return crypto.deriveCipher(
    password.normalize("NFC"),
    header.slice(-SALT_BYTE_COUNT),
    ITERATION_COUNT,
  );
}

export async function createFrameSealer(crypto: Crypto, password: string): Promise<FrameSealer> {
  const header = concatBytes([
    MAGIC_BYTES,
    Uint8Array.of(ENCRYPTION_VERSION),
    crypto.getRandomBytes(SALT_BYTE_COUNT),
  ]);
  const cipher = await deriveCipher(crypto, password, header);
  let frameIndex = 0;
  const sealFrame: FrameSealer["sealFrame"] = (plaintext, isLast) =>
    cipher.seal(plaintext, getAdditionalData(header, frameIndex++, isLast));
  // Frame 0 holds no data. It tells a wrong password from a damaged file.
  return { preamble: concatBytes([header, await sealFrame(MAGIC_BYTES, false)]), sealFrame };
}

/** Reads a whole encrypted file from `reader` and returns the zip archive. */
export async function decryptArchive(
  crypto: Crypto,
  reader: FileReader,
  password: string | undefined,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const checkByteCount = MAGIC_BYTES.length + SEAL_BYTE_COUNT;
  const sealedByteCount = reader.byteCount - HEADER_BYTE_COUNT - checkByteCount;
  const frameCount = Math.ceil(sealedByteCount / (FRAME_BYTE_COUNT + SEAL_BYTE_COUNT));
  if (sealedByteCount <= SEAL_BYTE_COUNT)
    throw new BackupError("damaged", `The file ends after ${reader.byteCount} bytes.`);

  const header = await reader.read(HEADER_BYTE_COUNT);
  const version = header[MAGIC_BYTES.length];
  if (version !== ENCRYPTION_VERSION)
    throw new BackupError("newerVersion", `Encryption version ${version} is not supported.`);
  if (password === undefined)
    throw new BackupError("passwordRequired", "The file is encrypted, and no password was given.");

  const cipher = await deriveCipher(crypto, password, header);
  await cipher
    .open(await reader.read(checkByteCount), getAdditionalData(header, 0, false))
    .catch(() => {
      throw new BackupError("passwordIncorrect", "Frame 0 failed authentication.");
    });

  const archive = new Uint8Array(sealedByteCount - frameCount * SEAL_BYTE_COUNT);
  for (let frameIndex = 1; frameIndex <= frameCount; frameIndex++) {
    const sealedFrame = await reader.read(FRAME_BYTE_COUNT + SEAL_BYTE_COUNT);
    const plaintext = await cipher
      .open(sealedFrame, getAdditionalData(header, frameIndex, frameIndex === frameCount))
      .catch(() => {
        throw new BackupError(
          "damaged",
          `Frame ${frameIndex} of ${frameCount} failed authentication.`,
        );
      });
    archive.set(plaintext, (frameIndex - 1) * FRAME_BYTE_COUNT);
    await checkpoint(frameIndex / frameCount);
  }
  return archive;
}
