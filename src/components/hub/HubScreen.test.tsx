import { fireEvent, screen } from "@testing-library/react-native";

import { insertRecords, selectRecords } from "~/lib/database/recordQueries";
import { getScan } from "~/lib/database/scanContent";
import { setIsPro } from "~/lib/entitlements/entitlement";

import {
  buildProject,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { press, renderApp } from "../../../test/support/render";

const survey = buildScanContent({ readings: [buildReading({ x: 5, y: 5 })] });
const secondSurvey = buildScanContent({ scan: buildScan({ id: "scan2", name: "First floor" }) });

async function renderHub(scans = [survey], arrange = async (_services) => undefined) {
  const services = await createTestServices({ scans, settings: { hasReceivedSample: true } });
  await arrange(services);
  return { ...services, app: await renderApp(services) };
}

async function enterName(name, submitLabel) {
  fireEvent.changeText(await screen.findByLabelText("Name"), name);
  await press(submitLabel);
}

describe("the list", () => {
  test("invites a new user to start a scan", async () => {
    await renderHub([]);

    expect(await screen.findByRole("button", { name: "Start a scan" })).toBeOnTheScreen();
  });

  test("shows a scan's coverage", async () => {
    await renderHub();

    expect(await screen.findByText("100% covered")).toBeOnTheScreen();
  });

  test("shows the free tier's counter", async () => {
    await renderHub();

    expect(await screen.findByText("1/2 floor plans")).toBeOnTheScreen();
  });

  test("says once that surveys are only on this phone", async () => {
    await renderHub();

    await press("Got it");

    expect(screen.queryByText("Your surveys are only on this phone")).toBeNull();
  });
});

describe("a scan's options", () => {
  test("rename it", async () => {
    await renderHub();
    await press("Options for Ground floor");
    await press("Rename");

    await enterName("Attic", "Save");

    expect(await screen.findByRole("button", { name: /^Attic,/ })).toBeOnTheScreen();
  });

  test("duplicate it", async () => {
    await renderHub();
    await press("Options for Ground floor");

    await press("Duplicate");

    expect(await screen.findByRole("button", { name: /^Ground floor copy,/ })).toBeOnTheScreen();
  });

  test.each(["Duplicate", /^Survey again/])(
    "open the upgrade sheet for %s at the cap",
    async (action) => {
      await renderHub([survey, secondSurvey]);
      await press("Options for Ground floor");

      await press(action);

      expect(await screen.findByText("The free plan holds 2 floor plans")).toBeOnTheScreen();
    },
  );

  test("move it to another project", async () => {
    const { database } = await renderHub([survey], ({ database }) =>
      insertRecords(database, "projects", [buildProject({ id: "project2", name: "Depot" })]),
    );
    await press("Options for Ground floor");
    await press("Move to another project");

    await press("Depot");

    expect(await getScan(database, "scan1")).toMatchObject({ projectId: "project2" });
  });

  test("delete it with its files, after asking", async () => {
    const { database, fileStorage } = await renderHub();
    await press("Options for Ground floor");
    await press("Delete");

    await press("Delete");

    expect([await getScan(database, "scan1"), fileStorage.files.size]).toEqual([null, 0]);
  });
});

describe("projects", () => {
  test("a second one needs Pro", async () => {
    await renderHub();

    await press("New project");

    expect(await screen.findByText("The free plan holds 1 project")).toBeOnTheScreen();
  });

  test("a new one is selected", async () => {
    await renderHub([survey], ({ database }) => setIsPro(database, true));
    await press("New project");

    await enterName("Depot", "Create");

    expect(await screen.findByRole("button", { name: "Depot", selected: true })).toBeOnTheScreen();
  });

  test("one can be renamed", async () => {
    await renderHub();
    await press("Project options");
    await press("Rename project");

    await enterName("Depot", "Save");

    expect(await screen.findByRole("button", { name: "Depot" })).toBeOnTheScreen();
  });

  test("deleting one deletes its scans", async () => {
    const { database } = await renderHub();
    await press("Project options");
    await press("Delete project");

    await press("Delete");

    expect(await selectRecords(database, "scans")).toEqual([]);
  });
});

describe("an unfinished scan", () => {
  const buildUnfinishedScan = (mode) =>
    buildScanContent({ scan: buildScan({ mode, state: "recording" }), readings: [buildReading()] });

  test("on a floor plan can be continued", async () => {
    const { app } = await renderHub([buildUnfinishedScan("floorplan")]);
    await press(/^Ground floor, Unfinished, 1 reading/);

    await press("Continue survey");

    expect(app.getPathname()).toBe("/scan/scan1/survey");
  });

  test("from the camera cannot be continued", async () => {
    await renderHub([buildUnfinishedScan("heatmap")]);

    await press(/^Ground floor, Unfinished/);

    await screen.findByRole("button", { name: "Save as it is" });
    expect(screen.queryByRole("button", { name: "Continue survey" })).toBeNull();
  });

  test("is settled before the free tier starts another of its mode", async () => {
    const { app, database } = await renderHub([buildUnfinishedScan("floorplan")]);
    await press("New scan");
    await press("Floor Plan");

    await press("Save as it is");

    expect([(await getScan(database, "scan1")).state, app.getPathname()]).toEqual([
      "saved",
      "/plan/new",
    ]);
  });
});

test("with the camera denied, the launcher disables only the camera modes", async () => {
  await renderHub([], ({ permissions }) => permissions.controls.setState({ camera: "blocked" }));

  await press("New scan");

  await screen.findByText("Camera access is off");
  expect(screen.getByRole("button", { name: "Heatmap" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Floor Plan" })).toBeEnabled();
});

test("without AR support, the launcher links to the system settings", async () => {
  const { permissions } = await renderHub([], ({ arTracking }) =>
    arTracking.controls.setState({ availability: "unsupported" }),
  );
  await press("New scan");

  await press("Open settings");

  expect(permissions.controls.getState().settingsOpenCount).toBe(1);
});
