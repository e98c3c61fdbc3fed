/** A software renderer, for the places that have no GL context: thumbnails, reports and exports. */
import type { ColorSettings } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import { applyPngPalette, encodeIndexedPng, type PixelImage } from "~/lib/png/encodePng";

import { projectDimensionLines, type DimensionLine } from "./dimensionLines";
import type { ModelView } from "./modelView";
import { rasterizePoints } from "./rasterizePoints";
import { rasterizeSurface } from "./rasterizeSurface";
import { createRasterPalette } from "./rasterPalette";
import type { RasterInput } from "./rasterVertices";
import type { ScanModel } from "./scanModel";

export interface ModelImage {
  /** A PNG data URI with a transparent background. */
  imageUri: string;
  /** In the units of `size`, whatever the pixel ratio. */
  dimensionLines: DimensionLine[];
}

/** Each pixel is an index into `createRasterPalette(input.colorSettings)`. */
export function rasterizeModel(input: RasterInput): PixelImage {
  const { surface } = input.model;
  const pixels = surface ? rasterizeSurface(input, surface) : rasterizePoints(input);
  return { ...input.size, pixels };
}

export function renderModelImage(
  model: ScanModel,
  view: ModelView,
  size: Size,
  colorSettings: ColorSettings,
  pixelRatio = 1,
): ModelImage {
  const pixelSize = {
    width: Math.round(size.width * pixelRatio),
    height: Math.round(size.height * pixelRatio),
  };
  const image = rasterizeModel({ model, view, size: pixelSize, colorSettings });
  return {
    imageUri: applyPngPalette(encodeIndexedPng(image), createRasterPalette(colorSettings)),
    dimensionLines: projectDimensionLines(model.box, view, size),
  };
}
