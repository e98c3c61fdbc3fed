import type { TrackingReason } from "~/services/arTracking";

import type { ArStatus } from "./arSession";
import type { MotionHint } from "./motionMonitor";

export type TrackingHint = TrackingReason | MotionHint | "cameraUnavailable";

/** Returns why tracking is not normal, or null if it is or if no hint would be seen. */
export function getStatusHint(status: ArStatus): TrackingHint | null {
  if (status.hasFailed || status.interruption === "background") return null;
  if (status.interruption !== null) return status.interruption;
  return status.trackingState === "normal" ? null : (status.trackingReason ?? "initializing");
}
