import type { Rect, Size } from "~/lib/geometry/types";
import type { ImageRegion } from "~/services/imageImporter";

export const FULL_REGION: ImageRegion = { x: 0, y: 0, width: 1, height: 1 };

/** Returns whole pixels: at least one a side, and none outside the image. */
export function toPixelRect(region: ImageRegion, imageSize: Size): Rect {
  const width = Math.max(1, Math.round(region.width * imageSize.width));
  const height = Math.max(1, Math.round(region.height * imageSize.height));
  return {
    x: Math.min(Math.round(region.x * imageSize.width), imageSize.width - width),
    y: Math.min(Math.round(region.y * imageSize.height), imageSize.height - height),
    width,
    height,
  };
}

/** Returns where `region` lies once its image has made `quarterTurnCount` clockwise turns. */
export function rotateRegion(region: ImageRegion, quarterTurnCount: number): ImageRegion {
  let rotated = region;
  for (let turn = 0; turn < (quarterTurnCount + 4) % 4; turn++) {
    const { x, y, width, height } = rotated;
    rotated = { x: 1 - y - height, y: x, width: height, height: width };
  }
  return rotated;
}

export function rotateSize(size: Size, quarterTurnCount: number): Size {
  return quarterTurnCount % 2 === 0 ? size : { width: size.height, height: size.width };
}
