import { createScan } from "~/lib/scans/createScan";
import { createProject } from "~/lib/scans/projects";

import { buildScan, buildScanContent } from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { CapReachedError } from "./caps";
import { setIsPro } from "./entitlement";

async function createDatabaseWithScans(scanCount, overrides) {
  const scans = Array.from({ length: scanCount }, (_, index) =>
    buildScanContent({ scan: buildScan({ id: `scan${index}`, ...overrides }) }),
  );
  return (await createTestServices({ scans })).database;
}

const startScan = (database, mode) =>
  createScan(database, { mode, name: "New", defaultProjectName: "Home" });

describe.each([
  ["heatmap", 3],
  ["floorplan", 2],
  ["scan3d", 2],
  ["terrain", 2],
])("the free cap on %s scans", (mode, cap) => {
  test(`allows scan number ${cap}`, async () => {
    const database = await createDatabaseWithScans(cap - 1, { mode });

    await expect(startScan(database, mode)).resolves.toMatchObject({ mode });
  });

  test("refuses one more", async () => {
    const database = await createDatabaseWithScans(cap, { mode });

    await expect(startScan(database, mode)).rejects.toThrow(CapReachedError);
  });
});

test("the free tier refuses a second project", async () => {
  const database = await createDatabaseWithScans(1);

  await expect(createProject(database, "Second")).rejects.toThrow(CapReachedError);
});

test.each([
  ["examples", { isExample: true }],
  ["unfinished scans", { state: "paused" }],
])("%s do not count", async (_, overrides) => {
  const database = await createDatabaseWithScans(2, overrides);

  await expect(startScan(database, "floorplan")).resolves.toMatchObject({ isExample: false });
});

test("Pro has no cap", async () => {
  const database = await createDatabaseWithScans(5);
  await setIsPro(database, true);

  await expect(startScan(database, "floorplan")).resolves.toMatchObject({ name: "New" });
});
