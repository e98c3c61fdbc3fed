import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Notice } from "~/components/ui/Notice";
import { useCapUsage } from "~/hooks/hub/useLibrary";
import { useSettings, useUpdateSettings } from "~/hooks/useSettings";
import { SCAN_MODES } from "~/lib/database/records";

/** The next thing that a new user needs to know: first the signal feed, later the backup. */
export function HubNotice(): ReactElement | null {
  const { t } = useTranslation("hub");
  const { hasReceivedSample, hasSeenBackupNotice } = useSettings();
  const updateSettings = useUpdateSettings();
  const usage = useCapUsage();

  if (!hasReceivedSample) {
    return (
      <ListGroup>
        <ListRow
          icon="link-variant"
          title={t("linkNotice.title")}
          description={t("linkNotice.message")}
          onPress={() => router.push("/link-setup")}
        />
      </ListGroup>
    );
  }

  const hasSavedScan = usage !== undefined && SCAN_MODES.some((mode) => usage[mode] > 0);
  if (hasSeenBackupNotice || !hasSavedScan) return null;
  const dismiss = (): void => updateSettings({ hasSeenBackupNotice: true });
  return (
    <Notice
      icon="cellphone-lock"
      title={t("backupNotice.title")}
      message={t("backupNotice.message")}
    >
      <Button
        size="compact"
        className="flex-1"
        variant="secondary"
        label={t("backupNotice.dismiss")}
        onPress={dismiss}
      />
      <Button
        size="compact"
        className="flex-1"
        label={t("backupNotice.action")}
        onPress={() => {
          dismiss();
          router.push("/backup");
        }}
      />
    </Notice>
  );
}
