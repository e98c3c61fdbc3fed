import type { ArPose, MotionSample } from "~/services/arTracking";

const MAX_ROTATION_RATE_DEG_PER_S = 150;
const MIN_PITCH_DEG = -70;
const MAX_PITCH_DEG = 45;
/** With one sample a second, a faster walk leaves readings farther apart than they reach. */
const MAX_WALKING_SPEED_M_PER_S = 1.6;
const SPEED_INTERVAL_MS = 500;
const HINT_HOLD_MS = 1500;

export type MotionHint = "swinging" | "walkingTooFast" | "pointingDown" | "pointingUp";

/** How long a fault must last before it shows. The order of the keys is the order of priority. */
const ONSET_MS: Record<MotionHint, number> = {
  swinging: 200,
  walkingTooFast: 1000,
  pointingDown: 2000,
  pointingUp: 2000,
};

interface MotionMonitor {
  addMotionSample(sample: MotionSample): void;
  addPose(pose: ArPose): void;
  getHint(timeMs: number): MotionHint | null;
}

/** Detects handling faults. A brief fault shows no hint, and a hint stays long enough to read. */
export function createMotionMonitor(): MotionMonitor {
  const faultStartMs = new Map<MotionHint, number>();
  const hintEndMs = new Map<MotionHint, number>();
  let referencePose: ArPose | null = null;

  function recordFault(hint: MotionHint, isPresent: boolean, timeMs: number): void {
    if (!isPresent) {
      faultStartMs.delete(hint);
      return;
    }
    const startMs = faultStartMs.get(hint) ?? timeMs;
    faultStartMs.set(hint, startMs);
    if (timeMs - startMs >= ONSET_MS[hint]) hintEndMs.set(hint, timeMs + HINT_HOLD_MS);
  }

  return {
    addMotionSample({ timeMs, rotationRateDegPerS, gravity }) {
      const pitchDeg = (Math.atan2(gravity.z, Math.hypot(gravity.x, gravity.y)) * 180) / Math.PI;
      recordFault("swinging", rotationRateDegPerS > MAX_ROTATION_RATE_DEG_PER_S, timeMs);
      recordFault("pointingDown", pitchDeg < MIN_PITCH_DEG, timeMs);
      recordFault("pointingUp", pitchDeg > MAX_PITCH_DEG, timeMs);
    },

    addPose(pose) {
      if (pose.trackingState !== "normal") {
        referencePose = null;
        return;
      }
      referencePose ??= pose;
      const elapsedMs = pose.timeMs - referencePose.timeMs;
      if (elapsedMs < SPEED_INTERVAL_MS) return;
      const { x, z } = referencePose.position;
      const speed = Math.hypot(pose.position.x - x, pose.position.z - z) / (elapsedMs / 1000);
      recordFault("walkingTooFast", speed > MAX_WALKING_SPEED_M_PER_S, pose.timeMs);
      referencePose = pose;
    },

    getHint(timeMs) {
      const hints = Object.keys(ONSET_MS) as MotionHint[];
      return hints.find((hint) => timeMs < (hintEndMs.get(hint) ?? 0)) ?? null;
    },
  };
}
