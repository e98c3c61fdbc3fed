import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "~/components/ui/EmptyState";

import { Screen } from "./Screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasGrid>
      <EmptyState
        icon="map-marker-question-outline"
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{ label: t("notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
