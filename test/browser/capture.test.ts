import { readFile } from "node:fs/promises";

import { parse as parseCsv } from "papaparse";

import { startAppDriver, tap, WINDOWS } from "./support/appDriver";
import { openCapture, waitForReadings } from "./support/captureDriver";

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

async function exportCsvRows() {
  await tap(page, "Export");
  await tap(page, "CSV data", "radio");
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Share")]);
  const text = await readFile(await download.path(), "utf8");
  return parseCsv(text, { header: true }).data;
}

test.each([
  ["heatmap", "groundFloor", "trailPoints"],
  ["scan3d", "stairs", "pointCloudChunks"],
  ["terrain", "garden", "terrainMeshes"],
])("a %s walk with a photo is saved and exported", async (mode, route, geometryTable) => {
  await openCapture(page, mode, { route });
  await tap(page, "Start");
  await waitForReadings(page, 5);
  await takePhoto();
  await saveScan("Evening walk");
  const csvRows = await exportCsvRows();

  const readings = (await selectRows("readings")).slice(0, 5);
  expect(csvRows.slice(0, 5)).toMatchObject(
    readings.map(({ t, dbm }) => ({ time: t, dbm: String(dbm) })),
  );
  expect(await selectRows("scans")).toMatchObject([{ mode, name: "Evening walk", state: "saved" }]);
  expect(await selectRows("photos")).toHaveLength(1);
  expect(await selectRows(geometryTable)).not.toHaveLength(0);
});

test.each([
  ["vertical", "x", "width"],
  ["horizontal", "y", "height"],
])(
  "unfolding on a %s fold keeps recording, with no control across it",
  async (orientation, axis, extent) => {
    await openCapture(page, "heatmap");
    await tap(page, "Start");
    await waitForReadings(page, 1);
    const { width, height } = WINDOWS.unfolded;
    const fold = { orientation, offset: WINDOWS.unfolded[extent] / 2 - 10, thickness: 20 };
    await page.setViewportSize({ width, height });
    await page.evaluate((fold) => wavewalk.fakes.windowFold.controls.setState({ fold }), fold);
    await page.getByRole("img", { name: "Live heatmap" }).waitFor();
    await waitForReadings(page, (await selectRows("readings")).length + 1);

    const buttons = await page.getByRole("button").all();
    const boxes = await Promise.all(buttons.map((button) => button.boundingBox()));
    const crossingBoxes = boxes.filter(
      (box) => box[axis] < fold.offset + fold.thickness && box[axis] + box[extent] > fold.offset,
    );
    expect(crossingBoxes).toEqual([]);
  },
);
