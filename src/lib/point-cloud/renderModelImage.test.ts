import { getSignalRgb } from "~/lib/heatmap/palettes";
import { DEFAULT_COLOR_SETTINGS } from "~/lib/settings/settings";

import { buildRoomPoints, buildSlopePoints, packPoints } from "../../../test/builders/pointCloud";
import { createPresetView } from "./modelView";
import { createProjector } from "./orbitCamera";
import { createRasterPalette } from "./rasterPalette";
import { rasterizeModel, renderModelImage } from "./renderModelImage";
import { createCloudModel, createTerrainModel } from "./scanModel";

const SIZE = { width: 320, height: 240 };
const ROOM = createCloudModel(packPoints(buildRoomPoints({ spacing: 0.05 })), []);
const SLOPE = createTerrainModel(packPoints(buildSlopePoints()));

/** Renders the top view, and returns a function that gives the RGBA at a position. */
function renderTopView(model, { slice = null, colorSettings = DEFAULT_COLOR_SETTINGS } = {}) {
  const view = createPresetView(model, "top", SIZE, slice);
  const { pixels } = rasterizeModel({ model, view, size: SIZE, colorSettings });
  const palette = createRasterPalette(colorSettings);
  return (x, z) => {
    const position = createProjector(view.camera, SIZE)({ x, y: 0, z });
    const offset = 4 * pixels[Math.round(position.y) * SIZE.width + Math.round(position.x)];
    return [...palette.subarray(offset, offset + 4)];
  };
}

function getColorError(rgba, expectedRgb) {
  return Math.max(...expectedRgb.map((channel, index) => Math.abs(channel - rgba[index])));
}

test.each([
  [1, -51],
  [5, -75],
])("colors the floor at x = %d m as %d dBm", (x, dbm) => {
  const expectedRgb = getSignalRgb(dbm, DEFAULT_COLOR_SETTINGS);
  expect(getColorError(renderTopView(ROOM)(x, 2), expectedRgb)).toBeLessThan(12);
});

test("treats equal color limits as a threshold", () => {
  const colorSettings = { ...DEFAULT_COLOR_SETTINGS, colorMin: -60, colorMax: -60 };
  const getRgba = renderTopView(ROOM, { colorSettings });
  expect([getRgba(1, 2), getRgba(5, 2)]).toEqual([
    [...getSignalRgb(-50, colorSettings), 255],
    [...getSignalRgb(-70, colorSettings), 255],
  ]);
});

test("leaves the background transparent", () => {
  expect(renderTopView(ROOM)(-0.3, 2)[3]).toBe(0);
});

test("leaves out what lies outside the slice", () => {
  expect(renderTopView(ROOM, { slice: { minY: 1, maxY: 2 } })(3, 2)[3]).toBe(0);
});

test("draws a terrain without gaps between its cells", () => {
  const getRgba = renderTopView(SLOPE);
  const alphas = Array.from({ length: 100 }, (_, index) => getRgba(0.5 + index * 0.05, 2)[3]);
  expect(new Set(alphas)).toEqual(new Set([255]));
});

test("draws a dark contour for each 10 cm that a terrain rises", () => {
  const level = createTerrainModel(
    packPoints(buildSlopePoints().map((point) => ({ ...point, dbm: -67 }))),
  );
  const getRgba = renderTopView(level);
  const isDark = Array.from(
    { length: 590 },
    (_, index) => getRgba(0.15 + index * 0.01, 2)[0] < 170,
  );
  expect(isDark.filter((dark, index) => dark && !isDark[index - 1])).toHaveLength(10);
});

test("scales the PNG by the pixel ratio, but not the dimension lines", async () => {
  const view = createPresetView(ROOM, "perspective", SIZE);
  const [single, double] = await Promise.all(
    [1, 2].map((ratio) => renderModelImage(ROOM, view, SIZE, DEFAULT_COLOR_SETTINGS, ratio)),
  );
  expect(Buffer.from(double.imageUri.split(",")[1], "base64").readUInt32BE(16)).toBe(640);
  expect(double.dimensionLines).toEqual(single.dimensionLines);
});
