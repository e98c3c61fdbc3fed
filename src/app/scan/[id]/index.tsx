import { useIsFocused, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScanViewer } from "~/components/viewer/ScanViewer";

export default function ViewerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  return <ScanViewer scanId={id} isPaused={!isFocused} />;
}
