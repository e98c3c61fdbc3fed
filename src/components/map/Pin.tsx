import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Point, Size } from "~/lib/geometry/types";
import { projectPoint } from "~/lib/viewport/camera";
import { toScreenPoint } from "~/lib/viewport/transform";

import type { Viewport } from "./useViewport";

const DEFAULT_SIZE: Size = { width: 44, height: 44 };

interface PinProps {
  viewport: Viewport;
  /** In content coordinates. */
  point: Point;
  /** The box in which the children are centered. Android takes no touches outside it. */
  size?: Size;
  /** Lets the children take touches. Otherwise touches reach the map below. */
  isInteractive?: boolean;
  children: ReactNode;
}

/** A child of `ZoomableView` that stays on `point` and keeps its size, also during a gesture. */
export function Pin({
  viewport,
  point,
  size = DEFAULT_SIZE,
  isInteractive = false,
  children,
}: PinProps): ReactElement {
  const { liveCamera } = viewport;
  const viewSize = viewport.limits.size;
  const { x, y } = toScreenPoint(viewport.fitTransform, point);
  const positionStyle = useAnimatedStyle(() => {
    const position = projectPoint(liveCamera.get(), viewSize, { x, y });
    return { transform: [{ translateX: position.x }, { translateY: position.y }] };
  });

  return (
    <Animated.View
      pointerEvents={isInteractive ? "box-none" : "none"}
      style={[styles.box, { ...size, left: -size.width / 2, top: -size.height / 2 }, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
