import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { advanceTime, press, renderComponent } from "../../../test/support/render";

import { useTrackingHint } from "~/hooks/ar/useTrackingHint";

import { createTestServices } from "../../../test/support/createTestServices";
import { ArScene } from "./ArScene";
import { TrackingHintBanner } from "./TrackingHintBanner";

function Hint() {
  return <TrackingHintBanner hint={useTrackingHint()} />;
}

async function renderScene(element = <ArScene />) {
  const services = await createTestServices();
  await renderComponent(services, element);
  await advanceTime(1000);
  return services.arTracking;
}

const getSessionState = (arTracking) => arTracking.controls.getState().sessionState;

test("unmounting releases the camera", async () => {
  const arTracking = await renderScene();

  screen.rerender(<></>);
  await advanceTime();

  expect(getSessionState(arTracking)).toBe("stopped");
});

test("a remount by a layout change keeps the session", async () => {
  const arTracking = await renderScene();
  const start = jest.spyOn(arTracking, "start");

  screen.rerender(<ArScene key="landscape" />);
  await advanceTime();

  expect(start).not.toHaveBeenCalled();
  expect(getSessionState(arTracking)).toBe("running");
});

test("the session delivers points", async () => {
  const arTracking = await renderScene();
  const listener = jest.fn();
  arTracking.subscribeToPoints(listener);

  await advanceTime(700);

  expect(listener).toHaveBeenCalled();
});

test.each([
  [["inactive"], "running"],
  [["background"], "paused"],
  [["background", "active"], "running"],
])("after app states %j the session is %s", async (appStates, expectedSessionState) => {
  AppState.addEventListener.mockClear();
  const arTracking = await renderScene();

  for (const appState of appStates)
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTime();

  expect(getSessionState(arTracking)).toBe(expectedSessionState);
});

test("Retry revives a failed camera", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const arTracking = await renderScene();
  act(() => arTracking.fail());

  await press("Retry");

  expect(getSessionState(arTracking)).toBe("running");
});

describe("hints", () => {
  const sceneWithHint = (
    <>
      <ArScene />
      <Hint />
    </>
  );

  test.each([
    [{ trackingReason: "insufficientLight" }, "Too dark to track"],
    [{ isInterrupted: true }, "The camera is in use"],
    [{ isSwinging: true }, "Turn more slowly"],
    [{ speedFactor: 4 }, "Walk a little slower"],
  ])("%j shows “%s”", async (controls, expectedTitle) => {
    const arTracking = await renderScene(sceneWithHint);

    act(() => arTracking.controls.setState(controls));
    await advanceTime(2500);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
