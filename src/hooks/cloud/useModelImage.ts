import { useEffect, useState } from "react";
import { PixelRatio } from "react-native";

import type { ColorSettings } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import type { ModelView } from "~/lib/point-cloud/modelView";
import { renderModelImage } from "~/lib/point-cloud/renderModelImage";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

/** Returns a PNG data URI at the screen's pixel ratio, or null until the first one is rendered. */
export function useModelImage(
  model: ScanModel,
  view: ModelView,
  { width, height }: Size,
  colorSettings: ColorSettings,
): string | null {
  const [imageUri, setImageUri] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void renderModelImage(model, view, { width, height }, colorSettings, PixelRatio.get()).then(
      (image) => {
        if (isCurrent) setImageUri(image.imageUri);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [model, view, width, height, colorSettings]);

  return imageUri;
}
