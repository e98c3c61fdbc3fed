import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import type { ModelCamera } from "~/hooks/cloud/useModelCamera";
import type { Point, Size } from "~/lib/geometry/types";
import { panCamera, rotateCamera, zoomCamera } from "~/lib/point-cloud/orbitCamera";

/** A finger that moves further than this many points is not tapping. */
const TAP_SLOP = 10;

/**
 * One finger orbits, or pans in the top and front views. Two fingers pan and zoom. The callbacks
 * run on the JavaScript thread, which also issues the GL calls.
 */
export function useOrbitGesture(
  moveCamera: ModelCamera["moveCamera"],
  size: Size,
  onTap: (point: Point) => void,
): ComposedGesture {
  const hadSecondFinger = useSharedValue(false);

  const panGesture = Gesture.Pan()
    .withTestId("model-pan")
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const delta = { x: changeX, y: changeY };
      moveCamera((camera) =>
        numberOfPointers > 1 || camera.isOrthographic
          ? panCamera(camera, delta, size)
          : rotateCamera(camera, delta),
      );
    });

  const pinchGesture = Gesture.Pinch()
    .withTestId("model-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((camera) => zoomCamera(camera, scaleChange, { x: focalX, y: focalY }, size)),
    );

  // Android also recognizes a tap of two fingers.
  const tapGesture = Gesture.Tap()
    .withTestId("model-tap")
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onTouchesDown((event) => hadSecondFinger.set(event.numberOfTouches > 1))
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess && !hadSecondFinger.get()) onTap({ x, y });
    });

  return Gesture.Race(Gesture.Simultaneous(panGesture, pinchGesture), tapGesture);
}
