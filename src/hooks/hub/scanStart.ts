import { create } from "zustand";

import { reportWriteError } from "~/hooks/reportWriteError";
import type { Scan, ScanMode } from "~/lib/database/records";
import { assertBelowCap } from "~/lib/entitlements/caps";
import { getIsPro } from "~/lib/entitlements/entitlement";
import { findUnfinishedScan } from "~/lib/scans/scanList";
import type { Database } from "~/services/database";

interface UnfinishedScanPrompt {
  isOpen: boolean;
  scan: Scan | null;
  /** Resumes the start of a new scan once the unfinished one is saved or discarded. */
  onResolved: (() => void) | null;
}

export const useUnfinishedScanPromptStore = create<UnfinishedScanPrompt>(() => ({
  isOpen: false,
  scan: null,
  onResolved: null,
}));

export function openUnfinishedScanPrompt(scan: Scan, onResolved: (() => void) | null = null): void {
  useUnfinishedScanPromptStore.setState({ isOpen: true, scan, onResolved });
}

export function closeUnfinishedScanPrompt(): void {
  useUnfinishedScanPromptStore.setState({ isOpen: false });
}

/**
 * Calls `start` if a new scan of `mode` is allowed, and opens the upgrade sheet at the cap.
 * Unfinished scans do not count toward it, so the free tier first asks about one that exists.
 */
export async function requestScanStart(
  database: Database,
  mode: ScanMode,
  start: () => void,
): Promise<void> {
  try {
    const unfinishedScan = (await getIsPro(database))
      ? null
      : await findUnfinishedScan(database, mode);
    if (unfinishedScan) {
      openUnfinishedScanPrompt(unfinishedScan, () => void requestScanStart(database, mode, start));
      return;
    }
    await assertBelowCap(database, mode);
    start();
  } catch (error) {
    reportWriteError(error);
  }
}
