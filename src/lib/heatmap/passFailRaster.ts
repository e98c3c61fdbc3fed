import type { Rect } from "~/lib/geometry/types";
import type { MapRaster } from "~/lib/map/mapDescription";
import { applyPngPalette } from "~/lib/png/encodePng";

import type { HeatmapGrid } from "./heatmapGrid";
import { renderHeatmapImage, type DocumentOptions } from "./heatmapImage";
import { formatHexColor, MAX_COLOR_DBM, MIN_COLOR_DBM, mixRgb, type Rgb } from "./palettes";
import { createRasterPalette } from "./rasterPalette";

/** They differ in lightness as well as hue, for grayscale print and color-blind readers. */
const PASS_RGB: Rgb = [0x8f, 0xdc, 0xb4];
const FAIL_RGB: Rgb = [0xe0, 0x4a, 0x45];
const OPACITY = 0.6;

/** The statistics round to 0.01 dB before they compare. */
const TOLERANCE_DB = 0.005;

export const PASS_FAIL_COLORS = { pass: formatHexColor(PASS_RGB), fail: formatHexColor(FAIL_RGB) };

interface PassFailOptions extends DocumentOptions {
  clipBounds: Rect | null;
  targetDbm: number;
  signal?: AbortSignal;
}

/** Draws the cells at or above `targetDbm` in one color and the other cells in another. */
export async function renderPassFailRaster(
  grid: HeatmapGrid,
  { targetDbm, ...renderOptions }: PassFailOptions,
): Promise<MapRaster | null> {
  const image = await renderHeatmapImage(grid, {
    isCompressed: true,
    ...renderOptions,
    transformDbm: (dbm) => (dbm >= targetDbm - TOLERANCE_DB ? MAX_COLOR_DBM : MIN_COLOR_DBM),
  });
  if (image === null) return null;
  const palette = createRasterPalette((dbm) =>
    mixRgb(FAIL_RGB, PASS_RGB, (dbm - MIN_COLOR_DBM) / (MAX_COLOR_DBM - MIN_COLOR_DBM)),
  );
  return { imageUri: applyPngPalette(image.png, palette), bounds: image.bounds, opacity: OPACITY };
}
