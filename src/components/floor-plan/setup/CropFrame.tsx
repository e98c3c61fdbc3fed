import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import type { Rect } from "~/lib/geometry/types";
import { COLORS } from "~/theme/colors";

const HANDLE_LENGTH = 22;

/** The frame lies on a white plan in both color schemes. */
const { primary: HANDLE_COLOR, onPrimary: OUTLINE_COLOR, background: SHADE_COLOR } = COLORS.dark;

function traceRect({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function traceHandles({ x, y, width, height }: Rect): string {
  const length = Math.min(HANDLE_LENGTH, width / 4, height / 4);
  const [right, bottom] = [x + width, y + height];
  const [middleX, middleY] = [x + (width - length) / 2, y + (height - length) / 2];
  return [
    `M${x} ${y + length}V${y}h${length}`,
    `M${right - length} ${y}H${right}v${length}`,
    `M${right} ${bottom - length}V${bottom}h${-length}`,
    `M${x + length} ${bottom}H${x}v${-length}`,
    `M${middleX} ${y}h${length}M${middleX} ${bottom}h${length}`,
    `M${x} ${middleY}v${length}M${right} ${middleY}v${length}`,
  ].join("");
}

/** Shades the part of the image outside `cropRect`, and draws the handles. Both are in points. */
export function CropFrame({
  imageRect,
  cropRect,
}: {
  imageRect: Rect;
  cropRect: Rect;
}): ReactElement {
  const handlePath = traceHandles(cropRect);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path
        d={traceRect(imageRect) + traceRect(cropRect)}
        fill={SHADE_COLOR}
        fillOpacity={0.62}
        fillRule="evenodd"
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={traceRect(cropRect)} stroke={HANDLE_COLOR} strokeWidth={1.5} />
        <Path d={handlePath} stroke={OUTLINE_COLOR} strokeWidth={7.5} />
        <Path d={handlePath} stroke={HANDLE_COLOR} strokeWidth={5} />
      </G>
    </Svg>
  );
}
