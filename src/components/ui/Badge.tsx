import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";

import { Text } from "./Text";
import { TONE_STYLES, type Tone } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  className?: string;
}

export function Badge({ label, tone = "neutral", className }: BadgeProps): ReactElement {
  const { borderClass, textClass } = TONE_STYLES[tone];
  return (
    <View
      className={mergeClasses(
        "rounded-[7px] border bg-surface px-1.5 py-px",
        borderClass,
        className,
      )}
    >
      <Text
        variant="label"
        numberOfLines={1}
        className={mergeClasses("font-display-bold", textClass)}
      >
        {label}
      </Text>
    </View>
  );
}
