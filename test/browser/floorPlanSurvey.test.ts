import { getDistance } from "~/lib/geometry/math";

import { SAMPLE_PLAN } from "../../scripts/sample-plan/samplePlan";
import { buildSurvey } from "../builders/survey";
import { insertScan, navigate, startAppDriver, tap, WINDOWS } from "./support/appDriver";
import { getPlanPoint, tapPlan } from "./support/planPoints";
import {
  chooseSamplePlan,
  continueToScale,
  drawReferenceLine,
  enterLength,
  waitForTitle,
} from "./support/planSetup";
import { drag, pinch } from "./support/touchGestures";

const HALL_BSSID = "a4:2b:b0:5e:10:01";
const STUDY_BSSID = "a4:2b:b0:5e:20:01";

let driver;
let page;

beforeAll(async () => {
  driver = await startAppDriver();
});

beforeEach(async () => {
  page = await driver.openApp();
});

afterEach(() => page.context().close());

afterAll(() => driver.close());

function selectRows(table) {
  return page.evaluate(
    (table) => wavewalk.services.database.getAll(`SELECT * FROM ${table} ORDER BY rowid`),
    table,
  );
}

function setSignal(controls) {
  return page.evaluate((controls) => {
    wavewalk.fakes.signalSource.controls.setState(controls);
    wavewalk.fakes.signalSource.emitSample();
  }, controls);
}

function waitForReadingCount(count) {
  return page.getByRole("radio", { name: new RegExp(`^All, ${count} reading`) }).waitFor();
}

function waitForSheetToClose() {
  return page.getByRole("dialog").waitFor({ state: "detached" });
}

async function addAccessPoint(name, xShare, yShare, enterNetworkId) {
  await tapPlan(page, xShare, yShare);
  await page.getByLabel("Name", { exact: true }).fill(name);
  await enterNetworkId();
  await tap(page, "Save");
  await waitForSheetToClose();
}

test("an installer imports a plan, sets its scale, surveys it and reads the result", async () => {
  await tap(page, "New scan");
  await tap(page, "Floor Plan");
  await chooseSamplePlan(page);
  await continueToScale(page);
  await drawReferenceLine(page);
  const { start, end } = SAMPLE_PLAN.referenceLine;
  await enterLength(page, String(getDistance(start, end) * SAMPLE_PLAN.metersPerPx));
  await tap(page, "Start survey");

  await tap(page, "Got it");
  await setSignal({ dbm: -45, bssid: HALL_BSSID });
  await tapPlan(page, 0.3, 0.2);
  await tapPlan(page, 0.7, 0.2);
  await tapPlan(page, 0.5, 0.4);
  await waitForReadingCount(3);
  await setSignal({ dbm: -78, bssid: STUDY_BSSID });
  await tapPlan(page, 0.3, 0.8);
  await tapPlan(page, 0.7, 0.8);
  await waitForReadingCount(5);

  await tap(page, "Add AP", "radio");
  await addAccessPoint("Hall", 0.5, 0.25, () =>
    page.getByLabel("Network ID (optional)").fill("A4-2B-B0-5E-10-01"),
  );
  await addAccessPoint("Study", 0.5, 0.65, () =>
    tap(page, `Use the current BSSID, ${STUDY_BSSID}`),
  );
  await page.getByRole("radio", { name: "Study, 2 readings" }).waitFor();

  await tap(page, "Done");
  await page.getByLabel("Name", { exact: true }).fill("Flat 3");
  await tap(page, "Save");
  await page.getByRole("button", { name: "Export", exact: true }).waitFor();
  await waitForTitle(page, "Flat 3");
  await page
    .getByRole("img", { name: /^Signal map with 5 readings and 2 access points\. .*%/ })
    .waitFor();
  await tap(page, "Hall, 3 readings", "radio");
  await page.getByRole("img", { name: /^Signal map with 3 readings/ }).waitFor();

  await tap(page, "Back");
  await page.getByRole("button", { name: /^Flat 3, .*5 readings/ }).waitFor();
  const [{ metersPerPx }] = await selectRows("floorPlans");
  expect(metersPerPx / SAMPLE_PLAN.metersPerPx).toBeCloseTo(1, 1);
  expect(await selectRows("scans")).toMatchObject([{ name: "Flat 3", state: "saved" }]);
});

describe("gestures on a plan of 12 by 15 m", () => {
  const matchPosition = (x, y) => ({ x: expect.closeTo(x, 0.7), y: expect.closeTo(y, 0.7) });

  beforeEach(async () => {
    const { content, bytesByPath } = buildSurvey({}, 0);
    await insertScan(page, content, bytesByPath);
    await page.evaluate(() =>
      wavewalk.updateSettings({ hasReceivedSample: true, hasSeenSurveyHint: true }),
    );
    await navigate(page, "/scan/scan1/survey");
    await waitForReadingCount(0);
  });

  async function zoomAndPan() {
    const center = await getPlanPoint(page, 0.5, 0.5);
    await pinch(page, center, 5, 30);
    await drag(page, center, { x: center.x + 60, y: center.y - 40 });
    await page.getByLabel("Scale bar, 1 m").waitFor();
  }

  test("a pan and a pinch place nothing, and a tap after them lands on the plan point under it", async () => {
    await zoomAndPan();
    await tapPlan(page, 0.5, 0.6);
    await waitForReadingCount(1);
    expect(await selectRows("readings")).toMatchObject([matchPosition(6, 9)]);
  });

  test("a pinch keeps the plan point between the fingers in place", async () => {
    const focus = await getPlanPoint(page, 0.4, 0.3);
    await pinch(page, focus, 5, 30);
    await page.getByLabel("Scale bar, 1 m").waitFor();
    expect(getDistance(await getPlanPoint(page, 0.4, 0.3), focus)).toBeLessThan(20);
  });

  test("a marker stays on its plan point through a zoom and a rotation", async () => {
    await zoomAndPan();
    const getPlanWidth = async () =>
      getDistance(await getPlanPoint(page, 0, 0), await getPlanPoint(page, 1, 0));
    const zoomedWidth = await getPlanWidth();
    const { width, height } = WINDOWS.landscape;
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(1000);
    const box = await page
      .getByTestId("viewport")
      .last()
      .getByText("2", { exact: true })
      .boundingBox();
    const markerCenter = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    expect(getDistance(markerCenter, await getPlanPoint(page, 9 / 12, 7.4 / 15))).toBeLessThan(2);
    expect(await getPlanWidth()).toBeCloseTo(zoomedWidth, 0);
  });

  test("a long press measures at the finger as it moves", async () => {
    const from = await getPlanPoint(page, 0.25, 0.4);
    const to = await getPlanPoint(page, 0.75, 0.8);
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });

    await dispatchTouch("touchStart", [from]);
    await page.getByTestId("placement-ripple").waitFor({ state: "attached" });
    await dispatchTouch("touchMove", [to]);
    await page.waitForTimeout(2500);
    await dispatchTouch("touchEnd", []);

    const readings = await selectRows("readings");
    expect([readings[0], readings.at(-1)]).toMatchObject([
      matchPosition(3, 6),
      matchPosition(9, 12),
    ]);
  });

  test("a drag moves the selected reading", async () => {
    await tapPlan(page, 0.25, 0.6);
    await waitForReadingCount(1);
    await tap(page, "Edit", "radio");
    await tapPlan(page, 0.25, 0.6);
    await page.getByLabel(/^Move −\d+ dBm/).tap({ trial: true });
    await drag(page, await getPlanPoint(page, 0.25, 0.6), await getPlanPoint(page, 0.75, 0.8));
    while ((await selectRows("scans"))[0].revision < 2) await page.waitForTimeout(100);
    expect(await selectRows("readings")).toMatchObject([matchPosition(9, 12)]);
  });
});
