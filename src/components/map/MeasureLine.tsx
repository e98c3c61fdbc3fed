import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { Line } from "~/lib/viewport/dimensionLines";
import { buildMeasureLinePath } from "~/lib/viewport/svgPaths";
import { toScreenPoint, type ViewTransform } from "~/lib/viewport/transform";

import { MAP_COLORS } from "./mapColors";

const TICK_LENGTH = 10;

interface MeasureLineProps {
  /** In content coordinates. */
  line: Line;
  transform: ViewTransform;
  width?: number;
  color?: string;
  haloColor?: string;
}

/** SVG elements of a line with end ticks. Its halo keeps it visible on any background. */
export function MeasureLine({
  line,
  transform,
  width = 2.5,
  color = MAP_COLORS.accent,
  haloColor = MAP_COLORS.paper,
}: MeasureLineProps): ReactElement {
  const path = buildMeasureLinePath(
    toScreenPoint(transform, line.start),
    toScreenPoint(transform, line.end),
    TICK_LENGTH,
  );
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={haloColor}
        strokeWidth={width + 2.5}
        strokeLinecap="round"
      />
      <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" />
    </>
  );
}
