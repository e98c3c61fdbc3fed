import { getDistance } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";
import { getMidpoint } from "~/lib/viewport/dimensionLines";

/** A pointer that moves further than this many pixels is not tapping. */
const TAP_SLOP = 6;

/** Half of a 44 px touch target. */
export const TOUCH_RADIUS = 22;

/** Receives each new position of something that is being dragged. */
export type DragHandler = (point: Point) => void;

/** Positions are in pixels from the top-left corner of the surface. */
export interface GestureHandlers {
  /** Returns a handler if a drag from `point` moves an item and not the view. */
  findDragHandler?: (point: Point) => DragHandler | null;
  /** `isSecondary` holds for two fingers, Shift, and any mouse button but the first. */
  onPan: (delta: Point, isSecondary: boolean) => void;
  onZoom: (factor: number, focus: Point) => void;
  onTap: (point: Point) => void;
  /** Receives null when the mouse leaves or starts to drag. */
  onHover: (point: Point | null) => void;
}

export interface PointerTracker {
  press(pointerId: number, point: Point, handlers: GestureHandlers): void;
  /** Returns false if the pointer is not pressed. */
  move(pointerId: number, point: Point, isSecondary: boolean, handlers: GestureHandlers): boolean;
  /** Returns whether the press was a tap. */
  release(pointerId: number): boolean;
}

function subtractPoints(to: Point, from: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}

function applyPinch(from: Point, to: Point, anchor: Point, handlers: GestureHandlers): void {
  const focus = getMidpoint({ start: to, end: anchor });
  handlers.onPan(subtractPoints(focus, getMidpoint({ start: from, end: anchor })), true);
  handlers.onZoom(
    Math.max(1, getDistance(to, anchor)) / Math.max(1, getDistance(from, anchor)),
    focus,
  );
}

/** Tells taps, drags and pinches apart. */
export function createPointerTracker(): PointerTracker {
  const positionById = new Map<number, Point>();
  let isTap = false;
  let dragHandler: DragHandler | null = null;

  return {
    press(pointerId, point, handlers) {
      positionById.set(pointerId, point);
      isTap = positionById.size === 1;
      dragHandler = isTap ? (handlers.findDragHandler?.(point) ?? null) : null;
    },

    move(pointerId, point, isSecondary, handlers) {
      const previous = positionById.get(pointerId);
      if (previous === undefined) return false;
      if (isTap && getDistance(previous, point) <= TAP_SLOP) return true;
      isTap = false;
      positionById.set(pointerId, point);
      handlers.onHover(null);

      const anchor = [...positionById].find(([id]) => id !== pointerId)?.[1];
      if (anchor) applyPinch(previous, point, anchor, handlers);
      else if (dragHandler) dragHandler(point);
      else handlers.onPan(subtractPoints(point, previous), isSecondary);
      return true;
    },

    release(pointerId) {
      return positionById.delete(pointerId) && isTap;
    },
  };
}
