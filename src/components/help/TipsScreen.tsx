import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { GridBackground } from "~/components/ui/GridBackground";
import { ListGroup } from "~/components/ui/ListRow";
import { PlanIllustration } from "~/components/ui/PlanIllustration";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";

import { HelpItem } from "./HelpItem";
import { HelpPage } from "./HelpPage";
import { QualityScale } from "./QualityScale";

const WALKING_TIPS = [
  { id: "pace", icon: "speedometer-slow" },
  { id: "spacing", icon: "shoe-print" },
  { id: "realism", icon: "door-closed" },
  { id: "camera", icon: "camera-outline" },
] as const;

const PLACEMENT_TIPS = [
  { id: "central", icon: "router-wireless" },
  { id: "walls", icon: "wall" },
  { id: "mesh", icon: "access-point-network" },
  { id: "repeat", icon: "restart" },
] as const;

const PLACEMENT_FIGURES = [
  { captionKey: "cornerCaption", routerPosition: { x: 86, y: 14 } },
  { captionKey: "centerCaption", routerPosition: { x: 46, y: 56 } },
] as const;

export function TipsScreen(): ReactElement {
  const { t } = useTranslation("help");
  return (
    <HelpPage title={t("tips.title")}>
      <Section icon="walk" title={t("tips.walking.heading")}>
        <ListGroup>
          {WALKING_TIPS.map(({ id, icon }) => (
            <HelpItem
              key={id}
              icon={icon}
              title={t(`tips.walking.${id}.title`)}
              message={t(`tips.walking.${id}.message`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section icon="wifi" title={t("tips.dbm.heading")}>
        <Text className="text-secondary">{t("tips.dbm.message")}</Text>
        <QualityScale />
        <Text variant="caption">{t("tips.dbm.caveat")}</Text>
      </Section>
      <Section icon="router-wireless" title={t("tips.placement.heading")}>
        <Card className="flex-row justify-evenly py-4">
          <GridBackground />
          {PLACEMENT_FIGURES.map(({ captionKey, routerPosition }) => (
            <View key={captionKey} className="items-center gap-2">
              <PlanIllustration size={120} routerPosition={routerPosition} />
              <Text variant="label">{t(`tips.placement.${captionKey}`)}</Text>
            </View>
          ))}
        </Card>
        <ListGroup>
          {PLACEMENT_TIPS.map(({ id, icon }) => (
            <HelpItem
              key={id}
              icon={icon}
              title={t(`tips.placement.${id}.title`)}
              message={t(`tips.placement.${id}.message`)}
            />
          ))}
        </ListGroup>
      </Section>
    </HelpPage>
  );
}
