import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildScan, buildScanContent } from "../../../test/builders/records";
import {
  createCaptureServices,
  listRecords,
  moveTo,
  startCapture,
} from "../../../test/support/captureScreen";
import { advanceTime, press, renderApp } from "../../../test/support/render";

import { screen as routerScreen } from "expo-router/testing-library";

import { useUpgradeSheetStore } from "~/hooks/upgrade/upgradeSheet";

describe("Stop", () => {
  test("it asks for a name, saves the scan and opens the viewer", async () => {
    const services = await startCapture();
    await press("Stop");
    fireEvent.changeText(screen.getByLabelText("Name"), "Upstairs");
    await press("Save");

    const [scan] = await listRecords(services, "scans");
    expect(scan).toMatchObject({ name: "Upstairs", state: "saved", mode: "heatmap" });
    expect(routerScreen).toHavePathname(`/scan/${scan.id}`);
  });

  test("the camera is released after saving", async () => {
    const services = await startCapture();
    await press("Stop");
    await press("Save");

    expect(services.arTracking.controls.getState().sessionState).toBe("stopped");
  });

  test("closing the naming sheet returns to the paused capture", async () => {
    await startCapture();
    await press("Stop");
    await press("Close");

    expect(await screen.findByRole("button", { name: "Resume" })).toBeEnabled();
  });

  test("a failed save keeps the sheet and the typed name", async () => {
    const services = await startCapture();
    await press("Stop");
    fireEvent.changeText(screen.getByLabelText("Name"), "Upstairs");
    jest.spyOn(console, "warn").mockImplementation(() => undefined);
    jest.spyOn(services.database, "run").mockRejectedValue(new Error("SQLITE_IOERR"));
    await press("Save");

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Upstairs")).toBeOnTheScreen();
  });

  test("with nothing recorded, it offers to leave and stores no scan", async () => {
    const services = await createCaptureServices();
    await renderApp(services, "/capture/heatmap");
    await press("Start");
    await press("Stop");
    await press("Leave");

    expect(routerScreen).toHavePathname("/");
    expect(await listRecords(services, "scans")).toEqual([]);
  });
});

describe("leaving", () => {
  test("before Start it needs no question", async () => {
    await renderApp(await createCaptureServices(), "/capture/heatmap");
    await press("Leave scan");

    expect(routerScreen).toHavePathname("/");
  });

  test("the system's back action asks first", async () => {
    await startCapture();
    act(() => router.back());
    await advanceTime(10);

    expect(screen.getByText("Leave this scan?")).toBeOnTheScreen();
    expect(routerScreen).toHavePathname("/capture/heatmap");
  });

  test("Keep scanning returns to the running capture", async () => {
    await startCapture();
    await press("Leave scan");
    await press("Keep scanning");

    expect(await screen.findByRole("button", { name: "Pause" })).toBeEnabled();
  });

  test("Discard deletes the scan after a confirmation", async () => {
    const services = await startCapture();
    await press("Leave scan");
    await press("Discard");
    await advanceTime(500);
    await press("Discard");

    expect(routerScreen).toHavePathname("/");
    expect(await listRecords(services, "scans")).toEqual([]);
  });
});

describe("a change of storey", () => {
  async function saveUpstairs(nextScanLabel, options) {
    const services = await startCapture(options);
    await moveTo(services, { y: 2.8 });
    await press(nextScanLabel);
    await press("Save and continue");
    await advanceTime(500);
    return services;
  }

  test.each([
    ["New heatmap", "Heatmap · Ready"],
    ["3D Scan", "3D Scan · Ready"],
  ])("%s saves the present scan and opens the next", async (label, expectedStatus) => {
    const services = await saveUpstairs(label);

    expect(await listRecords(services, "scans")).toMatchObject([{ state: "saved" }]);
    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  test("at the free cap, the upgrade sheet opens in place of the next scan", async () => {
    const scans = ["a", "b"].map((id) =>
      buildScanContent({ scan: buildScan({ id, mode: "heatmap" }) }),
    );
    await saveUpstairs("New heatmap", { scans });

    expect(useUpgradeSheetStore.getState()).toEqual({ isOpen: true, reason: "heatmap" });
    expect(routerScreen).toHavePathname("/");
  });
});
