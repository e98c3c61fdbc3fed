import { clamp } from "~/lib/geometry/math";
import type { Point, Rect } from "~/lib/geometry/types";

export function clampToRect(point: Point, rect: Rect): Point {
  return {
    x: clamp(point.x, rect.x, rect.x + rect.width),
    y: clamp(point.y, rect.y, rect.y + rect.height),
  };
}
