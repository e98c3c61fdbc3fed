import { readFile } from "node:fs/promises";

import { buildCloudScan, buildTerrainScan } from "../builders/pointCloud";
import { insertScan, navigate, startAppDriver, tap } from "./support/appDriver";
import { getSignalShare } from "./support/pixelShares";
import { retryAssertion } from "./support/retryAssertion";
import { drag, pinch } from "./support/touchGestures";

let driver;
let page;

beforeAll(async () => {
  driver = await startAppDriver();
});
afterAll(() => driver.close());

const getViewport = () => page.getByTestId("model-viewport");

async function getDrawnShare() {
  return getSignalShare(page, await getViewport().screenshot());
}

/** Returns the share of the viewport that the model covers, once that exceeds `minShare`. */
function waitForDrawnShare(minShare) {
  return retryAssertion(async () => {
    const share = await getDrawnShare();
    expect(share).toBeGreaterThan(minShare);
    return share;
  });
}

async function getViewportCenter() {
  const { x, y, width, height } = await getViewport().boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

describe.each([
  ["a 3D Scan", buildCloudScan(), "Points"],
  ["a terrain", buildTerrainScan(), "Ground"],
])("%s", (_, { content, bytesByPath }, layerName) => {
  beforeEach(async () => {
    page = await driver.openApp();
    await insertScan(page, content, bytesByPath);
    await navigate(page, `/scan/${content.scan.id}`);
    await getViewport().locator("canvas").waitFor();
  });
  afterEach(() => page.context().close());

  test("is drawn until its layer is turned off", async () => {
    await waitForDrawnShare(0.08);
    await tap(page, layerName, "checkbox");
    await retryAssertion(async () => expect(await getDrawnShare()).toBeLessThan(0.001));
  });

  test("grows with a pinch, and answers a tap after an orbit", async () => {
    const initialShare = await waitForDrawnShare(0.08);
    const center = await getViewportCenter();
    // The recognizer ignores the first part of the movement, so this magnifies about twice.
    await pinch(page, center, 3);
    await waitForDrawnShare(1.5 * initialShare);

    await drag(page, center, { x: center.x + 80, y: center.y + 30 });
    await page.touchscreen.tap(center.x, center.y);
    expect(await page.getByTestId("point-popover").innerText()).toMatch(/^−\d\d dBm/);
  });

  test("is exported as a PNG of the model", async () => {
    await tap(page, "Export");
    await tap(page, "PNG image", "radio");
    const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Share")]);
    expect(await getSignalShare(page, await readFile(await download.path()))).toBeGreaterThan(0.05);
  });
});
