import { readFileSync } from "node:fs";

import { buildPlanImage } from "../builders/planImage";
import { buildAccessPoint, buildReading, buildScanContent } from "../builders/records";
import {
  click,
  dragMouse,
  exportWebPage,
  getPlanPoint,
  startWebPageDriver,
} from "./support/webPageDriver";

/** As fractions of the plan, which measures 25 by 10 m. */
const ROUTER = [0.2, 0.2];
const WEAK_READING = [0.8, 0.5];
const EMPTY_SPOT = [0.5, 0.8];

let driver;

beforeAll(async () => {
  driver = await startWebPageDriver();
});
afterEach(() => driver.closePages());
afterAll(() => driver.close());

async function openPlanPage(isPro) {
  const content = buildScanContent({
    accessPoints: [buildAccessPoint({ id: "router", name: "Router", x: 5, y: 2 })],
    readings: [
      buildReading({ x: 5, y: 5, dbm: -45, apId: "router" }),
      buildReading({ x: 20, y: 5, dbm: -85, apId: "router" }),
    ],
  });
  const bytesByPath = { [content.floorPlan.imageUri]: buildPlanImage() };
  return (await driver.openHtml(await exportWebPage({ content, bytesByPath }, { isPro }))).page;
}

async function openEditor() {
  const page = await openPlanPage(true);
  await click(page, "Edit");
  return page;
}

async function clickPlan(page, spot) {
  const { x, y } = await getPlanPoint(page, ...spot);
  await page.mouse.click(x, y);
}

async function moveItem(page, from, to) {
  await clickPlan(page, from);
  await dragMouse(page, await getPlanPoint(page, ...from), await getPlanPoint(page, ...to));
}

async function getPopoverText(page, spot) {
  await clickPlan(page, spot);
  return page.getByRole("tooltip").textContent();
}

async function saveCopy(page) {
  const [download] = await Promise.all([page.waitForEvent("download"), click(page, "Save a copy")]);
  return readFileSync(await download.path(), "utf8");
}

async function saveAndReopen(page) {
  return (await driver.openHtml(await saveCopy(page))).page;
}

function listAccessPointNames(page) {
  return page.getByRole("region", { name: "Access points" }).locator("strong").allTextContents();
}

function isUnloadBlocked(page) {
  return page.evaluate(() => !dispatchEvent(new Event("beforeunload", { cancelable: true })));
}

test("the free tier's page has no editor", async () => {
  const page = await openPlanPage(false);
  expect(await page.getByRole("button", { name: "Edit" }).count()).toBe(0);
});

test("a saved copy keeps the title and notes as text", async () => {
  const page = await openEditor();
  await page.getByLabel("Title").fill("</script><b>📶");
  await page.getByLabel("Notes").fill("First line\n<!--<script>");
  const copy = await saveAndReopen(page);
  expect(await copy.locator("h1, .notes").allTextContents()).toEqual([
    "</script><b>📶",
    "First line\n<!--<script>",
  ]);
});

test("a saved copy opens offline with no request and no error", async () => {
  const { requestUrls, errors } = await driver.openHtml(await saveCopy(await openEditor()));
  expect({ requestUrls, errors }).toEqual({ requestUrls: [], errors: [] });
});

test("a saved copy can be edited and saved again", async () => {
  const copy = await saveAndReopen(await openEditor());
  await click(copy, "Edit");
  await copy.getByLabel("Title").fill("Second copy");
  expect(await (await saveAndReopen(copy)).title()).toBe("Second copy");
});

test("an empty title is explained", async () => {
  const page = await openEditor();
  await page.getByLabel("Title").fill(" ");
  expect(await page.getByRole("alert").textContent()).toBe("Enter a name.");
});

test("an added access point is in the copy under its new name", async () => {
  const page = await openEditor();
  await click(page, "Add access point");
  await clickPlan(page, EMPTY_SPOT);
  await page.getByLabel("Access point 2").fill("Kitchen");
  expect(await listAccessPointNames(await saveAndReopen(page))).toEqual(["Router", "Kitchen"]);
});

test("a moved access point is on its new spot in the copy", async () => {
  const page = await openEditor();
  await moveItem(page, ROUTER, EMPTY_SPOT);
  expect(await getPopoverText(await saveAndReopen(page), EMPTY_SPOT)).toContain("Router");
});

test("deleting an access point keeps its readings", async () => {
  const page = await openEditor();
  await clickPlan(page, ROUTER);
  await click(page, "Delete access point");
  await click(page, "Done");
  expect(await getPopoverText(page, WEAK_READING)).toMatch(/^−85 dBm.*Measured \d\d:\d\d$/);
});

test("the heatmap follows a moved reading", async () => {
  const page = await openEditor();
  await moveItem(page, WEAK_READING, EMPTY_SPOT);
  await click(page, "Done");
  expect(await getPopoverText(page, [0.56, 0.8])).toContain("About −85 dBm");
});

test("the findings follow a deleted reading", async () => {
  const page = await openEditor();
  await clickPlan(page, WEAK_READING);
  await page.keyboard.press("Delete");
  await click(page, "Done");
  expect(await page.getByText("Good coverage:").textContent()).toContain("no weak areas");
});

test("a copy says that its readings were edited", async () => {
  const page = await openEditor();
  await moveItem(page, WEAK_READING, EMPTY_SPOT);
  expect(await (await saveAndReopen(page)).getByText("Readings were moved").count()).toBe(1);
});

test("a drag from a reading that is not selected moves no reading", async () => {
  const page = await openEditor();
  await dragMouse(
    page,
    await getPlanPoint(page, ...WEAK_READING),
    await getPlanPoint(page, ...EMPTY_SPOT),
  );
  expect(await page.getByRole("button", { name: "Undo" }).isDisabled()).toBe(true);
});

test("one undo reverts a whole drag", async () => {
  const page = await openEditor();
  await moveItem(page, ROUTER, EMPTY_SPOT);
  await click(page, "Undo");
  await click(page, "Done");
  expect(await getPopoverText(page, ROUTER)).toContain("Router");
});

test("leaving with unsaved edits asks first", async () => {
  const page = await openEditor();
  // Playwright accepts a dialog by itself until the subscription has reached the browser.
  const dialogPromise = page.waitForEvent("dialog");
  await page.getByLabel("Title").fill("Unsaved");
  await page.close({ runBeforeUnload: true });
  const dialog = await dialogPromise;
  await dialog.dismiss();
  expect(dialog.type()).toBe("beforeunload");
});

test("leaving after saving does not ask", async () => {
  const page = await openEditor();
  await page.getByLabel("Title").fill("Saved");
  await saveCopy(page);
  expect(await isUnloadBlocked(page)).toBe(false);
});
