import { CapReachedError } from "~/lib/entitlements/caps";
import { isDiskFullError } from "~/lib/files/isDiskFullError";
import { i18n } from "~/locales/i18n";

import { showToast } from "./toast";
import { openUpgradeSheet } from "./upgrade/upgradeSheet";

/** Tells the user why a write failed: a cap opens the upgrade sheet, all else shows a toast. */
export function reportWriteError(error: unknown): void {
  if (error instanceof CapReachedError) {
    openUpgradeSheet(error.kind);
    return;
  }
  console.warn("Write failed.", error);
  showToast({
    tone: "danger",
    message: i18n.t(isDiskFullError(error) ? "error.diskFull" : "error.saveFailed"),
  });
}
