import { buildSurvey } from "../../builders/survey";
import { insertScan, navigate, tap } from "../support/appDriver";
import { getPlanPoint, tapPlan } from "../support/planPoints";
import { pinch } from "../support/touchGestures";

async function openSurvey(page, { content, bytesByPath }, hasSeenSurveyHint = true) {
  await page.evaluate((hasSeenSurveyHint) => {
    wavewalk.fakes.signalSource.controls.setState({
      ssid: "Harbor-Staff",
      bssid: "02:00:00:00:01:02",
    });
    wavewalk.fakes.signalSource.emitSample();
    return wavewalk.updateSettings({ hasReceivedSample: true, hasSeenSurveyHint });
  }, hasSeenSurveyHint);
  await insertScan(page, content, bytesByPath);
  await navigate(page, `/scan/${content.scan.id}/survey`);
  await page.getByRole("radio", { name: "Measure" }).waitFor();
}

function setSignal(page, state) {
  return page.evaluate((state) => wavewalk.fakes.signalSource.controls.setState(state), state);
}

export const scenes = [
  {
    name: "survey-main",
    async run(page, capture) {
      await openSurvey(page, buildSurvey({ state: "recording" }, 58));
      await page.getByTestId("map-raster").waitFor();
      const { x, y } = await getPlanPoint(page, 0.75, 0.85);
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.getByTestId("long-press-ring").waitFor();
      await capture("survey");
      await page.mouse.up();
      await tap(page, "Access points");
      await capture("survey-access-points");
    },
  },
  {
    name: "survey-tools",
    async run(page, capture) {
      await openSurvey(page, buildSurvey({ state: "recording" }, 58));
      await tap(page, "No Wi-Fi", "radio");
      await tapPlan(page, 0.12, 0.93);
      await tap(page, "Photo", "radio");
      await tapPlan(page, 0.5, 0.2);
      await capture("survey-new-photo");
      await tap(page, "Take a photo");
      await page.getByRole("dialog").waitFor({ state: "detached" });
      await tapPlan(page, 0.5, 0.2);
      await tap(page, "View photo");
      await capture("survey-photo");
      await tap(page, "Close");
      await tap(page, "Edit", "radio");
      await tapPlan(page, 0.75, 0.49);
      await capture("survey-selection");
      await tap(page, "Measure", "radio");
      await pinch(page, await getPlanPoint(page, 0.4, 0.6), 4, 30);
      await tap(page, "Ruler", "radio");
      await capture("survey-ruler");
      await tap(page, "Fit to screen");
      await setSignal(page, { bssid: "02:00:00:00:01:03" });
      await page.getByText("Harbor-Staff", { exact: true }).waitFor();
      await tap(page, "Measure", "radio");
      await tapPlan(page, 0.8, 0.9);
      await tap(page, "Add AP", "radio");
      await tapPlan(page, 0.8, 0.8);
      await capture("survey-new-access-point");
      await tap(page, "Save");
      await tap(page, "Access points");
      await capture("survey-unmatched-bssids");
      await tap(page, "Close");
      await tap(page, "Done");
      await capture("survey-save");
    },
  },
  {
    name: "survey-states",
    async run(page, capture) {
      const { content, bytesByPath } = buildSurvey(
        { state: "recording", name: "Harbor Street ".repeat(6).slice(0, 80) },
        0,
      );
      await openSurvey(page, { content: { ...content, accessPoints: [] }, bytesByPath }, false);
      await capture("survey-first-use");
      await setSignal(page, { isRunning: false });
      await page.getByText("No signal feed").waitFor();
      await capture("survey-no-feed");
      await page.evaluate(() =>
        wavewalk.fakes.network.controls.setState({ connectionType: "cellular" }),
      );
      await capture("survey-off-wifi");
    },
  },
];
