import { navigate, startAppDriver, tap } from "./support/appDriver";
import { holdRoutePose, replayRoute, setArControls } from "./support/arDriver";

const FLOOR_REGION = { x: 40, y: 400, width: 310, height: 240 };

let driver;
let page;

beforeAll(async () => {
  driver = await startAppDriver();
  page = await driver.openApp();
  await setArControls(page, { motion: "scripted" });
  await navigate(page, "/quick-scan");
  await page.getByRole("radio", { name: "Lava" }).waitFor();
  await replayRoute(page, "groundFloor", 12);
});

afterAll(() => driver.close());

/** Returns the share of the floor's pixels in the green of a strong signal, which the house lacks. */
async function measureGreenShare() {
  const png = await page.screenshot({ clip: FLOOR_REGION });
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(
      await (await fetch(`data:image/png;base64,${base64}`)).blob(),
    );
    const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const isGreen = (value, index) => index % 4 === 1 && value > data[index - 1] + 60;
    return data.filter(isGreen).length / (image.width * image.height);
  }, png.toString("base64"));
}

test.each(["Lava", "Orbs", "Balls"])("%s paints a strong signal green", async (style) => {
  await tap(page, style, "radio");

  await holdRoutePose(page, "groundFloor", 2);

  expect(await measureGreenShare()).toBeGreaterThan(0.03);
});

test("limited tracking hides the effects", async () => {
  await setArControls(page, { motion: "manual", trackingReason: "excessiveMotion" });
  await page.getByText("Moving too fast").waitFor();
  await page.waitForTimeout(1000);

  expect(await measureGreenShare()).toBe(0);
});
