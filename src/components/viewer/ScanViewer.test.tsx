import { fireEvent, screen } from "@testing-library/react-native";

import { getScan } from "~/lib/database/scanContent";
import { getFitTransform, toScreenPoint } from "~/lib/viewport/transform";

import {
  buildAccessPoint,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { buildWalkedHeatmap } from "../../../test/builders/walkedHeatmap";
import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderApp, renderComponent } from "../../../test/support/render";
import { getDrawnReadingCount, layOutViewport, tapViewport } from "../../../test/support/viewport";
import { MAP_PADDING } from "../map/ViewportControls";
import { ScanViewer } from "./ScanViewer";

const VIEW_SIZE = { width: 400, height: 600 };
const PLAN_BOUNDS = { x: 0, y: 0, width: 25, height: 10 };

function buildOffice(scanOverrides = {}, contentOverrides = {}) {
  return buildScanContent({
    scan: buildScan(scanOverrides),
    accessPoints: [
      buildAccessPoint({ id: "lobby", name: "Lobby", x: 2, y: 8 }),
      buildAccessPoint({ id: "spare", number: 2, name: "Spare", x: 23, y: 8 }),
    ],
    readings: [
      buildReading({ x: 5.125, y: 2.125, dbm: -50, apId: "lobby" }),
      buildReading({ x: 9.125, y: 2.125, dbm: -60 }),
      buildReading({ x: 17.125, y: 2.125, dbm: -85 }),
    ],
    ...contentOverrides,
  });
}

async function openViewer(content = buildOffice()) {
  const services = await createTestServices({
    scans: [content],
    settings: { unitSystem: "metric" },
  });
  const app = await renderApp(services, "/scan/scan1");
  await layOutViewport(VIEW_SIZE);
  return { app, getStoredScan: () => getScan(services.database, "scan1") };
}

function tapPlan(point) {
  return tapViewport(toScreenPoint(getFitTransform(PLAN_BOUNDS, VIEW_SIZE, MAP_PADDING), point));
}

async function adjustSlider(label, actionName) {
  fireEvent(await screen.findByLabelText(label), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTime(10);
}

describe("the result", () => {
  test("gives coverage together with the surveyed area", async () => {
    await openViewer();
    expect(await screen.findByText("67% of 21 m² is covered")).toBeOnTheScreen();
  });

  test("is spoken as the map's summary", async () => {
    await openViewer();
    expect(
      await screen.findByLabelText(/Patchy coverage: 67% .* with one weak area\./),
    ).toBeOnTheScreen();
  });

  test("says that rooms not entered are not measured", async () => {
    await openViewer();
    await press("Show details");
    expect(screen.getByText("Rooms that were not entered are not measured.")).toBeOnTheScreen();
  });

  test("shows both suggestions of a selected weak area on the map", async () => {
    await openViewer();
    await press("Show details");
    await press("Weak area 1, 7.1 m², down to −85 dBm");
    expect(screen.getByText("Wired AP")).toBeOnTheScreen();
    expect(screen.getByText("Mesh node")).toBeOnTheScreen();
  });

  test("labels an example as simulated", async () => {
    await openViewer(buildOffice({ isExample: true }));
    expect(screen.getByText("Simulated example")).toBeOnTheScreen();
  });
});

describe("a tap", () => {
  test("on a reading shows its measured value and access point", async () => {
    await openViewer();
    await tapPlan({ x: 5.2, y: 2.2 });
    expect(screen.getByLabelText(/^−50 dBm, Measured \d\d:\d\d · Lobby$/)).toBeOnTheScreen();
  });

  test("between readings says that the value is estimated", async () => {
    await openViewer();
    await tapPlan({ x: 7.125, y: 2.125 });
    expect(
      screen.getByLabelText("About −55 dBm, Estimated from nearby readings"),
    ).toBeOnTheScreen();
  });

  test("on an access point offers to filter by it", async () => {
    await openViewer();
    await tapPlan({ x: 2, y: 8 });
    await press("Show only its readings");
    expect(getDrawnReadingCount()).toBe(1);
  });

  test("on a photo opens it", async () => {
    const photo = {
      id: "photo1",
      scanId: "scan1",
      t: "2027-01-08T10:00:00.000Z",
      uri: "scans/scan1/photo.jpg",
      x: 12,
      y: 8,
      z: 0,
    };
    await openViewer(buildOffice({}, { photos: [photo] }));
    await tapPlan(photo);
    expect(await screen.findByRole("heading", { name: "Photo 1" })).toBeOnTheScreen();
  });
});

describe("display choices", () => {
  test("a layer that is turned off is no longer drawn", async () => {
    await openViewer();
    await press("Readings", "checkbox");
    expect(getDrawnReadingCount()).toBe(0);
  });

  test("the dimensions layer measures the plan", async () => {
    await openViewer();
    await press("Dimensions", "checkbox");
    expect(screen.getByText("25 m")).toBeOnTheScreen();
  });

  test("the palette, its hue, invert and opacity are saved with the scan", async () => {
    const { getStoredScan } = await openViewer();
    await press("Colors");
    await press("Custom hue", "radio");
    await adjustSlider("Hue", "increment");
    await press("Invert colors", "switch");
    await adjustSlider("Heatmap opacity", "decrement");
    expect(await getStoredScan()).toMatchObject({
      paletteId: "custom",
      customHue: 200,
      invert: true,
      heatmapOpacity: 0.75,
    });
  });

  test("a handle of the color bar is saved with the scan", async () => {
    const { getStoredScan } = await openViewer();
    await adjustSlider("Weak end of the color range", "increment");
    expect(await getStoredScan()).toMatchObject({ colorMin: -89, colorMax: -30 });
  });

  test("the handles of the color bar cannot cross", async () => {
    const { getStoredScan } = await openViewer(buildOffice({ colorMin: -61, colorMax: -60 }));
    await adjustSlider("Strong end of the color range", "decrement");
    expect(await getStoredScan()).toMatchObject({ colorMin: -61, colorMax: -60 });
  });
});

describe("a map without a heatmap", () => {
  test("leads from an empty floor plan to its survey", async () => {
    const { app } = await openViewer(buildOffice({}, { readings: [] }));
    await press("Start surveying");
    expect(app.getPathname()).toBe("/scan/scan1/survey");
  });

  test("explains a walk in which nothing was measured", async () => {
    await renderApp(
      await createTestServices({ scans: [buildWalkedHeatmap({}, 0)] }),
      "/scan/scan1",
    );
    expect(await screen.findByRole("heading", { name: "Nothing was measured" })).toBeOnTheScreen();
  });

  test("leads from a filter that matches nothing back to all readings", async () => {
    await openViewer(buildOffice({ filterApId: "spare" }));
    expect(screen.getByText("No readings from Spare")).toBeOnTheScreen();
    await press("Show all readings");
    expect(getDrawnReadingCount()).toBe(3);
  });
});

describe("a walked heatmap", () => {
  test("gives the walked length", async () => {
    const content = buildWalkedHeatmap({}, 2);
    content.trailPoints = content.trailPoints.map((point, index) => ({
      ...point,
      x: 3 * index,
      z: 4 * index,
    }));
    await openViewer(content);
    await press("Show details");
    expect(screen.getByLabelText("Walked: 5 m")).toBeOnTheScreen();
  });

  test("says that the phone was off Wi-Fi", async () => {
    await openViewer(buildWalkedHeatmap({ wasOffWifi: true }, 2));
    await press("Show details");
    expect(screen.getByText(/The phone was off Wi-Fi/)).toBeOnTheScreen();
  });

  test("leads to attaching a floor plan", async () => {
    const { app } = await openViewer(buildWalkedHeatmap({}, 2));
    await press("Show details");
    await press(/^Attach a floor plan/);
    expect(app.getPathname()).toBe("/scan/scan1/align");
  });

  test("can be saved when it is unfinished", async () => {
    const { getStoredScan } = await openViewer(buildWalkedHeatmap({ state: "paused" }, 2));
    await press("Save");
    expect((await getStoredScan()).state).toBe("saved");
  });
});

test("a saved survey can be continued without opening the details", async () => {
  const { app } = await openViewer();
  await press("Continue survey");
  expect(app.getPathname()).toBe("/scan/scan1/survey");
});

test("a floor plan leads to correcting its scale", async () => {
  const { app } = await openViewer();
  await press("Show details");
  await press(/^Correct scale/);
  expect(app.getPathname()).toBe("/scan/scan1/scale");
});

test("an embedded viewer has no back button", async () => {
  await renderComponent(
    await createTestServices({ scans: [buildOffice()] }),
    <ScanViewer scanId="scan1" isEmbedded />,
  );
  await screen.findByRole("heading", { name: "Ground floor" });
  expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
});
