import { prepareStorage } from "~/lib/database/prepareStorage";
import { selectRecords } from "~/lib/database/recordQueries";
import { SCAN_MODES } from "~/lib/database/records";
import { getScanContent } from "~/lib/database/scanContent";
import { getCapUsage } from "~/lib/entitlements/caps";
import { loadScanModel } from "~/lib/point-cloud/loadScanModel";
import { splitByStorey } from "~/lib/point-cloud/storeys";
import { createScan } from "~/lib/scans/createScan";
import { deleteScan } from "~/lib/scans/deleteScans";
import { listProjects } from "~/lib/scans/projects";
import { getSettings, updateSettings } from "~/lib/settings/settings";

import { createFirstLaunchServices, EXAMPLES_URI } from "../../../test/support/examplesArchive";
import { installExamples } from "./installExamples";

const DEAD_ZONE_DBM = -80;

async function createInstalledServices() {
  const services = await createFirstLaunchServices();
  await installExamples(services, EXAMPLES_URI);
  return services;
}

async function listScanModes(database) {
  return (await selectRecords(database, "scans", "ORDER BY rowid")).map(({ mode }) => mode);
}

describe("the installed examples", () => {
  let services;
  beforeAll(async () => {
    services = await createInstalledServices();
  });

  test("are one scan of each mode", async () => {
    expect(await listScanModes(services.database)).toEqual(SCAN_MODES);
  });

  test("have a project of their own", async () => {
    expect(await listProjects(services.database)).toMatchObject([
      { name: "Examples", isExample: true },
    ]);
  });

  test("count toward no cap", async () => {
    expect(Math.max(...Object.values(await getCapUsage(services.database)))).toBe(0);
  });

  test("are recorded as installed", async () => {
    expect(await getSettings(services.database)).toMatchObject({ hasInstalledExamples: true });
  });

  test.each(["floorplan", "heatmap", "terrain"])("have a dead zone in the %s", async (mode) => {
    const { readings } = await getScanContent(services.database, `example-${mode}`);

    expect(Math.min(...readings.map(({ dbm }) => dbm))).toBeLessThan(DEAD_ZONE_DBM);
  });

  test("have readings on both access points of the floor plan", async () => {
    const { accessPoints, readings } = await getScanContent(services.database, "example-floorplan");

    expect(new Set(readings.map(({ apId }) => apId))).toEqual(
      new Set(accessPoints.map(({ id }) => id)),
    );
  });

  test("span two storeys in the 3D scan", async () => {
    const content = await getScanContent(services.database, "example-scan3d");

    expect(splitByStorey(content)).toHaveLength(2);
  });

  test.each(["scan3d", "terrain"])("have intact point files in the %s", async (mode) => {
    const content = await getScanContent(services.database, `example-${mode}`);

    expect((await loadScanModel(services.fileStorage, content)).damagedFileCount).toBe(0);
  });
});

test("a new scan goes to the user's project while the examples are selected", async () => {
  const { database } = await createInstalledServices();
  await updateSettings(database, { selectedProjectId: "examples" });

  const scan = await createScan(database, { mode: "heatmap", name: "A", defaultProjectName: "B" });

  expect(scan.projectId).not.toBe("examples");
});

test("the example project stays while it has a scan", async () => {
  const services = await createInstalledServices();

  await deleteScan(services, "example-heatmap");

  expect(await listScanModes(services.database)).toEqual(["floorplan", "scan3d", "terrain"]);
});

test("the example project disappears with its last scan", async () => {
  const services = await createInstalledServices();

  for (const mode of SCAN_MODES) await deleteScan(services, `example-${mode}`);

  expect(await listProjects(services.database)).toEqual([]);
});

test("a kill while the files are written loses no example", async () => {
  const services = await createFirstLaunchServices();
  const { writeFile } = services.fileStorage;
  await new Promise((resolveKill) => {
    const killedStorage = {
      ...services.fileStorage,
      writeFile: (path, bytes) => new Promise(() => writeFile(path, bytes).then(resolveKill)),
    };
    void installExamples({ ...services, fileStorage: killedStorage }, EXAMPLES_URI);
  });

  await prepareStorage(services);
  await installExamples(services, EXAMPLES_URI);

  expect(await listScanModes(services.database)).toEqual(SCAN_MODES);
});

test("a kill before the setting is stored doubles no example", async () => {
  const services = await createInstalledServices();
  await updateSettings(services.database, { hasInstalledExamples: false });

  await installExamples(services, EXAMPLES_URI);

  expect(await listScanModes(services.database)).toEqual(SCAN_MODES);
});

test("a failed installation is not recorded as installed", async () => {
  const services = await createFirstLaunchServices();
  services.fileStorage.availableByteCount = 0;

  await installExamples(services, EXAMPLES_URI).catch(() => undefined);

  expect(await getSettings(services.database)).toMatchObject({ hasInstalledExamples: false });
});
