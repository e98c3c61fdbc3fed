import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import { useFeedStatus } from "~/hooks/signal/feed";
import { useStartFeed } from "~/hooks/signal/useStartFeed";

interface FeedBannerProps {
  /** Adds "Mark no Wi-Fi here" while the phone is off Wi-Fi. */
  onMarkNoWifi?: () => void;
  className?: string;
}

/** Says why nothing is being measured. It renders nothing while the feed is live. */
export function FeedBanner({ onMarkNoWifi, className }: FeedBannerProps): ReactElement | null {
  const { t } = useTranslation("signal");
  const status = useFeedStatus();
  const startFeed = useStartFeed();
  if (status === "live") return null;

  if (status === "offWifi") {
    return (
      <Notice
        tone="danger"
        icon="wifi-off"
        title={t("banner.title")}
        message={t("banner.offWifi")}
        className={className}
      >
        {onMarkNoWifi && (
          <Button
            size="compact"
            variant="secondary"
            icon="map-marker-off-outline"
            label={t("banner.markNoWifi")}
            onPress={onMarkNoWifi}
          />
        )}
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      icon="access-point-off"
      title={t("banner.title")}
      message={t("banner.stopped")}
      className={className}
    >
      <Button size="compact" icon="refresh" label={t("restart")} onPress={startFeed} />
      <Button
        size="compact"
        variant="secondary"
        label={t("help")}
        onPress={() => router.push("/link-setup")}
      />
    </Notice>
  );
}
