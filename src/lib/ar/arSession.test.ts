import { createStore } from "zustand/vanilla";

import { createFakeArTracking } from "../../../dev/fakes/createFakeArTracking";
import { createFakeSignalSource } from "../../../dev/fakes/createFakeSignalSource";
import { IDLE_AR_STATUS, RELOCALIZATION_TIMEOUT_MS, startArSession } from "./arSession";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function startTracking(overrides = {}) {
  const arTracking = createFakeArTracking(createFakeSignalSource({ isRunning: false }));
  const status = createStore(() => ({ ...IDLE_AR_STATUS, worldFrameId: 0 }));

  const session = startArSession({ ...arTracking, ...overrides }, status);
  await jest.advanceTimersByTimeAsync(1000);
  return { arTracking, controls: arTracking.controls, status, session };
}

test("a started session reports normal tracking and its depth", async () => {
  const { status } = await startTracking();

  expect(status.getState()).toMatchObject({ trackingState: "normal", hasDepth: true });
});

test("poses that change no state do not notify subscribers", async () => {
  const { status } = await startTracking();
  const listener = jest.fn();
  status.subscribe(listener);

  await jest.advanceTimersByTimeAsync(2000);

  expect(listener).not.toHaveBeenCalled();
});

test("an interruption ends tracking at once", async () => {
  const { controls, status } = await startTracking();

  controls.setState({ isInterrupted: true });

  expect(status.getState()).toMatchObject({
    trackingState: "unavailable",
    interruption: "cameraUnavailable",
  });
});

test("a pose that was queued before a pause does not resume tracking", async () => {
  const { arTracking, session, status } = await startTracking();
  session.pause();

  arTracking.emitPose({ x: 0, y: 0, z: 0 });

  expect(status.getState().trackingState).toBe("unavailable");
});

test("relocalizing after a long pause keeps the world frame", async () => {
  const { session, status } = await startTracking();
  session.pause();
  await jest.advanceTimersByTimeAsync(2 * RELOCALIZATION_TIMEOUT_MS);

  session.resume();
  await jest.advanceTimersByTimeAsync(2 * RELOCALIZATION_TIMEOUT_MS);

  expect(status.getState()).toMatchObject({ trackingState: "normal", worldFrameId: 0 });
});

test("relocalizing that times out tracks on in a new world frame", async () => {
  const { controls, session, status } = await startTracking();
  controls.setState({ canRelocalize: false });
  session.pause();

  session.resume();
  await jest.advanceTimersByTimeAsync(RELOCALIZATION_TIMEOUT_MS + 1000);

  expect(status.getState()).toMatchObject({ trackingState: "normal", worldFrameId: 1 });
});

test("a frame that the system discards changes worldFrameId", async () => {
  const { arTracking, status } = await startTracking();

  arTracking.loseWorldFrame();

  expect(status.getState().worldFrameId).toBe(1);
});

test("a start that rejects marks the session as failed", async () => {
  jest.spyOn(console, "warn").mockImplementation();

  const { status } = await startTracking({ start: () => Promise.reject(new Error("No camera.")) });

  expect(status.getState().hasFailed).toBe(true);
});
