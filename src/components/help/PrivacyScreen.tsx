import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ArCoreNotice } from "~/components/ar/ArCoreNotice";
import { EmptyState } from "~/components/ui/EmptyState";
import { ListGroup } from "~/components/ui/ListRow";

import { HelpItem } from "./HelpItem";
import { HelpPage } from "./HelpPage";

const TOPICS = [
  { id: "storage", icon: "cellphone-lock" },
  { id: "position", icon: "map-marker-off-outline" },
  { id: "images", icon: "image-outline" },
  { id: "network", icon: "lan-connect" },
  { id: "ads", icon: "eye-off-outline" },
  { id: "exports", icon: "export-variant" },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation("help");
  return (
    <HelpPage title={t("privacy.title")}>
      <EmptyState
        icon="shield-lock-outline"
        title={t("privacy.heading")}
        message={t("privacy.message")}
        className="grow-0 py-2"
      />
      <ListGroup>
        {TOPICS.map(({ id, icon }) => (
          <HelpItem
            key={id}
            icon={icon}
            title={t(`privacy.${id}.title`)}
            message={t(`privacy.${id}.message`)}
          />
        ))}
      </ListGroup>
      {Platform.OS === "android" && <ArCoreNotice />}
    </HelpPage>
  );
}
