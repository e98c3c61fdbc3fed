import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClasses } from "~/theme/mergeClasses";

export const TAB_NAMES = ["index", "signal", "speed", "settings"] as const;
export type TabName = (typeof TAB_NAMES)[number];

const TAB_ICONS: Record<TabName, IconName> = {
  index: "view-grid-outline",
  signal: "wifi",
  speed: "speedometer",
  settings: "cog-outline",
};

export interface TabSelectionProps {
  selectedTab: TabName;
  onSelect: (tab: TabName) => void;
}

interface TabItemProps extends TabSelectionProps {
  tab: TabName;
  className: string;
}

export function TabItem({ tab, selectedTab, onSelect, className }: TabItemProps): ReactElement {
  const { t } = useTranslation();
  const isSelected = tab === selectedTab;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={t(`tabs.${tab}`)}
      onPress={() => onSelect(tab)}
      className={mergeClasses("h-[54px] items-center justify-center gap-0.5", className)}
    >
      <Icon name={TAB_ICONS[tab]} size={23} color={isSelected ? "primaryStrong" : "textTertiary"} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className={mergeClasses("tracking-[0.4px]", isSelected && "text-primary-strong")}
      >
        {t(`tabs.${tab}`)}
      </Text>
    </Touchable>
  );
}
