import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { ArLoadingScreen } from "~/components/ar/ArLoadingScreen";
import { ArScene } from "~/components/ar/ArScene";
import { LocationNotice } from "~/components/link-setup/LocationNotice";
import { useQuickScanData } from "~/hooks/quick-scan/useQuickScanData";
import { useQuickScanStart } from "~/hooks/quick-scan/useQuickScanStart";
import { useSettings } from "~/hooks/useSettings";
import type { EffectStyle } from "~/lib/quick-scan/effectStyles";
import { clearSignalField } from "~/lib/quick-scan/signalField";
import { ThemeProvider } from "~/theme/ThemeProvider";

import { Occluders } from "./Occluders";
import { QuickScanOverlay } from "./QuickScanOverlay";
import { SignalEffects } from "./SignalEffects";

function LiveQuickScan(): ReactElement {
  const { defaultColorSettings: colorSettings } = useSettings();
  const [effectStyle, setEffectStyle] = useState<EffectStyle>("lava");
  const isMotionReduced = useReducedMotion();
  const { field, occluders } = useQuickScanData();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      <ArScene isPointCloudEnabled>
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
