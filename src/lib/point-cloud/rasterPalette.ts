/** The 8-bit palette of the software renderer: every signal color in every shade. */
import type { ColorSettings } from "~/lib/database/records";
import { getSignalRgb } from "~/lib/heatmap/palettes";
import { PNG_PALETTE_SIZE } from "~/lib/png/encodePng";

export const COLOR_LEVEL_COUNT = 36;
export const SHADE_LEVEL_COUNT = 7;

/** Index 0 is transparent. */
export const FIRST_COLOR_INDEX = 1;

const MIN_SHADE = 0.55;
const SHADE_STEP = (1 - MIN_SHADE) / (SHADE_LEVEL_COUNT - 1);

/** Per shade from 0 to 255, its fractional level from 0 to SHADE_LEVEL_COUNT - 1. */
export const LEVEL_BY_SHADE = Float32Array.from({ length: 256 }, (_, shade) =>
  Math.max(0, (shade / 255 - MIN_SHADE) / SHADE_STEP),
);

/** Returns the dBm of evenly spaced colors from `colorMin` to `colorMax`. */
export function listLevelDbms({ colorMin, colorMax }: ColorSettings): number[] {
  const range = getColorRange({ colorMin, colorMax });
  return Array.from(
    { length: COLOR_LEVEL_COUNT },
    (_, level) => colorMax - range * (1 - level / (COLOR_LEVEL_COUNT - 1)),
  );
}

/** The range is never 0, so that equal limits act as a threshold at `colorMax`. */
export function getColorRange(limits: Pick<ColorSettings, "colorMin" | "colorMax">): number {
  return Math.max(limits.colorMax - limits.colorMin, 0.01);
}

/** Returns four bytes for each palette index. */
export function createRasterPalette(settings: ColorSettings): Uint8Array {
  const palette = new Uint8Array(PNG_PALETTE_SIZE * 4);
  listLevelDbms(settings).forEach((dbm, colorLevel) => {
    const rgb = getSignalRgb(dbm, settings);
    for (let shadeLevel = 0; shadeLevel < SHADE_LEVEL_COUNT; shadeLevel++) {
      const shade = MIN_SHADE + shadeLevel * SHADE_STEP;
      const index = FIRST_COLOR_INDEX + colorLevel * SHADE_LEVEL_COUNT + shadeLevel;
      palette.set([...rgb.map((channel) => Math.round(channel * shade)), 255], index * 4);
    }
  });
  return palette;
}
