import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";

import { Card } from "./Card";
import { Text } from "./Text";
import { TONE_STYLES, type Tone } from "./tones";

export interface Stat {
  value: string;
  label: string;
  tone?: Tone;
  /** For a label that contains a unit, such as "dBm". */
  keepsLetterCase?: boolean;
}

export function StatRow({
  stats,
  className,
}: {
  stats: readonly Stat[];
  className?: string;
}): ReactElement {
  return (
    <Card className={mergeClasses("flex-row py-3", className)}>
      {stats.map(({ value, label, tone, keepsLetterCase }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className={mergeClasses(
            "flex-1 items-center gap-0.5 px-1",
            index > 0 && "border-l border-border",
          )}
        >
          <Text
            variant="figure"
            numberOfLines={1}
            adjustsFontSizeToFit
            className={tone && TONE_STYLES[tone].textClass}
          >
            {value}
          </Text>
          <Text
            variant="label"
            className={mergeClasses("text-center", keepsLetterCase && "normal-case")}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
