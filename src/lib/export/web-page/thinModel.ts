import { POINT_STRIDE } from "~/lib/point-cloud/pointFormat";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

import type { PageModel } from "./pageDocument";

/** Bounds the file's size, and the time of a frame in the page's software renderer. */
export const MAX_PAGE_POINT_COUNT = 100_000;

const VOXEL_GROWTH_FACTOR = 1.2;

/** Voxel keys are unique within 65,536 voxels of the origin on each axis. */
const AXIS_RANGE = 2 ** 17;

/** Returns the index of the first point in each voxel, or null if there are over `maxCount`. */
function listVoxelPoints(
  { points, pointCount }: ScanModel,
  voxelSizeM: number,
  maxCount: number,
): number[] | null {
  const occupiedKeys = new Set<number>();
  const indices: number[] = [];
  for (let index = 0; index < pointCount; index++) {
    const offset = index * POINT_STRIDE;
    const column = Math.floor(points[offset]! / voxelSizeM);
    const layer = Math.floor(points[offset + 1]! / voxelSizeM);
    const row = Math.floor(points[offset + 2]! / voxelSizeM);
    const key = (layer * AXIS_RANGE + row) * AXIS_RANGE + column;
    if (occupiedKeys.has(key)) continue;
    if (indices.length === maxCount) return null;
    occupiedKeys.add(key);
    indices.push(index);
  }
  return indices;
}

/**
 * Keeps at most `maxCount` evenly spaced points, each with its own dBm, and the box of the whole
 * model. A thinned terrain has no adjacent cells left to join, so it becomes a cloud.
 */
export function thinModel(model: ScanModel, maxCount = MAX_PAGE_POINT_COUNT): PageModel {
  const capturedPointCount = model.pointCount;
  if (capturedPointCount <= maxCount) return { ...model, capturedPointCount };

  // Points lie on surfaces, so their count falls with the square of the voxel size.
  let voxelSizeM = (model.pointSizeM / Math.SQRT2) * Math.sqrt(capturedPointCount / maxCount);
  let indices = listVoxelPoints(model, voxelSizeM, maxCount);
  while (indices === null) {
    voxelSizeM *= VOXEL_GROWTH_FACTOR;
    indices = listVoxelPoints(model, voxelSizeM, maxCount);
  }

  const points = new Float32Array(indices.length * POINT_STRIDE);
  indices.forEach((sourceIndex, index) => {
    const offset = sourceIndex * POINT_STRIDE;
    points.set(model.points.subarray(offset, offset + POINT_STRIDE), index * POINT_STRIDE);
  });
  return {
    ...model,
    points,
    pointCount: indices.length,
    facings: Uint8Array.from(indices, (index) => model.facings[index]!),
    shades: Uint8Array.from(indices, (index) => model.shades[index]!),
    pointSizeM: voxelSizeM * Math.SQRT2,
    surface: null,
    capturedPointCount,
  };
}
