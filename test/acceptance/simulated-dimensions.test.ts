import { loadScanPoints } from "~/lib/point-cloud/loadScanModel";
import { measureCloud } from "~/lib/point-cloud/measureCloud";
import { getPoint } from "~/lib/point-cloud/pointFormat";
import { findStoreys } from "~/lib/point-cloud/storeys";
import { measureTerrain } from "~/lib/terrain/terrainMesh";

import { GARDEN_DIMENSIONS } from "../../dev/simulation/garden";
import { HOUSE_DIMENSIONS } from "../../dev/simulation/house";
import { findFloorY } from "../../dev/simulation/world";
import { packPoints } from "../builders/pointCloud";
import { recordSimulatedScan } from "../builders/simulatedScan";
import { createFakeFileStorage } from "../fakes/createFakeFileStorage";

const RECORDING_TIMEOUT_MS = 240_000;
const MAX_RELATIVE_ERROR = 0.02;

async function recordPoints(route, source) {
  const { content, bytesByPath } = await recordSimulatedScan(route, { source });
  const fileStorage = createFakeFileStorage({ files: new Map(Object.entries(bytesByPath)) });
  return { content, points: (await loadScanPoints(fileStorage, content)).points };
}

describe.each(["depth", "features"])("recorded from %s", (source) => {
  describe("the house", () => {
    const { width, depth, height, storeyHeight } = HOUSE_DIMENSIONS;
    let recording;
    beforeAll(async () => {
      recording = await recordPoints("stairs", source);
    }, RECORDING_TIMEOUT_MS);

    test.each(Object.entries({ length: width, width: depth, height }))(
      "has a %s within 2%% of %d m",
      (dimension, expectedM) => {
        const ratio = measureCloud(recording.points)[dimension] / expectedM;
        expect(Math.abs(ratio - 1)).toBeLessThan(MAX_RELATIVE_ERROR);
      },
    );

    test("has two storeys", () => {
      const storeys = findStoreys("scan3d", recording.content.trailPoints);
      expect(storeys.map(({ floorY }) => floorY)).toEqual([0, expect.closeTo(storeyHeight, 1)]);
    });
  });

  describe("the garden", () => {
    const { x, z, topY, drop } = GARDEN_DIMENSIONS;
    let cells;
    beforeAll(async () => {
      const { points } = await recordPoints("garden", source);
      cells = Array.from({ length: points.length / 4 }, (_, index) => getPoint(points, index));
    }, RECORDING_TIMEOUT_MS);

    test.each([
      ["length", x[1] - x[0]],
      ["width", z[1] - HOUSE_DIMENSIONS.depth],
      ["height", drop - topY],
    ])("has a %s within 2%% of %d m", (dimension, expectedM) => {
      const ratio = measureTerrain(packPoints(cells))[dimension] / expectedM;
      expect(Math.abs(ratio - 1)).toBeLessThan(MAX_RELATIVE_ERROR);
    });

    test("lies within 5 cm of the true ground in 95% of its cells", () => {
      const accurateCells = cells.filter(
        (cell) => Math.abs(cell.y - findFloorY(cell.x, cell.z, 0)) <= 0.05,
      );
      expect(accurateCells.length / cells.length).toBeGreaterThan(0.95);
    });
  });
});
