import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TONE_BY_QUALITY } from "~/components/ui/QualityBadge";
import { useFeedStatus, useFreshSample } from "~/hooks/signal/feed";
import { getSignalQuality } from "~/lib/signal/signalQuality";
import { formatDbm } from "~/lib/units/format";

import { FeedStatusChip, TONE_BY_FEED_STATUS } from "./FeedStatusChip";

/** Shows the live dBm. It leads to Link setup before the first sample, then to Connection. */
export function SignalChip(): ReactElement {
  const { t } = useTranslation("signal");
  const status = useFeedStatus();
  const sample = useFreshSample();
  return (
    <FeedStatusChip
      label={sample ? formatDbm(sample.rssi) : t(`status.${status}`)}
      tone={sample ? TONE_BY_QUALITY[getSignalQuality(sample.rssi)] : TONE_BY_FEED_STATUS[status]}
      onPress={() => router.navigate(status === "unlinked" ? "/link-setup" : "/signal")}
    />
  );
}
