import { getDistance } from "~/lib/geometry/math";
import type { Point, Size } from "~/lib/geometry/types";

const FINGER_CLEARANCE_RADII = 1.5;

/**
 * Returns the center of a circle in a corner of the view that keeps clear of `finger` and `other`.
 * The top corner away from the finger comes first, because the hand covers what lies below it.
 */
export function chooseCorner(size: Size, radius: number, finger: Point, other: Point): Point {
  const columns = [radius, size.width - radius];
  if (finger.x < size.width / 2) columns.reverse();
  const corners = [radius, size.height - radius].flatMap((y) => columns.map((x) => ({ x, y })));
  const isClear = (corner: Point): boolean =>
    getDistance(corner, finger) > FINGER_CLEARANCE_RADII * radius &&
    getDistance(corner, other) > radius;
  return corners.find(isClear) ?? corners[0]!;
}
