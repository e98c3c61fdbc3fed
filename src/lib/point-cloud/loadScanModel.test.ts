import { buildCloudScan, buildTerrainScan } from "../../../test/builders/pointCloud";
import { createFakeFileStorage } from "../../../test/fakes/createFakeFileStorage";
import { loadScanModel } from "./loadScanModel";

const CHUNK = [0, 1, 2].map((x) => ({ x, y: 0, z: 0, dbm: -60 }));

/** `damageFile` returns the new content of the scan's first file, or null to delete it. */
function loadDamagedScan({ content, bytesByPath }, damageFile) {
  const files = new Map(Object.entries(bytesByPath));
  const [path, bytes] = [...files][0];
  const damagedBytes = damageFile(bytes);
  if (damagedBytes === null) files.delete(path);
  else files.set(path, damagedBytes);
  return loadScanModel(createFakeFileStorage({ files }), content);
}

describe("a cloud", () => {
  const scan = buildCloudScan({ chunks: [CHUNK, CHUNK] });

  test("joins its chunks", async () => {
    const model = await loadDamagedScan(scan, (bytes) => bytes);
    expect(model).toMatchObject({ pointCount: 6, damagedFileCount: 0 });
  });

  test("opens without a missing chunk", async () => {
    const model = await loadDamagedScan(scan, () => null);
    expect(model).toMatchObject({ pointCount: 3, damagedFileCount: 1 });
  });

  test("keeps the whole points of a truncated chunk", async () => {
    const model = await loadDamagedScan(scan, (bytes) => bytes.subarray(0, 21));
    expect(model).toMatchObject({ pointCount: 4, damagedFileCount: 1 });
  });

  test("keeps the points before the first one that is not a number", async () => {
    const model = await loadDamagedScan(scan, (bytes) => bytes.slice().fill(0xff, 20, 24));
    expect(model).toMatchObject({ pointCount: 4, damagedFileCount: 1 });
  });

  test("is empty and undamaged without chunks", async () => {
    const { content } = buildCloudScan({ chunks: [] });
    const model = await loadScanModel(createFakeFileStorage(), content);
    expect(model).toMatchObject({ pointCount: 0, damagedFileCount: 0 });
  });
});

describe("a terrain", () => {
  const scan = buildTerrainScan();

  test("has two triangles for each square of four cells", async () => {
    const { surface } = await loadDamagedScan(scan, (bytes) => bytes);
    expect(surface.triangles).toHaveLength(30 * 20 * 2 * 3);
  });

  test("keeps the whole cells of a truncated file", async () => {
    const model = await loadDamagedScan(scan, (bytes) => bytes.subarray(0, 8 + 100 * 16 + 3));
    expect(model).toMatchObject({ pointCount: 100, damagedFileCount: 1 });
  });

  test.each([
    ["is missing", () => null],
    ["has another signature", (bytes) => bytes.subarray(4)],
  ])("is empty and damaged if its file %s", async (_, damageFile) => {
    const model = await loadDamagedScan(scan, damageFile);
    expect(model).toMatchObject({ pointCount: 0, damagedFileCount: 1 });
  });
});
