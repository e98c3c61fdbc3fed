import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { GridBackground } from "~/components/ui/GridBackground";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { openUpgradeSheet } from "~/hooks/upgrade/upgradeSheet";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import { usePurchase } from "~/hooks/upgrade/usePurchase";

export function ProCard(): ReactElement {
  const { t } = useTranslation("settings");
  const isPro = useIsPro();
  const { restore } = usePurchase();

  function restorePurchase(): void {
    openUpgradeSheet("general");
    restore();
  }

  return (
    <Card className="gap-3.5 p-4">
      <GridBackground />
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-md border border-pro/50 bg-pro/10">
          <Icon name={isPro ? "crown" : "crown-outline"} size={26} color="pro" />
        </View>
        <View className="flex-1">
          <Text variant="heading">{t(isPro ? "pro.ownedTitle" : "pro.upgradeTitle")}</Text>
          <Text variant="caption">{t(isPro ? "pro.ownedMessage" : "pro.upgradeMessage")}</Text>
        </View>
      </View>
      {!isPro && (
        <View className="flex-row gap-3">
          <Button
            className="flex-1"
            size="compact"
            variant="secondary"
            label={t("pro.restore")}
            accessibilityLabel={t("pro.restoreLabel")}
            onPress={restorePurchase}
          />
          <Button
            className="flex-1"
            size="compact"
            label={t("pro.upgrade")}
            onPress={() => openUpgradeSheet("general")}
          />
        </View>
      )}
    </Card>
  );
}
