import { PALETTE_IDS } from "~/lib/database/records";
import { DEFAULT_COLOR_SETTINGS as DEFAULTS } from "~/lib/settings/settings";

import { getGradientStops, getSignalColor, getSignalRgb } from "./palettes";

const WEAKEST_COLOR = "#7A1F4B";
const STRONGEST_COLOR = "#0B7A80";

test("values beyond the range take the colors of its ends", () => {
  expect([-110, -90, -30, -10].map((dbm) => getSignalColor(dbm, DEFAULTS))).toEqual([
    WEAKEST_COLOR,
    WEAKEST_COLOR,
    STRONGEST_COLOR,
    STRONGEST_COLOR,
  ]);
});

test("the coverage target falls on yellow in the default range", () => {
  expect(getSignalColor(-67.2, DEFAULTS)).toBe("#F4DC55");
});

test("invert mirrors the range", () => {
  expect(getSignalColor(-80, { ...DEFAULTS, invert: true })).toBe(getSignalColor(-40, DEFAULTS));
});

test("handles pushed together act as a threshold", () => {
  const settings = { ...DEFAULTS, colorMin: -60, colorMax: -60 };
  expect([-61, -60].map((dbm) => getSignalColor(dbm, settings))).toEqual([
    WEAKEST_COLOR,
    STRONGEST_COLOR,
  ]);
});

test("the custom palette runs from dark to light in its hue", () => {
  const settings = { ...DEFAULTS, paletteId: "custom", customHue: 120 };
  expect([-90, -60, -30].map((dbm) => getSignalRgb(dbm, settings))).toEqual([
    [9, 83, 9],
    [25, 230, 25],
    [200, 249, 200],
  ]);
});

test.each(PALETTE_IDS)("the inverted legend of %s has the map's colors", (paletteId) => {
  const settings = { ...DEFAULTS, paletteId, invert: true };
  const stops = getGradientStops(settings);
  expect(stops.map(({ offset }) => getSignalColor(-90 + 60 * offset, settings))).toEqual(
    stops.map(({ color }) => color),
  );
});
