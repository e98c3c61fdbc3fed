import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { mergeClasses } from "~/theme/mergeClasses";
import { useTheme } from "~/theme/ThemeProvider";

const PULSE_DURATION_MS = 800;

/** A pulsing block. `className` gives it the size of the content that is loading. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View aria-hidden className={mergeClasses("overflow-hidden rounded-md", className)}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.surfacePressed }, animatedStyle]} />
    </View>
  );
}
