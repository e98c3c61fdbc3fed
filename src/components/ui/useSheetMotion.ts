import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { FADE_DURATION_MS, SHEET_SPRING } from "~/theme/motion";

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 620;

interface SheetMotion {
  fadeStyle: AnimatedStyle<ViewStyle>;
  slideStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Slides a sheet in over `slideDistance` points, or only fades it under reduced motion. */
export function useSheetMotion(
  isOpen: boolean,
  slideDistance: number,
  onDismiss: () => void,
): SheetMotion {
  const closedOffset = useReducedMotion() ? 0 : slideDistance;
  const opacity = useSharedValue(0);
  const offset = useSharedValue(closedOffset);

  useEffect(() => {
    const timing = { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never };
    opacity.set(withTiming(isOpen ? 1 : 0, timing));
    offset.set(isOpen ? withSpring(0, SHEET_SPRING) : withTiming(closedOffset, timing));
  }, [isOpen, closedOffset, offset, opacity]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withSpring(0, SHEET_SPRING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY)
        scheduleOnRN(onDismiss);
    });

  return {
    fadeStyle: useAnimatedStyle(() => ({ opacity: opacity.get() })),
    slideStyle: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
    dragGesture,
  };
}
