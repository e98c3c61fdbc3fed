import type { Point3 } from "~/lib/geometry/types";

export function getDistance3(from: Point3, to: Point3): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

export function getDotProduct(left: Point3, right: Point3): number {
  return left.x * right.x + left.y * right.y + left.z * right.z;
}

/** Returns `origin` + `direction` × `distance`. */
export function translatePoint(origin: Point3, direction: Point3, distance: number): Point3 {
  return {
    x: origin.x + direction.x * distance,
    y: origin.y + direction.y * distance,
    z: origin.z + direction.z * distance,
  };
}

/** Returns the horizontal unit vector at `headingRadians` from +x toward +z. */
export function getHeadingVector(headingRadians: number): Point3 {
  return { x: Math.cos(headingRadians), y: 0, z: Math.sin(headingRadians) };
}
