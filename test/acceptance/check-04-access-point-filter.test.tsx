import { screen } from "@testing-library/react-native";

import { buildAccessPoint, buildReading, buildScanContent } from "../builders/records";
import { createTestServices } from "../support/createTestServices";
import { getRasterRgba } from "../support/decodePng";
import { press, renderApp } from "../support/render";
import { getDrawnReadingCount, layOutViewport } from "../support/viewport";

const SECOND_AP_SPOT = { x: 7, y: 7 };

async function openViewer() {
  const content = buildScanContent({
    accessPoints: [
      buildAccessPoint({ id: "ap1", number: 1, name: "AP 1", x: 2, y: 2 }),
      buildAccessPoint({ id: "ap2", number: 2, name: "AP 2", x: 20, y: 8 }),
    ],
    readings: [
      buildReading({ x: 1, y: 1, dbm: -50, apId: "ap1" }),
      buildReading({ x: 3, y: 1, dbm: -50, apId: "ap1" }),
      buildReading({ ...SECOND_AP_SPOT, dbm: -80, apId: "ap2" }),
      buildReading({ x: 20, y: 5, dbm: -80, apId: null }),
    ],
  });
  await renderApp(await createTestServices({ scans: [content] }), "/scan/scan1");
  await layOutViewport();
}

function getDrawnAlpha(point) {
  const rasterView = screen.getByTestId("map-raster", { includeHiddenElements: true });
  return getRasterRgba(rasterView.props.children.props.raster, point)[3];
}

describe("choosing AP 1 on a plan with two access points", () => {
  test("draws only the readings with its apId", async () => {
    await openViewer();
    expect(getDrawnReadingCount()).toBe(4);
    await press(/^AP 1,/, "radio");
    expect(getDrawnReadingCount()).toBe(2);
  });

  test("removes the other readings from the heatmap", async () => {
    await openViewer();
    expect(getDrawnAlpha(SECOND_AP_SPOT)).toBe(255);
    await press(/^AP 1,/, "radio");
    expect(getDrawnAlpha(SECOND_AP_SPOT)).toBe(0);
  });

  test("computes the statistics from its readings", async () => {
    await openViewer();
    await press(/^AP 1,/, "radio");
    expect(await screen.findByLabelText("≥ −67 dBm: 100%")).toBeOnTheScreen();
  });

  test("is undone by choosing All", async () => {
    await openViewer();
    await press(/^AP 1,/, "radio");
    await press(/^All,/, "radio");
    expect(getDrawnReadingCount()).toBe(4);
  });
});
