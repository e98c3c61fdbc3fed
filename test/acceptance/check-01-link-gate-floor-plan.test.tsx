import { act, screen } from "@testing-library/react-native";

import { buildScanContent } from "../builders/records";
import { createTestServices } from "../support/createTestServices";
import { advanceTime, renderApp } from "../support/render";

async function openSurveyOnFreshInstall() {
  const services = await createTestServices({ scans: [buildScanContent()] });
  await renderApp(services, "/scan/scan1/survey");
  return services;
}

describe("check 1: a floor-plan survey on a fresh install without the shortcut", () => {
  it("shows Link setup", async () => {
    await openSurveyOnFreshInstall();
    expect(screen.getByText(/Waiting for (the )?first reading/i)).toBeOnTheScreen();
  });

  it("shows no plan to tap", async () => {
    await openSurveyOnFreshInstall();
    await advanceTime(5000);
    expect(screen.queryByTestId("viewport")).toBeNull();
  });

  it("starts once the first sample has arrived", async () => {
    const services = await openSurveyOnFreshInstall();
    act(() => services.signalSource.controls.setState({ isRunning: true }));
    await advanceTime(100);
    await advanceTime(2000);
    expect(await screen.findByRole("radio", { name: "Measure" })).toBeChecked();
  });
});
