import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useLayoutSize } from "~/hooks/useLayoutSize";
import { clamp } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";
import { projectPoint } from "~/lib/viewport/camera";
import { toScreenPoint } from "~/lib/viewport/transform";

import type { Viewport } from "./useViewport";

const EDGE_MARGIN = 8;
const ANCHOR_GAP = 24;
const MAX_WIDTH = 300;

interface MapPopoverProps {
  viewport: Viewport;
  /** In content coordinates. */
  point: Point;
  children: ReactNode;
}

/** A child of `MapView`: a card above `point`, or below it at the top edge, that stays in view. */
export function MapPopover({ viewport, point, children }: MapPopoverProps): ReactElement {
  const [cardSize, handleLayout] = useLayoutSize();
  const { liveCamera } = viewport;
  const { size } = viewport.limits;
  const { x, y } = toScreenPoint(viewport.fitTransform, point);

  const positionStyle = useAnimatedStyle(() => {
    const { width, height } = cardSize ?? { width: 0, height: 0 };
    const anchor = projectPoint(liveCamera.get(), size, { x, y });
    const topAbove = anchor.y - ANCHOR_GAP - height;
    const top = topAbove >= EDGE_MARGIN ? topAbove : anchor.y + ANCHOR_GAP;
    return {
      opacity: cardSize ? 1 : 0,
      transform: [
        { translateX: clamp(anchor.x - width / 2, EDGE_MARGIN, size.width - width - EDGE_MARGIN) },
        { translateY: clamp(top, EDGE_MARGIN, size.height - height - EDGE_MARGIN) },
      ],
    };
  });

  return (
    <Animated.View
      onLayout={handleLayout}
      style={[
        styles.card,
        { maxWidth: Math.min(MAX_WIDTH, size.width - 2 * EDGE_MARGIN) },
        positionStyle,
      ]}
    >
      <View
        aria-live="polite"
        className="rounded-md border border-border-strong bg-surface px-3 py-2"
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ card: { position: "absolute", left: 0, top: 0 } });
