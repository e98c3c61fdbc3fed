import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "./Icon";
import { SectionHeader } from "./SectionHeader";

interface SectionProps {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

export function Section({ title, icon, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2.5 pt-1">
      <SectionHeader icon={icon} title={title} />
      {children}
    </View>
  );
}
