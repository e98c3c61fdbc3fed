import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SignalChip } from "~/components/link-setup/SignalChip";
import { AppHeader } from "~/components/navigation/AppHeader";
import type { Library } from "~/hooks/hub/useLibrary";
import { useWindowLayout } from "~/hooks/useWindowLayout";

import { ProjectBar } from "./ProjectBar";

/** The projects lie below the title, or beside it on a landscape phone. */
export function HubHeader({ library }: { library: Library | undefined }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  return (
    <View className={isShort ? "flex-row items-center" : "pb-1"}>
      <View className={isShort ? "w-[300px]" : undefined}>
        <AppHeader overline={t("appName")} title={t("tabs.index")}>
          <SignalChip />
        </AppHeader>
      </View>
      <View className={isShort ? "flex-1" : undefined}>
        {library && <ProjectBar library={library} />}
      </View>
    </View>
  );
}
