import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FeedBanner } from "~/components/link-setup/FeedBanner";
import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import { useFeedStatus, useFeedStore } from "~/hooks/signal/feed";
import { useLocationAccess } from "~/hooks/signal/useLocationAccess";

/** Explains why the signal or the network's name is missing, and offers the remedy. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation(["connection", "signal"]);
  const status = useFeedStatus();
  const hasSsid = useFeedStore(({ latestSample }) => Boolean(latestSample?.ssid));
  const { isDenied, isUndetermined, requestAccess, requestLabel } = useLocationAccess();

  if (status === "stopped") return <FeedBanner />;
  if (status === "offWifi") {
    return (
      <Notice
        tone="danger"
        icon="wifi-off"
        title={t("offWifi.title")}
        message={t("offWifi.message")}
      />
    );
  }
  if (status === "unlinked") {
    return (
      <Notice
        tone="primary"
        icon="link-variant"
        title={t("unlinked.title")}
        message={t("unlinked.message")}
      >
        <Button
          size="compact"
          label={t("unlinked.action")}
          onPress={() => router.push("/link-setup")}
        />
      </Notice>
    );
  }
  if (hasSsid || !(isDenied || isUndetermined)) return null;
  return (
    <Notice
      icon="map-marker-off-outline"
      title={t("signal:location.deniedTitle")}
      message={t("hiddenName")}
    >
      <Button
        size="compact"
        variant="secondary"
        label={requestLabel}
        onPress={() => void requestAccess()}
      />
    </Notice>
  );
}
