import { create } from "zustand";

import type { CappedKind } from "~/lib/entitlements/caps";

/** The limit that the user reached, or "general" if they opened the sheet themselves. */
export type UpgradeReason = CappedKind | "pdf" | "csv" | "watermark" | "webEditing" | "general";

export const useUpgradeSheetStore = create<{ isOpen: boolean; reason: UpgradeReason }>(() => ({
  isOpen: false,
  reason: "general",
}));

export function openUpgradeSheet(reason: UpgradeReason): void {
  useUpgradeSheetStore.setState({ isOpen: true, reason });
}

export function closeUpgradeSheet(): void {
  useUpgradeSheetStore.setState({ isOpen: false });
}
