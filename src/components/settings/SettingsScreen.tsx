import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { ScrollScreen } from "~/components/navigation/Screen";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";
import { AdBanner } from "~/components/upgrade/AdBanner";

import { DataSettings } from "./DataSettings";
import { DisplaySettings } from "./DisplaySettings";
import { ProCard } from "./ProCard";
import { SurveySettings } from "./SurveySettings";

const HELP_PAGES = [
  { page: "tips", icon: "lightbulb-on-outline" },
  { page: "permissions", icon: "shield-key-outline" },
  { page: "privacy", icon: "lock-outline" },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "help", "common"]);
  return (
    <ScrollScreen
      header={<AppHeader overline={t("common:appName")} title={t("common:tabs.settings")} />}
      banner={<AdBanner />}
    >
      <ProCard />
      <Section icon="map-outline" title={t("sections.surveys")}>
        <SurveySettings />
      </Section>
      <Section icon="theme-light-dark" title={t("sections.display")}>
        <DisplaySettings />
      </Section>
      <Section icon="database-outline" title={t("sections.data")}>
        <DataSettings />
      </Section>
      <Section icon="help-circle-outline" title={t("sections.help")}>
        <ListGroup>
          {HELP_PAGES.map(({ page, icon }) => (
            <ListRow
              key={page}
              icon={icon}
              title={t(`help:${page}.title`)}
              description={t(`help:${page}.description`)}
              onPress={() => router.push(`/help/${page}`)}
            />
          ))}
          <ListRow
            icon="text-box-outline"
            title={t("licenses.title")}
            onPress={() => router.push("/licenses")}
          />
        </ListGroup>
      </Section>
      <Text variant="label" className="text-center">
        {t("version", { version: Constants.expoConfig?.version ?? "" })}
      </Text>
    </ScrollScreen>
  );
}
