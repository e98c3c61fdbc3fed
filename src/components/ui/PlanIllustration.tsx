import { useId, type ReactElement } from "react";
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import type { Point } from "~/lib/geometry/types";
import { COLORS } from "~/theme/colors";

const WALLS = "M4 4H96V96H4ZM44 4V25M44 39V46H4M96 46H68M4 68H18M32 68H70M84 68H96M56 68V96";
const TRAIL = "M14 16Q22 32 44 32Q57 32 56 45Q55 57 40 57Q25 57 25 68T13 88";

/** Strong at the center, weak at the rim, as on the default palette. */
const SIGNAL_COLORS = ["#17A67C", "#3FB975", "#7FD069", "#F4DC55", "#F5903A", "#D8413C"];

interface PlanIllustrationProps {
  size: number;
  /** From 0 to 100 on each axis. */
  routerPosition?: Point;
  hasTrail?: boolean;
}

/** A small drawn floor plan with signal spreading from a router. It shows no real data. */
export function PlanIllustration({
  size,
  routerPosition = { x: 70, y: 24 },
  hasTrail = false,
}: PlanIllustrationProps): ReactElement {
  const gradientId = useId();
  const { x, y } = routerPosition;
  const { text: inkColor, surface: paperColor } = COLORS.light;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={x}
          cy={y}
          fx={x}
          fy={y}
          r={98}
          gradientUnits="userSpaceOnUse"
        >
          {SIGNAL_COLORS.map((color, index) => (
            <Stop key={color} offset={index / (SIGNAL_COLORS.length - 1)} stopColor={color} />
          ))}
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} rx={3} fill={paperColor} />
      <Rect x={4} y={4} width={92} height={92} fill={`url(#${gradientId})`} opacity={0.88} />
      <Path
        d={WALLS}
        fill="none"
        stroke={inkColor}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasTrail && (
        <Path
          d={TRAIL}
          fill="none"
          stroke={paperColor}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 4.5"
        />
      )}
      {[13, 8.5].map((radius) => (
        <Circle
          key={radius}
          cx={x}
          cy={y}
          r={radius}
          fill="none"
          stroke={paperColor}
          strokeWidth={0.8}
          opacity={1 - radius / 22}
        />
      ))}
      <Circle cx={x} cy={y} r={4} fill={inkColor} stroke={paperColor} strokeWidth={1.2} />
    </Svg>
  );
}
