import type { ColorSettings, PaletteId } from "~/lib/database/records";
import { clamp } from "~/lib/geometry/math";

/** The range within which `colorMin` and `colorMax` can be set. */
export const MIN_COLOR_DBM = -95;
export const MAX_COLOR_DBM = -25;

/** Channels are integers from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

export interface GradientStop {
  /** 0 at `colorMin` and 1 at `colorMax`. */
  offset: number;
  color: string;
}

type PaletteSettings = Pick<ColorSettings, "paletteId" | "customHue" | "invert">;
type PaletteStop = readonly [offset: number, color: Rgb];

/** From weak to strong. */
const FIXED_PALETTES: Record<Exclude<PaletteId, "custom">, readonly PaletteStop[]> = {
  signal: [
    [0, [0x7a, 0x1f, 0x4b]],
    [0.14, [0xd8, 0x41, 0x3c]],
    [0.26, [0xf5, 0x90, 0x3a]],
    [0.38, [0xf4, 0xdc, 0x55]],
    [0.52, [0x7f, 0xd0, 0x69]],
    [0.74, [0x17, 0xa6, 0x7c]],
    [1, [0x0b, 0x7a, 0x80]],
  ],
  viridis: [
    [0, [0x44, 0x01, 0x54]],
    [0.2, [0x41, 0x44, 0x87]],
    [0.4, [0x2a, 0x78, 0x8e]],
    [0.6, [0x22, 0xa8, 0x84]],
    [0.8, [0x7a, 0xd1, 0x51]],
    [1, [0xfd, 0xe7, 0x25]],
  ],
  thermal: [
    [0, [0x2b, 0x24, 0x8c]],
    [0.25, [0x8c, 0x29, 0x9b]],
    [0.5, [0xe0, 0x45, 0x62]],
    [0.75, [0xfb, 0x9b, 0x2e]],
    [1, [0xfc, 0xee, 0x8a]],
  ],
};

const CUSTOM_SATURATION = 0.8;

function convertHslToRgb(hueDeg: number, saturation: number, lightness: number): Rgb {
  const amplitude = saturation * Math.min(lightness, 1 - lightness);
  function getChannel(phase: number): number {
    const sector = (phase + hueDeg / 30) % 12;
    return Math.round(
      255 * (lightness - amplitude * clamp(Math.min(sector - 3, 9 - sector), -1, 1)),
    );
  }
  return [getChannel(0), getChannel(8), getChannel(4)];
}

function getPaletteStops({ paletteId, customHue }: PaletteSettings): readonly PaletteStop[] {
  if (paletteId !== "custom") return FIXED_PALETTES[paletteId];
  return [
    [0, convertHslToRgb(customHue, CUSTOM_SATURATION, 0.18)],
    [0.5, convertHslToRgb(customHue, CUSTOM_SATURATION, 0.5)],
    [1, convertHslToRgb(customHue, CUSTOM_SATURATION, 0.88)],
  ];
}

export function mixRgb(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [
    Math.round(from[0] + (to[0] - from[0]) * fraction),
    Math.round(from[1] + (to[1] - from[1]) * fraction),
    Math.round(from[2] + (to[2] - from[2]) * fraction),
  ];
}

export function formatHexColor([red, green, blue]: Rgb): string {
  return `#${((red << 16) | (green << 8) | blue).toString(16).padStart(6, "0").toUpperCase()}`;
}

/** Returns 0 at `colorMin` and 1 at `colorMax`, clamped. Equal limits act as a threshold. */
export function getColorFraction(dbm: number, { colorMin, colorMax }: ColorSettings): number {
  if (dbm >= colorMax) return 1;
  if (dbm <= colorMin) return 0;
  return (dbm - colorMin) / (colorMax - colorMin);
}

export function getSignalRgb(dbm: number, settings: ColorSettings): Rgb {
  const fraction = getColorFraction(dbm, settings);
  const offset = settings.invert ? 1 - fraction : fraction;
  const stops = getPaletteStops(settings);
  const endIndex = stops.findIndex((stop, index) => index > 0 && stop[0] >= offset);
  const [startOffset, startColor] = stops[endIndex - 1]!;
  const [endOffset, endColor] = stops[endIndex]!;
  return mixRgb(startColor, endColor, (offset - startOffset) / (endOffset - startOffset));
}

/** Returns "#RRGGBB". */
export function getSignalColor(dbm: number, settings: ColorSettings): string {
  return formatHexColor(getSignalRgb(dbm, settings));
}

/** Returns the stops of a legend from weak to strong, with `invert` applied. */
export function getGradientStops(settings: PaletteSettings): GradientStop[] {
  const stops = getPaletteStops(settings).map(([offset, color]) => ({
    offset: settings.invert ? 1 - offset : offset,
    color: formatHexColor(color),
  }));
  return settings.invert ? stops.reverse() : stops;
}

export function pickColorSettings(settings: ColorSettings): ColorSettings {
  const { paletteId, customHue, colorMin, colorMax, invert } = settings;
  return { paletteId, customHue, colorMin, colorMax, invert };
}

/** Returns the middle color of the custom palette for each hue from 0° to 360°. */
export function getHueStops(): GradientStop[] {
  return [0, 60, 120, 180, 240, 300, 360].map((hueDeg) => ({
    offset: hueDeg / 360,
    color: formatHexColor(convertHslToRgb(hueDeg, CUSTOM_SATURATION, 0.5)),
  }));
}
