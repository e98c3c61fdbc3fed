import { readFile } from "node:fs/promises";

import { buildCloudScan, buildTerrainScan } from "../builders/pointCloud";
import { insertScan, navigate, startAppDriver, tap } from "./support/appDriver";
import { drag, pinch } from "./support/touchGestures";

let driver;
let page;

beforeAll(async () => {
  driver = await startAppDriver();
});
afterAll(() => driver.close());

const getViewport = () => page.getByTestId("model-viewport");

/** Returns the share of a PNG's pixels that have a saturated color, which only the signal has. */
function getSignalShare(pngBytes) {
  return page.evaluate(async (base64) => {
    const blob = await (await fetch(`data:image/png;base64,${base64}`)).blob();
    const image = await createImageBitmap(blob);
    const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    let pixelCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      const channels = data.subarray(offset, offset + 3);
      if (Math.max(...channels) - Math.min(...channels) > 60) pixelCount++;
    }
    return pixelCount / (image.width * image.height);
  }, pngBytes.toString("base64"));
}

async function getDrawnShare() {
  await page.waitForTimeout(500);
  return getSignalShare(await getViewport().screenshot());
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
    expect(await getDrawnShare()).toBeGreaterThan(0.08);
    await tap(page, layerName, "checkbox");
    expect(await getDrawnShare()).toBeLessThan(0.001);
  });

  test("grows with a pinch, and answers a tap after an orbit", async () => {
    const center = await getViewportCenter();
    const initialShare = await getDrawnShare();
    // The recognizer ignores the first part of the movement, so this magnifies about twice.
    await pinch(page, center, 3);
    expect(await getDrawnShare()).toBeGreaterThan(1.5 * initialShare);

    await drag(page, center, { x: center.x + 80, y: center.y + 30 });
    await page.touchscreen.tap(center.x, center.y);
    expect(await page.getByTestId("point-popover").innerText()).toMatch(/^−\d\d dBm/);
  });

  test("is exported as a PNG of the model", async () => {
    await tap(page, "Export");
    await tap(page, "PNG image", "radio");
    const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Share")]);
    expect(await getSignalShare(await readFile(await download.path()))).toBeGreaterThan(0.05);
  });
});
