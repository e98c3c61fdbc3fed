import type { Point3 } from "~/lib/geometry/types";

import { getDistance3 } from "./vector";

const MIN_SPACING_M = 0.5;
const MAX_VIEWPOINT_COUNT = 250;
const COLUMN_SIZE_M = 0.75;
const COLUMN_AXIS_RANGE = 2 ** 15;
const HEIGHT_BAND_M = 0.5;

/** A surface further than this below a floor belongs to the storey beneath. */
const FLOOR_THICKNESS_M = 0.15;
const BELOW_FLOOR_PENALTY = 100;

function thinTrail(trail: readonly Point3[]): Point3[] {
  const spacedPoints: Point3[] = [];
  for (const point of trail) {
    const lastPoint = spacedPoints.at(-1);
    if (!lastPoint || getDistance3(lastPoint, point) >= MIN_SPACING_M) spacedPoints.push(point);
  }
  const step = Math.ceil(spacedPoints.length / MAX_VIEWPOINT_COUNT);
  return spacedPoints.filter((_, index) => index % step === 0);
}

/**
 * Returns a function that estimates the trail point from which a position was seen: the nearest
 * one on the position's own storey. `trail` holds floor positions and must not be empty.
 */
export function createViewpointFinder(trail: readonly Point3[]): (position: Point3) => Point3 {
  const viewpointsByBand = new Map<number, Point3[]>();
  for (const viewpoint of thinTrail(trail)) {
    const band = Math.round(viewpoint.y / HEIGHT_BAND_M);
    viewpointsByBand.set(band, [...(viewpointsByBand.get(band) ?? []), viewpoint]);
  }
  const bands = [...viewpointsByBand.values()];

  // Neighboring positions share the search, which leaves one candidate per height band.
  const candidatesByColumn = new Map<number, Point3[]>();
  function getCandidates({ x, z }: Point3): Point3[] {
    const column = Math.round(x / COLUMN_SIZE_M);
    const row = Math.round(z / COLUMN_SIZE_M);
    const key = column * COLUMN_AXIS_RANGE + row;
    let candidates = candidatesByColumn.get(key);
    if (candidates === undefined) {
      const center = { x: column * COLUMN_SIZE_M, y: 0, z: row * COLUMN_SIZE_M };
      candidates = bands.map((band) => findNearest(band, { ...center, y: band[0]!.y + 1 }));
      candidatesByColumn.set(key, candidates);
    }
    return candidates;
  }

  return (position) => findNearest(getCandidates(position), position);
}

function findNearest(viewpoints: readonly Point3[], { x, y, z }: Point3): Point3 {
  let nearest = viewpoints[0]!;
  let minCost = Infinity;
  for (let index = 0; index < viewpoints.length; index++) {
    const viewpoint = viewpoints[index]!;
    const deltaX = x - viewpoint.x;
    const deltaZ = z - viewpoint.z;
    const height = y - viewpoint.y;
    const penalty = height < -FLOOR_THICKNESS_M ? BELOW_FLOOR_PENALTY : 0;
    const cost = deltaX * deltaX + deltaZ * deltaZ + height * height + penalty;
    if (cost >= minCost) continue;
    minCost = cost;
    nearest = viewpoint;
  }
  return nearest;
}
