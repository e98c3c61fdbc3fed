import type { Rect, Size } from "~/lib/geometry/types";
import type { Fold } from "~/services/windowFold";

export interface CapturePanes {
  camera: Rect;
  /** The half beyond the fold, for the map and the controls. Null without a fold. */
  companion: Rect | null;
}

/** Splits the window on `fold`. The camera takes the left or the upper half. */
export function getCapturePanes({ width, height }: Size, fold: Fold | null): CapturePanes {
  if (fold === null) return { camera: { x: 0, y: 0, width, height }, companion: null };
  const foldEnd = fold.offset + fold.thickness;
  if (fold.orientation === "vertical") {
    return {
      camera: { x: 0, y: 0, width: fold.offset, height },
      companion: { x: foldEnd, y: 0, width: width - foldEnd, height },
    };
  }
  return {
    camera: { x: 0, y: 0, width, height: fold.offset },
    companion: { x: 0, y: foldEnd, width, height: height - foldEnd },
  };
}
