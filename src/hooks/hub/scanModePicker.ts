import { create } from "zustand";

export const useScanModePickerStore = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function openScanModePicker(): void {
  useScanModePickerStore.setState({ isOpen: true });
}

export function closeScanModePicker(): void {
  useScanModePickerStore.setState({ isOpen: false });
}
