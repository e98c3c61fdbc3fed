import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { GridBackground } from "~/components/ui/GridBackground";
import { Text } from "~/components/ui/Text";
import { useFeedStatus } from "~/hooks/signal/feed";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { useServices } from "~/services/ServicesContext";

import { LinkDiagram } from "./LinkDiagram";

/** In a lower window, or above a fold, the diagram would push the buttons out of view. */
const MIN_HEIGHT_WITH_DIAGRAM = 660;

/** Explains why this system needs a setup step before the app can read the signal. */
export function LinkIntroCard(): ReactElement {
  const { t } = useTranslation("signal");
  const { kind } = useServices().signalSource.driver;
  const { height: windowHeight } = useWindowLayout();
  const fold = useFold();
  const height = fold?.orientation === "horizontal" ? fold.offset : windowHeight;
  const isLive = useFeedStatus() === "live";
  return (
    <Card>
      <GridBackground />
      <View className="gap-1.5 p-4">
        {height >= MIN_HEIGHT_WITH_DIAGRAM && (
          <LinkDiagram
            relayIcon={kind === "shortcut" ? "layers" : "cellphone-wireless"}
            relayName={t(`${kind}.relayName`)}
            isLive={isLive}
          />
        )}
        <Text role="heading" variant="heading">
          {t(`${kind}.whyTitle`)}
        </Text>
        <Text variant="caption">{t(`${kind}.why`)}</Text>
      </View>
    </Card>
  );
}
