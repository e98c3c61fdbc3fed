import { screen } from "@testing-library/react-native";

import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderComponent } from "../../../test/support/render";
import { FullScreenAdHost } from "./FullScreenAdHost";

async function renderHost() {
  const services = await createTestServices();
  await renderComponent(services, <FullScreenAdHost />);
  return services;
}

test("a rewarded ad counts down", async () => {
  const { ads } = await renderHost();
  void ads.showRewarded();
  await advanceTime();

  await advanceTime(3000);

  expect(screen.getByText("7 s")).toBeOnTheScreen();
});

test.each([
  ["showRewarded", 10_000],
  ["showInterstitial", 5000],
])("%s resolves to shown once the ad has run", async (methodName, durationMs) => {
  const { ads } = await renderHost();
  const result = ads[methodName]();
  await advanceTime();
  await advanceTime(durationMs);

  await press("Continue");

  expect(await result).toBe("shown");
});

test("an ad that is closed early is skipped", async () => {
  const { ads } = await renderHost();
  const result = ads.showRewarded();

  await press("Close the ad");

  expect(await result).toBe("skipped");
});

test("an ad fails offline", async () => {
  const { ads, network } = await renderHost();
  network.controls.setState({ connectionType: "none" });

  expect(await ads.showInterstitial()).toBe("failed");
});

test("an ad fails if it does not load in time", async () => {
  const { ads, network } = await renderHost();
  network.getConnectionType = () => new Promise(() => undefined);
  const result = ads.showInterstitial();

  await advanceTime(2000);

  expect(await result).toBe("failed");
});
