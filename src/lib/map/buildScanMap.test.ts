import { getSignalRgb } from "~/lib/heatmap/palettes";
import { DEFAULT_COLOR_SETTINGS } from "~/lib/settings/settings";

import {
  buildAccessPoint,
  buildFloorPlan,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { decodePng, getRasterRgba } from "../../../test/support/decodePng";
import { buildScanMap } from "./buildScanMap";
import { inspectMap } from "./inspectMap";
import { getTrailLength } from "./mapGeometry";

const CENTER = { x: 5.125, y: 5.125 };
const walkedScan = buildScan({ mode: "heatmap", visibleLayers: ["heatmap", "plan", "trail"] });

function buildMap(overrides, display) {
  return buildScanMap(buildScanContent(overrides), { targetDbm: -67, display });
}

function getOpaqueRgba(dbm, settings = DEFAULT_COLOR_SETTINGS) {
  return [...getSignalRgb(dbm, settings), 255];
}

describe("the raster", () => {
  const reading = buildReading({ ...CENTER, dbm: -60 });

  test("is absent without readings", async () => {
    expect((await buildMap({})).description.raster).toBeNull();
  });

  test("has the palette's color at a reading", async () => {
    const { description } = await buildMap({ readings: [reading] }, { paletteId: "viridis" });
    expect(getRasterRgba(description.raster, CENTER)).toEqual(
      getOpaqueRgba(-60, description.colorSettings),
    );
  });

  test("fades out toward 3 m", async () => {
    const { raster } = (await buildMap({ readings: [reading] })).description;
    const [inside, edge, outside] = [2, 2.8, 3.3].map(
      (offsetM) => getRasterRgba(raster, { ...CENTER, x: CENTER.x - offsetM })[3],
    );
    expect([inside, edge > 0 && edge < 255, outside]).toEqual([255, true, 0]);
  });

  test("keeps its color when a far stronger reading is added 10 m away", async () => {
    const { description } = await buildMap({
      readings: [reading, buildReading({ x: 15.125, y: 5.125, dbm: -35 })],
    });
    expect(getRasterRgba(description.raster, { x: 6, y: 6 })).toEqual(getOpaqueRgba(-60));
  });

  test("has no seam between tiles along a straight corridor of equal readings", async () => {
    const readings = Array.from({ length: 24 }, (_, index) =>
      buildReading({ x: index + 0.5, y: 5, dbm: -72 }),
    );
    const { width, height, getRgba } = decodePng(
      (await buildMap({ readings })).description.raster.imageUri,
    );
    const colors = new Set(Array.from({ length: width }, (_, x) => getRgba(x, height / 2).join()));
    expect([...colors]).toEqual([getOpaqueRgba(-72).join()]);
  });

  test("is clipped to the plan", async () => {
    const readings = [buildReading({ x: 0.1, y: 0.1 }), buildReading({ x: 24.9, y: 9.9 })];
    const { description } = await buildMap({ readings });
    expect(description.raster.bounds).toEqual({ x: 0, y: 0, width: 25, height: 10 });
  });

  test("is enlarged for a document up to the requested pixel count", async () => {
    const options = { targetDbm: -67, supersampledPixelCount: 400_000 };
    const { description } = await buildScanMap(buildScanContent({ readings: [reading] }), options);
    expect(decodePng(description.raster.imageUri)).toMatchObject({ width: 512, height: 320 });
  });

  test("stays under a megapixel for readings 900 m apart", async () => {
    const floorPlan = buildFloorPlan({ heightPx: 1000, metersPerPx: 1 });
    const readings = [buildReading({ x: 10, y: 10 }), buildReading({ x: 730, y: 550 })];
    const { width, height } = decodePng(
      (await buildMap({ floorPlan, readings })).description.raster.imageUri,
    );
    expect(width * height).toBeLessThan(1e6);
  });
});

describe("the access-point filter", () => {
  const accessPoints = [buildAccessPoint({ id: "ap1" })];
  const readings = ["ap1", "ap1", null, "ap1"].map((apId, index) =>
    buildReading({ x: 1 + index * 7, apId, dbm: apId ? -50 : -90 }),
  );

  test("drives the statistics", async () => {
    const { statistics } = await buildMap({ accessPoints, readings }, { filterApId: "ap1" });
    expect(statistics).toMatchObject({ readingCount: 3, coverage: 1 });
  });

  test("breaks the trail where it hides a reading", async () => {
    const { geometry } = await buildMap({ accessPoints, readings }, { filterApId: "ap1" });
    expect(geometry.trailSegments.map((segment) => segment.length)).toEqual([2, 1]);
  });

  test("shows all readings if its access point was deleted", async () => {
    const { description } = await buildMap({ readings }, { filterApId: "ap1" });
    expect(description.readings).toHaveLength(4);
  });
});

describe("a walked heatmap", () => {
  function buildTrail(positions) {
    return positions.map(([x, z, segmentIndex = 0]) => ({ x, y: 0, z, segmentIndex }));
  }

  test("shows 4 m ahead and 2 m to the right as up and then right", async () => {
    const { description } = await buildMap({
      scan: walkedScan,
      trailPoints: buildTrail([
        [0, 0],
        [0, -4],
        [2, -4],
      ]),
    });
    expect(description.trailSegments).toEqual([
      [
        { x: 0, y: 0 },
        { x: 0, y: -4 },
        { x: 2, y: -4 },
      ],
    ]);
  });

  test("leaves gaps in the trail out of the walked length", async () => {
    const { geometry } = await buildMap({
      scan: walkedScan,
      trailPoints: buildTrail([
        [0, 0],
        [3, 0],
        [9, 0, 1],
        [9, 2, 1],
      ]),
    });
    expect(getTrailLength(geometry.trailSegments)).toBe(5);
  });

  test("has bounds that include its rotated plan", async () => {
    const { description } = await buildMap({
      scan: walkedScan,
      floorPlan: buildFloorPlan({ rotationDeg: 90 }),
    });
    expect(description.bounds).toEqual({ x: -10, y: -3, width: 13, height: 28 });
  });
});

describe("a tap", () => {
  const readings = [
    buildReading({ ...CENTER, dbm: -50 }),
    buildReading({ x: 7.125, y: 5.125, dbm: -70 }),
  ];
  const noSignalMarkers = [{ id: "marker", x: 15, y: 1, z: 0 }];

  test.each([
    ["beside a reading is measured", { x: 5.3, y: 5.1 }, { kind: "measured", dbm: -50 }],
    ["between readings is estimated", { x: 6.125, y: 5.125 }, { kind: "estimated", dbm: -60 }],
    ["near a no-signal marker has no signal", { x: 16, y: 1 }, { kind: "noSignal" }],
  ])("%s", async (_, point, expected) => {
    const { grid, geometry } = await buildMap({ readings, noSignalMarkers });
    expect(inspectMap(grid, geometry, point, 0.4)).toMatchObject(expected);
  });

  test.each([
    ["out of reach", { x: 22, y: 8 }],
    ["outside the plan", { x: 15, y: -1 }],
  ])("%s finds nothing", async (_, point) => {
    const { grid, geometry } = await buildMap({ readings, noSignalMarkers });
    expect(inspectMap(grid, geometry, point, 0.4)).toBeNull();
  });
});
