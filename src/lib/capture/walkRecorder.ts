import { getFloorY } from "~/lib/ar/poseGeometry";
import { createId } from "~/lib/database/createId";
import type { NoSignalMarker, Reading, TrailPoint } from "~/lib/database/records";
import { isSampleFresh } from "~/lib/signal/sampleFreshness";
import type { ArPose } from "~/services/arTracking";
import type { LinkSample } from "~/services/signalSource";

import { createTrailBuilder } from "./trailBuilder";

/** Samples keep arriving when poses stall, and an older pose is not where one was measured. */
const MAX_POSE_AGE_MS = 1000;

/** Applies the tracking and feed rules to poses and samples. It stores nothing. */
interface WalkRecorder {
  updatePose(pose: ArPose): void;
  /** Returns the latest pose, or null unless its tracking is normal. */
  getPose(): ArPose | null;
  /** Returns the dBm of the latest reading while its sample is fresh and the walk is unbroken. */
  getCurrentDbm(nowMs: number): number | null;
  /** Returns null for a repeated or stale sample, and without a current pose. */
  createReading(sample: LinkSample, nowMs: number): Reading | null;
  createMarker(nowMs: number): NoSignalMarker | null;
  /** Returns the next trail point under the latest pose, if one is due. */
  createTrailPoint(nowMs: number): TrailPoint | null;
  /** Ends the trail segment. The next one begins with the next reading. */
  breakWalk(): void;
}

export function createWalkRecorder(scanId: string): WalkRecorder {
  const trailBuilder = createTrailBuilder(scanId);
  let trackedPose: ArPose | null = null;
  let currentSample: LinkSample | null = null;
  let lastSampleTimeMs: number | null = null;

  function breakWalk(): void {
    currentSample = null;
    trailBuilder.endSegment();
  }

  function getCurrentDbm(nowMs: number): number | null {
    return currentSample && isSampleFresh(currentSample, nowMs) ? currentSample.rssi : null;
  }

  return {
    breakWalk,
    getPose: () => trackedPose,
    getCurrentDbm,
    updatePose(pose) {
      trackedPose = pose.trackingState === "normal" ? pose : null;
      if (trackedPose === null || getCurrentDbm(pose.timeMs) === null) breakWalk();
    },
    createReading(sample, nowMs) {
      if (trackedPose === null || nowMs - trackedPose.timeMs > MAX_POSE_AGE_MS) return null;
      if (sample.ts === lastSampleTimeMs || !isSampleFresh(sample, nowMs)) return null;
      if (getCurrentDbm(nowMs) === null) breakWalk();
      currentSample = sample;
      lastSampleTimeMs = sample.ts;
      const { rssi: dbm, ssid, bssid } = sample;
      const t = new Date(nowMs).toISOString();
      return { id: createId(), scanId, t, dbm, ssid, bssid, apId: null, ...trackedPose.position };
    },
    createMarker(nowMs) {
      const t = new Date(nowMs).toISOString();
      return trackedPose && { id: createId(), scanId, t, ...trackedPose.position };
    },
    createTrailPoint(nowMs) {
      if (trackedPose === null || getCurrentDbm(nowMs) === null) return null;
      return trailBuilder.extendTrail(
        { ...trackedPose.position, y: getFloorY(trackedPose) },
        nowMs,
      );
    },
  };
}
