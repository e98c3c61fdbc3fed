import { screen } from "@testing-library/react-native";

import { advanceTime, press, renderApp } from "../support/render";

import { addToCounter, getCounter } from "~/lib/entitlements/counters";

import { createTestServices } from "../support/createTestServices";

async function createServicesWithCounter(startCount) {
  const services = await createTestServices({
    isFeedRunning: true,
    settings: { hasReceivedSample: true },
  });
  await addToCounter(services.database, "quickScanStarts", startCount);
  return services;
}

test("the fourth start plays an interstitial before the camera starts", async () => {
  const services = await createServicesWithCounter(3);

  await renderApp(services, "/quick-scan");

  expect(await screen.findByLabelText("Ad")).toBeOnTheScreen();
  expect(services.arTracking.controls.getState().sessionState).toBe("stopped");
});

test("the scan starts when the interstitial ends", async () => {
  await renderApp(await createServicesWithCounter(3), "/quick-scan");
  await screen.findByLabelText("Ad");
  for (let second = 0; second < 6; second++) await advanceTime(1000);

  await press("Continue");

  expect(await screen.findByRole("radio", { name: "Lava" })).toBeOnTheScreen();
});

test("with networking disabled the fourth start goes directly to the scan", async () => {
  const services = await createServicesWithCounter(3);
  services.network.controls.setState({ connectionType: "none" });

  await renderApp(services, "/quick-scan");

  expect(await screen.findByRole("radio", { name: "Lava" })).toBeOnTheScreen();
  expect(await getCounter(services.database, "quickScanStarts")).toBe(4);
});
