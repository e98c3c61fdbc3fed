/**
 * Maps a dBm value and an alpha to one palette index. The levels are fixed, so a new reading never
 * changes the color of a distant pixel. Fainter bands get coarser levels, which they hide.
 */
import { PNG_PALETTE_SIZE } from "~/lib/png/encodePng";

import { MAX_COLOR_DBM, MIN_COLOR_DBM, type Rgb } from "./palettes";

const TRANSPARENT_INDEX = 0;
const RANGE_DB = MAX_COLOR_DBM - MIN_COLOR_DBM;

/** From opaque to faint. With the transparent entry they fill 254 of the palette's entries. */
const BAND_DEFINITIONS = [
  { alpha: 1, stepDb: 0.5 },
  { alpha: 0.8, stepDb: 2 },
  { alpha: 0.6, stepDb: 2.5 },
  { alpha: 0.4, stepDb: 3.5 },
  { alpha: 0.22, stepDb: 5 },
  { alpha: 0.08, stepDb: 7 },
];

function countLevels(band: { stepDb: number }): number {
  return RANGE_DB / band.stepDb + 1;
}

const BANDS = BAND_DEFINITIONS.map((band, index) => ({
  ...band,
  firstIndex: BAND_DEFINITIONS.slice(0, index).reduce((sum, other) => sum + countLevels(other), 1),
  minAlpha: (band.alpha + (BAND_DEFINITIONS[index + 1]?.alpha ?? 0)) / 2,
}));

export function getPaletteIndex(dbm: number, alpha: number): number {
  for (let bandIndex = 0; bandIndex < BANDS.length; bandIndex++) {
    const band = BANDS[bandIndex]!;
    if (alpha < band.minAlpha) continue;
    const offsetDb = Math.min(RANGE_DB, Math.max(0, dbm - MIN_COLOR_DBM));
    return band.firstIndex + Math.round(offsetDb / band.stepDb);
  }
  return TRANSPARENT_INDEX;
}

/** Returns the RGBA entries that the indices of `getPaletteIndex` refer to. */
export function createRasterPalette(getRgb: (dbm: number) => Rgb): Uint8Array {
  const palette = new Uint8Array(PNG_PALETTE_SIZE * 4);
  // A renderer that scales without premultiplying would blend a dark fringe from transparent black.
  palette.set([255, 255, 255, 0], TRANSPARENT_INDEX * 4);
  for (const band of BANDS) {
    for (let level = 0; level < countLevels(band); level++) {
      const rgb = getRgb(MIN_COLOR_DBM + level * band.stepDb);
      palette.set([...rgb, Math.round(band.alpha * 255)], (band.firstIndex + level) * 4);
    }
  }
  return palette;
}
