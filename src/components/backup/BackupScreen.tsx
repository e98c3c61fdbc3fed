import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { ScrollScreen } from "~/components/navigation/Screen";

import { BackupSection } from "./BackupSection";
import { RestoreSection } from "./RestoreSection";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation("backup");
  return (
    <ScrollScreen
      header={<AppHeader overline={t("overline")} title={t("title")} onBack={goBack} />}
    >
      <BackupSection />
      <View className="my-2 h-px bg-border" />
      <RestoreSection />
    </ScrollScreen>
  );
}
