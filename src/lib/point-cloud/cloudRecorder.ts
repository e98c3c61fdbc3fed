import { MAX_CLOUD_POINT_COUNT } from "~/lib/limits";

import { assignSignal, createCloudBuffer, getChunkPoints, type CloudBuffer } from "./cloudBuffer";
import { forEachUsablePoint } from "./forEachUsablePoint";
import { logMeasurement } from "./measurements";
import { createNearestSignalUpdater } from "./nearestSignal";
import { encodePoints, POINT_STRIDE, type SignalPoint } from "./pointFormat";
import { replaceScanFile } from "./replaceScanFile";
import { serializeCalls, type RecorderOptions, type SurfaceRecorder } from "./surfaceRecorder";
import { createVoxelIndex } from "./voxelIndex";

export interface CloudRecorder extends SurfaceRecorder {
  readonly buffer: Readonly<CloudBuffer>;
}

/** Records a 3D Scan: one point per voxel, with the dBm that was measured nearest to it. */
export function createCloudRecorder(options: RecorderOptions): CloudRecorder {
  const buffer = createCloudBuffer(MAX_CLOUD_POINT_COUNT);
  const { findOrInsert } = createVoxelIndex(MAX_CLOUD_POINT_COUNT);
  const measurements: SignalPoint[] = [];
  const updateNearestSignal = createNearestSignalUpdater(buffer, measurements);
  const storedChunks: { path: string; revision: number }[] = [];

  async function storeChunk(chunkIndex: number, revision: number): Promise<void> {
    const points = getChunkPoints(buffer, chunkIndex);
    const path = await replaceScanFile(options, {
      extension: "points",
      bytes: encodePoints(points),
      previousPath: storedChunks[chunkIndex]?.path,
      storeRecord: (transaction, fileUri) =>
        transaction.run(
          `INSERT OR REPLACE INTO pointCloudChunks (scanId, "index", fileUri, pointCount)
           VALUES (?, ?, ?, ?)`,
          [options.scanId, chunkIndex, fileUri, points.length / POINT_STRIDE],
        ),
    });
    storedChunks[chunkIndex] = { path, revision };
  }

  return {
    buffer,
    getPointCount: () => buffer.pointCount,
    isFull: () => buffer.pointCount === MAX_CLOUD_POINT_COUNT,

    addPoints(values, cameraPosition, dbm) {
      const measurement = { ...cameraPosition, dbm };
      logMeasurement(measurements, measurement);
      const { points, squaredDistances } = buffer;
      forEachUsablePoint(values, cameraPosition, (x, y, z, squaredRange) => {
        const pointIndex = findOrInsert(x, y, z);
        if (pointIndex === buffer.pointCount) {
          const offset = pointIndex * POINT_STRIDE;
          points[offset] = x;
          points[offset + 1] = y;
          points[offset + 2] = z;
          buffer.pointCount++;
          assignSignal(buffer, pointIndex, measurement, squaredRange);
        } else if (pointIndex >= 0 && squaredRange < squaredDistances[pointIndex]!) {
          assignSignal(buffer, pointIndex, measurement, squaredRange);
        }
      });
    },

    flush: serializeCalls(async () => {
      await updateNearestSignal();
      for (const [chunkIndex, revision] of buffer.chunkRevisions.entries()) {
        const storedRevision = storedChunks[chunkIndex]?.revision ?? 0;
        if (revision !== storedRevision) await storeChunk(chunkIndex, revision);
      }
    }),
  };
}
