import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { MAP_COLORS } from "~/components/map/mapColors";
import { PlanImage } from "~/components/map/PlanImage";
import type { Viewport } from "~/components/map/useViewport";
import type { Point } from "~/lib/geometry/types";
import { chooseCorner } from "~/lib/viewport/chooseCorner";
import { toScreenPoint } from "~/lib/viewport/transform";
import type { ImageSize } from "~/services/imageImporter";

const DIAMETER = 120;
const RADIUS = DIAMETER / 2;
const MARGIN = 12;
const MAGNIFICATION = 4;
/** Beyond this many points per plan pixel, there is no more detail to see. */
const MAX_USEFUL_SCALE = 4;
const CROSSHAIR_PATH = `M0 ${RADIUS}H${RADIUS - 5}m10 0H${DIAMETER}M${RADIUS} 0V${RADIUS - 5}m0 10V${DIAMETER}`;

interface MagnifierProps {
  viewport: Viewport;
  uri: string;
  imageSize: ImageSize;
  /** In plan pixels. Null hides the magnifier, which keeps its image loaded. */
  point: Point | null;
  /** The end of the line that is not dragged, which the magnifier keeps clear of. */
  otherPoint: Point | null;
}

/** Shows the plan under the finger, in a corner away from it. */
export function Magnifier({
  viewport,
  uri,
  imageSize,
  point,
  otherPoint,
}: MagnifierProps): ReactElement {
  const { transform, fitTransform, limits } = viewport;
  const { x, y } = point ?? { x: 0, y: 0 };
  const scale = Math.max(
    transform.scale,
    Math.min(transform.scale * MAGNIFICATION, MAX_USEFUL_SCALE),
  );
  const center = chooseCorner(
    limits.size,
    RADIUS + MARGIN,
    toScreenPoint(transform, { x, y }),
    toScreenPoint(transform, otherPoint ?? { x, y }),
  );

  // The image keeps its fitted layout and is only transformed, since a new layout would reload it.
  const fittedSize = {
    width: imageSize.widthPx * fitTransform.scale,
    height: imageSize.heightPx * fitTransform.scale,
  };
  const imageTransform = [
    { translateX: RADIUS - x * scale },
    { translateY: RADIUS - y * scale },
    { scale: scale / fitTransform.scale },
  ];

  return (
    <View
      aria-hidden
      testID="magnifier"
      style={[
        styles.lens,
        {
          left: center.x - RADIUS,
          top: center.y - RADIUS,
          opacity: point ? 1 : 0,
        },
      ]}
    >
      <View style={[styles.image, fittedSize, { transform: imageTransform }]}>
        <PlanImage isFullResolution uri={uri} rect={{ x: 0, y: 0, ...fittedSize }} />
      </View>
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Path d={CROSSHAIR_PATH} stroke={MAP_COLORS.paper} strokeWidth={3} strokeOpacity={0.7} />
        <Path d={CROSSHAIR_PATH} stroke={MAP_COLORS.accent} strokeWidth={1.5} />
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS - 2}
          fill="none"
          stroke={MAP_COLORS.highlight}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: "absolute",
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADIUS,
    overflow: "hidden",
    backgroundColor: MAP_COLORS.paper,
    pointerEvents: "none",
  },
  image: { position: "absolute", transformOrigin: "top left" },
});
