import type { ReactElement } from "react";
import { View } from "react-native";

import { mergeClasses } from "~/theme/mergeClasses";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  detail?: string;
  className?: string;
}

export function SectionHeader({
  title,
  icon,
  detail,
  className,
}: SectionHeaderProps): ReactElement {
  return (
    <View className={mergeClasses("flex-row items-center gap-2", className)}>
      {icon && <Icon name={icon} size={18} color="primary" />}
      <Text
        role="heading"
        variant="label"
        className="flex-1 text-[12px] leading-[16px] text-foreground"
      >
        {title}
      </Text>
      {detail ? <Text variant="label">{detail}</Text> : null}
    </View>
  );
}
