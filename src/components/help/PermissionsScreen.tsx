import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "~/components/ui/ListRow";
import { Section } from "~/components/ui/Section";

import { HelpItem } from "./HelpItem";
import { HelpPage } from "./HelpPage";
import { PermissionCard } from "./PermissionCard";

/** The app cannot read a status for these, so they are only explained. */
const OTHER_CAPABILITIES = [
  { id: "photos", icon: "image-multiple-outline" },
  { id: "motion", icon: "axis-arrow" },
  { id: "localNetwork", icon: "lan" },
] as const;

export function PermissionsScreen(): ReactElement {
  const { t } = useTranslation("help");
  return (
    <HelpPage title={t("permissions.title")}>
      <PermissionCard name="camera" />
      <PermissionCard name="location" />
      <Section title={t("permissions.otherHeading")}>
        <ListGroup>
          {OTHER_CAPABILITIES.map(({ id, icon }) => (
            <HelpItem
              key={id}
              icon={icon}
              title={t(`permissions.${id}.title`)}
              message={t(`permissions.${id}.message`)}
            />
          ))}
        </ListGroup>
      </Section>
    </HelpPage>
  );
}
