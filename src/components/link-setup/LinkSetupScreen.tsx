import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { ScrollScreen } from "~/components/navigation/Screen";
import { TwoPaneScreen } from "~/components/navigation/TwoPaneScreen";
import { IconButton } from "~/components/ui/IconButton";
import { useFeedStatus } from "~/hooks/signal/feed";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { useServices } from "~/services/ServicesContext";

import { LinkIntroCard } from "./LinkIntroCard";
import { LinkSetupActions } from "./LinkSetupActions";
import { PollingGuide } from "./PollingGuide";
import { ShortcutGuide } from "./ShortcutGuide";
import { TroubleshootingSheet } from "./TroubleshootingSheet";

export function LinkSetupScreen({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation("signal");
  const { driver } = useServices().signalSource;
  const { isShort } = useWindowLayout();
  const fold = useFold();
  const isLive = useFeedStatus() === "live";
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const openHelp = useCallback(() => setIsHelpOpen(true), []);

  // A feed that starts late makes the help needless.
  const [wasLive, setWasLive] = useState(isLive);
  if (isLive !== wasLive) {
    setWasLive(isLive);
    if (isLive) setIsHelpOpen(false);
  }

  const header = (
    <AppHeader overline={t("setup.overline")} title={t("setup.title")} onBack={goBack}>
      <IconButton
        icon="help-circle-outline"
        accessibilityLabel={t("setup.helpTitle")}
        onPress={openHelp}
      />
    </AppHeader>
  );
  const actions = <LinkSetupActions onContinue={onContinue} onTimeout={openHelp} />;
  const guide = driver.kind === "shortcut" ? <ShortcutGuide driver={driver} /> : <PollingGuide />;

  return (
    <>
      {isShort || fold ? (
        <TwoPaneScreen
          header={header}
          primaryPane={
            <>
              <LinkIntroCard />
              {actions}
            </>
          }
          secondaryPane={guide}
        />
      ) : (
        <ScrollScreen header={header} footer={actions}>
          <LinkIntroCard />
          {guide}
        </ScrollScreen>
      )}
      <TroubleshootingSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </>
  );
}
