import { clamp } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";
import type { ImageRegion } from "~/services/imageImporter";

const MIN_REGION_SIDE = 0.05;

/** Per axis: −1 is the left or top edge, 1 the right or bottom edge, and 0 neither. */
export interface CropHandle {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

function findEdge(position: number, start: number, length: number, tolerance: number): -1 | 0 | 1 {
  // A small region keeps a middle, by which it can be moved.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position <= start + innerTolerance) return -1;
  return position >= start + length - innerTolerance ? 1 : 0;
}

/** Returns null outside the region. All values are fractions of the image, `tolerance` included. */
export function findCropHandle(
  region: ImageRegion,
  point: Point,
  tolerance: Point,
): CropHandle | null {
  const { x, y, width, height } = region;
  const isOutside =
    Math.abs(point.x - x - width / 2) > width / 2 + tolerance.x ||
    Math.abs(point.y - y - height / 2) > height / 2 + tolerance.y;
  if (isOutside) return null;
  return {
    x: findEdge(point.x, x, width, tolerance.x),
    y: findEdge(point.y, y, height, tolerance.y),
  };
}

function moveEdge(start: number, length: number, edge: number, offset: number): [number, number] {
  const end = start + length;
  const newStart = edge < 0 ? clamp(start + offset, 0, end - MIN_REGION_SIDE) : start;
  const newEnd = edge > 0 ? clamp(end + offset, start + MIN_REGION_SIDE, 1) : end;
  return [newStart, newEnd - newStart];
}

/** A handle on no edge moves the whole region. */
export function dragCropHandle(
  region: ImageRegion,
  handle: CropHandle,
  offset: Point,
): ImageRegion {
  if (handle.x === 0 && handle.y === 0) {
    return {
      ...region,
      x: clamp(region.x + offset.x, 0, 1 - region.width),
      y: clamp(region.y + offset.y, 0, 1 - region.height),
    };
  }
  const [x, width] = moveEdge(region.x, region.width, handle.x, offset.x);
  const [y, height] = moveEdge(region.y, region.height, handle.y, offset.y);
  return { x, y, width, height };
}

const EDGE_STEP = 0.05;

const HANDLE_BY_EDGE = {
  left: { x: -1, y: 0 },
  top: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  bottom: { x: 0, y: 1 },
} as const;

export type CropEdge = keyof typeof HANDLE_BY_EDGE;

export const CROP_EDGES = Object.keys(HANDLE_BY_EDGE) as CropEdge[];

/** Moves `edge` one step toward the middle of `region`. */
export function trimCropEdge(region: ImageRegion, edge: CropEdge): ImageRegion {
  const handle = HANDLE_BY_EDGE[edge];
  return dragCropHandle(region, handle, { x: -handle.x * EDGE_STEP, y: -handle.y * EDGE_STEP });
}
