import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { INDICATOR_SPRING } from "~/theme/motion";

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemWidth: number;
  className: string;
}

/** The highlight that springs to the selected one of a row of equally wide items. */
export function SlidingIndicator({
  selectedIndex,
  itemWidth,
  className,
}: SlidingIndicatorProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(selectedIndex * itemWidth, INDICATOR_SPRING) }],
  }));
  return (
    <Animated.View
      style={[
        { position: "absolute", top: 0, bottom: 0, left: 0, width: itemWidth },
        animatedStyle,
      ]}
    >
      <View className={`flex-1 border border-primary/70 bg-primary/15 ${className}`} />
    </Animated.View>
  );
}
