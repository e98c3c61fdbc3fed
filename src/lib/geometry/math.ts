import type { Point } from "./types";

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

export function getDistance(from: Point, to: Point): number {
  "worklet";
  return Math.hypot(to.x - from.x, to.y - from.y);
}
