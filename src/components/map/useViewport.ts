import { useEffectEvent, useLayoutEffect, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { useLayoutSize } from "~/hooks/useLayoutSize";
import { clamp } from "~/lib/geometry/math";
import type { Point, Rect, Size } from "~/lib/geometry/types";
import {
  applyCamera,
  FITTED_CAMERA,
  getCenteredCamera,
  type Camera,
  type CameraLimits,
} from "~/lib/viewport/camera";
import {
  getFitTransform,
  toContentPoint,
  toScreenRect,
  type Padding,
  type ViewTransform,
} from "~/lib/viewport/transform";

const EMPTY_SIZE: Size = { width: 0, height: 0 };
const DEFAULT_PADDING = 20;
const DEFAULT_MAX_SCALE = 160;
const MIN_MAX_ZOOM = 4;
/** Android discards a transform whose determinant is near 0, which the inverse of more would be. */
const MAX_MAX_ZOOM = 128;
const ZOOM_TIMING = { duration: 280 };

interface ViewportOptions {
  /** Points that stay free around the fitted content. */
  padding?: Padding;
  /** The closest zoom in points per content unit. The default suits meters. */
  maxScale?: number;
}

export interface Viewport {
  /** Null until the view has been laid out. */
  size: Size | null;
  /** Content to screen as of the end of the last gesture. Vector layers are drawn with it. */
  transform: ViewTransform;
  /** Content to screen in the fitted view. Images are laid out with it. */
  fitTransform: ViewTransform;
  isFitted: boolean;
  fit: () => void;
  zoomToRect: (rect: Rect) => void;
  zoomBy: (factor: number) => void;
  /** Converts with the current camera, so it is also right during a gesture or an animation. */
  getContentPoint: (screenPoint: Point) => Point;
  limits: CameraLimits;
  liveCamera: SharedValue<Camera>;
  settledCamera: Camera;
  settleCamera: (camera: Camera) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** The view in content coordinates, which is what a rotation or a resize preserves. */
interface ContentView {
  center: Point;
  scale: number;
}

/** The pan and zoom of one `ZoomableView`. Call it above any layout branch that remounts the view. */
export function useViewport(bounds: Rect, options: ViewportOptions = {}): Viewport {
  const { padding = DEFAULT_PADDING, maxScale = DEFAULT_MAX_SCALE } = options;
  const [measuredSize, handleLayout] = useLayoutSize();
  const [contentView, setContentView] = useState<ContentView | null>(null);
  const liveCamera = useSharedValue(FITTED_CAMERA);

  const size = measuredSize ?? EMPTY_SIZE;
  const screenCenter = { x: size.width / 2, y: size.height / 2 };
  const fitTransform = getFitTransform(bounds, size, padding);
  const limits: CameraLimits = {
    size,
    fittedRect: toScreenRect(fitTransform, bounds),
    maxZoom: clamp(maxScale / fitTransform.scale, MIN_MAX_ZOOM, MAX_MAX_ZOOM),
  };
  const getCamera = (view: ContentView | null): Camera =>
    view ? getCenteredCamera(view.center, view.scale, fitTransform, limits) : FITTED_CAMERA;
  const settledCamera = getCamera(contentView);
  const transform = applyCamera(fitTransform, settledCamera, size);

  const resetLiveCamera = useEffectEvent(() => liveCamera.set(settledCamera));
  useLayoutEffect(() => {
    resetLiveCamera();
  }, [size, fitTransform.scale, fitTransform.x, fitTransform.y]);

  function animateTo(view: ContentView | null): void {
    setContentView(view);
    liveCamera.set(withTiming(getCamera(view), ZOOM_TIMING));
  }

  return {
    size: measuredSize,
    transform,
    fitTransform,
    isFitted: contentView === null,
    limits,
    liveCamera,
    settledCamera,
    handleLayout,
    fit: () => animateTo(null),

    zoomToRect(rect) {
      const target = getFitTransform(rect, size, padding);
      animateTo({
        center: { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 },
        scale: target.scale,
      });
    },

    zoomBy(factor) {
      const scale = transform.scale * factor;
      const center = toContentPoint(transform, screenCenter);
      animateTo(scale > fitTransform.scale ? { center, scale } : null);
    },

    getContentPoint: (screenPoint) =>
      toContentPoint(applyCamera(fitTransform, liveCamera.get(), size), screenPoint),

    settleCamera(camera) {
      const settled = applyCamera(fitTransform, camera, size);
      setContentView({ center: toContentPoint(settled, screenCenter), scale: settled.scale });
    },
  };
}
