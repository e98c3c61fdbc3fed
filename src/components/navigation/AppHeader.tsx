import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";

interface AppHeaderProps {
  overline: string;
  title: string;
  /** Adds a back button and makes the title smaller. */
  onBack?: () => void;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function AppHeader({ overline, title, onBack, children }: AppHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 py-2">
      {onBack && (
        <IconButton icon="chevron-left" accessibilityLabel={t("back")} onPress={() => onBack()} />
      )}
      <View className="flex-1">
        <Text variant="overline" numberOfLines={1}>
          {overline}
        </Text>
        <Text
          role="heading"
          variant={onBack ? "heading" : "title"}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {title}
        </Text>
      </View>
      {children ? <View className="flex-row items-center gap-2">{children}</View> : null}
    </View>
  );
}
