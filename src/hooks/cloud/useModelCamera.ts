import { useMemo, useState } from "react";

import type { Size } from "~/lib/geometry/types";
import { createPresetView, type ViewPreset } from "~/lib/point-cloud/modelView";
import type { OrbitCamera } from "~/lib/point-cloud/orbitCamera";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

export interface ModelCamera {
  camera: OrbitCamera;
  preset: ViewPreset;
  /** Also discards what the user has turned, moved or zoomed. */
  selectPreset: (preset: ViewPreset) => void;
  moveCamera: (getNextCamera: (camera: OrbitCamera) => OrbitCamera) => void;
}

/** The camera refits the model to a new `size` until the user has moved it. */
export function useModelCamera(model: ScanModel, size: Size): ModelCamera {
  const [preset, setPreset] = useState<ViewPreset>("perspective");
  const [movedCamera, setMovedCamera] = useState<OrbitCamera | null>(null);
  const presetCamera = useMemo(
    () => createPresetView(model, preset, size).camera,
    [model, preset, size],
  );

  return {
    camera: movedCamera ?? presetCamera,
    preset,
    selectPreset(nextPreset) {
      setPreset(nextPreset);
      setMovedCamera(null);
    },
    moveCamera: (getNextCamera) =>
      setMovedCamera((camera) => getNextCamera(camera ?? presetCamera)),
  };
}
