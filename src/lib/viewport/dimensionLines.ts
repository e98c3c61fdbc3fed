import type { Point, Rect } from "~/lib/geometry/types";

export interface Line {
  start: Point;
  end: Point;
}

export function getMidpoint({ start, end }: Line): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

/** Returns the line for the width, `gap` above `rect`, and the one for the height, to its left. */
export function getDimensionLines({ x, y, width, height }: Rect, gap: number): [Line, Line] {
  return [
    { start: { x, y: y - gap }, end: { x: x + width, y: y - gap } },
    { start: { x: x - gap, y }, end: { x: x - gap, y: y + height } },
  ];
}
