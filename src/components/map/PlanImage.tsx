import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { Rect } from "~/lib/geometry/types";

import { MAP_COLORS } from "./mapColors";

export function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: "absolute", left: x, top: y, width, height };
}

interface PlanImageProps {
  uri: string;
  /** In screen points, before the rotation about its top-left corner. */
  rect: Rect;
  rotationDeg?: number;
  opacity?: number;
  /** Keeps every pixel for zooming. Otherwise the image is decoded at the size of `rect`. */
  isFullResolution?: boolean;
  onLoadEnd?: () => void;
}

/** A plan on white. It is not an SVG image, which Android would reduce to 2,048 px. */
export function PlanImage({
  uri,
  rect,
  rotationDeg = 0,
  opacity = 1,
  isFullResolution = false,
  onLoadEnd,
}: PlanImageProps): ReactElement {
  return (
    <View
      style={[
        getRectStyle(rect),
        {
          backgroundColor: MAP_COLORS.paper,
          transformOrigin: "top left",
          transform: [{ rotate: `${rotationDeg}deg` }],
        },
      ]}
    >
      <Image
        accessible={false}
        source={{ uri }}
        contentFit="fill"
        cachePolicy="memory"
        loading="eager"
        allowDownscaling={!isFullResolution}
        onLoadEnd={onLoadEnd}
        style={[StyleSheet.absoluteFill, { opacity }]}
      />
    </View>
  );
}
