import type { ReactElement } from "react";

import { ArGate } from "~/components/ar/ArGate";
import { RequireSignalLink } from "~/components/link-setup/RequireSignalLink";
import { QuickScanScreen } from "~/components/quick-scan/QuickScanScreen";

export default function QuickScanRoute(): ReactElement {
  return (
    <RequireSignalLink>
      <ArGate>
        <QuickScanScreen />
      </ArGate>
    </RequireSignalLink>
  );
}
