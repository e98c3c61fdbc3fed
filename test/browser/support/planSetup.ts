import { SAMPLE_PLAN } from "../../../scripts/sample-plan/samplePlan";

import { navigate, tap } from "./appDriver";

const DRAG_STEP_COUNT = 10;
/** A finger that lifts while moving starts a fling, and Chromium spends the next tap on ending it. */
const REST_BEFORE_LIFT_MS = 150;

/** Drags one finger and rests it before lifting. `beforeLift` runs while the finger is down. */
export async function dragAndRest(
  page,
  from,
  to,
  beforeLift = () => page.waitForTimeout(REST_BEFORE_LIFT_MS),
) {
  const session = await page.context().newCDPSession(page);
  const dispatch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await dispatch("touchStart", [from]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    await dispatch("touchMove", [
      { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction },
    ]);
  }
  await beforeLift();
  await dispatch("touchEnd", []);
  await session.detach();
}

export function waitForTitle(page, name) {
  return page.getByRole("heading", { name, exact: true }).waitFor();
}

export async function openPlanSetup(page) {
  await page.evaluate(() => wavewalk.updateSettings({ hasReceivedSample: true }));
  await navigate(page, "/plan/new");
  await waitForTitle(page, "Add a floor plan");
}

/** `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: /^Files/ }).tap(),
  ]);
  await chooser.setFiles(file);
}

export async function chooseSamplePlan(page) {
  await page.getByRole("button", { name: /^Photos/ }).tap();
  await page.getByTestId("crop-image").waitFor();
}

export async function continueToScale(page) {
  await tap(page, "Continue");
  await getScaleImage(page).waitFor();
}

export function getScaleImage(page) {
  return page.getByTestId("viewport").last().locator("img").first();
}

/** Returns where a pixel of the plan is on screen while its scale is set. */
export async function locatePlanPixel(page, { x, y }) {
  const image = getScaleImage(page);
  const widthPx = await image.evaluate((element) =>
    element.decode().then(() => element.naturalWidth),
  );
  const box = await image.boundingBox();
  return { x: box.x + (x * box.width) / widthPx, y: box.y + (y * box.width) / widthPx };
}

export async function drawReferenceLine(page, { start, end } = SAMPLE_PLAN.referenceLine) {
  await dragAndRest(page, await locatePlanPixel(page, start), await locatePlanPixel(page, end));
}

export function enterLength(page, text) {
  return page.getByLabel("Real length of the line").fill(text);
}

/** Prints a PDF with one landscape page for each piece of HTML. */
export async function buildPdfFile(browser, name, pageBodies) {
  const page = await browser.newPage();
  const sections = pageBodies.map(
    (body) => `<div style="height: 100vh; break-inside: avoid">${body}</div>`,
  );
  await page.setContent(`<body style="margin: 0">${sections.join("")}</body>`);
  const buffer = await page.pdf({ format: "A4", landscape: true, printBackground: true });
  await page.close();
  return { name, mimeType: "application/pdf", buffer };
}
