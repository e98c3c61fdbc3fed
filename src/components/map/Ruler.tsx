import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getDistance } from "~/lib/geometry/math";
import { projectPoint } from "~/lib/viewport/camera";
import { getMidpoint, type Line } from "~/lib/viewport/dimensionLines";
import { clampToRect } from "~/lib/viewport/rect";
import { toContentPoint, toScreenPoint } from "~/lib/viewport/transform";

import { DragHandle } from "./DragHandle";
import { MAP_COLORS } from "./mapColors";
import { LengthLabel } from "./MapMarkers";
import { PIN_BOX_SIZE } from "./mapPins";
import { Pin } from "./Pin";
import type { Viewport } from "./useViewport";

const LINE_BASE_LENGTH = 100;
const LINE_THICKNESS = 5;
const LABEL_OFFSET = 30;

/** Returns a horizontal line across the middle half of the visible part of the map. */
export function createRulerLine({ transform, fitTransform, limits }: Viewport): Line {
  const { size, fittedRect } = limits;
  const bounds = {
    ...toContentPoint(fitTransform, fittedRect),
    width: fittedRect.width / fitTransform.scale,
    height: fittedRect.height / fitTransform.scale,
  };
  const y = size.height / 2;
  const left = clampToRect(toContentPoint(transform, { x: 0, y }), bounds);
  const right = clampToRect(toContentPoint(transform, { x: size.width, y }), bounds);
  const inset = (right.x - left.x) / 4;
  return { start: { ...left, x: left.x + inset }, end: { ...right, x: right.x - inset } };
}

interface RulerProps {
  viewport: Viewport;
  /** In meters. */
  line: Line;
  onChange: (line: Line) => void;
}

/** A child of `MapView`: a line with draggable ends that shows its length. */
export function Ruler({ viewport, line, onChange }: RulerProps): ReactElement {
  const { t } = useTranslation("map");
  const { liveCamera, fitTransform, transform } = viewport;
  const { size } = viewport.limits;
  const meters = getDistance(line.start, line.end);
  const midpoint = getMidpoint(line);
  const angle = Math.atan2(line.end.y - line.start.y, line.end.x - line.start.x);

  const { x, y } = toScreenPoint(fitTransform, midpoint);
  const fittedLength = meters * fitTransform.scale;
  const lineStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const center = projectPoint(camera, size, { x, y });
    return {
      transform: [
        { translateX: center.x },
        { translateY: center.y },
        { rotate: `${angle}rad` },
        { scaleX: Math.max(1, fittedLength * camera.zoom) / LINE_BASE_LENGTH },
      ],
    };
  });

  // The label lies on the upper side of the line, where the finger and the handles do not cover it.
  const labelOffset = ((Math.cos(angle) < 0 ? -1 : 1) * LABEL_OFFSET) / transform.scale;
  const labelPoint = {
    x: midpoint.x + Math.sin(angle) * labelOffset * 1.5,
    y: midpoint.y - Math.cos(angle) * labelOffset * 0.8,
  };

  return (
    <>
      <Animated.View style={[styles.line, lineStyle]} />
      <Pin viewport={viewport} point={labelPoint} size={PIN_BOX_SIZE}>
        <View testID="ruler-length" aria-live="polite">
          <LengthLabel meters={meters} />
        </View>
      </Pin>
      {(["start", "end"] as const).map((end) => (
        <DragHandle
          key={end}
          testID={`ruler-${end}`}
          viewport={viewport}
          point={line[end]}
          accessibilityLabel={t(`ruler.${end}`)}
          onMove={(point) => onChange({ ...line, [end]: point })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    left: -LINE_BASE_LENGTH / 2,
    top: -LINE_THICKNESS / 2,
    width: LINE_BASE_LENGTH,
    height: LINE_THICKNESS,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: MAP_COLORS.paper,
    backgroundColor: MAP_COLORS.accent,
    pointerEvents: "none",
  },
});
