import { getFloorY } from "~/lib/ar/poseGeometry";
import type { ArPose } from "~/services/arTracking";

const STOREY_CHANGE_M = 2;

/** A floor that jumps while the phone stays level is a misdetection, such as a stairwell. */
const MIN_CAMERA_HEIGHT_CHANGE_M = 1;

export function hasStoreyChanged(startPose: ArPose, pose: ArPose): boolean {
  return (
    Math.abs(getFloorY(pose) - getFloorY(startPose)) >= STOREY_CHANGE_M &&
    Math.abs(pose.position.y - startPose.position.y) >= MIN_CAMERA_HEIGHT_CHANGE_M
  );
}
