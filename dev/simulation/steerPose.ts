import { getFloorY, getHeadingRadians, PHONE_HEIGHT_M } from "~/lib/ar/poseGeometry";
import { clamp } from "~/lib/geometry/math";
import type { ArPose } from "~/services/arTracking";

import { createPose, getDirection } from "./createPose";
import { createRayCaster, findFloorY } from "./world";

const MAX_PITCH_RADIANS = 1.4;
const BODY_RADIUS_M = 0.25;

export interface Steering {
  forwardM?: number;
  /** Positive turns right. */
  turnRadians?: number;
  /** Positive looks up. */
  tiltRadians?: number;
}

/** Returns `pose` after one movement. A wall in the way cancels the step. */
export function steerPose(
  pose: ArPose,
  { forwardM = 0, turnRadians = 0, tiltRadians = 0 }: Steering,
): ArPose {
  const heading = getHeadingRadians(pose) + turnRadians;
  const pitch = Math.asin(pose.direction.y) + tiltRadians;
  const direction = getDirection(heading, clamp(pitch, -MAX_PITCH_RADIANS, MAX_PITCH_RADIANS));

  const step = getDirection(forwardM < 0 ? heading + Math.PI : heading, 0);
  const castRay = createRayCaster(pose.position, Math.abs(forwardM) + BODY_RADIUS_M);
  const stepLength = castRay(step) === Infinity ? Math.abs(forwardM) : 0;
  const x = pose.position.x + step.x * stepLength;
  const z = pose.position.z + step.z * stepLength;
  const floorY = findFloorY(x, z, getFloorY(pose));
  return createPose({ x, y: floorY + PHONE_HEIGHT_M, z }, direction, floorY);
}
