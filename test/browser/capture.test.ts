import { readFile } from "node:fs/promises";

import { parse as parseCsv } from "papaparse";

import { startAppDriver, tap, WINDOWS } from "./support/appDriver";
import { replayRoute } from "./support/arDriver";
import { startScriptedCapture, waitForReadings } from "./support/captureDriver";
import { getSignalShare } from "./support/pixelShares";

let driver;
let page;

beforeAll(async () => {
  driver = await startAppDriver();
});
afterAll(() => driver.close());
beforeEach(async () => {
  page = await driver.openApp();
});
afterEach(() => page.context().close());

function selectRows(table) {
  return page.evaluate(
    (table) => wavewalk.services.database.getAll(`SELECT * FROM ${table}`),
    table,
  );
}

async function takePhoto() {
  await tap(page, "Take Photo");
  await page.getByRole("button", { name: "Take Photo" }).getByText("1", { exact: true }).waitFor();
}

async function saveScan(name) {
  await tap(page, "Stop");
  await page.getByLabel("Name", { exact: true }).fill(name);
  await tap(page, "Save");
  await page.waitForURL("**/scan/*");
}

async function exportScan(formatName) {
  await tap(page, "Export");
  await tap(page, formatName, "radio");
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Share")]);
  return readFile(await download.path());
}

describe.each([
  ["heatmap", "groundFloor", "trailPoints"],
  ["scan3d", "stairs", "pointCloudChunks"],
  ["terrain", "garden", "terrainMeshes"],
])("a %s walk with a photo", (mode, route, geometryTable) => {
  beforeEach(async () => {
    await startScriptedCapture(page, mode);
    await replayRoute(page, route, 6, { batchCount: 2 });
    await takePhoto();
    await saveScan("Evening walk");
  });

  test("is saved and exported as CSV", async () => {
    const csvRows = parseCsv(String(await exportScan("CSV data")), { header: true }).data;

    const readings = (await selectRows("readings")).slice(0, 5);
    expect(csvRows.slice(0, 5)).toMatchObject(
      readings.map(({ t, dbm }) => ({ time: t, dbm: String(dbm) })),
    );
    expect(await selectRows("scans")).toMatchObject([
      { mode, name: "Evening walk", state: "saved" },
    ]);
    expect(await selectRows("photos")).toHaveLength(1);
    expect(await selectRows(geometryTable)).not.toHaveLength(0);
  });

  test("is exported as a PNG in the colors of the signal", async () => {
    expect(await getSignalShare(page, await exportScan("PNG image"))).toBeGreaterThan(0.03);
  });
});

test.each([
  ["vertical", "x", "width"],
  ["horizontal", "y", "height"],
])(
  "unfolding on a %s fold keeps recording, with no control across it",
  async (orientation, axis, extent) => {
    await startScriptedCapture(page, "heatmap");
    await replayRoute(page, "groundFloor", 2);
    const { width, height } = WINDOWS.unfolded;
    const fold = { orientation, offset: WINDOWS.unfolded[extent] / 2 - 10, thickness: 20 };
    await page.setViewportSize({ width, height });
    await page.evaluate((fold) => wavewalk.fakes.windowFold.controls.setState({ fold }), fold);
    await page.getByRole("img", { name: "Live heatmap" }).waitFor();
    const readingCount = (await selectRows("readings")).length;
    await replayRoute(page, "groundFloor", 3);
    await waitForReadings(page, readingCount + 3);

    const buttons = await page.getByRole("button").all();
    const boxes = await Promise.all(buttons.map((button) => button.boundingBox()));
    const crossingBoxes = boxes.filter(
      (box) => box[axis] < fold.offset + fold.thickness && box[axis] + box[extent] > fold.offset,
    );
    expect(crossingBoxes).toEqual([]);
  },
);
