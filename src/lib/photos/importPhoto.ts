import { createId } from "~/lib/database/createId";
import type { Photo } from "~/lib/database/records";
import { createScanFilePath } from "~/lib/files/paths";
import type { Point3 } from "~/lib/geometry/types";
import { MAX_PHOTO_COUNT, MAX_PHOTO_SIDE_PX } from "~/lib/limits";
import type { Services } from "~/services/services";

export function canAddPhoto(photoCount: number): boolean {
  return photoCount < MAX_PHOTO_COUNT;
}

/**
 * Stores the image at `sourceUri` in the scan's directory, reduced in size and without metadata.
 * Returns its record, which the caller inserts.
 */
export async function importPhoto(
  { imageImporter, fileStorage }: Pick<Services, "imageImporter" | "fileStorage">,
  scanId: string,
  sourceUri: string,
  { x, y, z }: Point3,
): Promise<Photo> {
  const image = await imageImporter.encodeImage(sourceUri, {
    maxSidePx: MAX_PHOTO_SIDE_PX,
    format: "jpeg",
  });
  const uri = createScanFilePath(scanId, "jpg");
  await fileStorage.importFile(image.uri, uri);
  return { id: createId(), scanId, t: new Date().toISOString(), uri, x, y, z };
}
