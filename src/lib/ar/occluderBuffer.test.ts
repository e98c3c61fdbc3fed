import { addOccluders, createOccluderBuffer, MAX_OCCLUDER_COUNT } from "./occluderBuffer";

const buildBatch = (values, source = "depth") => ({ source, values: Float32Array.from(values) });

test.each([
  ["a confident point on a wall", buildBatch([2, 1, 3, 1]), 0, 1],
  ["a point on the floor", buildBatch([2, 0.04, 3, 1]), 0, 0],
  ["an uncertain point", buildBatch([2, 1, 3, 0.5]), 0, 0],
  ["a feature point", buildBatch([2, 1, 3, 1], "features"), 0, 0],
  ["a point without a detected floor", buildBatch([2, 1, 3, 1]), null, 0],
])("occluders from %s", (_name, batch, floorY, expectedCount) => {
  const buffer = createOccluderBuffer();

  addOccluders(buffer, batch, floorY);

  expect(buffer.totalCount).toBe(expectedCount);
});

test("a full buffer overwrites its oldest point", () => {
  const buffer = createOccluderBuffer();
  addOccluders(buffer, buildBatch(Array(MAX_OCCLUDER_COUNT * 4).fill(1)), 0);

  addOccluders(buffer, buildBatch([7, 8, 9, 1]), 0);

  expect([...buffer.positions.subarray(0, 4)]).toEqual([7, 8, 9, 1]);
});
