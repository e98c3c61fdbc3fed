import { readFileSync } from "node:fs";

import { SAMPLE_PLAN } from "../../../scripts/sample-plan/samplePlan";

import { buildPlanImage } from "../../builders/planImage";
import { buildCloudScan } from "../../builders/pointCloud";
import { buildFloorPlan } from "../../builders/records";
import { buildSamplePlanWalk } from "../../builders/samplePlanWalk";
import { buildSurvey } from "../../builders/survey";
import { insertScan, navigate, tap } from "../support/appDriver";
import {
  buildPdfFile,
  chooseFile,
  chooseSamplePlan,
  continueToScale,
  dragAndRest,
  drawReferenceLine,
  enterLength,
  locatePlanPixel,
  openPlanSetup,
  waitForTitle,
} from "../support/planSetup";

const SAMPLE_PLAN_PATH = "assets/examples/sample-plan.png";
const KEYBOARD_HEIGHT_SHARE = 0.45;

function buildDrawingSet(browser) {
  const sheets = [readFileSync(SAMPLE_PLAN_PATH), Buffer.from(buildPlanImage())].map(
    (png) =>
      `<center><img src="data:image/png;base64,${png.toString("base64")}" style="height: 95vh"></center>`,
  );
  const cover =
    '<h1 style="font: 64px sans-serif; margin: 0; padding: 30vh 10vw">Harbor Street<br>Drawing set</h1>';
  return buildPdfFile(browser, "Harbor Street.pdf", [cover, ...sheets]);
}

export const scenes = [
  {
    name: "plan-setup",
    async run(page, capture) {
      await openPlanSetup(page);
      await capture("plan-source");

      await chooseSamplePlan(page);
      const box = await page.getByTestId("crop-image").boundingBox();
      const corner = { x: box.x + box.width, y: box.y + box.height };
      await dragAndRest(page, corner, {
        x: corner.x - box.width / 4,
        y: corner.y - box.height / 5,
      });
      await capture("plan-crop");
      await tap(page, "Reset crop");

      await continueToScale(page);
      await capture("plan-scale-empty");
      const { start, end } = SAMPLE_PLAN.referenceLine;
      await dragAndRest(
        page,
        await locatePlanPixel(page, start),
        await locatePlanPixel(page, end),
        () => capture("plan-scale-magnifier"),
      );
      await enterLength(page, "10");
      await capture("plan-scale");

      const { width, height } = page.viewportSize();
      await page.setViewportSize({
        width,
        height: Math.round(height * (1 - KEYBOARD_HEIGHT_SHARE)),
      });
      await capture("plan-scale-keyboard");
    },
  },
  {
    name: "plan-setup-problems",
    async run(page, capture) {
      await openPlanSetup(page);
      await page.evaluate(() =>
        wavewalk.fakes.permissions.controls.setState({ camera: "blocked" }),
      );
      await page.getByRole("button", { name: /^Camera/ }).tap();
      await capture("plan-camera-blocked");

      await chooseFile(page, {
        name: "plan.png",
        mimeType: "image/png",
        buffer: Buffer.from("text"),
      });
      await capture("plan-damaged");

      await chooseFile(page, await buildDrawingSet(page.context().browser()));
      await page.getByRole("button", { name: "Page 2" }).locator("img").waitFor();
      await capture("plan-pages");

      await tap(page, "Page 2");
      await waitForTitle(page, "Crop and rotate");
      await continueToScale(page);
      await drawReferenceLine(page, { start: { x: 1500, y: 900 }, end: { x: 1720, y: 900 } });
      await enterLength(page, "1,200");
      await tap(page, "Start survey");
      await capture("plan-scale-ambiguous");

      await tap(page, "Back");
      await tap(page, "Rotate right");
      await page.evaluate(() => {
        wavewalk.services.imageImporter.renderPdfPage = () => new Promise(() => undefined);
      });
      await tap(page, "Continue");
      await waitForTitle(page, "Preparing your plan");
      await capture("plan-preparing");
    },
  },
  {
    name: "plan-rescale",
    async run(page, capture) {
      const { content, bytesByPath } = buildSurvey();
      await insertScan(page, content, bytesByPath);
      await navigate(page, `/scan/${content.scan.id}/scale`);
      await waitForTitle(page, "Correct the scale");
      await capture("plan-rescale");
    },
  },
  {
    name: "plan-align",
    async run(page, capture) {
      const content = buildSamplePlanWalk();
      await insertScan(page, content);
      await navigate(page, `/scan/${content.scan.id}/align`);
      await chooseSamplePlan(page);
      await continueToScale(page);
      await drawReferenceLine(page);
      await enterLength(page, "10");
      await tap(page, "Continue");
      await waitForTitle(page, "Align the plan");
      await capture("plan-align-move");

      await tap(page, "Rotate", "radio");
      for (let count = 0; count < 8; count++) await tap(page, "Rotate right by 1°");
      await capture("plan-align-rotate");
    },
  },
  {
    name: "plan-realign-3d",
    async run(page, capture) {
      const { content, bytesByPath } = buildCloudScan();
      const floorPlan = buildFloorPlan({
        scanId: content.scan.id,
        widthPx: SAMPLE_PLAN.widthPx,
        heightPx: SAMPLE_PLAN.heightPx,
        metersPerPx: SAMPLE_PLAN.metersPerPx,
        originX: -1.2,
        originY: -1.8,
      });
      await insertScan(
        page,
        { ...content, floorPlan },
        { ...bytesByPath, [floorPlan.imageUri]: readFileSync(SAMPLE_PLAN_PATH) },
      );
      await navigate(page, `/scan/${content.scan.id}/align`);
      await tap(page, "Scale", "radio");
      await capture("plan-realign-3d");
      await tap(page, "Remove the plan");
      await capture("plan-remove");
    },
  },
];
