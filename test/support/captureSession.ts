import { createCaptureSession } from "~/lib/capture/captureSession";
import { getScanContent } from "~/lib/database/scanContent";

import { buildPose } from "../builders/arPose";
import { createTestServices } from "./createTestServices";

const START_TIME_MS = Date.parse("2027-01-08T10:00:00.000Z");

/** A session on real SQLite with its own clock, and helpers that stand for the phone's inputs. */
export async function createTestCapture({ mode = "heatmap", surfaceRecorder = null, scans } = {}) {
  const services = await createTestServices({ scans });
  const onWriteError = jest.fn();
  let nowMs = START_TIME_MS;
  const session = createCaptureSession({
    services,
    newScan: { id: "walk", mode, name: "Walk", defaultProjectName: "Home" },
    surfaceRecorder,
    getNowMs: () => nowMs,
    onWriteError,
  });

  function advanceClock(durationMs) {
    nowMs += durationMs;
  }

  function emitPose(position, overrides = {}) {
    const fullPosition = { x: 0, y: 0, z: 0, ...position };
    session.handlePose(buildPose({ position: fullPosition, timeMs: nowMs, ...overrides }));
  }

  function emitSample(overrides = {}) {
    session.handleSample({ rssi: -60, ssid: "HomeNet", bssid: null, ts: nowMs, ...overrides });
  }

  /** One second later, the phone is at `position` and a sample arrives. */
  function measureAt(position, sampleOverrides) {
    advanceClock(1000);
    emitPose(position);
    emitSample(sampleOverrides);
  }

  /** Returns what a relaunch would find, once the writes in flight have finished. */
  async function readStoredContent() {
    await new Promise((resolve) => setTimeout(resolve));
    return getScanContent(services.database, "walk");
  }

  return {
    services,
    session,
    onWriteError,
    advanceClock,
    emitPose,
    emitSample,
    measureAt,
    readStoredContent,
    getNowMs: () => nowMs,
    getState: () => session.store.getState(),
  };
}

export async function startTestCapture(options) {
  const capture = await createTestCapture(options);
  await capture.session.start();
  return capture;
}
