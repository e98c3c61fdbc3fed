import { getScanContent } from "~/lib/database/scanContent";
import { loadScanPoints } from "~/lib/point-cloud/loadScanModel";
import { getPoint } from "~/lib/point-cloud/pointFormat";

import { packBatch } from "../../../test/builders/pointCloud";
import { buildRecorderOptions } from "../../../test/builders/recorderOptions";
import { buildScan } from "../../../test/builders/records";
import { createTerrainRecorder } from "./terrainRecorder";

const SAMPLE_OFFSETS = Array.from({ length: 40 }, (_, index) => index * 0.1 - 1.95);

/**
 * Walks along z = 0 from x = 0 to 6, and sees 2 m to each side. `getSamples` returns the heights
 * that the camera sees at a position. Returns a function that gives the stored cell there.
 */
async function recordWalk({ getPathY = () => 0, getSamples = (x) => [getPathY(x)] }) {
  const options = await buildRecorderOptions(buildScan({ mode: "terrain" }));
  const recorder = createTerrainRecorder(options);
  for (let cameraX = 0; cameraX <= 6; cameraX++) {
    const positions = SAMPLE_OFFSETS.flatMap((offset) =>
      SAMPLE_OFFSETS.flatMap((z) =>
        getSamples(cameraX + offset, z).map((y) => ({ x: cameraX + offset, y, z })),
      ),
    );
    const camera = { x: cameraX, y: getPathY(cameraX) + 1.35, z: 0 };
    recorder.addPoints(packBatch(positions), camera, -40 - 5 * cameraX);
    await recorder.flush();
  }

  const content = await getScanContent(options.database, options.scanId);
  const { points } = await loadScanPoints(options.fileStorage, content);
  const cells = Array.from({ length: points.length / 4 }, (_, index) => getPoint(points, index));
  return (x, z) => cells.find((cell) => Math.hypot(cell.x - x, cell.z - z) < 0.01);
}

test("follows a slope", async () => {
  const getCell = await recordWalk({ getPathY: (x) => 0.25 * x });
  expect([getCell(1.1, 1.5).y, getCell(5.1, -1.5).y]).toEqual([
    expect.closeTo(0.275, 1),
    expect.closeTo(1.275, 1),
  ]);
});

test("follows steps", async () => {
  const getCell = await recordWalk({
    getPathY: (x) => 0.17 * Math.min(3, Math.max(0, Math.floor((x - 2) / 0.4))),
  });
  const heights = [1.1, 2.7, 3.1, 5.1].map((x) => getCell(x, 0.1).y);
  expect(heights).toEqual([0, 0.17, 0.34, 0.51].map((y) => expect.closeTo(y, 2)));
});

test("runs level up to a wall, and leaves out its top", async () => {
  const getWallSamples = (z) => (z < 1.2 ? [0.2, 0.5, 0.9] : [1]);
  const getCell = await recordWalk({ getSamples: (_, z) => (z < 1 ? [0] : getWallSamples(z)) });
  expect([getCell(3.1, 1.1).y, getCell(3.1, 1.5)]).toEqual([0, undefined]);
});

test("passes beneath a shrub", async () => {
  const getSamples = (x, z) => (Math.hypot(x - 3, z - 1.2) < 0.4 ? [0.45, 0.6, 0.7] : [0]);
  const getCell = await recordWalk({ getSamples });
  expect(getCell(3.1, 1.1).y).toBe(0);
});

test("ignores an outlier beneath the ground", async () => {
  const getSamples = (x, z) => (Math.hypot(x - 3.05, z - 1.05) < 0.01 ? [0, -2] : [0]);
  const getCell = await recordWalk({ getSamples });
  expect(getCell(3.1, 1.1).y).toBe(0);
});

test("fills a small hole at the height of the slope around it", async () => {
  const getSamples = (x, z) => (Math.hypot(x - 3, z - 1) < 0.4 ? [] : [0.2 * x]);
  const getCell = await recordWalk({ getPathY: (x) => 0.2 * x, getSamples });
  expect(getCell(3.1, 1.1).y).toBeCloseTo(0.62, 1);
});

test("leaves a large unseen area open", async () => {
  const getCell = await recordWalk({
    getSamples: (x, z) => (Math.hypot(x - 3, z - 1) < 0.9 ? [] : [0]),
  });
  expect(getCell(3.1, 1.1)).toBeUndefined();
});

test("gives a cell the dBm that was measured around it, not where it was first seen from", async () => {
  const getCell = await recordWalk({});
  expect(getCell(3.1, 0.1).dbm).toBe(-55);
});

test("records the ground ahead of a phone that has not moved yet", async () => {
  const recorder = createTerrainRecorder(
    await buildRecorderOptions(buildScan({ mode: "terrain" })),
  );
  const positions = SAMPLE_OFFSETS.flatMap((offset) =>
    [0.05, 0.15].map((z) => ({ x: 2.6 + offset / 2, y: 0, z })),
  );
  recorder.addPoints(packBatch(positions), { x: 0, y: 1.35, z: 0 }, -60);
  expect(recorder.takePreviewPoints()).toHaveLength(10 * 4);
});
