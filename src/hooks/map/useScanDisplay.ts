import { useState } from "react";

import { useUpdateScan } from "~/hooks/useScanContent";
import type { Scan, ScanDisplay } from "~/lib/database/records";

export interface ScanDisplayControls {
  display: ScanDisplay;
  /** Shows a change without storing it, during a drag. */
  previewDisplay: (changes: Partial<ScanDisplay>) => void;
  saveDisplay: (changes: Partial<ScanDisplay>) => void;
}

/** The display choices that are saved with `scan`. */
export function useScanDisplay(scan: Scan): ScanDisplayControls {
  const updateScan = useUpdateScan(scan.id);
  // A draft lasts until the stored scan changes, so that nothing jumps back while it is saved.
  const [draft, setDraft] = useState<{ baseScan: Scan; display: ScanDisplay } | null>(null);
  const display = draft?.baseScan === scan ? draft.display : scan;

  function previewDisplay(changes: Partial<ScanDisplay>): void {
    setDraft({ baseScan: scan, display: { ...display, ...changes } });
  }

  function saveDisplay(changes: Partial<ScanDisplay>): void {
    previewDisplay(changes);
    updateScan(changes);
  }

  return { display, previewDisplay, saveDisplay };
}
