import { useEffect, useId } from "react";
import { create } from "zustand";

const useOpenSheetsStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Lists the calling sheet while it is open, and returns whether it is the topmost one. */
export function useOpenSheetRegistration(isOpen: boolean): boolean {
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetsStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => {
      useOpenSheetsStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
    };
  }, [isOpen, sheetId]);
  return useOpenSheetsStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);
}

/** Screen readers must skip whatever lies behind an open sheet. */
export function useIsAnySheetOpen(): boolean {
  return useOpenSheetsStore(({ sheetIds }) => sheetIds.length > 0);
}
