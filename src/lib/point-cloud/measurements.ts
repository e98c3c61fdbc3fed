import type { PointContext } from "~/lib/capture/surfaceRecorder";

import type { SignalPoint } from "./pointFormat";
import { getDistance3 } from "./vector";

/** Bounds the length of the log while the phone is stationary. */
const MIN_SPACING_M = 0.5;

/** Appends the camera position and dBm, unless the last entry is within MIN_SPACING_M. */
export function logMeasurement(
  measurements: SignalPoint[],
  { cameraPosition, dbm }: PointContext,
): void {
  const lastMeasurement = measurements.at(-1);
  if (lastMeasurement && getDistance3(lastMeasurement, cameraPosition) < MIN_SPACING_M) return;
  measurements.push({ ...cameraPosition, dbm });
}
