import { PHONE_HEIGHT_M } from "~/lib/ar/poseGeometry";
import type { Point3 } from "~/lib/geometry/types";
import type { ArPose } from "~/services/arTracking";

import { createPose, getDirection } from "./createPose";
import { findFloorY } from "./world";

export const ROUTE_NAMES = ["groundFloor", "stairs", "garden"] as const;
export type RouteName = (typeof ROUTE_NAMES)[number];

const WALKING_SPEED_M_PER_S = 0.7;
const SAMPLE_SPACING_M = 0.1;
/** Corners are rounded, and steps evened out, over this many samples on each side. */
const SMOOTHING_RADIUS = 4;
const LOOK_AHEAD_M = 1.6;
const PITCH_RADIANS = -0.36;

/** Closed loops of x,z corners that start at the level of the ground floor. */
const ROUTE_CORNERS: Record<RouteName, string> = {
  groundFloor: `5.3,1.4 3.4,1.4 2.4,1.6 2.8,3.4 3,5 1.5,5.6 1.6,6.1 3.1,6.2 3.8,6.9 7.9,6.95 9.5,6.9
    9.45,3.4 9.4,1.6 8,1.15 6.4,1.15`,
  stairs: `5.25,1.6 5.25,6.3 5.8,6.8 6.47,6.4 6.47,1.7 5.6,1.4 3.3,1.4 3,3 2.9,6 3.6,6.9 5.25,6.9
    5.25,1.9 6,1.15 8.6,1.15 9.6,3 8.4,3.2 7.9,1.15 6.5,1.15 6.47,6.4 5.8,6.8 5.25,6.3 5.25,1.6
    4.9,1 5.7,0.9`,
  garden: `5.7,8.8 5.7,12.3 1.7,12.8 1.5,17 3.6,17.8 4,14.4 6.2,14.4 6.4,17.9 9.9,17.7 8.6,15.8
    10.2,13.4 5.7,12.3 5.7,9.4 8.2,9.4 8.2,8.8`,
};

function getLoopItem<Item>(items: readonly Item[], index: number): Item {
  return items[((index % items.length) + items.length) % items.length] as Item;
}

function interpolate(from: Point3, to: Point3, fraction: number): Point3 {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

function sampleFloor(route: RouteName): Point3[] {
  const corners = ROUTE_CORNERS[route].split(/\s+/).map((pair) => {
    const [x = 0, z = 0] = pair.split(",").map(Number);
    return { x, y: 0, z };
  });
  let floorY = 0;
  return corners.flatMap((from, cornerIndex) => {
    const to = getLoopItem(corners, cornerIndex + 1);
    const count = Math.round(Math.hypot(to.x - from.x, to.z - from.z) / SAMPLE_SPACING_M);
    return Array.from({ length: count }, (_, index) => {
      const { x, z } = interpolate(from, to, index / count);
      floorY = findFloorY(x, z, floorY);
      return { x, y: floorY, z };
    });
  });
}

function smoothLoop(samples: readonly Point3[]): Point3[] {
  return samples.map((_, index) => {
    let mean = getLoopItem(samples, index - SMOOTHING_RADIUS);
    for (let count = 1; count <= 2 * SMOOTHING_RADIUS; count++) {
      const sample = getLoopItem(samples, index - SMOOTHING_RADIUS + count);
      mean = interpolate(mean, sample, 1 / (count + 1));
    }
    return mean;
  });
}

const samplesByRoute = new Map<RouteName, Point3[]>();

function getSamples(route: RouteName): Point3[] {
  const samples = samplesByRoute.get(route) ?? smoothLoop(sampleFloor(route));
  samplesByRoute.set(route, samples);
  return samples;
}

function getFloorPosition(route: RouteName, distanceM: number): Point3 {
  const samples = getSamples(route);
  const offset = distanceM / SAMPLE_SPACING_M;
  const index = Math.floor(offset);
  return interpolate(getLoopItem(samples, index), getLoopItem(samples, index + 1), offset - index);
}

/** Returns the time of one lap. */
export function getRouteDurationS(route: RouteName): number {
  return (getSamples(route).length * SAMPLE_SPACING_M) / WALKING_SPEED_M_PER_S;
}

/** Returns the pose of a person who walks `route` lap after lap and looks around gently. */
export function getRoutePose(route: RouteName, elapsedS: number): ArPose {
  const distanceM = elapsedS * WALKING_SPEED_M_PER_S;
  const floor = getFloorPosition(route, distanceM);
  const target = getFloorPosition(route, distanceM + LOOK_AHEAD_M);
  const heading = Math.atan2(target.z - floor.z, target.x - floor.x);
  const incline = Math.atan2(target.y - floor.y, LOOK_AHEAD_M);
  // A 3D scan needs the upper walls and the ceiling too, so that route glances up now and then.
  const glance = route === "stairs" ? 0.6 * Math.sin(elapsedS * 0.4) ** 4 : 0;
  const direction = getDirection(
    heading + 0.25 * Math.sin(elapsedS * 0.9),
    PITCH_RADIANS + glance + 0.5 * incline + 0.07 * Math.sin(elapsedS * 0.55),
  );
  const position = { ...floor, y: floor.y + PHONE_HEIGHT_M };
  return { ...createPose(position, direction, floor.y), timeMs: elapsedS * 1000 };
}
