import { MAX_PLAN_FILE_BYTES, MAX_PLAN_SOURCE_PIXELS } from "~/lib/limits";
import type { FileStorage } from "~/services/fileStorage";
import type { ImageEncodingOptions, PickedFile } from "~/services/imageImporter";
import type { Services } from "~/services/services";

import { isImageTruncated } from "./isImageTruncated";
import type { PlanPage } from "./planImport";

const PDF_MIME_TYPE = "application/pdf";

/** Photos stay JPEG. Whatever may hold line art or transparency is stored without loss. */
const STORED_FORMATS: Record<string, ImageEncodingOptions["format"]> = {
  "image/jpeg": "jpeg",
  "image/jpg": "jpeg",
  "image/heic": "jpeg",
  "image/heif": "jpeg",
  "image/png": "png",
  "image/webp": "png",
  "image/avif": "png",
  "image/gif": "png",
  "image/bmp": "png",
  "image/x-ms-bmp": "png",
};

export type PlanFileProblem =
  "unsupported" | "tooManyBytes" | "tooManyPixels" | "passwordProtected";

export class PlanFileError extends Error {
  constructor(readonly problem: PlanFileProblem) {
    super(`The plan file is rejected with problem "${problem}".`);
  }
}

async function checkBytes(fileStorage: FileStorage, uri: string, isImage: boolean): Promise<void> {
  const reader = await fileStorage.openReader(uri);
  try {
    if (reader.byteCount > MAX_PLAN_FILE_BYTES) throw new PlanFileError("tooManyBytes");
    if (isImage && isImageTruncated(await reader.read(reader.byteCount)))
      throw new Error(`The image at uri "${uri}" is truncated.`);
  } finally {
    reader.close();
  }
}

/**
 * Checks a file against the limits without decoding it, and returns at least one page. Throws
 * PlanFileError for a file that is refused; any other error means that it could not be read.
 */
export async function listPlanPages(
  { fileStorage, imageImporter }: Pick<Services, "fileStorage" | "imageImporter">,
  { uri, mimeType }: PickedFile,
): Promise<[PlanPage, ...PlanPage[]]> {
  const format = STORED_FORMATS[mimeType ?? ""];
  if (format === undefined && mimeType !== PDF_MIME_TYPE) throw new PlanFileError("unsupported");
  await checkBytes(fileStorage, uri, format !== undefined);

  if (format !== undefined) {
    const { widthPx: width, heightPx: height } = await imageImporter.getImageSize(uri);
    // iOS reports a file that it cannot parse as 0 by 0 px.
    if (!(width > 0 && height > 0)) throw new Error(`The image at uri "${uri}" has no pixels.`);
    if (width * height > MAX_PLAN_SOURCE_PIXELS) throw new PlanFileError("tooManyPixels");
    return [{ kind: "image", uri, size: { width, height }, format }];
  }

  const { isPasswordProtected, pageSizes } = await imageImporter.getPdfInfo(uri);
  if (isPasswordProtected) throw new PlanFileError("passwordProtected");
  const [firstPage, ...otherPages] = pageSizes.map((size, pageIndex): PlanPage => ({
    kind: "pdf",
    uri,
    size,
    pageIndex,
  }));
  if (firstPage === undefined) throw new Error(`The PDF at uri "${uri}" has no pages.`);
  return [firstPage, ...otherPages];
}
