import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TONE_STYLES, type Tone } from "./tones";

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Compact buttons, shown below the text. */
  children?: ReactNode;
  className?: string;
}

/** An opaque banner that is legible over a map or the camera. */
export function Notice({
  tone = "neutral",
  icon = "information-outline",
  title,
  message,
  children,
  className,
}: NoticeProps): ReactElement {
  const { color, borderClass } = TONE_STYLES[tone];
  return (
    <View
      role={tone === "warning" || tone === "danger" ? "alert" : undefined}
      className={mergeClasses(
        "gap-2.5 rounded-md border bg-surface-raised p-3",
        tone === "neutral" ? "border-border" : borderClass,
        className,
      )}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={color} />
        <View className="flex-1 gap-0.5">
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
