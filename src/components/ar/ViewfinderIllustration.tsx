import { useId, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Stop } from "react-native-svg";

import { Card } from "~/components/ui/Card";
import { Icon, type IconName } from "~/components/ui/Icon";
import { useTheme } from "~/theme/ThemeProvider";

const FLOOR_PATH = "M104 116H256L420 240H-60Z";
const FLOOR_GRID_PATH = `M134 116L36 240M165 116L132 240M195 116L228 240M226 116L324 240
  M86 130H274M61 149H299M24 176H336M-26 214H386`;
const ROOM_PATH = "M104 116V38H256V116ZM104 38L20 0M256 38L340 0M104 116L-60 240M256 116L420 240";
const DOOR_PATH = "M200 116V58H230V116";
const WINDOW_PATH = "M44 52L84 60V96L44 108ZM64 56V102M124 58H168V90H124ZM146 58V90";

/** From the viewer to the door. */
const TRAIL_DOTS = [
  { x: 148, y: 208, radius: 19 },
  { x: 164, y: 181, radius: 15 },
  { x: 184, y: 160, radius: 12 },
  { x: 200, y: 144, radius: 9.5 },
  { x: 210, y: 132, radius: 7.5 },
  { x: 215, y: 122, radius: 6 },
];

const SIGNAL_COLORS = ["#0B7A80", "#17A67C", "#7FD069", "#F4DC55", "#F5903A", "#D8413C"];

interface ViewfinderIllustrationProps {
  icon: IconName;
  /** Draws the room without signal colors. */
  isDisabled: boolean;
  height: number;
}

/** A room as an AR scan shows it, with the signal painted on its floor. */
export function ViewfinderIllustration({
  icon,
  isDisabled,
  height,
}: ViewfinderIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const floorColors = isDisabled ? SIGNAL_COLORS.map(() => colors.borderStrong) : SIGNAL_COLORS;

  return (
    <Card aria-hidden className="rounded-lg" style={{ height }}>
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0.4" y1="1" x2="0.55" y2="0">
            {floorColors.map((color, index) => (
              <Stop key={index} offset={index / (floorColors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={FLOOR_PATH} fill={`url(#${gradientId})`} opacity={isDisabled ? 0.2 : 0.85} />
        <Path d={FLOOR_GRID_PATH} stroke={colors.surface} strokeOpacity={0.35} />
        <G stroke={colors.borderStrong} strokeWidth={1.5} strokeLinejoin="round">
          <Path d={ROOM_PATH} fill="none" />
          <Path d={DOOR_PATH} fill={colors.background} />
          <Path d={WINDOW_PATH} fill={colors.primary} fillOpacity={isDisabled ? 0 : 0.12} />
        </G>
        {TRAIL_DOTS.map(({ x, y, radius }, index) => (
          <Ellipse
            key={index}
            cx={x}
            cy={y}
            rx={radius}
            ry={radius * 0.42}
            fill={isDisabled ? "none" : floorColors[index]}
            stroke={isDisabled ? colors.borderStrong : "#FFFFFF"}
            strokeWidth={1.5}
            strokeDasharray={isDisabled ? "3 3" : undefined}
          />
        ))}
      </Svg>
      <View className="absolute right-3 top-3 h-12 w-12 items-center justify-center rounded-full border border-border bg-surface-raised">
        <Icon name={icon} size={24} color={isDisabled ? "warning" : "primary"} />
      </View>
    </Card>
  );
}
