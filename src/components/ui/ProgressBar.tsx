import type { ReactElement } from "react";
import { View } from "react-native";

import { clamp } from "~/lib/geometry/math";

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ accessibilityLabel, progress }: ProgressBarProps): ReactElement {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-surface-pressed"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
