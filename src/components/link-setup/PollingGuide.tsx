import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { Text } from "~/components/ui/Text";
import { useLocationAccess } from "~/hooks/signal/useLocationAccess";
import { useSettings, useUpdateSettings } from "~/hooks/useSettings";

import { CopyableText } from "./CopyableText";

const EXAMPLE_LINK_URL = "wavewalk://link?rssi=-61&ssid=HomeNet";

export function PollingGuide(): ReactElement {
  const { t } = useTranslation("signal");
  const { isSignalPollingEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const { isUndetermined, requestAccess } = useLocationAccess();

  function setPollingEnabled(isEnabled: boolean): void {
    updateSettings({ isSignalPollingEnabled: isEnabled });
    if (isEnabled && isUndetermined) void requestAccess();
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="wifi"
          title={t("polling.switchTitle")}
          description={t("polling.switchDescription")}
          value={isSignalPollingEnabled}
          onChange={setPollingEnabled}
        />
      </Card>
      <View className="gap-2">
        <SectionHeader icon="robot-outline" title={t("polling.automationTitle")} />
        <Text variant="caption">{t("polling.automation")}</Text>
        <CopyableText text={EXAMPLE_LINK_URL} copyLabel={t("polling.copyUrl")} />
      </View>
    </>
  );
}
