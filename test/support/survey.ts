/** Opens the survey screen and acts on it in plan meters. */
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getScanContent } from "~/lib/database/scanContent";

import { buildFloorPlan, buildScan, buildScanContent } from "../builders/records";
import { createTestServices } from "./createTestServices";
import { advanceTime, renderApp } from "./render";
import { layOutViewport, tapViewport } from "./viewport";

const { widthPx, metersPerPx } = buildFloorPlan();
const PLAN_WIDTH_M = widthPx * metersPerPx;

/** Stores an unfinished survey "scan1" of a 25 by 10 m plan. The feed reports -58 dBm. */
export async function createSurveyServices(content = {}, settings = {}) {
  const services = await createTestServices({
    isFeedRunning: true,
    settings: {
      hasReceivedSample: true,
      hasSeenSurveyHint: true,
      unitSystem: "metric",
      ...settings,
    },
    scans: [buildScanContent({ scan: buildScan({ state: "recording" }), ...content })],
  });
  services.signalSource.controls.setState({ dbm: -58, bssid: null });
  return services;
}

export async function renderSurvey(services) {
  const result = await renderApp(services, "/scan/scan1/survey");
  await layOutViewport();
  return result;
}

export async function openSurvey(content, settings) {
  const services = await createSurveyServices(content, settings);
  await renderSurvey(services);
  return services;
}

export function getStoredContent(services) {
  return getScanContent(services.database, "scan1");
}

export async function getStoredReadings(services) {
  return (await getStoredContent(services)).readings;
}

/** Returns the screen position of a plan point in the fitted view. */
export function toFittedPoint({ x, y }) {
  const frame = screen.getByTestId("map-frame", { includeHiddenElements: true });
  const { left, top, width } = StyleSheet.flatten(frame.props.style);
  return { x: left + (x * width) / PLAN_WIDTH_M, y: top + (y * width) / PLAN_WIDTH_M };
}

export function tapPlan(point) {
  return tapViewport(toFittedPoint(point));
}

/** Changes what the feed reports, and waits for its next sample. */
export async function setSignal(services, controls) {
  act(() => services.signalSource.controls.setState(controls));
  await advanceTime(1000);
}

/** `fireGestureHandler` always ends its gesture, so a finger that stays down needs single events. */
export async function startLongPress(point) {
  const { handlerTag } = getByGestureTestId("viewport-long-press");
  async function emit(eventName, planPoint, states) {
    const event = { handlerTag, ...toFittedPoint(planPoint), ...states };
    act(() => DeviceEventEmitter.emit(eventName, event));
    await advanceTime(10);
  }
  const changeState = (oldState, state) =>
    emit("onGestureHandlerStateChange", point, { oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    moveTo: (newPoint) => emit("onGestureHandlerEvent", newPoint, { state: State.ACTIVE }),
    release: () => changeState(State.ACTIVE, State.END),
  };
}

/** Matches a record at this plan position. */
export function matchPosition(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}
