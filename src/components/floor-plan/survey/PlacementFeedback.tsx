import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { MAP_COLORS } from "~/components/map/mapColors";
import { Pin } from "~/components/map/Pin";
import type { Viewport } from "~/components/map/useViewport";
import { Text } from "~/components/ui/Text";
import type { PlacedItem } from "~/hooks/survey/usePlacement";
import type { Point } from "~/lib/geometry/types";
import { formatDbm, formatNumber } from "~/lib/units/format";

/** Wider than a fingertip, so that both rings show around it. */
const RIPPLE_DIAMETER = 112;
const RING_DIAMETER = 76;
const PIN_BOX_SIZE = { width: RIPPLE_DIAMETER, height: RIPPLE_DIAMETER };
/** Ends before the next sample of a long press arrives. */
const RIPPLE_TIMING = { duration: 950, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface PlacementRippleProps {
  viewport: Viewport;
  item: PlacedItem;
}

/** Plays once where an item has been stored, and shows the value above the finger. */
export function PlacementRipple({ viewport, item }: PlacementRippleProps): ReactElement {
  const { dbm } = item;
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, RIPPLE_TIMING));
    if (dbm !== null) AccessibilityInfo.announceForAccessibility(formatDbm(dbm));
  }, [dbm, progress]);

  const rippleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.3, 0.8, 1], [1, 0.8, 0, 0]),
    transform: [
      { scale: isMotionReduced ? 0.8 : interpolate(progress.get(), [0, 0.3, 1], [0.1, 0.7, 1]) },
    ],
  }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
  }));

  return (
    <Pin viewport={viewport} point={item} size={PIN_BOX_SIZE}>
      <Animated.View testID="placement-ripple" style={[styles.ripple, rippleStyle]} />
      {dbm !== null && (
        <Animated.View aria-hidden style={[styles.label, labelStyle]}>
          <Text variant="control" className="font-display-bold text-white">
            {formatNumber(dbm)}
          </Text>
        </Animated.View>
      )}
    </Pin>
  );
}

interface LongPressRingProps {
  viewport: Viewport;
  point: Point;
}

/** Follows the finger. The ripple of each stored sample makes it pulse. */
export function LongPressRing({ viewport, point }: LongPressRingProps): ReactElement {
  return (
    <Pin viewport={viewport} point={point} size={PIN_BOX_SIZE}>
      <View testID="long-press-ring" style={styles.ring}>
        <View style={styles.dot} />
      </View>
    </Pin>
  );
}

const circle = {
  borderRadius: RIPPLE_DIAMETER,
  borderWidth: 2,
  borderColor: MAP_COLORS.accent,
  backgroundColor: `${MAP_COLORS.highlight}40`,
};

const styles = StyleSheet.create({
  ripple: { ...circle, ...PIN_BOX_SIZE },
  ring: {
    ...circle,
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: {
    ...circle,
    width: 16,
    height: 16,
    borderColor: MAP_COLORS.paper,
    backgroundColor: MAP_COLORS.accent,
  },
  label: {
    position: "absolute",
    top: -8,
    borderRadius: 10,
    paddingHorizontal: 8,
    paddingVertical: 2,
    backgroundColor: MAP_COLORS.ink,
  },
});
