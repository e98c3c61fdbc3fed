import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";

interface HelpItemProps {
  icon: IconName;
  title: string;
  message: string;
}

export function HelpItem({ icon, title, message }: HelpItemProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3 p-4">
      <Icon name={icon} size={22} color="primary" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
    </View>
  );
}
