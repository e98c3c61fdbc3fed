import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "~/components/ui/Icon";
import { Touchable } from "~/components/ui/Touchable";
import { openScanModePicker } from "~/hooks/hub/scanModePicker";
import { useTheme } from "~/theme/ThemeProvider";

export function NewScanButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t("tabs.newScan")}
      onPress={openScanModePicker}
      className="h-[63px] w-[60px] rounded-full bg-shadow"
    >
      <View className="h-[60px] w-[60px] items-center justify-center overflow-hidden rounded-full">
        <LinearGradient
          colors={[colors.primary, colors.primaryDark]}
          style={StyleSheet.absoluteFill}
        />
        <View>
          <Icon name="radar" size={30} color="onPrimary" />
        </View>
      </View>
    </Touchable>
  );
}
