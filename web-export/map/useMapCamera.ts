import { useState } from "preact/hooks";

import type { Point, Rect, Size } from "~/lib/geometry/types";
import {
  applyCamera,
  clampCamera,
  FITTED_CAMERA,
  getCenteredCamera,
  zoomCamera,
  type Camera,
  type CameraLimits,
} from "~/lib/viewport/camera";
import {
  getFitTransform,
  toContentPoint,
  toScreenRect,
  type Insets,
  type ViewTransform,
} from "~/lib/viewport/transform";

const MAX_PIXELS_PER_METER = 400;
const MIN_ZOOM_LIMIT = 4;

/** Leaves room for the dimension lines, the scale bar and the stage controls. */
const FIT_PADDING: Insets = { top: 26, right: 20, bottom: 60, left: 26 };

/** A stage shorter than this has no height to spare, so its controls lie over the map. */
const MIN_PADDED_HEIGHT = 240;
const SHORT_STAGE_PADDING = 8;

/** A region of the map, and not a camera, so that it stays in view when the stage is resized. */
type Focus = { bounds: Rect } | { center: Point; scale: number } | null;

export interface MapCamera {
  transform: ViewTransform;
  panBy: (delta: Point) => void;
  zoomBy: (factor: number, focus: Point) => void;
  /** Null shows the whole map. */
  showBounds: (bounds: Rect | null) => void;
}

export function useMapCamera(mapBounds: Rect, size: Size): MapCamera {
  const [focus, setFocus] = useState<Focus>(null);
  const padding = size.height < MIN_PADDED_HEIGHT ? SHORT_STAGE_PADDING : FIT_PADDING;
  const fit = getFitTransform(mapBounds, size, padding);
  const limits: CameraLimits = {
    size,
    fittedRect: toScreenRect(fit, mapBounds),
    maxZoom: Math.max(MIN_ZOOM_LIMIT, MAX_PIXELS_PER_METER / fit.scale),
  };

  function getVisibleFocus(transform: ViewTransform): { center: Point; scale: number } {
    const center = toContentPoint(transform, { x: size.width / 2, y: size.height / 2 });
    return { center, scale: transform.scale };
  }

  function getCamera(current: Focus): Camera {
    if (current === null) return FITTED_CAMERA;
    const { center, scale } =
      "bounds" in current
        ? getVisibleFocus(getFitTransform(current.bounds, size, padding))
        : current;
    if ("bounds" in current && scale <= fit.scale) return FITTED_CAMERA;
    return getCenteredCamera(center, scale, fit, limits);
  }

  function moveCamera(getNextCamera: (camera: Camera) => Camera): void {
    setFocus((current) =>
      getVisibleFocus(applyCamera(fit, getNextCamera(getCamera(current)), size)),
    );
  }

  return {
    transform: applyCamera(fit, getCamera(focus), size),
    panBy: (delta) =>
      moveCamera(({ zoom, x, y }) => clampCamera({ zoom, x: x + delta.x, y: y + delta.y }, limits)),
    zoomBy: (factor, point) => moveCamera((camera) => zoomCamera(camera, factor, point, limits)),
    showBounds: (bounds) => setFocus(bounds && { bounds }),
  };
}
