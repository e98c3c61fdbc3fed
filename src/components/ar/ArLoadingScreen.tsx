import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { Screen } from "~/components/navigation/Screen";
import { useTheme } from "~/theme/ThemeProvider";

export function ArLoadingScreen(): ReactElement {
  const { t } = useTranslation("quickScan");
  const { colors } = useTheme();
  return (
    <Screen hasGrid>
      <AppHeader overline={t("gate.overline")} title={t("gate.loading")} onBack={goBack} />
      <View className="flex-1 items-center justify-center">
        <ActivityIndicator size="large" color={colors.primary} />
      </View>
    </Screen>
  );
}
