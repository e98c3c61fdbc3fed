import { useTranslation } from "react-i18next";

import { useIsPro } from "~/hooks/upgrade/useIsPro";
import type { ScanMode } from "~/lib/database/records";
import { FREE_CAPS } from "~/lib/entitlements/caps";

import { useCapUsage } from "./useLibrary";

/** Returns a function that gives a counter such as "2/3 heatmaps", or undefined for Pro. */
export function useCapLabel(): (mode: ScanMode) => string | undefined {
  const { t } = useTranslation("hub");
  const usage = useCapUsage();
  const isPro = useIsPro();
  return (mode) =>
    isPro || !usage ? undefined : t(`cap.${mode}`, { used: usage[mode], cap: FREE_CAPS[mode] });
}
