import { buildSurvey } from "../builders/survey";
import { insertScan, navigate, startAppDriver } from "./support/appDriver";
import { drag } from "./support/touchGestures";

let driver;
beforeAll(async () => {
  driver = await startAppDriver();
});
afterAll(() => driver.close());

async function openViewer() {
  const page = await driver.openApp();
  const { content, bytesByPath } = buildSurvey();
  await insertScan(page, content, bytesByPath);
  await navigate(page, "/scan/scan1");
  await page.getByText("Patchy coverage").waitFor();
  return page;
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getStoredRange(page) {
  return page.evaluate(
    async () =>
      (await wavewalk.services.database.getAll("SELECT colorMin, colorMax FROM scans"))[0],
  );
}

test("dragging one handle past the other stops a step before it, and stores the range", async () => {
  const page = await openViewer();
  const start = await getCenter(page.getByRole("slider", { name: "Weak end of the color range" }));
  await drag(page, start, { ...start, x: 380 });
  await page.getByText("−31 dBm").waitFor();
  expect(await getStoredRange(page)).toEqual({ colorMin: -31, colorMax: -30 });
});

test("swiping the panel up opens the details", async () => {
  const page = await openViewer();
  const start = await getCenter(page.getByText("Patchy coverage"));
  await drag(page, start, { ...start, y: start.y - 120 });
  await page.getByRole("button", { name: "Hide details" }).waitFor();
  expect(await page.getByText("Area by quality").count()).toBe(1);
});

test("an open weak area survives rotating the phone", async () => {
  const page = await openViewer();
  await page.getByRole("button", { name: "Show details" }).tap();
  await page.getByRole("button", { name: /^Weak area 1/ }).tap();
  await page.setViewportSize({ width: 852, height: 393 });
  expect(await page.getByText("Wired AP", { exact: true }).isVisible()).toBe(true);
});
