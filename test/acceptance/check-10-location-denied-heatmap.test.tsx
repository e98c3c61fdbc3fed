import { screen } from "@testing-library/react-native";

import { createCaptureServices, listRecords, measureAt } from "../support/captureScreen";
import { advanceTime, press, renderApp } from "../support/render";

const EXPLANATION_TITLE = "The network name is hidden";

async function openHeatmapWithLocationDenied() {
  const services = await createCaptureServices();
  services.permissions.controls.setState({ location: "denied" });
  await renderApp(services, "/capture/heatmap");
  return services;
}

test("with location denied, a Heatmap explains it once", async () => {
  const services = await openHeatmapWithLocationDenied();
  expect(await screen.findAllByText(EXPLANATION_TITLE)).toHaveLength(1);

  await press("OK");
  await press("Start");
  await measureAt(services, { x: 0 });
  await press("Pause");
  await press("Resume");
  await advanceTime(1000);
  expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
});

test("with location denied, the network shows as Unknown and no name is stored", async () => {
  const services = await openHeatmapWithLocationDenied();
  await press("OK");
  await press("Start");
  await measureAt(services, { x: 0 }, { ssid: "HomeNet" });

  expect(screen.getByText("Unknown")).toBeOnTheScreen();
  expect(await listRecords(services, "readings")).toMatchObject([{ ssid: null }]);
});
