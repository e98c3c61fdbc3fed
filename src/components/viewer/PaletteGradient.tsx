import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { GradientStop } from "~/lib/heatmap/palettes";

/** Fills its parent from left to right. `stops` has at least two entries. */
export function PaletteGradient({ stops }: { stops: readonly GradientStop[] }): ReactElement {
  return (
    <LinearGradient
      colors={stops.map(({ color }) => color) as [string, string]}
      locations={stops.map(({ offset }) => offset) as [number, number]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
