import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Size } from "~/lib/geometry/types";
import type { MapDescription } from "~/lib/map/mapDescription";
import {
  getFitTransform,
  toScreenPoint,
  type Padding,
  type ViewTransform,
} from "~/lib/viewport/transform";

import { MapImages } from "./MapImages";
import { listMapPins, PIN_BOX_SIZE } from "./mapPins";
import { MapVectors } from "./MapVectors";
import { getRectStyle } from "./PlanImage";
import { useSnapshotImages } from "./useSnapshotImages";

interface StaticMapProps {
  description: MapDescription;
  size: Size;
  /** Dimension lines need 24 points at the top and on the left. */
  padding?: Padding;
  /** Multiplies the size of every marker, stroke, hatch and label. */
  markerScale?: number;
  /** Prepares the map for view-shot, and is called once when its images are drawn. */
  onReadyForSnapshot?: () => void;
  /** Returns views to draw above the map. `transform` maps meters to this view's points. */
  children?: (transform: ViewTransform) => ReactNode;
}

/** The whole map, fitted into `size`, without gestures. Its parent supplies the spoken label. */
export function StaticMap({
  description,
  size,
  padding,
  markerScale = 1,
  onReadyForSnapshot,
  children,
}: StaticMapProps): ReactElement {
  const transform = getFitTransform(description.bounds, size, padding);
  const vectorSize = { width: size.width / markerScale, height: size.height / markerScale };
  const vectorTransform = {
    scale: transform.scale / markerScale,
    x: transform.x / markerScale,
    y: transform.y / markerScale,
  };
  const snapshotImages = useSnapshotImages(description, onReadyForSnapshot);

  return (
    <View aria-hidden className="pointer-events-none overflow-hidden" style={size}>
      <MapImages description={description} transform={transform} {...snapshotImages} />
      <Svg
        {...size}
        viewBox={`0 0 ${vectorSize.width} ${vectorSize.height}`}
        style={StyleSheet.absoluteFill}
      >
        <MapVectors description={description} transform={vectorTransform} size={vectorSize} />
      </Svg>
      {listMapPins(description, vectorTransform.scale).map(({ key, point, element }) => {
        const { x, y } = toScreenPoint(transform, point);
        const box = {
          ...PIN_BOX_SIZE,
          x: x - PIN_BOX_SIZE.width / 2,
          y: y - PIN_BOX_SIZE.height / 2,
        };
        return (
          <View
            key={key}
            className="items-center justify-center"
            style={[getRectStyle(box), { transform: [{ scale: markerScale }] }]}
          >
            {element}
          </View>
        );
      })}
      {children?.(transform)}
    </View>
  );
}
