import { navigate, startAppDriver, tap } from "./support/appDriver";
import { holdRoutePose, replayRoute, setArControls } from "./support/arDriver";
import { getGreenShare } from "./support/pixelShares";
import { retryAssertion } from "./support/retryAssertion";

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

async function measureFloorGreenShare() {
  return getGreenShare(page, await page.screenshot({ clip: FLOOR_REGION }));
}

/** Each attempt draws further frames, because the effects fade in. */
function waitForGreenFloor() {
  return retryAssertion(async () => {
    await holdRoutePose(page, "groundFloor", 2);
    expect(await measureFloorGreenShare()).toBeGreaterThan(0.03);
  });
}

test.each(["Lava", "Orbs", "Balls"])("%s paints a strong signal green", async (style) => {
  await tap(page, style, "radio");

  await waitForGreenFloor();
});

test("limited tracking hides the effects", async () => {
  await waitForGreenFloor();

  await setArControls(page, { motion: "manual", trackingReason: "excessiveMotion" });

  await retryAssertion(async () => expect(await measureFloorGreenShare()).toBe(0));
});
