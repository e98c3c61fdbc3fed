import { format } from "date-fns";

import { createId } from "~/lib/database/createId";
import { TEMPORARY_DIRECTORY } from "~/lib/files/paths";
import type { FileStorage } from "~/services/fileStorage";
import type { SharedFile } from "~/services/shareSheet";

export const EXPORT_FORMATS = ["pdf", "png", "csv", "html"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const FILE_TYPES: Record<ExportFormat, Pick<SharedFile, "mimeType" | "uti">> = {
  pdf: { mimeType: "application/pdf", uti: "com.adobe.pdf" },
  png: { mimeType: "image/png", uti: "public.png" },
  csv: { mimeType: "text/csv", uti: "public.comma-separated-values-text" },
  html: { mimeType: "text/html", uti: "public.html" },
};

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;

/** An Android app may read a shared file long after the share sheet closes, as an upload does. */
const RETENTION_MS = 60 * 60 * 1000;

/** Three names, the date and the extension stay within the 255 bytes that file systems allow. */
const MAX_NAME_BYTE_COUNT = 76;

/** Control characters, and those that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[\x00-\x1f\x7f"#%*/:<>?[\\\]^`{|}]/g;

function toFileNamePart(name: string): string {
  const characters = [...name.replace(RESERVED_CHARACTERS, " ").replace(/\s+/g, " ")];
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join("")).length > MAX_NAME_BYTE_COUNT) characters.pop();
  // A leading dot would hide the file.
  return characters
    .join("")
    .replace(/^[. ]+/, "")
    .trim();
}

/** Joins up to three names and the local date: "Harbor Street - Ground floor - 2027-01-08.pdf". */
export function createExportFileName(
  names: readonly string[],
  date: string,
  exportFormat: ExportFormat,
): string {
  const parts = [...names.map(toFileNamePart), format(date, "yyyy-MM-dd")];
  return `${parts.filter((part) => part !== "").join(" - ")}.${exportFormat}`;
}

/** Deletes the exports that are older than `RETENTION_MS`. A launch deletes all of them. */
export async function deleteExpiredExports(fileStorage: FileStorage): Promise<void> {
  for (const name of await fileStorage.listDirectory(EXPORT_DIRECTORY)) {
    const createdAtMs = parseInt(name, 10);
    if (Date.now() - createdAtMs > RETENTION_MS)
      await fileStorage.deletePath(`${EXPORT_DIRECTORY}/${name}`);
  }
}

export interface ExportFileRequest {
  format: ExportFormat;
  fileName: string;
  /** Creates the file at `path`. If it rejects, whatever it wrote is deleted. */
  write(path: string): Promise<void>;
}

export async function createExportFile(
  fileStorage: FileStorage,
  { format: exportFormat, fileName, write }: ExportFileRequest,
): Promise<SharedFile> {
  const directory = `${EXPORT_DIRECTORY}/${Date.now()}-${createId()}`;
  const path = `${directory}/${fileName}`;
  try {
    await write(path);
  } catch (error) {
    await fileStorage.deletePath(directory);
    throw error;
  }
  return { uri: fileStorage.getUri(path), fileName, ...FILE_TYPES[exportFormat] };
}
