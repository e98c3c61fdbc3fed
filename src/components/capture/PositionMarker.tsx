import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { MAP_COLORS } from "~/components/map/mapColors";
import { getHeadingRadians } from "~/lib/ar/poseGeometry";
import { clamp } from "~/lib/geometry/math";
import type { Size } from "~/lib/geometry/types";
import { toMapPoint } from "~/lib/map/toMapPoint";
import type { ViewTransform } from "~/lib/viewport/transform";
import { useServices } from "~/services/ServicesContext";

const MARKER_SIZE = 44;

/** A user who walks off the map while paused stays visible this far inside its edge. */
const EDGE_MARGIN = 8;

interface PositionMarkerProps {
  /** Maps meters to points of the parent, whose size is `size`. */
  transform: ViewTransform;
  size: Size;
}

/** Where the user stands and looks. It follows each pose on the UI thread, without a render. */
export function PositionMarker({ transform, size }: PositionMarkerProps): ReactElement {
  const { arTracking } = useServices();
  const placement = useSharedValue({ x: 0, y: 0, heading: 0, opacity: 0 });

  useEffect(
    () =>
      arTracking.subscribeToPoses((pose) => {
        const { x, y } = toMapPoint(pose.position, "heatmap");
        const opacity = pose.trackingState === "normal" ? 1 : 0;
        placement.set({ x, y, heading: getHeadingRadians(pose), opacity });
      }),
    [arTracking, placement],
  );

  const placementStyle = useAnimatedStyle(() => {
    const { x, y, heading, opacity } = placement.get();
    const left = clamp(x * transform.scale + transform.x, EDGE_MARGIN, size.width - EDGE_MARGIN);
    const top = clamp(y * transform.scale + transform.y, EDGE_MARGIN, size.height - EDGE_MARGIN);
    return {
      opacity,
      transform: [
        { translateX: left },
        { translateY: top },
        { rotate: `${heading.toFixed(3)}rad` },
      ],
    };
  });

  const { paper, ink, highlight } = MAP_COLORS;
  return (
    <Animated.View testID="position-marker" style={[styles.marker, placementStyle]}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="-22 -22 44 44">
        <Path d="M0 0L18 -10.4A20.8 20.8 0 0 1 18 10.4Z" fill={paper} fillOpacity={0.35} />
        <Path d="M8.5 -4L14.5 0L8.5 4Z" fill={paper} stroke={ink} strokeLinejoin="round" />
        <Circle r={7} fill={ink} />
        <Circle r={4.8} fill={highlight} stroke={paper} strokeWidth={2} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", left: -MARKER_SIZE / 2, top: -MARKER_SIZE / 2 },
});
