import type { Point, Point3, Size } from "~/lib/geometry/types";

import { getVisibleFacings, isInSlice, type ModelView } from "./modelView";
import { createProjector, getCameraAxes, getFocalLength, type OrbitCamera } from "./orbitCamera";
import { getPoint, POINT_STRIDE, type SignalPoint } from "./pointFormat";
import { getSceneRadius } from "./roomBox";
import type { ScanModel } from "./scanModel";
import { getDotProduct, translatePoint } from "./vector";

/** Half of a 44 pt touch target. */
const PICK_RADIUS = 22;

/** Closes the gaps between the points of a surface, through which a tap would reach the next. */
const MIN_POINT_RADIUS = 1.5;
const POINT_RADIUS_FACTOR = 0.7;

/** The positions whose dot product with `normal` lies from `min` to `max`. */
interface Slab {
  normal: Point3;
  min: number;
  max: number;
}

/** Includes all that projects within PICK_RADIUS of `tapOffset` from the center along `axis`. */
function createTapSlab(
  { box, pointSizeM }: ScanModel,
  camera: OrbitCamera,
  size: Size,
  axis: Point3,
  tapOffset: number,
): Slab {
  const { target, distanceM, isOrthographic } = camera;
  const focalLength = getFocalLength(size);
  const slope = tapOffset / focalLength;
  const normal = translatePoint(axis, getCameraAxes(camera).back, isOrthographic ? 0 : slope);
  const center = getDotProduct(normal, target) + slope * distanceM;
  const maxDepth = distanceM + (isOrthographic ? 0 : getSceneRadius(box, target));
  const tolerance = (PICK_RADIUS * maxDepth) / focalLength + pointSizeM;
  return { normal, min: center - tolerance, max: center + tolerance };
}

/**
 * Returns the frontmost point that covers `tap`, or else the one whose edge is nearest to it, which
 * nothing can occlude. Returns null if no visible point lies within PICK_RADIUS.
 */
export function pickPoint(
  model: ScanModel,
  view: ModelView,
  size: Size,
  tap: Point,
): SignalPoint | null {
  const { points, facings, pointSizeM } = model;
  const { camera } = view;
  const project = createProjector(camera, size);
  const isFacingVisible = getVisibleFacings(model, view);

  // Projecting every point is too slow, so most are rejected by their distance from the tap's ray.
  const { right, up } = getCameraAxes(camera);
  const column = createTapSlab(model, camera, size, right, tap.x - size.width / 2);
  const row = createTapSlab(model, camera, size, up, size.height / 2 - tap.y);
  const {
    normal: { x: normalX, y: normalY, z: normalZ },
    min,
    max,
  } = column;

  let picked: SignalPoint | null = null;
  let pickedGap = PICK_RADIUS;
  let pickedDepth = Infinity;
  for (let offset = 0, end = points.length; offset < end; offset += POINT_STRIDE) {
    const x = points[offset]!;
    const y = points[offset + 1]!;
    const z = points[offset + 2]!;
    const columnSide = x * normalX + y * normalY + z * normalZ;
    if (columnSide < min || columnSide > max) continue;
    const rowSide = x * row.normal.x + y * row.normal.y + z * row.normal.z;
    if (rowSide < row.min || rowSide > row.max) continue;
    const index = offset / POINT_STRIDE;
    if (!isFacingVisible[facings[index]!] || !isInSlice(y, view.slice)) continue;

    const point = getPoint(points, index);
    const projected = project(point);
    if (projected === null) continue;
    const radius = Math.max(MIN_POINT_RADIUS, POINT_RADIUS_FACTOR * pointSizeM * projected.scale);
    const gap = Math.max(0, Math.hypot(projected.x - tap.x, projected.y - tap.y) - radius);
    if (gap > pickedGap || (gap === pickedGap && projected.depth >= pickedDepth)) continue;
    picked = point;
    pickedGap = gap;
    pickedDepth = projected.depth;
  }
  return picked;
}
