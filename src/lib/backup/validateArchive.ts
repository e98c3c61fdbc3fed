import { fromByteArray } from "base64-js";
import type JSZip from "jszip";

import type { ScanContent } from "~/lib/database/records";
import { MAX_BACKUP_BYTES } from "~/lib/limits";
import type { Crypto } from "~/services/crypto";

import {
  FORMAT_VERSION,
  formatSchema,
  getRecordsPath,
  MANIFEST_PATH,
  manifestSchema,
  type Manifest,
} from "./backupSchema";
import { BackupError, type Checkpoint } from "./backupTask";
import { readEntry } from "./openArchive";
import { validateScanContent } from "./validateScanContent";

const MAX_MANIFEST_BYTES = 20_000_000;

export interface ValidatedBackup {
  manifest: Manifest;
  scans: ScanContent[];
}

function parseJson(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(bytes));
}

async function readManifest(zip: JSZip, checkpoint: Checkpoint): Promise<Manifest> {
  if (zip.file(MANIFEST_PATH) === null)
    throw new BackupError("foreign", `The archive has no ${MANIFEST_PATH}.`);
  const json = parseJson(
    await readEntry(zip, MANIFEST_PATH, MAX_MANIFEST_BYTES, () => checkpoint(0)),
  );
  const { data: header } = formatSchema.safeParse(json);
  if (header === undefined)
    throw new BackupError("foreign", `${MANIFEST_PATH} names another format.`);
  if (header.version > FORMAT_VERSION)
    throw new BackupError(
      "newerVersion",
      `Format version ${header.version} is newer than ${FORMAT_VERSION}.`,
    );
  return manifestSchema.parse(json);
}

async function readBackup(
  crypto: Crypto,
  zip: JSZip,
  checkpoint: Checkpoint,
): Promise<ValidatedBackup> {
  const manifest = await readManifest(zip, checkpoint);
  const entries = Object.entries(manifest.entries);
  const totalByteCount = entries.reduce((total, [, entry]) => total + entry.byteCount, 0);
  if (totalByteCount > MAX_BACKUP_BYTES)
    throw new BackupError(
      "tooLarge",
      `The entries have ${totalByteCount} bytes; the limit is ${MAX_BACKUP_BYTES}.`,
    );

  const recordsPaths = new Set(manifest.scanIds.map(getRecordsPath));
  const projectIds = new Set(manifest.projects.map(({ id }) => id));
  const scans: ScanContent[] = [];
  let checkedByteCount = 0;
  for (const [path, { byteCount, sha256 }] of entries) {
    const bytes = await readEntry(zip, path, byteCount, () =>
      checkpoint(checkedByteCount / totalByteCount),
    );
    if (fromByteArray(await crypto.computeSha256(bytes)) !== sha256)
      throw new BackupError("damaged", `Entry "${path}" does not match its checksum.`);
    checkedByteCount += byteCount;
    if (!recordsPaths.has(path)) continue;

    const content = await validateScanContent(parseJson(bytes));
    if (getRecordsPath(content.scan.id) !== path || !projectIds.has(content.scan.projectId))
      throw new BackupError("damaged", `Entry "${path}" does not match the manifest.`);
    scans.push(content);
  }
  if (scans.length !== recordsPaths.size)
    throw new BackupError(
      "damaged",
      `The archive holds ${scans.length} of ${recordsPaths.size} scans.`,
    );
  return { manifest, scans };
}

/** Checks every entry and record of `zip`. It writes nothing. */
export function validateArchive(
  crypto: Crypto,
  zip: JSZip,
  checkpoint: Checkpoint,
): Promise<ValidatedBackup> {
  return readBackup(crypto, zip, checkpoint).catch((error: unknown) => {
    // Errors of jszip, JSON.parse and zod all mean that the content is not as it was written.
    throw error instanceof BackupError ? error : new BackupError("damaged", String(error));
  });
}
