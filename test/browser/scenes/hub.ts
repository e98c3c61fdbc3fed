import { buildProject } from "../../builders/records";
import { buildSurvey } from "../../builders/survey";
import { insertScan, tap } from "../support/appDriver";

const LONG_NAME =
  "Second floor, east wing, including the meeting rooms and the new staff kitchen 2";

async function insertSurveys(page) {
  const project = buildProject({ name: "Harbor Street office" });
  for (const [scan, readingCount] of [
    [{ id: "scan1", name: "Ground floor" }, 80],
    [{ id: "scan2", name: LONG_NAME, state: "recording" }, 25],
  ]) {
    const { content, bytesByPath } = buildSurvey(scan, readingCount);
    await insertScan(page, content, bytesByPath, project);
  }
  await page
    .getByText(/% covered/)
    .first()
    .waitFor();
}

export const scenes = [
  {
    name: "hub first launch",
    launchOptions: { isFeedRunning: false },
    async run(page, capture) {
      await capture("hub-empty");
      await tap(page, "New scan");
      await capture("launcher");
      await page.evaluate(() =>
        wavewalk.fakes.permissions.controls.setState({ camera: "blocked" }),
      );
      await page.evaluate(() => wavewalk.refresh());
      await capture("launcher-camera-denied");
    },
  },
  {
    name: "hub with scans",
    async run(page, capture) {
      await insertSurveys(page);
      await capture("hub-backup-notice");
      await tap(page, "Got it");
      await capture("hub");
      await tap(page, "Options for Ground floor");
      await capture("hub-scan-options");
      await tap(page, "Rename");
      await capture("hub-rename");
      await tap(page, "Close");
      await tap(page, "Project options");
      await capture("hub-project-options");
      await tap(page, "Delete project");
      await capture("hub-delete-project");
      await tap(page, "Cancel");
      await page.getByRole("button", { name: /Unfinished/ }).tap();
      await capture("hub-unfinished");
    },
  },
];
