import { act, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildReading } from "../../../../test/builders/records";
import { advanceTime, press } from "../../../../test/support/render";
import {
  getStoredContent,
  getStoredReadings,
  matchPosition,
  openSurvey,
  setSignal,
  startLongPress,
  tapPlan,
  toFittedPoint,
} from "../../../../test/support/survey";
import {
  dragGesture,
  getDrawnReadingCount,
  layOutViewport,
  pinchViewport,
  tapViewport,
} from "../../../../test/support/viewport";

jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("~/lib/limits", () => ({ ...jest.requireActual("~/lib/limits"), MAX_READING_COUNT: 30 }));

beforeEach(() => jest.clearAllMocks());

describe("a tap", () => {
  it("stores the current sample at the tapped position", async () => {
    const services = await openSurvey();
    await tapPlan({ x: 5, y: 2 });
    expect(await getStoredReadings(services)).toMatchObject([
      { ...matchPosition(5, 2), z: 0, dbm: -58, ssid: "HomeNet", apId: null },
    ]);
  });

  it("is acknowledged with a haptic and a ripple", async () => {
    await openSurvey();
    await tapPlan({ x: 5, y: 2 });
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId("placement-ripple")).toBeOnTheScreen();
  });

  it("draws the reading and the heatmap", async () => {
    await openSurvey();
    await tapPlan({ x: 5, y: 2 });
    expect(await screen.findByTestId("map-raster")).toBeOnTheScreen();
    expect(getDrawnReadingCount()).toBe(1);
  });

  it("does not reload the scan", async () => {
    const services = await openSurvey();
    const runTransaction = jest.spyOn(services.database, "runTransaction");
    await tapPlan({ x: 5, y: 2 });
    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  it("places nothing outside the plan", async () => {
    const services = await openSurvey();
    await tapPlan({ x: 5, y: -1 });
    expect(await getStoredReadings(services)).toEqual([]);
  });

  it("places nothing with two fingers", async () => {
    const services = await openSurvey();
    getByGestureTestId("viewport-tap").handlers.onTouchesDown({ numberOfTouches: 2 });
    await tapPlan({ x: 5, y: 2 });
    expect(await getStoredReadings(services)).toEqual([]);
  });

  it("lands on the same plan pixel while zoomed", async () => {
    const services = await openSurvey();
    const focus = toFittedPoint({ x: 5, y: 5 });
    const target = toFittedPoint({ x: 2.5, y: 1.25 });
    await pinchViewport(focus, 2);
    await tapViewport({ x: 2 * target.x - focus.x, y: 2 * target.y - focus.y });
    expect(await getStoredReadings(services)).toMatchObject([matchPosition(2.5, 1.25)]);
  });

  it("finds the same spot in the middle of the view after a rotation", async () => {
    const services = await openSurvey();
    await pinchViewport(toFittedPoint({ x: 5, y: 5 }), 4);
    await tapViewport({ x: 200, y: 300 });
    await layOutViewport({ width: 600, height: 400 });
    await tapViewport({ x: 300, y: 200 });
    const [portraitReading, landscapeReading] = await getStoredReadings(services);
    expect(landscapeReading).toMatchObject(matchPosition(portraitReading.x, portraitReading.y));
  });

  it("reports a failed write and does not acknowledge it", async () => {
    const services = await openSurvey();
    jest.spyOn(console, "warn").mockImplementation(() => undefined);
    jest.spyOn(services.database, "runTransaction").mockRejectedValueOnce(new Error("SQLITE_FULL"));
    await tapPlan({ x: 5, y: 2 });
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(impactAsync).not.toHaveBeenCalled();
    expect(getDrawnReadingCount()).toBe(0);
  });

  it("is refused with the reason at the reading limit", async () => {
    const services = await openSurvey({
      readings: Array.from({ length: 30 }, () => buildReading()),
    });
    await tapPlan({ x: 5, y: 2 });
    expect(screen.getByText(/This survey is full at 30 readings/)).toBeOnTheScreen();
    expect(await getStoredReadings(services)).toHaveLength(30);
  });
});

it("places no reading for a pan or a pinch", async () => {
  const services = await openSurvey();
  await dragGesture("viewport-pan", { x: 200, y: 280 }, { x: 260, y: 300 });
  await pinchViewport({ x: 200, y: 280 }, 2);
  expect(await getStoredReadings(services)).toEqual([]);
});

describe("a long press", () => {
  it("stores one reading per sample at the finger's current position", async () => {
    const services = await openSurvey();
    const longPress = await startLongPress({ x: 2, y: 2 });
    await longPress.moveTo({ x: 4, y: 2 });
    await setSignal(services, { dbm: -61 });
    await longPress.moveTo({ x: 6, y: 2 });
    await setSignal(services, { dbm: -64 });
    expect(await getStoredReadings(services)).toMatchObject([
      { ...matchPosition(2, 2), dbm: -58 },
      { ...matchPosition(4, 2), dbm: -61 },
      { ...matchPosition(6, 2), dbm: -64 },
    ]);
  });

  it("stops when the finger lifts", async () => {
    const services = await openSurvey();
    const longPress = await startLongPress({ x: 2, y: 2 });
    await longPress.release();
    await advanceTime(3000);
    expect(await getStoredReadings(services)).toHaveLength(1);
  });

  it("is undone in one step", async () => {
    const services = await openSurvey();
    await tapPlan({ x: 9, y: 9 });
    const longPress = await startLongPress({ x: 2, y: 2 });
    await advanceTime(3000);
    await longPress.release();
    await press("Undo");
    expect(await getStoredReadings(services)).toMatchObject([matchPosition(9, 9)]);
  });
});

describe("on another network", () => {
  async function joinOtherNetwork(answer) {
    const services = await openSurvey();
    await setSignal(services, { ssid: "Neighbor" });
    await press(answer);
    await tapPlan({ x: 5, y: 2 });
    return getStoredReadings(services);
  }

  it("stores nothing if the user does not count it", async () => {
    expect(await joinOtherNetwork(/Don.t count/)).toEqual([]);
  });

  it("measures if the user counts it", async () => {
    expect(await joinOtherNetwork("Count it")).toMatchObject([{ ssid: "Neighbor" }]);
  });
});

describe("off Wi-Fi", () => {
  async function startMarkingNoWifi() {
    const services = await openSurvey();
    act(() => services.network.controls.setState({ connectionType: "cellular" }));
    await advanceTime(3000);
    await press("Mark no Wi-Fi here");
    return services;
  }

  it("stores a marker and no reading", async () => {
    const services = await startMarkingNoWifi();
    await tapPlan({ x: 20, y: 8 });
    expect(await getStoredContent(services)).toMatchObject({
      readings: [],
      noSignalMarkers: [matchPosition(20, 8)],
    });
  });

  it("hatches the cells around the marker", async () => {
    await startMarkingNoWifi();
    await tapPlan({ x: 20, y: 8 });
    await advanceTime(500);
    expect(screen.getByTestId("map-hatch").props.d).not.toBe("");
  });

  it("returns to measuring when the signal is back", async () => {
    const services = await startMarkingNoWifi();
    act(() => services.network.controls.setState({ connectionType: "wifi" }));
    await advanceTime(1000);
    expect(screen.getByRole("radio", { name: "Measure" })).toBeChecked();
  });
});

it("shows the spacing hint until the first reading", async () => {
  await openSurvey({}, { hasSeenSurveyHint: false });
  expect(screen.getByText(/every 2 to 3 m/)).toBeOnTheScreen();
  await tapPlan({ x: 5, y: 2 });
  expect(screen.queryByText(/every 2 to 3 m/)).toBeNull();
});

it.each(["🧊", "J & L", "a+b", "100%"])("shows the network name %s exactly", async (ssid) => {
  const services = await openSurvey();
  await setSignal(services, { ssid });
  await press("Count it");
  expect(screen.getByText(ssid)).toBeOnTheScreen();
});

it("keeps the screen awake", async () => {
  await openSurvey();
  expect(useKeepAwake).toHaveBeenCalled();
});
