import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FeedStatusChip, TONE_BY_FEED_STATUS } from "~/components/link-setup/FeedStatusChip";
import { AppHeader } from "~/components/navigation/AppHeader";
import { useFeedStatus, useFeedStore } from "~/hooks/signal/feed";

export function ConnectionHeader(): ReactElement {
  const { t } = useTranslation(["connection", "signal", "common"]);
  const status = useFeedStatus();
  const ssid = useFeedStore(({ latestSample }) => latestSample?.ssid ?? null);
  return (
    <AppHeader
      overline={t("overline")}
      title={status === "live" ? (ssid ?? t("common:unknownNetwork")) : t("title")}
    >
      <FeedStatusChip
        label={t(`signal:status.${status}`)}
        tone={TONE_BY_FEED_STATUS[status]}
        onPress={() => router.push("/link-setup")}
      />
    </AppHeader>
  );
}
