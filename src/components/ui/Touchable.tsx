import type { ReactElement } from "react";
import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";

import { playHaptic } from "~/hooks/haptics";
import { mergeClasses } from "~/theme/mergeClasses";

export interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
}

/** The base of every control: it needs a label, dims while pressed and plays a haptic. */
export function Touchable({ className, onPress, ...props }: TouchableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    playHaptic("selection");
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      className={mergeClasses("active:opacity-70", props.disabled && "opacity-40", className)}
      onPress={handlePress}
      {...props}
    />
  );
}
