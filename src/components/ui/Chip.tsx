import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "accessibilityLabel"> {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Read as "checked" with the role "checkbox" or "radio", and as "selected" otherwise. */
  isSelected?: boolean;
}

/** 36 pt tall inside a touch target of 44 pt. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected = false,
  className,
  ...props
}: ChipProps): ReactElement {
  const isCheckable = props.role === "checkbox" || props.role === "radio";
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      className={mergeClasses("max-w-[240px] py-1", className)}
      {...props}
    >
      <View
        className={mergeClasses(
          "min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full border bg-surface px-3",
          isSelected ? "border-primary/70" : "border-border",
        )}
      >
        {isSelected && <View className="absolute inset-0 bg-primary/15" />}
        {icon && (
          <Icon name={icon} size={16} color={isSelected ? "primaryStrong" : "textSecondary"} />
        )}
        <Text
          variant="control"
          numberOfLines={1}
          className={mergeClasses("shrink", isSelected ? "text-primary-strong" : "text-secondary")}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
