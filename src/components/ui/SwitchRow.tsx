import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { mergeClasses } from "~/theme/mergeClasses";
import { INDICATOR_SPRING } from "~/theme/motion";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that toggles wherever it is pressed. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, INDICATOR_SPRING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View
            className={mergeClasses(
              "h-[30px] w-[50px] justify-center rounded-full border px-[3px]",
              value ? "border-primary bg-primary" : "border-border-strong bg-surface-pressed",
            )}
          >
            <Animated.View style={thumbStyle}>
              <View
                className={mergeClasses(
                  "h-[22px] w-[22px] rounded-full",
                  value ? "bg-on-primary" : "bg-tertiary",
                )}
              />
            </Animated.View>
          </View>
        }
      />
    </Touchable>
  );
}
