import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";

import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONE_STYLES, type Tone } from "./tones";

interface EmptyStateProps {
  /** Drawn inside signal rings, unless `illustration` replaces them. */
  icon?: IconName;
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  className?: string;
}

export function EmptyState({
  icon = "wifi",
  illustration,
  tone = "primary",
  title,
  message,
  action,
  className,
}: EmptyStateProps): ReactElement {
  const { color, borderClass } = TONE_STYLES[tone];
  return (
    <View className={mergeClasses("grow items-center justify-center gap-2 px-5 py-6", className)}>
      {illustration ?? (
        <View className="h-[132px] w-[132px] items-center justify-center">
          <View
            className={mergeClasses("absolute inset-0 rounded-full border opacity-15", borderClass)}
          />
          <View
            className={mergeClasses("absolute inset-4 rounded-full border opacity-35", borderClass)}
          />
          <View
            className={mergeClasses(
              "h-[68px] w-[68px] items-center justify-center rounded-full border bg-surface",
              borderClass,
            )}
          >
            <Icon name={icon} size={32} color={color} />
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="max-w-[320px] text-center text-secondary">{message}</Text>
      {action && <Button className="mt-3 min-w-[180px]" {...action} />}
    </View>
  );
}
