import { clamp } from "~/lib/geometry/math";
import type { Point, Rect, Size } from "~/lib/geometry/types";

import type { ViewTransform } from "./transform";

/**
 * The user's zoom and pan on top of the fitted view: a scale about the view's center, then an
 * offset in points. It equals a React Native transform, so a gesture needs no redraw.
 */
export type Camera = { zoom: number; x: number; y: number };

export const FITTED_CAMERA: Camera = { zoom: 1, x: 0, y: 0 };

export interface CameraLimits {
  size: Size;
  /** The content's rectangle on the screen in the fitted view. */
  fittedRect: Rect;
  maxZoom: number;
}

/** Maps a screen point of the fitted view to its screen position under `camera`. */
export function projectPoint(camera: Camera, size: Size, point: Point): Point {
  "worklet";
  return {
    x: (point.x - size.width / 2) * camera.zoom + size.width / 2 + camera.x,
    y: (point.y - size.height / 2) * camera.zoom + size.height / 2 + camera.y,
  };
}

export function applyCamera(fit: ViewTransform, camera: Camera, size: Size): ViewTransform {
  return { scale: fit.scale * camera.zoom, ...projectPoint(camera, size, fit) };
}

/** Keeps some of the content under the view's center, so that it cannot be lost off screen. */
export function clampCamera({ zoom, x, y }: Camera, { size, fittedRect }: CameraLimits): Camera {
  "worklet";
  const maxX = (size.width / 2 - fittedRect.x) * zoom;
  const maxY = (size.height / 2 - fittedRect.y) * zoom;
  return {
    zoom,
    x: clamp(x, maxX - fittedRect.width * zoom, maxX),
    y: clamp(y, maxY - fittedRect.height * zoom, maxY),
  };
}

/** Multiplies the zoom by `factor` and keeps the content under the screen point `focus` in place. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: Point,
  limits: CameraLimits,
): Camera {
  "worklet";
  const zoom = clamp(camera.zoom * factor, 1, limits.maxZoom);
  const ratio = zoom / camera.zoom;
  const focusX = focus.x - limits.size.width / 2;
  const focusY = focus.y - limits.size.height / 2;
  return clampCamera(
    { zoom, x: focusX + (camera.x - focusX) * ratio, y: focusY + (camera.y - focusY) * ratio },
    limits,
  );
}

/** Returns the camera that shows the content point `center` in the middle of the view. */
export function getCenteredCamera(
  center: Point,
  scale: number,
  fit: ViewTransform,
  limits: CameraLimits,
): Camera {
  const zoom = clamp(scale / fit.scale, 1, limits.maxZoom);
  const x = (limits.size.width / 2 - (center.x * fit.scale + fit.x)) * zoom;
  const y = (limits.size.height / 2 - (center.y * fit.scale + fit.y)) * zoom;
  return clampCamera({ zoom, x, y }, limits);
}
