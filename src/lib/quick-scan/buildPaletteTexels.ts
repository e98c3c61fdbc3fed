import type { ColorSettings } from "~/lib/database/records";
import { getSignalRgb, MAX_COLOR_DBM, MIN_COLOR_DBM } from "~/lib/heatmap/palettes";

export const PALETTE_TEXEL_COUNT = 256;

/** Returns the RGBA color of each value that `encodeDbm` produces. */
export function buildPaletteTexels(colorSettings: ColorSettings): Uint8Array {
  const texels = new Uint8Array(PALETTE_TEXEL_COUNT * 4);
  for (let index = 0; index < PALETTE_TEXEL_COUNT; index++) {
    const dbm =
      MIN_COLOR_DBM + ((MAX_COLOR_DBM - MIN_COLOR_DBM) * index) / (PALETTE_TEXEL_COUNT - 1);
    texels.set([...getSignalRgb(dbm, colorSettings), 255], index * 4);
  }
  return texels;
}
