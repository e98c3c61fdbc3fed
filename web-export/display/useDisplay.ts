import { useState } from "preact/hooks";

import type { ScanDisplay } from "~/lib/database/records";
import { pickColorSettings } from "~/lib/heatmap/palettes";

export interface DisplayState {
  display: ScanDisplay;
  changeDisplay: (changes: Partial<ScanDisplay>) => void;
}

/** Starts from the choices that the scan had in the app's viewer. */
export function useDisplay(initialDisplay: ScanDisplay): DisplayState {
  const { heatmapOpacity, visibleLayers, filterApId } = initialDisplay;
  const [display, setDisplay] = useState<ScanDisplay>({
    ...pickColorSettings(initialDisplay),
    heatmapOpacity,
    visibleLayers,
    filterApId,
  });
  return {
    display,
    changeDisplay: (changes) => setDisplay((current) => ({ ...current, ...changes })),
  };
}
