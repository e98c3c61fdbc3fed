import { buildHeatmapGridInSlices, MapTooLargeError } from "~/lib/heatmap/heatmapGrid";

import { createMappedAreaMeter } from "./mappedAreaMeter";

jest.mock("~/lib/limits", () => ({ MAX_MAP_AREA_M2: 500 }));

/** Returns the readings of a diagonal walk through the origin that ends when the meter is full. */
function walkUntilFull() {
  const meter = createMappedAreaMeter();
  const readings = [];
  for (let distance = -20; !meter.isFull(); distance += 0.7) {
    meter.addReading({ x: distance, y: 0, z: distance / 2 });
    readings.push({ x: distance, y: distance / 2, dbm: -60 });
  }
  return readings;
}

test("the heatmap of a full walk can still be built", async () => {
  await expect(buildHeatmapGridInSlices(walkUntilFull())).resolves.toBeDefined();
});

test("a distant reading would take a full walk past the limit", async () => {
  const readings = [...walkUntilFull(), { x: 500, y: 0, dbm: -60 }];

  await expect(buildHeatmapGridInSlices(readings)).rejects.toThrow(MapTooLargeError);
});

test("standing still adds no area", () => {
  const meter = createMappedAreaMeter();

  for (let count = 0; count < 100; count++) meter.addReading({ x: -1, y: 0, z: 2 });

  expect(meter.isFull()).toBe(false);
});
