import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";
import { TONE_STYLES, type Tone } from "~/components/ui/tones";
import { Touchable } from "~/components/ui/Touchable";
import type { FeedStatus } from "~/hooks/signal/feed";
import { useTheme } from "~/theme/ThemeProvider";

export const TONE_BY_FEED_STATUS: Record<FeedStatus, Tone> = {
  unlinked: "primary",
  live: "success",
  stopped: "warning",
  offWifi: "danger",
};

interface FeedStatusChipProps {
  label: string;
  tone: Tone;
  onPress: () => void;
}

export function FeedStatusChip({ label, tone, onPress }: FeedStatusChipProps): ReactElement {
  const { t } = useTranslation("signal");
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t("chipLabel", { status: label })}
      className="py-1"
      onPress={() => onPress()}
    >
      <View className="min-h-9 flex-row items-center gap-2 rounded-full border border-border bg-surface px-3.5">
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{ backgroundColor: colors[TONE_STYLES[tone].color] }}
        />
        <Text variant="control" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
