import type { Point, Rect, Size } from "~/lib/geometry/types";

/** Maps content to the screen: screen = content * scale + (x, y). */
export interface ViewTransform extends Point {
  scale: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type Padding = number | Insets;

export function toScreenPoint({ scale, x, y }: ViewTransform, point: Point): Point {
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export function toContentPoint({ scale, x, y }: ViewTransform, point: Point): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function toScreenRect(transform: ViewTransform, rect: Rect): Rect {
  return {
    ...toScreenPoint(transform, rect),
    width: rect.width * transform.scale,
    height: rect.height * transform.scale,
  };
}

function toInsets(padding: Padding): Insets {
  if (typeof padding !== "number") return padding;
  return { top: padding, right: padding, bottom: padding, left: padding };
}

/** Centers `bounds` inside the padding of a view of `size`, as large as it fits undistorted. */
export function getFitTransform(bounds: Rect, size: Size, padding: Padding = 0): ViewTransform {
  const { top, right, bottom, left } = toInsets(padding);
  const width = Math.max(1, size.width - left - right);
  const height = Math.max(1, size.height - top - bottom);
  const fitScale = Math.min(width / bounds.width, height / bounds.height);
  const scale = Number.isFinite(fitScale) ? fitScale : 1;
  return {
    scale,
    x: left + width / 2 - (bounds.x + bounds.width / 2) * scale,
    y: top + height / 2 - (bounds.y + bounds.height / 2) * scale,
  };
}
