/* eslint-disable react-hooks/refs -- A gesture builder stores its callbacks and does not call them during render. */
import { useRef } from "react";
import { Gesture, type ComposedGesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "~/lib/geometry/types";
import { clampCamera, zoomCamera } from "~/lib/viewport/camera";

import type { Viewport } from "./useViewport";

/** A finger that moves further than this many points is not tapping. */
const TAP_SLOP = 10;
const LONG_PRESS_DELAY_MS = 400;

/** Each callback receives the finger's position in content coordinates. */
export interface DragHandlers {
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
  /** Also called when a second finger or the system interrupts the gesture. */
  onEnd: (point: Point) => void;
}

export interface ViewportGestureHandlers {
  onTap?: (point: Point) => void;
  /** A finger that rests, and may then move without panning. */
  longPress?: DragHandlers;
  /** Takes over one-finger drags. Two fingers still pan and zoom. */
  drag?: DragHandlers;
}

export function useViewportGesture(
  viewport: Viewport,
  { onTap, longPress, drag }: ViewportGestureHandlers,
): ComposedGesture {
  const { liveCamera, limits, settleCamera, getContentPoint } = viewport;
  const hadSecondFinger = useRef(false);
  const touchDownPoint = useRef<Point>({ x: 0, y: 0 });
  const pinchCenter = useSharedValue<Point | null>(null);

  const panGesture = Gesture.Pan()
    .withTestId("viewport-pan")
    .minPointers(drag ? 2 : 1)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = liveCamera.get();
      liveCamera.set(clampCamera({ zoom, x: x + changeX, y: y + changeY }, limits));
    })
    .onEnd(() => scheduleOnRN(settleCamera, liveCamera.get()));

  // The event's own focal point jumps to the remaining finger when one lifts, so it serves only a
  // trackpad, which reports no touches.
  const pinchGesture = Gesture.Pinch()
    .withTestId("viewport-pinch")
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (first && second)
        pinchCenter.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = pinchCenter.get() ?? { x: focalX, y: focalY };
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, focus, limits));
    })
    .onEnd(() => scheduleOnRN(settleCamera, liveCamera.get()))
    .onFinalize(() => pinchCenter.set(null));

  // Android also recognizes a tap of two fingers, such as a pinch that never got going.
  const tapGesture = Gesture.Tap()
    .withTestId("viewport-tap")
    .runOnJS(true)
    .enabled(onTap !== undefined)
    .maxDistance(TAP_SLOP)
    .onTouchesDown((event) => {
      hadSecondFinger.current = event.numberOfTouches > 1;
    })
    .onEnd((event, isSuccess) => {
      if (isSuccess && !hadSecondFinger.current) onTap?.(getContentPoint(event));
    });

  function createDragGesture(handlers: DragHandlers | undefined): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(handlers !== undefined)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        touchDownPoint.current = { x, y };
      })
      .onStart(() => handlers?.onStart(getContentPoint(touchDownPoint.current)))
      .onUpdate((event) => handlers?.onMove(getContentPoint(event)))
      .onEnd((event) => handlers?.onEnd(getContentPoint(event)));
  }

  return Gesture.Race(
    Gesture.Simultaneous(panGesture, pinchGesture),
    createDragGesture(drag).withTestId("viewport-drag").minDistance(TAP_SLOP),
    createDragGesture(longPress)
      .withTestId("viewport-long-press")
      .activateAfterLongPress(LONG_PRESS_DELAY_MS),
    tapGesture,
  );
}
