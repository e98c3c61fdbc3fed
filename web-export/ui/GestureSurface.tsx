import type { ComponentChildren, VNode } from "preact";
import { useState } from "preact/hooks";

import type { Point, Size } from "~/lib/geometry/types";

import { createPointerTracker, type GestureHandlers } from "./pointerTracker";

export const ZOOM_STEP = 1.5;
const KEY_STEP = 48;
const WHEEL_ZOOM_PER_PIXEL = 0.002;
const WHEEL_PIXELS_PER_LINE = 32;

/** A trackpad reports a pinch as a wheel event with Ctrl, in much smaller steps. */
const PINCH_ZOOM_PER_PIXEL = 0.01;

const DIRECTION_BY_KEY: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export interface SurfaceHandlers extends GestureHandlers {
  onReset: () => void;
  /** Returns true if an arrow key moved an item, so that the view stays. */
  onNudge?: (direction: Point) => boolean;
}

interface GestureSurfaceProps {
  label: string;
  size: Size;
  cursor: string;
  handlers: SurfaceHandlers;
  children: ComponentChildren;
}

function getEventPoint(event: MouseEvent): Point {
  const { left, top } = (event.currentTarget as Element).getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function getWheelZoomFactor({ deltaY, deltaMode, ctrlKey }: WheelEvent): number {
  const pixelCount =
    deltaY * (deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : WHEEL_PIXELS_PER_LINE);
  return Math.exp(-pixelCount * (ctrlKey ? PINCH_ZOOM_PER_PIXEL : WHEEL_ZOOM_PER_PIXEL));
}

/** Turns mouse, touch, wheel and keyboard input on a map or a model into gestures. */
export function GestureSurface(props: GestureSurfaceProps): VNode {
  const { label, size, cursor, handlers, children } = props;
  const [tracker] = useState(createPointerTracker);

  function handleKeyDown(event: KeyboardEvent): void {
    const { key } = event;
    if (event.target !== event.currentTarget || event.ctrlKey || event.metaKey) return;
    const center = { x: size.width / 2, y: size.height / 2 };
    const direction = DIRECTION_BY_KEY[key];
    if (direction) {
      const delta = { x: -direction.x * KEY_STEP, y: -direction.y * KEY_STEP };
      if (!handlers.onNudge?.(direction)) handlers.onPan(delta, event.shiftKey);
    } else if (key === "+" || key === "=") handlers.onZoom(ZOOM_STEP, center);
    else if (key === "-") handlers.onZoom(1 / ZOOM_STEP, center);
    else if (key === "0") handlers.onReset();
    else if (key === "Enter") handlers.onTap(center);
    else return;
    event.preventDefault();
  }

  return (
    <div
      className="surface"
      role="application"
      aria-label={label}
      tabIndex={0}
      style={{ cursor }}
      onKeyDown={handleKeyDown}
      onContextMenu={(event) => event.preventDefault()}
      onWheel={(event) => {
        event.preventDefault();
        handlers.onZoom(getWheelZoomFactor(event), getEventPoint(event));
      }}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        tracker.press(event.pointerId, getEventPoint(event), handlers);
      }}
      onPointerMove={(event) => {
        const point = getEventPoint(event);
        const isSecondary = event.shiftKey || event.buttons > 1;
        if (!tracker.move(event.pointerId, point, isSecondary, handlers)) handlers.onHover(point);
      }}
      onPointerUp={(event) => {
        if (tracker.release(event.pointerId)) handlers.onTap(getEventPoint(event));
      }}
      // The click that follows a touch would land on whatever the tap has just opened.
      onTouchEnd={(event) => event.preventDefault()}
      onPointerCancel={(event) => tracker.release(event.pointerId)}
      onPointerLeave={() => handlers.onHover(null)}
    >
      {children}
    </div>
  );
}
