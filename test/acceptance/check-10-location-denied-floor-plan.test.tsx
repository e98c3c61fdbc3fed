import { screen } from "@testing-library/react-native";

import { advanceTime, press } from "../support/render";
import { createSurveyServices, getStoredReadings, renderSurvey, tapPlan } from "../support/survey";

const EXPLANATION_TITLE = "The network name is hidden";

async function openSurveyWithoutLocation() {
  const services = await createSurveyServices();
  services.permissions.controls.setState({ location: "blocked" });
  await renderSurvey(services);
  await advanceTime(1000);
  return services;
}

describe("check 10: a floor-plan survey with location denied", () => {
  it("shows one explanation", async () => {
    await openSurveyWithoutLocation();
    expect(screen.getAllByText(EXPLANATION_TITLE)).toHaveLength(1);
  });

  it("does not explain again during the survey", async () => {
    await openSurveyWithoutLocation();
    await press("OK");
    await tapPlan({ x: 5, y: 5 });
    await advanceTime(5000);
    expect(screen.queryByText(EXPLANATION_TITLE)).toBeNull();
  });

  it("shows the network name as Unknown", async () => {
    await openSurveyWithoutLocation();
    await press("OK");
    expect(screen.getByText("Unknown")).toBeOnTheScreen();
  });

  it("keeps the reading without a network name", async () => {
    const services = await openSurveyWithoutLocation();
    await press("OK");
    await tapPlan({ x: 5, y: 5 });
    expect(await getStoredReadings(services)).toMatchObject([{ dbm: -58, ssid: null }]);
  });
});
