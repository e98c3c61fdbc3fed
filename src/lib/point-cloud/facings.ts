/**
 * A facing is the direction from which a surface was seen, quantized to the room's axes. It selects
 * the shade of a point, and lets the cutaway hide the ceiling and the walls in front of a room.
 */
import type { Point3 } from "~/lib/geometry/types";

import { getDotProduct, getHeadingVector } from "./vector";

const WALL_FACING_COUNT = 8;
const WALL_STEP_RADIANS = (2 * Math.PI) / WALL_FACING_COUNT;

/** Floors, stairs and low objects, which the cutaway never hides. Wall facings are 0 to 7. */
export const FACING_UP = WALL_FACING_COUNT;
export const FACING_DOWN = FACING_UP + 1;
export const FACING_COUNT = FACING_DOWN + 1;

/** A surface that is nearly edge-on stays visible, so that walls outline the top view. */
const MIN_VISIBLE_COSINE = -0.12;

/** `relativeHeadingRadians` is the heading of the wall's normal minus the heading of the room. */
export function getWallFacing(relativeHeadingRadians: number): number {
  return Math.round(relativeHeadingRadians / WALL_STEP_RADIANS) & (WALL_FACING_COUNT - 1);
}

/** Returns a brightness from 0 to 1, which differs between perpendicular walls. */
export function getFacingShade(facing: number): number {
  if (facing === FACING_UP) return 1;
  if (facing === FACING_DOWN) return 0.9;
  return 0.76 + 0.09 * Math.cos(2 * facing * WALL_STEP_RADIANS);
}

/** Returns, per facing, whether a camera in the direction `towardCamera` sees its front. */
export function getFrontFacings(roomHeadingRadians: number, towardCamera: Point3): boolean[] {
  return Array.from({ length: FACING_COUNT }, (_, facing) => {
    if (facing === FACING_UP) return true;
    const normal =
      facing === FACING_DOWN
        ? { x: 0, y: -1, z: 0 }
        : getHeadingVector(roomHeadingRadians + facing * WALL_STEP_RADIANS);
    return getDotProduct(normal, towardCamera) >= MIN_VISIBLE_COSINE;
  });
}
