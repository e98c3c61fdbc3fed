import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import { showToast } from "~/hooks/toast";

interface CopyableTextProps {
  text: string;
  copyLabel: string;
}

export function CopyableText({ text, copyLabel }: CopyableTextProps): ReactElement {
  const { t } = useTranslation("signal");

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast({ tone: "success", message: t("setup.copied") });
  }

  return (
    <View className="flex-row items-center gap-2 rounded-sm border border-border bg-surface-raised pl-3">
      <Text selectable variant="strong" className="flex-1 py-2 text-[13px] text-primary-strong">
        {text}
      </Text>
      <IconButton
        icon="content-copy"
        accessibilityLabel={copyLabel}
        className="border-0 bg-transparent"
        onPress={() => void copyText()}
      />
    </View>
  );
}
