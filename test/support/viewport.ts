/** Drives a `ZoomableView` under Jest, which has no layout. All points are screen points. */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { advanceTime } from "./render";

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(10);
}

export async function layOutViewport(size = { width: 400, height: 600 }) {
  const layout = { x: 0, y: 0, ...size };
  fireEvent(await screen.findByTestId("viewport", { includeHiddenElements: true }), "layout", {
    nativeEvent: { layout },
  });
  await advanceTime(10);
}

/** Does not wait for the tap's effects. */
export function fireTap(point) {
  act(() => fireGestureHandler(getByGestureTestId("viewport-tap"), [point]));
}

export function tapViewport(point) {
  return fireGesture("viewport-tap", [point]);
}

/** `testId` is "viewport-pan", "viewport-drag", or the `testID` of a `DragHandle`. */
export function dragGesture(testId, from, to) {
  const start = { ...from, translationX: 0, translationY: 0 };
  const end = { ...to, translationX: to.x - from.x, translationY: to.y - from.y };
  return fireGesture(testId, [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    end,
    { ...end, state: State.END },
  ]);
}

export function pinchViewport(focus, scale) {
  const focalPoint = { focalX: focus.x, focalY: focus.y };
  return fireGesture("viewport-pinch", [
    { ...focalPoint, scale: 1, state: State.BEGAN },
    { ...focalPoint, scale: 1, state: State.ACTIVE },
    { ...focalPoint, scale },
    { ...focalPoint, scale, state: State.END },
  ]);
}

export function getDrawnReadingCount() {
  const { d } = screen.getByTestId("map-readings", { includeHiddenElements: true }).props;
  return d.split("M").length - 1;
}
