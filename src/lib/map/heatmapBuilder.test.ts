import fc from "fast-check";

import { pointArbitrary, readingArbitrary } from "../../../test/support/referenceHeatmap";
import { createHeatmapBuilder } from "./heatmapBuilder";

const clipBounds = { x: -8, y: -8, width: 16, height: 16 };

function buildInput(readings, noSignalMarkers = []) {
  return { readings, noSignalMarkers, clipBounds };
}

/** Lists pixels by their position on the map, since two grids may allocate different empty tiles. */
function listPaintedPixels({ image }) {
  if (image === null) return [];
  const pixels = image.png.bands.flatMap((band) => [...band.pixels]);
  const { width } = image.png;
  const pixelsPerMeter = width / image.bounds.width;
  const left = image.bounds.x * pixelsPerMeter;
  const top = image.bounds.y * pixelsPerMeter;
  return pixels.flatMap((value, index) =>
    value === 0 ? [] : `${left + (index % width)},${top + Math.floor(index / width)}:${value}`,
  );
}

test("editing in place draws the same picture as building anew", async () => {
  const property = fc.asyncProperty(
    fc.array(readingArbitrary, { minLength: 3, maxLength: 6 }),
    readingArbitrary,
    pointArbitrary,
    async (readings, movedReading, marker) => {
      const editedInput = buildInput([readings[0], movedReading, ...readings.slice(2)], [marker]);
      const builder = createHeatmapBuilder();
      await builder.update(buildInput(readings));
      const edited = listPaintedPixels(await builder.update(editedInput));
      expect(edited.join()).toBe(
        listPaintedPixels(await createHeatmapBuilder().update(editedInput)).join(),
      );
    },
  );
  await fc.assert(property, { numRuns: 10 });
});

test("an appended reading updates the existing grid", async () => {
  const builder = createHeatmapBuilder();
  const first = await builder.update(buildInput([{ x: 0, y: 0, dbm: -60 }]));
  const second = await builder.update(
    buildInput([
      { x: 0, y: 0, dbm: -60 },
      { x: 2, y: 0, dbm: -70 },
    ]),
  );
  expect(second.grid).toBe(first.grid);
});

test("a build reports the share of the readings that it has mapped", async () => {
  const onProgress = jest.fn();
  const readings = [0, 20].map((x) => ({ x, y: 0, dbm: -60 }));
  await createHeatmapBuilder({ onProgress }).update(buildInput(readings));
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test("a corrected scale, which moves every reading, builds a new grid", async () => {
  const buildRow = (spacingM) =>
    buildInput([1, 2, 3, 4, 5].map((index) => ({ x: index * spacingM, y: 0, dbm: -60 })));
  const builder = createHeatmapBuilder();
  const first = await builder.update(buildRow(1));
  expect((await builder.update(buildRow(1.2))).grid).not.toBe(first.grid);
});
