import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { GridBackground } from "~/components/ui/GridBackground";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import { COLORS } from "~/theme/colors";
import { useTheme } from "~/theme/ThemeProvider";

/** The sheet is paper in both color schemes. */
const PAPER = COLORS.light;

/** A paper plan between crop marks, with a reference line along one wall. */
export function SourceIllustration(): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  return (
    <View
      aria-hidden
      className="min-h-[120px] grow overflow-hidden rounded-lg border border-border bg-surface"
      style={{ maxHeight: isShort ? 190 : 300 }}
    >
      <GridBackground />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 300 220">
          <Rect
            x={48}
            y={34}
            width={204}
            height={152}
            rx={4}
            fill={PAPER.surfacePressed}
            stroke={PAPER.border}
            transform="rotate(-5 150 110)"
          />
          <Rect
            x={48}
            y={34}
            width={204}
            height={152}
            rx={4}
            fill={PAPER.surface}
            stroke={PAPER.border}
          />
          <G fill="none" stroke={PAPER.borderStrong}>
            <Path d="M138 110a16 16 0 0 0-16-16v16M150 128a15 15 0 0 1 15 15v-15M196 128a15 15 0 0 0-15 15v-15M100 170a17 17 0 0 1 17-17v17" />
            <Rect x={74} y={76} width={34} height={26} rx={2} />
            <Path d="M83 76v26M218 78v34M218 95h10M160 152h14v14h-14zM202 150h26v16h-26z" />
            <Rect x={218} y={78} width={10} height={34} rx={2} />
            <Circle cx={178} cy={96} r={11} />
            <Rect x={72} y={124} width={12} height={34} />
          </G>
          <G fill="none" stroke={PAPER.text}>
            <Path d="M100 170H68V68h164v102H117" strokeWidth={4} />
            <Path
              d="M68 110h54M138 68v44M140 170v-42h10M165 128h16M196 128h36M178 128v42"
              strokeWidth={2.5}
            />
          </G>
          <Path d="M66 52h168" stroke={COLORS.dark.primaryDark} strokeWidth={3} />
          <G fill={PAPER.surface} stroke={COLORS.dark.primaryDark} strokeWidth={3}>
            <Circle cx={66} cy={52} r={5.5} />
            <Circle cx={234} cy={52} r={5.5} />
          </G>
          <Path
            d="M30 42V18h24M246 18h24v24M270 178v24h-24M54 202H30v-24"
            fill="none"
            stroke={colors.primary}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}
