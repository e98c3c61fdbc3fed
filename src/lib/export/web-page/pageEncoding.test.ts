import fc from "fast-check";

import {
  buildRoomPoints,
  buildSlopePoints,
  packPoints,
} from "../../../../test/builders/pointCloud";
import {
  buildAccessPoint,
  buildReading,
  buildScanContent,
} from "../../../../test/builders/records";

import { getCellAt } from "~/lib/heatmap/gridTiles";
import { createCloudModel, createTerrainModel } from "~/lib/point-cloud/scanModel";

import { packColumn, unpackColumn } from "./packedColumn";
import { decodePageDocument, encodePageDocument } from "./pageEncoding";
import { thinModel } from "./thinModel";

const PROPERTY_OPTIONS = { seed: 1 };
const coordinates = fc.array(fc.integer({ min: -1e8, max: 1e8 }).map((value) => value / 1e5));
const quantize = (values) => unpackColumn(packColumn(values, 1000), 1000);

async function roundTrip(fields) {
  const pageDocument = { content: buildScanContent(), model: null, ...fields };
  return decodePageDocument(await encodePageDocument(pageDocument));
}

test("quantizing keeps a position in its heatmap cell", () => {
  const listCells = (values) => values.map((x) => getCellAt({ x, y: 0 }));
  fc.assert(
    fc.property(coordinates, (values) => {
      expect(listCells(quantize(values))).toEqual(listCells(values));
    }),
    PROPERTY_OPTIONS,
  );
});

test("quantizing a second time changes nothing", () => {
  fc.assert(
    fc.property(coordinates, (values) => {
      expect(quantize(quantize(values))).toEqual(quantize(values));
    }),
    PROPERTY_OPTIONS,
  );
});

test("a reading keeps its position, time, dBm and access point", async () => {
  const expected = { x: 2.5, y: 1.25, t: "2027-01-08T10:11:12.345Z", dbm: -71, apId: "second" };
  const accessPoints = [buildAccessPoint(), buildAccessPoint({ id: "second" })];
  const content = buildScanContent({ accessPoints, readings: [buildReading(expected)] });
  expect((await roundTrip({ content })).content.readings).toMatchObject([expected]);
});

test("no SSID or BSSID reaches the page", async () => {
  const bssid = "02:00:00:00:01:01";
  const content = buildScanContent({
    accessPoints: [buildAccessPoint({ bssids: [bssid], ssid: "HomeNet" })],
    readings: [buildReading({ bssid, ssid: "HomeNet" })],
  });
  expect(JSON.stringify(await roundTrip({ content }))).not.toMatch(/HomeNet|02:00:00:00/);
});

test("a terrain keeps its triangles", async () => {
  const model = thinModel(createTerrainModel(packPoints(buildSlopePoints())));
  expect((await roundTrip({ model })).model.surface).toEqual(model.surface);
});

describe("thinModel", () => {
  const model = createCloudModel(packPoints(buildRoomPoints()), []);

  test("keeps every point of a model within the bound", () => {
    expect(thinModel(model).points).toBe(model.points);
  });

  test("keeps at most maxCount points", () => {
    expect(thinModel(model, 1000).pointCount).toBeLessThanOrEqual(1000);
  });

  test("records how many points were captured", () => {
    expect(thinModel(model, 1000).capturedPointCount).toBe(model.pointCount);
  });
});
