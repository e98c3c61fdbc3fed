import type { Point, Size } from "~/lib/geometry/types";

import { getVisibleFacings, isInSlice, type ModelView } from "./modelView";
import { createProjector, getCameraAxes, getFocalLength } from "./orbitCamera";
import { getPoint, POINT_STRIDE, type SignalPoint } from "./pointFormat";
import { getSceneRadius } from "./roomBox";
import type { ScanModel } from "./scanModel";
import { getDotProduct, translatePoint } from "./vector";

/** Half of a 44 pt touch target. */
const PICK_RADIUS = 22;

/** Closes the gaps between the points of a surface, through which a tap would reach the next. */
const MIN_POINT_RADIUS = 1.5;
const POINT_RADIUS_FACTOR = 0.7;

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
  const { points, facings, pointSizeM, box } = model;
  const { camera } = view;
  const project = createProjector(camera, size);
  const isFacingVisible = getVisibleFacings(model, view);

  // Projecting every point is too slow. Most fail a cheaper test: their distance from the plane
  // that projects to the viewport column of the tap.
  const { right, back } = getCameraAxes(camera);
  const focalLength = getFocalLength(size);
  const slope = (tap.x - size.width / 2) / focalLength;
  const normal = translatePoint(right, back, camera.isOrthographic ? 0 : slope);
  const planeOffset = getDotProduct(normal, camera.target) + slope * camera.distanceM;
  const sceneRadius = getSceneRadius(box, camera.target);
  const maxDepth = camera.distanceM + (camera.isOrthographic ? 0 : sceneRadius);
  const tolerance = (PICK_RADIUS * maxDepth) / focalLength + pointSizeM;
  const [minSide, maxSide] = [planeOffset - tolerance, planeOffset + tolerance];
  const { x: normalX, y: normalY, z: normalZ } = normal;

  let picked: SignalPoint | null = null;
  let pickedGap = PICK_RADIUS;
  let pickedDepth = Infinity;
  for (let offset = 0, end = points.length; offset < end; offset += POINT_STRIDE) {
    const side =
      points[offset]! * normalX + points[offset + 1]! * normalY + points[offset + 2]! * normalZ;
    if (side < minSide || side > maxSide) continue;
    const index = offset / POINT_STRIDE;
    if (!isFacingVisible[facings[index]!] || !isInSlice(points[offset + 1]!, view.slice)) continue;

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
