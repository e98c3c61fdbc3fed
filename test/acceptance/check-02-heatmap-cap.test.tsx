import { screen } from "@testing-library/react-native";

import { buildReading, buildScan, buildScanContent } from "../builders/records";
import { createTestServices } from "../support/createTestServices";
import { press, renderApp } from "../support/render";

const SCAN_NAMES = ["Attic", "Basement", "Garage"];

async function renderHubAtCap() {
  const scans = SCAN_NAMES.map((name) =>
    buildScanContent({
      scan: buildScan({ id: name, name, mode: "heatmap" }),
      readings: [buildReading({ scanId: name })],
    }),
  );
  return renderApp(await createTestServices({ scans }));
}

test("a fourth heatmap on the free tier opens the upgrade sheet", async () => {
  const app = await renderHubAtCap();
  await press("New scan");

  await press("Heatmap");

  expect(await screen.findByText("The free plan holds 3 heatmaps")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/");
});

test.each(SCAN_NAMES)("the saved heatmap %s still opens", async (name) => {
  const app = await renderHubAtCap();

  await press(new RegExp(`^${name},`));

  expect(app.getPathname()).toBe(`/scan/${name}`);
  expect(await screen.findByRole("button", { name: "Export" })).toBeOnTheScreen();
});
