import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { GridBackground } from "~/components/ui/GridBackground";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";

const BENEFITS = [
  { id: "unlimited", icon: "infinity" },
  { id: "reports", icon: "file-chart-outline" },
  { id: "webEditing", icon: "web" },
  { id: "noAds", icon: "advertisements-off" },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation("upgrade");
  return (
    <Card className="gap-3.5 bg-surface-raised p-4">
      <GridBackground />
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} accessible className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-sm border border-pro/50 bg-pro/10">
            <Icon name={icon} size={22} color="pro" />
          </View>
          <View className="flex-1">
            <Text variant="strong">{t(`benefits.${id}.title`)}</Text>
            <Text variant="caption">{t(`benefits.${id}.description`)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
