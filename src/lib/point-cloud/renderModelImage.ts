/** A software renderer, for the places that have no GL context: thumbnails, reports and exports. */
import { forEachInSlices } from "~/lib/async/forEachInSlices";
import type { ColorSettings } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import { encodeBandedPng } from "~/lib/png/bandedPng";
import { applyPngPalette, type PixelImage } from "~/lib/png/encodePng";

import { projectDimensionLines, type DimensionLine } from "./dimensionLines";
import type { ModelView } from "./modelView";
import { createPointJob } from "./pointJob";
import type { RasterJob } from "./rasterJob";
import { createRasterPalette } from "./rasterPalette";
import type { RasterInput } from "./rasterVertices";
import type { ScanModel } from "./scanModel";
import { createSurfaceJob } from "./surfaceJob";

interface ModelImage {
  /** A PNG data URI with a transparent background. */
  imageUri: string;
  /** In the units of `size`, whatever the pixel ratio. */
  dimensionLines: DimensionLine[];
}

function createRasterJob(input: RasterInput): RasterJob {
  const { surface } = input.model;
  return surface ? createSurfaceJob(input, surface) : createPointJob(input);
}

/** Draws without yielding. Each pixel is an index into `createRasterPalette(input.colorSettings)`. */
export function rasterizeModel(input: RasterInput): PixelImage {
  const { pixels, steps } = createRasterJob(input);
  for (const runStep of steps) runStep();
  return { ...input.size, pixels };
}

/** Draws and encodes in slices, so that a large image does not block touches. */
export async function renderModelImage(
  model: ScanModel,
  view: ModelView,
  size: Size,
  colorSettings: ColorSettings,
  pixelRatio = 1,
): Promise<ModelImage> {
  const pixelSize = {
    width: Math.round(size.width * pixelRatio),
    height: Math.round(size.height * pixelRatio),
  };
  const { pixels, steps } = createRasterJob({ model, view, size: pixelSize, colorSettings });
  await forEachInSlices(steps, (runStep) => runStep());
  const png = await encodeBandedPng({ ...pixelSize, pixels }, null);
  return {
    imageUri: applyPngPalette(png, createRasterPalette(colorSettings)),
    dimensionLines: projectDimensionLines(model.box, view, size),
  };
}
