import { createId } from "~/lib/database/createId";
import { TEMPORARY_DIRECTORY } from "~/lib/files/paths";
import type { Services } from "~/services/services";

export type ImageServices = Pick<Services, "fileStorage" | "imageImporter">;

/** Returns the stored image at `path` as a data URI, with a long side of at most `maxSidePx`. */
export async function embedImage(
  { fileStorage, imageImporter }: ImageServices,
  path: string,
  maxSidePx: number,
): Promise<string> {
  // A PNG plan may be black lines on transparency, which JPEG would turn all black.
  const format = path.endsWith(".png") ? "png" : "jpeg";
  const { uri } = await imageImporter.encodeImage(fileStorage.getUri(path), { maxSidePx, format });
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${createId()}.${format}`;
  try {
    await fileStorage.importFile(uri, temporaryPath);
    return `data:image/${format};base64,${await fileStorage.readBase64(temporaryPath)}`;
  } finally {
    await fileStorage.deletePath(temporaryPath);
  }
}
