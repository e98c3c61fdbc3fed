import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { ArLoadingScreen } from "~/components/ar/ArLoadingScreen";
import { ArScene } from "~/components/ar/ArScene";
import { Occluders } from "~/components/ar/Occluders";
import { LocationNotice } from "~/components/link-setup/LocationNotice";
import { useOccluders } from "~/hooks/ar/useOccluders";
import { useQuickScanStart } from "~/hooks/quick-scan/useQuickScanStart";
import { useSignalField } from "~/hooks/quick-scan/useSignalField";
import { useSettings } from "~/hooks/useSettings";
import type { EffectStyle } from "~/lib/quick-scan/effectStyles";
import { clearSignalField } from "~/lib/quick-scan/signalField";
import { ThemeProvider } from "~/theme/ThemeProvider";

import { QuickScanOverlay } from "./QuickScanOverlay";
import { SignalEffects } from "./SignalEffects";

function LiveQuickScan(): ReactElement {
  const { defaultColorSettings: colorSettings } = useSettings();
  const [effectStyle, setEffectStyle] = useState<EffectStyle>("lava");
  const isMotionReduced = useReducedMotion();
  const field = useSignalField();
  const occluders = useOccluders();
  const isFocused = useIsFocused();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <ArScene>
        <Occluders occluders={occluders} />
        <SignalEffects
          field={field}
          effectStyle={effectStyle}
          colorSettings={colorSettings}
          isMotionReduced={isMotionReduced}
        />
      </ArScene>
      <QuickScanOverlay
        effectStyle={effectStyle}
        colorSettings={colorSettings}
        onEffectStyleChange={setEffectStyle}
        onClear={() => clearSignalField(field)}
      />
      <LocationNotice />
    </ThemeProvider>
  );
}

/** The camera starts only after the interstitial, if one is due. */
export function QuickScanScreen(): ReactElement {
  return useQuickScanStart() ? <LiveQuickScan /> : <ArLoadingScreen />;
}
