import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { ColorName } from "~/theme/colors";
import { mergeClasses } from "~/theme/mergeClasses";
import { useTheme } from "~/theme/ThemeProvider";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const PRESS_DEPTH = 3;

type ButtonColors = Record<"top" | "bottom" | "border" | "content", ColorName>;

const VARIANT_COLORS = {
  primary: { top: "primary", bottom: "primaryDark", border: "primary", content: "onPrimary" },
  secondary: { top: "surfacePressed", bottom: "surface", border: "borderStrong", content: "text" },
  danger: { top: "surfaceRaised", bottom: "surface", border: "danger", content: "danger" },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: "regular" | "compact";
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = "primary",
  size = "regular",
  icon,
  disabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const { top, bottom, border, content } = VARIANT_COLORS[variant];
  const transform = [{ translateY: isPressed ? PRESS_DEPTH : 0 }];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      className={mergeClasses(
        "justify-center pb-[3px] active:opacity-100",
        isBusy && "opacity-100",
        className,
      )}
    >
      <View className="absolute inset-0 top-[3px] rounded-md bg-shadow" />
      {/* The face is absolute because Yoga would stretch the button around a growing child. */}
      <View
        className="absolute inset-0 bottom-[3px] overflow-hidden rounded-md border"
        style={{ borderColor: colors[border], transform }}
      >
        <LinearGradient colors={[colors[top], colors[bottom]]} style={StyleSheet.absoluteFill} />
      </View>
      <View
        className={mergeClasses(
          "flex-row items-center justify-center gap-2 py-[7px]",
          size === "regular" ? "min-h-[50px] px-4" : "min-h-[41px] px-3.5",
        )}
        style={{ transform }}
      >
        {(isBusy || icon) && (
          <View>
            {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
            {!isBusy && icon && <Icon name={icon} size={18} color={content} />}
          </View>
        )}
        <Text
          variant="control"
          className="shrink text-center font-display-bold text-[14px] uppercase leading-[18px] tracking-[0.8px]"
          style={{ color: colors[content] }}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
