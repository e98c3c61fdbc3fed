import { DEFAULT_COLOR_SETTINGS } from "~/lib/settings/settings";
import { getCellAt } from "~/lib/heatmap/gridTiles";
import { getSignalRgb } from "~/lib/heatmap/palettes";

import { buildPaletteTexels } from "./buildPaletteTexels";
import {
  addFieldReading,
  clearSignalField,
  createSignalField,
  encodeDbm,
  FIELD_SIDE_M,
  getTexelOffset,
  MAX_FIELD_READING_COUNT,
} from "./signalField";

function buildField(readings) {
  const field = createSignalField();
  for (const reading of readings)
    addFieldReading(field, { x: 0, y: 0, z: 0, dbm: -60, ...reading });
  return field;
}

function readTexel(field, x, z) {
  const offset = getTexelOffset(getCellAt({ x, y: z }));
  const [level, proximity, previousLevel] = field.texels.subarray(offset, offset + 3);
  return { level, proximity, previousLevel };
}

test("a reading fills its own cell, also at negative coordinates", () => {
  const field = buildField([{ x: -3, z: -5, dbm: -72 }]);

  expect(readTexel(field, -3, -5)).toMatchObject({ level: encodeDbm(-72), proximity: 255 });
});

test("a cell between two readings has the heatmap's value", () => {
  const field = buildField([{ dbm: -80 }, { x: 2, dbm: -40 }]);

  expect(readTexel(field, 1, 0).level).toBe(encodeDbm(-60));
});

test("a cell out of reach is empty", () => {
  expect(readTexel(buildField([{}]), 3.5, 0).proximity).toBe(0);
});

test("a changed cell keeps its previous value for the transition", () => {
  const field = buildField([{ dbm: -50 }, { dbm: -70 }]);

  expect(readTexel(field, 0, 0).previousLevel).toBe(encodeDbm(-50));
});

test("a reading one texture width away does not show through", () => {
  const field = buildField([{}, { x: FIELD_SIDE_M + 4 }]);

  expect(readTexel(field, FIELD_SIDE_M, 0).proximity).toBe(0);
});

test("readings from the storey below do not color the one above", () => {
  const field = buildField([{ dbm: -40 }, { y: 2.8, dbm: -80 }]);

  expect(readTexel(field, 0, 0).level).toBe(encodeDbm(-80));
});

test("a storey's readings return with the user", () => {
  const field = buildField([{ dbm: -40 }, { y: 2.8 }, { x: 5 }]);

  expect(readTexel(field, 0, 0).level).toBe(encodeDbm(-40));
});

test("a long walk keeps a bounded number of readings", () => {
  const field = buildField(
    Array.from({ length: MAX_FIELD_READING_COUNT + 100 }, (_, x) => ({ x })),
  );

  expect(field.grid.sources.size).toBeLessThanOrEqual(MAX_FIELD_READING_COUNT);
});

test("after several evictions, the grid holds exactly the readings that were kept", () => {
  const field = buildField(
    Array.from({ length: MAX_FIELD_READING_COUNT + 150 }, (_, x) => ({ x })),
  );

  const columns = [...field.grid.sources.values()].map(({ column }) => column);

  expect(columns).toEqual(field.readings.map(({ x }) => getCellAt({ x, y: 0 }).column));
});

test("an eviction finds the next grid complete", () => {
  const field = buildField(Array.from({ length: MAX_FIELD_READING_COUNT + 60 }, (_, x) => ({ x })));

  expect(field.nextReadingIndex).toBe(MAX_FIELD_READING_COUNT);
});

test("clearing empties the texture", () => {
  const field = buildField([{}]);

  clearSignalField(field);

  expect(field.texels.every((value) => value === 0)).toBe(true);
});

test("the palette texture gives an encoded dBm the legend's color", () => {
  const settings = { ...DEFAULT_COLOR_SETTINGS, paletteId: "viridis", invert: true };
  const offset = encodeDbm(-67) * 4;

  const color = buildPaletteTexels(settings).subarray(offset, offset + 3);

  expect([...color]).toEqual(getSignalRgb(-67, settings));
});
