import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { ScrollScreen } from "~/components/navigation/Screen";
import { Card } from "~/components/ui/Card";
import { GridBackground } from "~/components/ui/GridBackground";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import { useFeedStatus } from "~/hooks/signal/feed";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import { useServices } from "~/services/ServicesContext";

import { LinkDiagram } from "./LinkDiagram";
import { LinkSetupActions } from "./LinkSetupActions";
import { PollingGuide } from "./PollingGuide";
import { ShortcutGuide } from "./ShortcutGuide";
import { TroubleshootingSheet } from "./TroubleshootingSheet";

/** In a lower window the diagram would push the install button out of view. */
const DIAGRAM_MIN_WINDOW_HEIGHT = 660;

export function LinkSetupScreen({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation("signal");
  const { driver } = useServices().signalSource;
  const { height } = useWindowLayout();
  const isLive = useFeedStatus() === "live";
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const openHelp = useCallback(() => setIsHelpOpen(true), []);

  // A feed that starts late makes the help needless.
  const [wasLive, setWasLive] = useState(isLive);
  if (isLive !== wasLive) {
    setWasLive(isLive);
    if (isLive) setIsHelpOpen(false);
  }

  return (
    <ScrollScreen
      header={
        <AppHeader overline={t("setup.overline")} title={t("setup.title")} onBack={goBack}>
          <IconButton
            icon="help-circle-outline"
            accessibilityLabel={t("setup.helpTitle")}
            onPress={openHelp}
          />
        </AppHeader>
      }
      footer={<LinkSetupActions onContinue={onContinue} onTimeout={openHelp} />}
    >
      <Card>
        <GridBackground />
        <View className="gap-1.5 p-4">
          {height >= DIAGRAM_MIN_WINDOW_HEIGHT && (
            <LinkDiagram
              relayIcon={driver.kind === "shortcut" ? "layers" : "cellphone-wireless"}
              relayName={t(`${driver.kind}.relayName`)}
              isLive={isLive}
            />
          )}
          <Text role="heading" variant="heading">
            {t(`${driver.kind}.whyTitle`)}
          </Text>
          <Text variant="caption">{t(`${driver.kind}.why`)}</Text>
        </View>
      </Card>
      {driver.kind === "shortcut" ? <ShortcutGuide driver={driver} /> : <PollingGuide />}
      <TroubleshootingSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </ScrollScreen>
  );
}
