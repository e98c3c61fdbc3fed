import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";

/** Takes the place of the project's figures, which mean nothing across unrelated examples. */
export function ExamplesIntro(): ReactElement {
  const { t } = useTranslation("examples");
  return (
    <View className="gap-0.5 pt-1">
      <Text role="heading" variant="heading" className="text-[17px] leading-[22px]">
        {t("title")}
      </Text>
      <Text variant="caption">{t("message")}</Text>
    </View>
  );
}
