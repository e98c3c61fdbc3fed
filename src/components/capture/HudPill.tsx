import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";
import { TONE_STYLES, type Tone } from "~/components/ui/tones";
import { useTheme } from "~/theme/ThemeProvider";

interface HudPillProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** The color of the status dot. */
  tone: Tone;
}

/** One line of status over the camera. */
export function HudPill({ label, accessibilityLabel = label, tone }: HudPillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      className="min-h-9 shrink flex-row items-center gap-2 rounded-full border border-border bg-surface/95 px-3.5"
    >
      <View
        className="h-2.5 w-2.5 rounded-full"
        style={{ backgroundColor: colors[TONE_STYLES[tone].color] }}
      />
      <Text variant="control" numberOfLines={1} adjustsFontSizeToFit className="shrink">
        {label}
      </Text>
    </View>
  );
}
