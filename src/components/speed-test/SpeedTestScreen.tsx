import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppHeader } from "~/components/navigation/AppHeader";
import { TwoPaneScreen } from "~/components/navigation/TwoPaneScreen";
import { Button } from "~/components/ui/Button";
import { ConfirmSheet } from "~/components/ui/ConfirmSheet";
import { IconButton } from "~/components/ui/IconButton";
import { AdBanner } from "~/components/upgrade/AdBanner";
import { useSpeedTest } from "~/hooks/speed-test/useSpeedTest";
import { useSpeedTestUrl } from "~/hooks/speed-test/useSpeedTestUrl";
import { useConnectionType } from "~/hooks/useConnectionType";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";

import { SpeedFigures } from "./SpeedFigures";
import { SpeedGauge } from "./SpeedGauge";
import { SpeedHistory } from "./SpeedHistory";
import { SpeedServerSheet } from "./SpeedServerSheet";
import { SpeedTestNotice } from "./SpeedTestNotice";

/** Below this height, the button goes above the figures so that it shows without scrolling. */
const COMPACT_MAX_HEIGHT = 700;

export function SpeedTestScreen(): ReactElement {
  const { t } = useTranslation("speedTest");
  const { height, isShort } = useWindowLayout();
  const fold = useFold();
  const url = useSpeedTestUrl();
  const connectionType = useConnectionType();
  const { state, startTest, cancelTest } = useSpeedTest();
  const [openSheet, setOpenSheet] = useState<"server" | "mobileData" | null>(null);
  const isGaugeAlone = isShort || fold?.orientation === "horizontal";
  const isOffline = connectionType === "none";
  const isRunning = state.status === "running";
  const isCompact = height < COMPACT_MAX_HEIGHT;
  // An empty gauge would push the button that a notice asks for out of a compact window.
  const isGaugeHidden = isCompact && !isGaugeAlone && (!url || state.status === "failed");

  function runTest(): void {
    setOpenSheet(null);
    if (url) void startTest(url);
  }

  function renderButton(): ReactElement {
    if (isRunning)
      return <Button variant="secondary" icon="stop" label={t("cancel")} onPress={cancelTest} />;
    if (!url) return <Button label={t("noServer.action")} onPress={() => setOpenSheet("server")} />;
    return (
      <Button
        icon="play"
        label={state.status === "idle" ? t("run") : t("runAgain")}
        disabled={isOffline}
        onPress={connectionType === "cellular" ? () => setOpenSheet("mobileData") : runTest}
      />
    );
  }

  const notice = <SpeedTestNotice state={state} isOffline={isOffline} hasServer={Boolean(url)} />;
  const controls = (
    <View className={isCompact ? "flex-col-reverse gap-3" : "gap-3"}>
      <SpeedFigures state={state} />
      {renderButton()}
    </View>
  );

  return (
    <>
      <TwoPaneScreen
        header={
          <AppHeader overline={t("overline")} title={t("title")}>
            <IconButton
              icon="server-network"
              accessibilityLabel={t("server.title")}
              disabled={isRunning}
              onPress={() => setOpenSheet("server")}
            />
          </AppHeader>
        }
        primaryPane={
          <>
            {!isGaugeAlone && notice}
            {!isGaugeHidden && <SpeedGauge state={state} />}
            {!isGaugeAlone && controls}
          </>
        }
        secondaryPane={
          <>
            {isGaugeAlone && notice}
            {isGaugeAlone && controls}
            <SpeedHistory />
          </>
        }
        banner={<AdBanner />}
      />
      <SpeedServerSheet isOpen={openSheet === "server"} onClose={() => setOpenSheet(null)} />
      <ConfirmSheet
        isOpen={openSheet === "mobileData"}
        title={t("mobileData.title")}
        message={t("mobileData.message")}
        confirmLabel={t("mobileData.confirm")}
        onConfirm={runTest}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
