import type { Point3 } from "~/lib/geometry/types";
import { AR_POINT_STRIDE } from "~/services/arTracking";

const MIN_CONFIDENCE = 0.5;

/** The error of both depth sensors and feature points exceeds the voxel size beyond this range. */
export const MAX_POINT_RANGE_M = 5;

/** Calls `visitPoint` for each confident point within MAX_POINT_RANGE_M of `cameraPosition`. */
export function forEachUsablePoint(
  values: Float32Array,
  cameraPosition: Point3,
  visitPoint: (x: number, y: number, z: number, squaredRange: number) => void,
): void {
  const { x: cameraX, y: cameraY, z: cameraZ } = cameraPosition;
  const maxSquaredRange = MAX_POINT_RANGE_M ** 2;
  for (let offset = 0; offset < values.length; offset += AR_POINT_STRIDE) {
    if (values[offset + 3]! < MIN_CONFIDENCE) continue;
    const x = values[offset]!;
    const y = values[offset + 1]!;
    const z = values[offset + 2]!;
    const deltaX = x - cameraX;
    const deltaY = y - cameraY;
    const deltaZ = z - cameraZ;
    const squaredRange = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
    // A NaN coordinate fails this comparison too.
    if (squaredRange <= maxSquaredRange) visitPoint(x, y, z, squaredRange);
  }
}
