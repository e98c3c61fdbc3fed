import type { ArPose } from "~/services/arTracking";

/** The height above the floor at which a walking adult holds a phone. */
export const PHONE_HEIGHT_M = 1.35;

/** A plane nearer to the phone is a table or a bed, and a farther one is a lower storey. */
const MIN_FLOOR_DISTANCE_M = 0.8;
const MAX_FLOOR_DISTANCE_M = 1.9;

/** Returns the y of the floor under the phone, estimated if none is detected. */
export function getFloorY(pose: ArPose): number {
  return pose.floorY ?? pose.position.y - PHONE_HEIGHT_M;
}

/** Returns the angle of the view direction on the (x, z) map, from +x toward +z. */
export function getHeadingRadians(pose: ArPose): number {
  return Math.atan2(pose.direction.z, pose.direction.x);
}

/** Returns the lowest of the horizontal planes around the phone that can be its floor. */
export function selectFloorY(planeYs: readonly number[], cameraY: number): number | null {
  const candidates = planeYs.filter(
    (y) => cameraY - y >= MIN_FLOOR_DISTANCE_M && cameraY - y <= MAX_FLOOR_DISTANCE_M,
  );
  return candidates.length === 0 ? null : Math.min(...candidates);
}
