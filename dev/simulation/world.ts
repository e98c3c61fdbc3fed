import type { Point3 } from "~/lib/geometry/types";

import { FURNITURE, HOUSE_PLANTS } from "./furniture";
import { GARDEN_BOXES, GARDEN_PLANTS, getGroundY } from "./garden";
import { HOUSE_FITTINGS, HOUSE_SHELL } from "./house";
import {
  getDistanceToBounds,
  intersectBox,
  intersectSphere,
  type Box,
  type Sphere,
} from "./solids";

const GROUND_ITERATION_COUNT = 12;
const GROUND_TOLERANCE_M = 0.005;
const MAX_STEP_HEIGHT_M = 0.45;

const WALKABLE_BOXES = [...HOUSE_SHELL, ...HOUSE_FITTINGS, ...GARDEN_BOXES];

export const WORLD_BOXES: readonly Box[] = [...WALKABLE_BOXES, ...FURNITURE];
export const WORLD_SPHERES: readonly Sphere[] = [...HOUSE_PLANTS, ...GARDEN_PLANTS];

/** Advances by the height above the ground, which cannot overshoot by much on a gentle slope. */
function intersectGround(origin: Point3, direction: Point3, maxDistance: number): number {
  let distance = 0;
  for (let iteration = 0; iteration < GROUND_ITERATION_COUNT; iteration++) {
    const groundY = getGroundY(
      origin.x + direction.x * distance,
      origin.z + direction.z * distance,
    );
    const clearance = origin.y + direction.y * distance - groundY;
    if (Math.abs(clearance) < GROUND_TOLERANCE_M) return distance;
    distance += clearance / (Math.max(-direction.y, 0) + 0.2);
    if (distance > maxDistance) break;
  }
  return Infinity;
}

/**
 * Returns a function from a unit direction to the distance of the first surface, or to Infinity
 * if none lies within `maxDistance` of `origin`.
 */
export function createRayCaster(
  origin: Point3,
  maxDistance: number,
): (direction: Point3) => number {
  const candidates = WORLD_BOXES.map((box) => ({ box, gap: getDistanceToBounds(origin, box) }))
    .filter(({ gap }) => gap < maxDistance)
    .sort((left, right) => left.gap - right.gap);

  return (direction) => {
    let nearest = maxDistance;
    for (const { box, gap } of candidates) {
      if (gap >= nearest) break;
      const distance = intersectBox(origin, direction, box);
      if (distance < nearest) nearest = distance;
    }
    for (const sphere of WORLD_SPHERES) {
      const distance = intersectSphere(origin, direction, sphere);
      if (distance < nearest) nearest = distance;
    }
    nearest = Math.min(nearest, intersectGround(origin, direction, nearest));
    return nearest < maxDistance ? nearest : Infinity;
  };
}

/** Returns the y of the floor, stair or lawn at (x, z) that a person at `previousY` steps onto. */
export function findFloorY(x: number, z: number, previousY: number): number {
  let floorY = getGroundY(x, z);
  for (const box of WALKABLE_BOXES) {
    const isUnderfoot = x >= box.x[0] && x <= box.x[1] && z >= box.z[0] && z <= box.z[1];
    if (isUnderfoot && box.y[1] <= previousY + MAX_STEP_HEIGHT_M)
      floorY = Math.max(floorY, box.y[1]);
  }
  return floorY;
}
