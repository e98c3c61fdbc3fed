import { useKeepAwake } from "expo-keep-awake";
import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ArScene } from "~/components/ar/ArScene";
import { LocationNotice } from "~/components/link-setup/LocationNotice";
import { getRectStyle } from "~/components/map/PlanImage";
import { useCaptureExit } from "~/hooks/capture/useCaptureExit";
import { useCaptureInputs } from "~/hooks/capture/useCaptureInputs";
import { useSettings, useUpdateSettings } from "~/hooks/useSettings";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { getCapturePanes } from "~/lib/capture/capturePanes";
import type { CaptureSession } from "~/lib/capture/captureSession";
import { ThemeProvider } from "~/theme/ThemeProvider";

import { CaptureExitSheets } from "./CaptureExitSheets";
import { CaptureOverlay } from "./CaptureOverlay";
import { CaptureTipsSheet } from "./CaptureTipsSheet";

/** Keeps the white status bar legible over a bright wall or the sky. */
const SCRIM_COLORS = ["rgba(0, 0, 0, 0.55)", "rgba(0, 0, 0, 0)"] as const;

interface CaptureViewProps {
  session: CaptureSession;
  /** The fiber nodes that the mode draws over the camera. */
  children: ReactNode;
}

/** The screen that all three modes share. A layout change only moves the camera's box. */
export function CaptureView({ session, children }: CaptureViewProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const networkGuard = useCaptureInputs(session);
  const exit = useCaptureExit(session);
  const isFocused = useIsFocused();
  const panes = getCapturePanes(useWindowLayout(), useFold());
  const { mode } = session.newScan;

  const { hasSeenCaptureHint } = useSettings();
  const updateSettings = useUpdateSettings();
  const [areTipsOpen, setAreTipsOpen] = useState(!hasSeenCaptureHint);
  const [isIntroDone, setIsIntroDone] = useState(hasSeenCaptureHint);

  function closeTips(): void {
    setAreTipsOpen(false);
    setIsIntroDone(true);
    if (!hasSeenCaptureHint) updateSettings({ hasSeenCaptureHint: true });
  }

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-background">
        <View style={mode === "heatmap" ? getRectStyle(panes.camera) : StyleSheet.absoluteFill}>
          <ArScene>{children}</ArScene>
          <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
        </View>
        <CaptureOverlay
          session={session}
          exit={exit}
          networkGuard={networkGuard}
          panes={panes}
          onOpenTips={() => setAreTipsOpen(true)}
        />
      </View>
      <CaptureTipsSheet mode={mode} isOpen={areTipsOpen} onClose={closeTips} />
      {isIntroDone && <LocationNotice />}
      <CaptureExitSheets session={session} exit={exit} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, height: 120, pointerEvents: "none" },
});
