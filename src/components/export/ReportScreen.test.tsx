import { fireEvent, screen } from "@testing-library/react-native";

import { buildProject } from "../../../test/builders/records";
import { buildSurvey } from "../../../test/builders/survey";
import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderComponent } from "../../../test/support/render";

import { useUpgradeSheetStore } from "~/hooks/upgrade/upgradeSheet";
import { insertRecords } from "~/lib/database/recordQueries";
import { setIsPro } from "~/lib/entitlements/entitlement";
import { listProjects } from "~/lib/scans/projects";
import { getSettings } from "~/lib/settings/settings";

import { ReportScreen } from "./ReportScreen";

function createServices(scanOverrides = [{}]) {
  return createTestServices({ scans: scanOverrides.map((scan) => buildSurvey(scan, 16).content) });
}

async function findPreviewHtml() {
  const preview = await screen.findByLabelText("Report preview", {}, { timeout: 20_000 });
  return preview.props.children;
}

async function openScanReport(services) {
  await renderComponent(services, <ReportScreen scanId="scan1" />);
  return findPreviewHtml();
}

async function saveCoverField(label, text) {
  await press("Edit the cover");
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(10);
  await press("Save");
  await advanceTime(500);
}

test("the free tier previews the report to its last section", async () => {
  expect(await openScanReport(await createServices())).toContain("Method and limits");
});

test("sharing on the free tier asks for Pro and prints nothing", async () => {
  const services = await createServices();
  await openScanReport(services);

  await press("Share with Pro");

  expect(useUpgradeSheetStore.getState()).toEqual({ isOpen: true, reason: "pdf" });
  expect(services.pdfPrinter.printJobs).toEqual([]);
});

test("Pro prints exactly what the preview shows", async () => {
  const services = await createServices();
  await setIsPro(services.database, true);
  const html = await openScanReport(services);

  await press("Share PDF");
  await advanceTime(200);

  expect(services.pdfPrinter.printJobs.map((job) => job.html === html)).toEqual([true]);
});

test("a saved client appears on the cover", async () => {
  await openScanReport(await createServices());
  await saveCoverField("Client", "Example Ltd");
  expect(await findPreviewHtml()).toContain("Example Ltd");
});

test("the cover's title renames the project", async () => {
  const services = await createServices();
  await openScanReport(services);
  await saveCoverField("Project", "Harbor Street");
  expect(await listProjects(services.database)).toMatchObject([{ name: "Harbor Street" }]);
});

test("the notes are remembered on the project", async () => {
  const services = await createServices();
  await openScanReport(services);
  await saveCoverField("Notes", "Doors closed. ");
  expect(await listProjects(services.database)).toMatchObject([{ reportNotes: "Doors closed." }]);
});

test("the surveyor is remembered in the settings", async () => {
  const services = await createServices();
  await openScanReport(services);
  await saveCoverField("Surveyor", "Survey team");
  expect(await getSettings(services.database)).toMatchObject({ surveyorName: "Survey team" });
});

test("a client name of 81 characters is refused with the limit", async () => {
  await openScanReport(await createServices());
  await saveCoverField("Client", "x".repeat(81));
  expect(screen.getByText("Use 80 characters or fewer.")).toBeOnTheScreen();
});

test("a project's report holds its saved scans only", async () => {
  const services = await createServices([
    { id: "first", name: "Cellar" },
    { id: "second", name: "Attic" },
    { id: "third", name: "Garage", state: "paused" },
  ]);
  await renderComponent(services, <ReportScreen projectId="project1" />);

  const html = await findPreviewHtml();

  expect(["Cellar", "Attic", "Garage"].filter((name) => html.includes(`>${name}<`))).toEqual([
    "Cellar",
    "Attic",
  ]);
});

test("a project without scans says what to do", async () => {
  const services = await createServices([]);
  await insertRecords(services.database, "projects", [buildProject()]);
  await renderComponent(services, <ReportScreen projectId="project1" />);
  expect(await screen.findByText("Nothing to report yet")).toBeOnTheScreen();
});

test("a failure to build the report can be retried", async () => {
  const services = await createServices();
  jest.spyOn(services.imageImporter, "encodeImage").mockRejectedValueOnce(new Error("No memory."));
  await renderComponent(services, <ReportScreen scanId="scan1" />);
  await screen.findByText(/could not be built/, {}, { timeout: 20_000 });

  await press("Retry");

  expect(await findPreviewHtml()).toContain("Ground floor");
});

test("a project's report says that an unfinished scan is left out", async () => {
  const services = await createServices([{}, { id: "scan2", state: "recording" }]);
  await renderComponent(services, <ReportScreen projectId="project1" />);
  expect(await screen.findByText(/^1 unfinished scan is left out/)).toBeOnTheScreen();
});
