import type { SignalPoint } from "./pointFormat";
import { getDistance3 } from "./vector";

/** Bounds the length of the log while the phone is stationary. */
const MIN_SPACING_M = 0.5;

/** Appends `measurement`, unless the last entry is within MIN_SPACING_M of it. */
export function logMeasurement(measurements: SignalPoint[], measurement: SignalPoint): void {
  const lastMeasurement = measurements.at(-1);
  if (lastMeasurement && getDistance3(lastMeasurement, measurement) < MIN_SPACING_M) return;
  measurements.push(measurement);
}
