import { buildCloudScan } from "../../../test/builders/pointCloud";
import { splitByStorey } from "./storeys";

function buildSteps(heights, dbm) {
  return heights.map((y, index) => ({ x: index, y, z: 0, dbm }));
}

const DOWNSTAIRS = buildSteps([0, 0, 0, 0, 0.7], -45);
const UPSTAIRS = buildSteps([2.1, 2.8, 2.8, 2.8], -80);

function splitWalk(steps, scan = {}) {
  return splitByStorey(buildCloudScan({ scan, chunks: [], steps }).content);
}

test("finds the floor of each storey, lowest first", () => {
  const storeys = splitWalk([...UPSTAIRS, ...DOWNSTAIRS]).map(({ storey }) => storey);
  expect(storeys).toMatchObject([
    { number: 1, floorY: 0 },
    { number: 2, floorY: 2.8 },
  ]);
});

test("gives each reading to exactly one storey", () => {
  const dbmsByStorey = splitWalk([...DOWNSTAIRS, ...UPSTAIRS]).map(({ content }) =>
    content.readings.map(({ dbm }) => dbm),
  );
  expect(dbmsByStorey).toEqual([Array(5).fill(-45), Array(4).fill(-80)]);
});

test("starts a new trail segment on the return to a storey", () => {
  const [{ content }] = splitWalk([...DOWNSTAIRS, ...UPSTAIRS, ...DOWNSTAIRS]);
  expect(new Set(content.trailPoints.map((point) => point.segmentIndex)).size).toBe(2);
});

test("treats a split level as one storey", () => {
  expect(splitWalk(buildSteps([0, 0, 0, 0.9, 0.9, 0.9], -60))).toHaveLength(1);
});

test("treats a terrain as one storey, however steep", () => {
  expect(splitWalk([...DOWNSTAIRS, ...UPSTAIRS], { mode: "terrain" })).toHaveLength(1);
});

test("gives a scan without a trail one storey", () => {
  expect(splitWalk([])).toHaveLength(1);
});
