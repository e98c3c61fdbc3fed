import fc from "fast-check";

import { getScanContent } from "~/lib/database/scanContent";
import { MAX_CLOUD_POINT_COUNT } from "~/lib/limits";

import { packBatch } from "../../../test/builders/pointCloud";
import { buildRecorderOptions } from "../../../test/builders/recorderOptions";
import { buildScan } from "../../../test/builders/records";
import { CHUNK_POINT_COUNT } from "./cloudBuffer";
import { createCloudRecorder } from "./cloudRecorder";
import { loadScanPoints } from "./loadScanModel";
import { getPoint } from "./pointFormat";
import { getDistance3 } from "./vector";

const CAMERA = { x: 0, y: 1.5, z: 0 };
const POINT = { x: 3, y: 0.5, z: 0.25 };
const NO_POINTS = new Float32Array();

async function setUpRecorder() {
  const options = await buildRecorderOptions(buildScan({ mode: "scan3d" }));
  const getContent = () => getScanContent(options.database, options.scanId);
  async function getStoredPoints() {
    const { points } = await loadScanPoints(options.fileStorage, await getContent());
    return Array.from({ length: points.length / 4 }, (_, index) => getPoint(points, index));
  }
  return { ...options, recorder: createCloudRecorder(options), getContent, getStoredPoints };
}

/** Returns a batch with one point in each of `pointCount` voxels around the origin. */
function buildVoxelBatch(pointCount) {
  const values = new Float32Array(pointCount * 4).fill(1);
  for (let index = 0; index < pointCount; index++) {
    values[index * 4] = (index % 80) * 0.05 - 1.975;
    values[index * 4 + 1] = (Math.floor(index / 80) % 80) * 0.05 - 1.975;
    values[index * 4 + 2] = Math.floor(index / 6400) * 0.05 - 1.975;
  }
  return values;
}

describe("filtering", () => {
  test.each([
    ["low confidence", packBatch([POINT], 0.3)],
    ["a range over 5 m", packBatch([{ ...CAMERA, x: 5.1 }])],
    ["a NaN coordinate", packBatch([{ ...POINT, y: NaN }])],
  ])("drops a point with %s", async (_, values) => {
    const { recorder } = await setUpRecorder();
    recorder.addPoints(values, CAMERA, -60);
    expect(recorder.getPointCount()).toBe(0);
  });

  test("keeps one point per 5 cm voxel, on both sides of the origin", async () => {
    const { recorder } = await setUpRecorder();
    const positions = [0.01, 0.04, 0.06, -0.01, -0.04].map((x) => ({ ...POINT, x }));
    recorder.addPoints(packBatch(positions), CAMERA, -60);
    expect(recorder.getPointCount()).toBe(3);
  });

  test("stops adding points at the limit", async () => {
    const { recorder } = await setUpRecorder();
    recorder.addPoints(buildVoxelBatch(MAX_CLOUD_POINT_COUNT + 10), { x: 0, y: 0, z: 0 }, -60);
    expect([recorder.getPointCount(), recorder.isFull()]).toEqual([MAX_CLOUD_POINT_COUNT, true]);
  });
});

describe("the dBm of a point", () => {
  test("stays when the point is seen again from further away", async () => {
    const { recorder, getStoredPoints } = await setUpRecorder();
    recorder.addPoints(packBatch([POINT]), CAMERA, -60);
    recorder.addPoints(packBatch([POINT]), { ...CAMERA, x: -1 }, -75);
    await recorder.flush();
    expect(await getStoredPoints()).toEqual([{ ...POINT, dbm: -60 }]);
  });

  test("changes in a written chunk when the phone passes nearer without seeing it", async () => {
    const { recorder, getStoredPoints } = await setUpRecorder();
    recorder.addPoints(packBatch([POINT]), CAMERA, -60);
    await recorder.flush();
    recorder.addPoints(NO_POINTS, { ...CAMERA, x: 3 }, -48);
    await recorder.flush();
    expect(await getStoredPoints()).toEqual([{ ...POINT, dbm: -48 }]);
  });

  test("is never taken from a nearer measurement on the storey beneath", async () => {
    const { recorder, getStoredPoints } = await setUpRecorder();
    const upperFloorPoint = { x: 0, y: 2.75, z: 0 };
    recorder.addPoints(NO_POINTS, CAMERA, -40);
    recorder.addPoints(packBatch([upperFloorPoint]), { x: 3, y: 4.2, z: 0 }, -80);
    await recorder.flush();
    expect(await getStoredPoints()).toEqual([{ ...upperFloorPoint, dbm: -80 }]);
  });

  test("is that of the nearest measurement on its storey, in any order of walking", async () => {
    const coordinate = fc
      .integer({ min: -3000, max: 3000 })
      .map((millimeters) => millimeters / 1000);
    const offsets = fc.array(fc.record({ x: coordinate, z: coordinate }), { maxLength: 8 });
    const stops = fc.uniqueArray(
      fc.record({ x: fc.integer({ min: 0, max: 20 }), offsets, isFlushed: fc.boolean() }),
      { minLength: 1, selector: (stop) => stop.x },
    );
    const property = fc.asyncProperty(stops, async (walk) => {
      const { recorder, getStoredPoints } = await setUpRecorder();
      for (const { x, offsets, isFlushed } of walk) {
        const positions = offsets.map((offset) => ({ x: x + offset.x, y: 0, z: offset.z }));
        recorder.addPoints(packBatch(positions), { ...CAMERA, x }, -40 - x);
        if (isFlushed) await recorder.flush();
      }
      await recorder.flush();

      for (const point of await getStoredPoints()) {
        const minDistance = Math.min(...walk.map(({ x }) => getDistance3(point, { ...CAMERA, x })));
        const heldDistance = getDistance3(point, { ...CAMERA, x: -40 - point.dbm });
        expect(heldDistance - minDistance).toBeLessThan(0.05);
      }
    });
    await fc.assert(property, { numRuns: 30 });
  });
});

describe("chunks", () => {
  test("hold little-endian float32 x, y, z and dBm", async () => {
    const { recorder, fileStorage, getContent } = await setUpRecorder();
    recorder.addPoints(packBatch([POINT]), CAMERA, -61);
    await recorder.flush();
    const [chunk] = (await getContent()).pointCloudChunks;
    const view = new DataView((await fileStorage.readBytes(chunk.fileUri)).buffer);
    expect([0, 4, 8, 12].map((offset) => view.getFloat32(offset, true))).toEqual([
      3, 0.5, 0.25, -61,
    ]);
  });

  test("continue in a second file once the first is full", async () => {
    const { recorder, getContent } = await setUpRecorder();
    recorder.addPoints(buildVoxelBatch(CHUNK_POINT_COUNT + 5), CAMERA, -60);
    await recorder.flush();
    const pointCounts = (await getContent()).pointCloudChunks.map((chunk) => chunk.pointCount);
    expect(pointCounts).toEqual([CHUNK_POINT_COUNT, 5]);
  });

  test("are not rewritten while nothing changes", async () => {
    const { recorder, fileStorage } = await setUpRecorder();
    recorder.addPoints(packBatch([POINT]), CAMERA, -60);
    await recorder.flush();
    const paths = [...fileStorage.files.keys()];
    recorder.addPoints(packBatch([POINT]), CAMERA, -60);
    await recorder.flush();
    expect([...fileStorage.files.keys()]).toEqual(paths);
  });

  test("leave no earlier version behind, even when flushes overlap", async () => {
    const { recorder, fileStorage } = await setUpRecorder();
    recorder.addPoints(packBatch([POINT]), CAMERA, -60);
    await recorder.flush();
    recorder.addPoints(packBatch([{ ...POINT, x: 1 }]), CAMERA, -60);
    await Promise.all([recorder.flush(), recorder.flush()]);
    expect(fileStorage.files.size).toBe(1);
  });

  test("keep their stored points when the disk is full, and catch up afterwards", async () => {
    const { recorder, fileStorage, getStoredPoints } = await setUpRecorder();
    recorder.addPoints(packBatch([POINT]), CAMERA, -60);
    await recorder.flush();
    recorder.addPoints(packBatch([{ ...POINT, x: 1 }]), CAMERA, -60);

    fileStorage.availableByteCount = 0;
    await expect(recorder.flush()).rejects.toThrow();
    expect(await getStoredPoints()).toHaveLength(1);

    fileStorage.availableByteCount = Infinity;
    await recorder.flush();
    expect(await getStoredPoints()).toHaveLength(2);
  });
});
