import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { TONE_STYLES } from "~/components/ui/tones";
import {
  useFeedStatus,
  useFeedStore,
  useFreshSample,
  useIsOffWifi,
  type FeedStatus,
} from "~/hooks/signal/feed";
import { formatDbm } from "~/lib/units/format";
import { mergeClasses } from "~/theme/mergeClasses";
import { useTheme } from "~/theme/ThemeProvider";

import { TONE_BY_FEED_STATUS } from "./FeedStatusChip";

type LinkStatus = FeedStatus | "late";

const ICON_BY_STATUS: Record<Exclude<LinkStatus, "unlinked">, IconName> = {
  live: "check-circle",
  late: "clock-alert-outline",
  stopped: "pause-circle",
  offWifi: "wifi-off",
};

function useLinkStatus(): LinkStatus {
  const feedStatus = useFeedStatus();
  const isLate = useFeedStore((state) => state.isLate);
  const isOffWifi = useIsOffWifi();
  if (isLate) return "late";
  return isOffWifi && feedStatus === "unlinked" ? "offWifi" : feedStatus;
}

/** Waits for the first reading, and turns green while readings arrive. */
export function LinkStatusCard(): ReactElement {
  const { t } = useTranslation(["signal", "common"]);
  const { colors } = useTheme();
  const sample = useFreshSample();
  const status = useLinkStatus();
  const tone = status === "late" ? "success" : TONE_BY_FEED_STATUS[status];
  const { color, borderClass, textClass } = TONE_STYLES[tone];

  return (
    <View
      role="status"
      className={mergeClasses(
        "flex-row items-center gap-3 rounded-md border bg-surface px-3.5 py-2",
        borderClass,
      )}
    >
      <View className="w-6 items-center">
        {status === "unlinked" ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={ICON_BY_STATUS[status]} size={24} color={color} />
        )}
      </View>
      <View className="flex-1">
        <Text aria-live="polite" variant="strong" className={textClass}>
          {t(`setup.state.${status}`)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {t(`setup.state.${status}Detail`, {
            dbm: sample ? formatDbm(sample.rssi) : "",
            network: sample?.ssid ?? t("common:unknownNetwork"),
          })}
        </Text>
      </View>
    </View>
  );
}
