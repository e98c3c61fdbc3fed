import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScanViewer } from "~/components/viewer/ScanViewer";

export default function ViewerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScanViewer scanId={id} />;
}
