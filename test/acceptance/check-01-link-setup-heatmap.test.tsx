import { act, screen } from "@testing-library/react-native";

import { advanceTime, press, renderApp } from "../support/render";

import { createTestServices } from "../support/createTestServices";

async function openHeatmapOnFreshInstall() {
  const services = await createTestServices({ settings: { hasSeenCaptureHint: true } });
  await renderApp(services);
  await press("New scan");
  await press(/^Heatmap/);
  return services;
}

test("on a fresh install, Heatmap shows Link setup and capture cannot start", async () => {
  const services = await openHeatmapOnFreshInstall();
  await advanceTime(5000);

  expect(screen.getByText("Waiting for first reading")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
  expect(services.arTracking.controls.getState().sessionState).toBe("stopped");
});

test("capture can start once the first sample has arrived", async () => {
  const services = await openHeatmapOnFreshInstall();
  act(() => services.signalSource.emitSample());
  await advanceTime(100);
  await advanceTime(2000);

  expect(await screen.findByRole("button", { name: "Start" })).toBeEnabled();
});
