/** SVG path data in screen points. Its length is bounded by the view, not by the number of inputs. */
import { clamp, getDistance } from "~/lib/geometry/math";
import type { Point, Rect, Size } from "~/lib/geometry/types";

import { toScreenPoint, toScreenRect, type ViewTransform } from "./transform";

const MIN_TRAIL_STEP = 2;
const MAX_TRAIL_VERTEX_COUNT = 6000;

function formatCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint({ x, y }: Point): string {
  return `${formatCoordinate(x)} ${formatCoordinate(y)}`;
}

/** Returns the screen positions of the visible points, at most one per square of side `spacing`. */
export function thinPoints(
  points: readonly Point[],
  transform: ViewTransform,
  size: Size,
  spacing: number,
): Point[] {
  const columnCount = Math.floor(size.width / spacing) + 1;
  const isOccupied = new Uint8Array(columnCount * (Math.floor(size.height / spacing) + 1));
  const screenPoints: Point[] = [];
  for (const point of points) {
    const x = point.x * transform.scale + transform.x;
    const y = point.y * transform.scale + transform.y;
    if (x < 0 || y < 0 || x > size.width || y > size.height) continue;
    const cellIndex = Math.floor(y / spacing) * columnCount + Math.floor(x / spacing);
    if (isOccupied[cellIndex]) continue;
    isOccupied[cellIndex] = 1;
    screenPoints.push({ x, y });
  }
  return screenPoints;
}

export function buildCirclesPath(centers: readonly Point[], radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  const circle = `${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
  return centers.map(({ x, y }) => `M${formatPoint({ x: x - radius, y })}${circle}`).join("");
}

export function buildCrossesPath(centers: readonly Point[], armLength: number): string {
  const side = 2 * armLength;
  const cross = `l${side} ${side}m0 ${-side}l${-side} ${side}`;
  return centers
    .map(({ x, y }) => `M${formatPoint({ x: x - armLength, y: y - armLength })}${cross}`)
    .join("");
}

export function buildRectsPath(
  rects: readonly Rect[],
  transform: ViewTransform,
  size: Size,
): string {
  let path = "";
  for (const rect of rects) {
    const { x, y, width, height } = toScreenRect(transform, rect);
    const left = formatCoordinate(clamp(x, 0, size.width));
    const right = formatCoordinate(clamp(x + width, 0, size.width));
    const top = formatCoordinate(clamp(y, 0, size.height));
    const bottom = formatCoordinate(clamp(y + height, 0, size.height));
    if (left < right && top < bottom) path += `M${left} ${top}H${right}V${bottom}H${left}z`;
  }
  return path;
}

function isLineOffScreen(from: Point, to: Point, { width, height }: Size): boolean {
  return (
    Math.max(from.x, to.x) < 0 ||
    Math.max(from.y, to.y) < 0 ||
    Math.min(from.x, to.x) > width ||
    Math.min(from.y, to.y) > height
  );
}

/** Returns the visible stretches of a polyline in screen points, without steps too short to see. */
function getVisibleRuns(points: readonly Point[], transform: ViewTransform, size: Size): Point[][] {
  const runs: Point[][] = [];
  let run: Point[] | null = null;
  let from: Point | null = null;
  for (const point of points) {
    const to = toScreenPoint(transform, point);
    if (from === null || isLineOffScreen(from, to, size)) {
      run = null;
    } else if (getDistance(from, to) < MIN_TRAIL_STEP) {
      continue;
    } else if (run === null) {
      run = [from, to];
      runs.push(run);
    } else {
      run.push(to);
    }
    from = to;
  }
  return runs;
}

export function buildTrailPath(
  segments: readonly (readonly Point[])[],
  transform: ViewTransform,
  size: Size,
): string {
  const runs = segments.flatMap((segment) => getVisibleRuns(segment, transform, size));
  const vertexCount = runs.reduce((total, run) => total + run.length, 0);
  const stride = Math.ceil(vertexCount / MAX_TRAIL_VERTEX_COUNT);
  return runs
    .map((run) => run.filter((_, index) => index % stride === 0 || index === run.length - 1))
    .map((run) => `M${run.map(formatPoint).join("L")}`)
    .join("");
}

/** A line with a perpendicular tick at each end. */
export function buildMeasureLinePath(start: Point, end: Point, tickLength: number): string {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const tickX = (-Math.sin(angle) * tickLength) / 2;
  const tickY = (Math.cos(angle) * tickLength) / 2;
  const ticks = [start, end].map(
    ({ x, y }) =>
      `M${formatPoint({ x: x - tickX, y: y - tickY })}L${formatPoint({ x: x + tickX, y: y + tickY })}`,
  );
  return `M${formatPoint(start)}L${formatPoint(end)}${ticks.join("")}`;
}
