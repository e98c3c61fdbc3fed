import type { ReactElement } from "react";

import { useEntitlementSync } from "~/hooks/upgrade/useEntitlementSync";

import { FullScreenAdHost } from "./FullScreenAdHost";
import { UpgradeSheet } from "./UpgradeSheet";

/** Mounted once, so that any screen can open the upgrade sheet or play an ad. */
export function UpgradeHost(): ReactElement {
  useEntitlementSync();
  return (
    <>
      <UpgradeSheet />
      <FullScreenAdHost />
    </>
  );
}
