import { act } from "@testing-library/react-native";

import { advanceTime, press, renderApp } from "./render";

import { selectRecords } from "~/lib/database/recordQueries";

import { createTestServices } from "./createTestServices";

/** A linked install whose camera and feed deliver only what the test emits. */
export async function createCaptureServices({ settings, scans } = {}) {
  const services = await createTestServices({
    settings: { hasReceivedSample: true, hasSeenCaptureHint: true, ...settings },
    scans,
  });
  services.arTracking.controls.setState({ motion: "scripted", isSignalSimulated: false });
  return services;
}

/** One second later, the phone is at `position`. */
export async function moveTo(services, position) {
  await advanceTime(1000);
  act(() => services.arTracking.emitPose({ x: 0, y: 0, z: 0, ...position }));
}

/** One second later, the phone is at `position` and a sample arrives. */
export async function measureAt(services, position, sampleOverrides) {
  await moveTo(services, position);
  act(() => services.signalSource.emitSample({ rssi: -60, ...sampleOverrides }));
  await advanceTime(10);
}

/** Opens the capture screen, taps Start and takes one reading at the origin. */
export async function startCapture({ mode = "heatmap", ...serviceOptions } = {}) {
  const services = await createCaptureServices(serviceOptions);
  await renderApp(services, `/capture/${mode}`);
  await press("Start");
  await measureAt(services, { x: 0 });
  return services;
}

export function listRecords(services, table) {
  return selectRecords(services.database, table);
}
