import type { ReactElement } from "react";

import { ScanModePicker } from "~/components/hub/ScanModePicker";
import { UnfinishedScanSheet } from "~/components/hub/UnfinishedScanSheet";
import { TabNavigator } from "~/components/navigation/TabNavigator";

export default function TabLayout(): ReactElement {
  return (
    <>
      <TabNavigator />
      <ScanModePicker />
      <UnfinishedScanSheet />
    </>
  );
}
