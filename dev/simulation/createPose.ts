import type { Point3 } from "~/lib/geometry/types";
import type { ArPose } from "~/services/arTracking";

/** A phone camera covers about this angle along the longer side of the screen. */
const FIELD_OF_VIEW_RADIANS = (70 * Math.PI) / 180;
const NEAR_M = 0.05;
const FAR_M = 100;
const PORTRAIT_ASPECT_RATIO = 393 / 852;

/** Heading runs from +x toward +z, and a negative pitch looks down. */
export function getDirection(headingRadians: number, pitchRadians: number): Point3 {
  return {
    x: Math.cos(headingRadians) * Math.cos(pitchRadians),
    y: Math.sin(pitchRadians),
    z: Math.sin(headingRadians) * Math.cos(pitchRadians),
  };
}

/** `aspectRatio` is the camera view's width divided by its height. */
export function createProjectionMatrix(aspectRatio: number): number[] {
  const focalLength = 1 / Math.tan(FIELD_OF_VIEW_RADIANS / 2);
  const scaleY = focalLength * Math.max(1, aspectRatio);
  return [
    [scaleY / aspectRatio, 0, 0, 0],
    [0, scaleY, 0, 0],
    [0, 0, (FAR_M + NEAR_M) / (NEAR_M - FAR_M), -1],
    [0, 0, (2 * FAR_M * NEAR_M) / (NEAR_M - FAR_M), 0],
  ].flat();
}

const PORTRAIT_PROJECTION = createProjectionMatrix(PORTRAIT_ASPECT_RATIO);

/** Returns a normally tracked pose without roll. `direction` has length 1 and is not vertical. */
export function createPose(position: Point3, direction: Point3, floorY: number | null): ArPose {
  const horizontalLength = Math.hypot(direction.x, direction.z);
  const rightX = -direction.z / horizontalLength;
  const rightZ = direction.x / horizontalLength;
  return {
    timeMs: 0,
    trackingState: "normal",
    trackingReason: null,
    position,
    direction,
    cameraMatrix: [
      [rightX, 0, rightZ, 0],
      [-rightZ * direction.y, horizontalLength, rightX * direction.y, 0],
      [-direction.x, -direction.y, -direction.z, 0],
      [position.x, position.y, position.z, 1],
    ].flat(),
    projectionMatrix: PORTRAIT_PROJECTION,
    floorY,
  };
}
