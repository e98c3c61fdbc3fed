import { createId } from "~/lib/database/createId";

export const SCANS_DIRECTORY = "scans";

/** Emptied at every launch. */
export const TEMPORARY_DIRECTORY = "tmp";

/** A scan owns every file in its directory, so deleting the scan deletes the directory. */
export function getScanDirectory(scanId: string): string {
  return `${SCANS_DIRECTORY}/${scanId}`;
}

export function createScanFilePath(scanId: string, extension: string): string {
  return `${getScanDirectory(scanId)}/${createId()}.${extension}`;
}

/** Returns a path in a new temporary directory, so that equal file names never collide. */
export function createTemporaryPath(fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}/${fileName}`;
}
