import { act, screen } from "@testing-library/react-native";

import { advanceTime, press } from "../support/render";
import { getStoredReadings, openSurvey, startLongPress, tapPlan } from "../support/survey";

async function stopFeed(services, durationMs) {
  act(() => services.signalSource.controls.setState({ isRunning: false }));
  await advanceTime(durationMs);
}

describe("check 6: the feed stops for 3 s during a floor-plan survey", () => {
  it("shows the No signal feed banner", async () => {
    await stopFeed(await openSurvey(), 3000);
    expect(screen.getByText("No signal feed")).toBeOnTheScreen();
  });

  it("stores no reading for a tap", async () => {
    const services = await openSurvey();
    await stopFeed(services, 3000);
    await tapPlan({ x: 5, y: 5 });
    expect(await getStoredReadings(services)).toEqual([]);
  });

  it("stores no further reading during a long press", async () => {
    const services = await openSurvey();
    await startLongPress({ x: 5, y: 5 });
    await stopFeed(services, 3000);
    expect(await getStoredReadings(services)).toHaveLength(1);
  });

  it("still stores a reading while the last sample is under 2 s old", async () => {
    const services = await openSurvey();
    act(() => services.signalSource.emitSample());
    await stopFeed(services, 1900);
    await tapPlan({ x: 5, y: 5 });
    expect(await getStoredReadings(services)).toHaveLength(1);
  });

  it("measures again after a restart from the banner", async () => {
    const services = await openSurvey();
    await stopFeed(services, 3000);
    await press("Restart feed");
    await tapPlan({ x: 5, y: 5 });
    expect(await getStoredReadings(services)).toHaveLength(1);
  });
});
