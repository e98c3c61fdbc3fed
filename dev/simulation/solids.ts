import type { Point3 } from "~/lib/geometry/types";

/** The camera view draws its own pattern for each material. */
export const MATERIALS = [
  "plain",
  "plaster",
  "brick",
  "planks",
  "tiles",
  "foliage",
  "lamp",
] as const;

export interface Finish {
  color: string;
  material?: (typeof MATERIALS)[number];
}

export type Range = readonly [min: number, max: number];

export interface Bounds {
  x: Range;
  y: Range;
  z: Range;
}

export interface Box extends Bounds, Finish {}

export interface Sphere extends Finish {
  center: Point3;
  radius: number;
}

const AXES = ["x", "y", "z"] as const;

// Jest resolves each use of a global through its sandbox, which would dominate a ray cast.
const { min, max } = Math;

export function createBox(x: Range, y: Range, z: Range, finish: Finish): Box {
  return { x, y, z, ...finish };
}

function isIntersecting(left: Bounds, right: Bounds): boolean {
  return AXES.every((axis) => left[axis][0] < right[axis][1] && right[axis][0] < left[axis][1]);
}

/** Returns the parts of `box` that lie outside `opening`. */
export function subtractBounds(box: Box, opening: Bounds): Box[] {
  if (!isIntersecting(box, opening)) return [box];
  const parts: Box[] = [];
  let remainder = box;
  for (const axis of ["x", "z", "y"] as const) {
    const [start, end] = remainder[axis];
    const [openingMin, openingMax] = opening[axis];
    if (start < openingMin) parts.push({ ...remainder, [axis]: [start, openingMin] });
    if (end > openingMax) parts.push({ ...remainder, [axis]: [openingMax, end] });
    remainder = { ...remainder, [axis]: [max(start, openingMin), min(end, openingMax)] };
  }
  return parts;
}

export function getDistanceToBounds(point: Point3, bounds: Bounds): number {
  const gaps = AXES.map((axis) =>
    max(bounds[axis][0] - point[axis], 0, point[axis] - bounds[axis][1]),
  );
  return Math.hypot(...gaps);
}

/** Returns the distance along the ray to `box`, in lengths of `direction`, or Infinity. */
export function intersectBox(origin: Point3, direction: Point3, box: Bounds): number {
  const x0 = (box.x[0] - origin.x) / direction.x;
  const x1 = (box.x[1] - origin.x) / direction.x;
  const y0 = (box.y[0] - origin.y) / direction.y;
  const y1 = (box.y[1] - origin.y) / direction.y;
  const z0 = (box.z[0] - origin.z) / direction.z;
  const z1 = (box.z[1] - origin.z) / direction.z;
  const entry = max(min(x0, x1), min(y0, y1), min(z0, z1));
  const exit = min(max(x0, x1), max(y0, y1), max(z0, z1));
  return entry <= exit && entry >= 0 ? entry : Infinity;
}

/** Returns the distance along the ray to `sphere`, or Infinity. `direction` has length 1. */
export function intersectSphere(origin: Point3, direction: Point3, sphere: Sphere): number {
  const x = sphere.center.x - origin.x;
  const y = sphere.center.y - origin.y;
  const z = sphere.center.z - origin.z;
  const projection = x * direction.x + y * direction.y + z * direction.z;
  const discriminant = sphere.radius ** 2 - (x * x + y * y + z * z - projection ** 2);
  return discriminant >= 0 && projection > 0 ? projection - Math.sqrt(discriminant) : Infinity;
}
