import { yieldToEventLoop } from "~/lib/async/yieldToEventLoop";
import type { ScanContent } from "~/lib/database/records";
import { decodeTerrain } from "~/lib/terrain/terrainFile";
import type { FileStorage } from "~/services/fileStorage";

import { decodePoints, POINT_STRIDE } from "./pointFormat";
import { createCloudModel, createTerrainModel, type ScanModel } from "./scanModel";

interface ScanPoints {
  points: Float32Array;
  damagedFileCount: number;
}

/** A missing file reads as an empty one. Any other failure rejects. */
async function readStoredBytes(fileStorage: FileStorage, path: string): Promise<Uint8Array> {
  const isMissing = (await fileStorage.getByteCount(path)) === null;
  return isMissing ? new Uint8Array() : fileStorage.readBytes(path);
}

/** Returns every complete point in the files of a 3D Scan or a Terrain scan. */
export async function loadScanPoints(
  fileStorage: FileStorage,
  { pointCloudChunks, terrainMesh }: ScanContent,
): Promise<ScanPoints> {
  if (terrainMesh) {
    const { points, isComplete } = decodeTerrain(
      await readStoredBytes(fileStorage, terrainMesh.fileUri),
    );
    return { points, damagedFileCount: isComplete ? 0 : 1 };
  }

  const expectedPointCount = pointCloudChunks.reduce((sum, chunk) => sum + chunk.pointCount, 0);
  const points = new Float32Array(expectedPointCount * POINT_STRIDE);
  let valueCount = 0;
  let damagedFileCount = 0;
  for (const { fileUri, pointCount } of pointCloudChunks) {
    const expectedValueCount = pointCount * POINT_STRIDE;
    const bytes = await readStoredBytes(fileStorage, fileUri);
    const chunkPoints = decodePoints(bytes).subarray(0, expectedValueCount);
    if (chunkPoints.length < expectedValueCount) damagedFileCount++;
    points.set(chunkPoints, valueCount);
    valueCount += chunkPoints.length;
  }
  return { points: points.subarray(0, valueCount), damagedFileCount };
}

export async function loadScanModel(
  fileStorage: FileStorage,
  content: ScanContent,
): Promise<ScanModel> {
  const { points, damagedFileCount } = await loadScanPoints(fileStorage, content);
  // The loading state gets a frame before the analysis blocks the thread.
  await yieldToEventLoop();
  const model =
    content.scan.mode === "terrain"
      ? createTerrainModel(points)
      : createCloudModel(points, content.trailPoints);
  return { ...model, damagedFileCount };
}
