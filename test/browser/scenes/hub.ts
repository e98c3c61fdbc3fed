import { buildCloudScan, buildTerrainScan } from "../../builders/pointCloud";
import { buildProject } from "../../builders/records";
import { buildSurvey } from "../../builders/survey";
import { buildWalkedHeatmap } from "../../builders/walkedHeatmap";
import { insertScan, tap } from "../support/appDriver";
import { setArControls } from "../support/arDriver";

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

async function insertEveryMode(page) {
  const project = buildProject({ name: "Harbor Street office" });
  for (const { content, bytesByPath } of [
    buildSurvey({ id: "scan1", name: "Ground floor" }),
    buildSurvey({ id: "scan2", name: "First floor" }, 48),
    { content: buildWalkedHeatmap({ id: "scan3" }) },
    buildCloudScan({ scan: { id: "scan4" } }),
    buildTerrainScan({ id: "scan5" }),
  ])
    await insertScan(page, content, bytesByPath, project);
  await page.evaluate(() => wavewalk.updateSettings({ hasSeenBackupNotice: true }));
  await page.getByText(/COVERED\s+of/).waitFor();
}

async function waitForExamples(page) {
  await page.getByRole("button", { name: /^Back garden, .*covered/ }).waitFor();
}

/** A new target loads a new list, and that query fails. */
function failLibraryQuery(page) {
  return page.evaluate(() => {
    const { database } = wavewalk.services;
    const { getAll } = database;
    database.getAll = (sql, parameters) =>
      sql.startsWith("SELECT * FROM projects")
        ? Promise.reject(new Error("disk I/O error"))
        : getAll(sql, parameters);
    void wavewalk.updateSettings({ targetDbm: -70 });
  });
}

export const scenes = [
  {
    name: "hub with the examples",
    launchOptions: { hasExamples: true, isFeedRunning: false },
    async run(page, capture) {
      await waitForExamples(page);
      await capture("hub-examples");
      for (const name of ["City apartment", "Downstairs", "Up the stairs", "Back garden"]) {
        await page.getByRole("button", { name: new RegExp(`^${name},`) }).tap();
        await page.getByText("Simulated example").waitFor();
        await page.waitForTimeout(2000);
        await capture(`example-${name.toLowerCase().replaceAll(" ", "-")}`);
        const backButton = page.getByRole("button", { name: "Back", exact: true });
        if (await backButton.isVisible()) await backButton.tap();
      }
    },
  },
  {
    name: "hub with every mode",
    async run(page, capture) {
      await insertEveryMode(page);
      await capture("hub-every-mode");
      await page.evaluate(async () => {
        wavewalk.fakes.billing.controls.setState({ isPro: true });
        await wavewalk.services.database.run("UPDATE entitlement SET pro = 1");
        await wavewalk.refresh();
      });
      await tap(page, "New project");
      await page.getByLabel("Name").fill(LONG_NAME);
      await capture("hub-new-project");
      await tap(page, "Create");
      await page.getByText("Nothing surveyed here yet").waitFor();
      await capture("hub-empty-project");
      await tap(page, "Harbor Street office");
      await capture("hub-pro");
      await tap(page, "Options for Ground floor");
      await tap(page, "Move to another project");
      await capture("hub-move-scan");
    },
  },
  {
    name: "hub loading and failing",
    async run(page, capture) {
      await page.route(/examples[^/]*\.zip/, () => undefined);
      await page.evaluate(() => void wavewalk.updateSettings({ hasInstalledExamples: false }));
      await page.getByLabel("Loading").first().waitFor();
      await capture("hub-loading");
      await failLibraryQuery(page);
      await page.getByRole("button", { name: "Retry" }).waitFor();
      await capture("hub-error");
    },
  },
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
      await setArControls(page, { availability: "unsupported" });
      await page.evaluate(() => wavewalk.refresh());
      await capture("launcher-no-ar");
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
