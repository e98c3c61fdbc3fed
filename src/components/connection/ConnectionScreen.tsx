import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QualityScale } from "~/components/help/QualityScale";
import { TwoPaneScreen } from "~/components/navigation/TwoPaneScreen";
import { Button } from "~/components/ui/Button";
import { AdBanner } from "~/components/upgrade/AdBanner";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";

import { ConnectionHeader } from "./ConnectionHeader";
import { ConnectionNotice } from "./ConnectionNotice";
import { SignalGauge } from "./SignalGauge";
import { SignalHistory } from "./SignalHistory";

export function ConnectionScreen(): ReactElement {
  const { t } = useTranslation("connection");
  const { isMedium, isShort } = useWindowLayout();
  const fold = useFold();
  const hasTallPanes = isMedium && !isShort && fold?.orientation !== "horizontal";
  return (
    <TwoPaneScreen
      header={<ConnectionHeader />}
      primaryPane={
        <>
          <ConnectionNotice />
          <SignalGauge />
          {hasTallPanes && <QualityScale />}
        </>
      }
      secondaryPane={
        <>
          <SignalHistory />
          <Button
            variant="secondary"
            icon="speedometer"
            label={t("speedTest")}
            onPress={() => router.navigate("/speed")}
          />
        </>
      }
      banner={<AdBanner />}
    />
  );
}
