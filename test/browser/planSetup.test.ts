import { SAMPLE_PLAN } from "../../scripts/sample-plan/samplePlan";

import { buildSamplePlanWalk } from "../builders/samplePlanWalk";
import { insertScan, navigate, startAppDriver, tap } from "./support/appDriver";
import {
  buildPdfFile,
  chooseFile,
  chooseSamplePlan,
  continueToScale,
  dragAndRest,
  drawReferenceLine,
  enterLength,
  getScaleImage,
  locatePlanPixel,
  openPlanSetup,
  waitForTitle,
} from "./support/planSetup";
import { pinch } from "./support/touchGestures";

const RED_TOP_LEFT_PAGE = '<div style="width: 25vw; height: 50vh; background: red"></div>';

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

async function getStoredPlan() {
  const [floorPlan] = await page.evaluate(() =>
    wavewalk.services.database.getAll("SELECT * FROM floorPlans"),
  );
  return floorPlan;
}

async function startSurvey(lengthText) {
  await enterLength(page, lengthText);
  await tap(page, "Start survey");
  await page.getByRole("radio", { name: "Ruler" }).waitFor();
}

/** `x` and `y` are fractions of the cropped image. */
function getPixelColor(x, y) {
  return getScaleImage(page).evaluate(
    async (image, [x, y]) => {
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext("2d");
      context.drawImage(image, -x * image.naturalWidth, -y * image.naturalHeight);
      return [...context.getImageData(0, 0, 1, 1).data];
    },
    [x, y],
  );
}

it("sets the scale from a line drawn along the printed dimension", async () => {
  await openPlanSetup(page);
  await chooseSamplePlan(page);
  await continueToScale(page);
  await drawReferenceLine(page);
  await startSurvey("10");

  expect((await getStoredPlan()).metersPerPx).toBeCloseTo(SAMPLE_PLAN.metersPerPx, 4);
});

it("measures in plan pixels when the line is drawn while zoomed", async () => {
  await openPlanSetup(page);
  await chooseSamplePlan(page);
  await continueToScale(page);
  await pinch(page, await locatePlanPixel(page, { x: 550, y: 780 }), 3);
  await drawReferenceLine(page, { start: { x: 450, y: 780 }, end: { x: 650, y: 780 } });
  await startSurvey("5");

  expect((await getStoredPlan()).metersPerPx).toBeCloseTo(0.025, 3);
});

it("crops and rotates the chosen page of a PDF", async () => {
  await openPlanSetup(page);
  await chooseFile(
    page,
    await buildPdfFile(driver.browser, "Plans.pdf", ["Cover", RED_TOP_LEFT_PAGE]),
  );
  await tap(page, "Page 2");
  const box = await page.getByTestId("crop-image").boundingBox();
  const y = box.y + box.height / 2;
  await dragAndRest(page, { x: box.x + box.width, y }, { x: box.x + box.width / 2, y });
  await tap(page, "Rotate right");
  await continueToScale(page);

  expect([
    await getPixelColor(0.6, 0.4),
    await getPixelColor(0.4, 0.4),
    await getPixelColor(0.6, 0.6),
  ]).toEqual([
    [255, 0, 0, 255],
    [255, 255, 255, 255],
    [255, 255, 255, 255],
  ]);
});

it("rotates an attached plan by a drag around its center", async () => {
  const content = buildSamplePlanWalk();
  await insertScan(page, content);
  await navigate(page, `/scan/${content.scan.id}/align`);
  await chooseSamplePlan(page);
  await continueToScale(page);
  await page.getByRole("button", { name: /^Skip/ }).tap();
  await waitForTitle(page, "Align the plan");
  await tap(page, "Rotate", "radio");
  const center = await locatePlanPixel(page, {
    x: SAMPLE_PLAN.widthPx / 2,
    y: SAMPLE_PLAN.heightPx / 2,
  });
  await dragAndRest(page, { ...center, x: center.x + 100 }, { ...center, y: center.y + 100 });
  await tap(page, "Save");
  await page.getByText("Plan aligned").waitFor();

  expect((await getStoredPlan()).rotationDeg).toBeCloseTo(90, 0);
});
