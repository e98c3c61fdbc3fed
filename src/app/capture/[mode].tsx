import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CaptureScreen } from "~/components/capture/CaptureScreen";
import { NotFoundScreen } from "~/components/navigation/NotFoundScreen";
import { isCaptureMode } from "~/lib/capture/captureState";

export default function CaptureRoute(): ReactElement {
  const { mode } = useLocalSearchParams();
  return isCaptureMode(mode) ? <CaptureScreen mode={mode} /> : <NotFoundScreen />;
}
