import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";

const PURPOSES = [
  { key: "tracking", icon: "walk" },
  { key: "noVideo", icon: "video-off-outline" },
  { key: "onDevice", icon: "shield-lock-outline" },
] as const;

export function CameraPurposeList(): ReactElement {
  const { t } = useTranslation("quickScan");
  return (
    <Card className="gap-3 p-4">
      {PURPOSES.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-3">
          <View className="h-9 w-9 items-center justify-center rounded-sm bg-primary/10">
            <Icon name={icon} color="primary" />
          </View>
          <Text className="flex-1">{t(`gate.permission.${key}`)}</Text>
        </View>
      ))}
    </Card>
  );
}
