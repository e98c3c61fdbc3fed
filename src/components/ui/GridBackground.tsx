import { useId, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { useTheme } from "~/theme/ThemeProvider";

const CELL_SIZE = 28;

/** Faint graph paper that fills its parent, behind maps and instruments. */
export function GridBackground(): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={CELL_SIZE}
            height={CELL_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M${CELL_SIZE} 0.5H0.5V${CELL_SIZE}`}
              fill="none"
              stroke={colors.primary}
              strokeOpacity={0.07}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
