import { DeviceMotion } from "expo-sensors";
import { useEffect, useState } from "react";

import { createMotionMonitor, type MotionHint, type MotionSample } from "~/lib/ar/motionMonitor";
import { getStatusHint, type TrackingHint } from "~/lib/ar/trackingHint";
import { useServices } from "~/services/ServicesContext";

import { useArStatus } from "./arStatus";

const SENSOR_INTERVAL_MS = 100;
const HINT_INTERVAL_MS = 250;

/** Delivers nothing on a device without motion sensors. Returns a function that unsubscribes. */
function subscribeToMotion(listener: (sample: MotionSample) => void): () => void {
  const subscriptionPromise = DeviceMotion.isAvailableAsync().then((isAvailable) => {
    if (!isAvailable) return null;
    DeviceMotion.setUpdateInterval(SENSOR_INTERVAL_MS);
    return DeviceMotion.addListener(({ rotationRate, accelerationIncludingGravity: gravity }) => {
      // Android omits a field until its sensor has reported once.
      if (!rotationRate || !gravity) return;
      const { alpha, beta, gamma } = rotationRate;
      listener({
        timeMs: Date.now(),
        rotationRateDegPerS: Math.hypot(alpha, beta, gamma),
        gravity,
      });
    });
  });
  return () => void subscriptionPromise.then((subscription) => subscription?.remove());
}

function useMotionHint(): MotionHint | null {
  const { arTracking } = useServices();
  const [hint, setHint] = useState<MotionHint | null>(null);

  useEffect(() => {
    const monitor = createMotionMonitor();
    const unsubscribeFromMotion = subscribeToMotion(monitor.addMotionSample);
    const unsubscribeFromPoses = arTracking.subscribeToPoses(monitor.addPose);
    const timer = setInterval(() => setHint(monitor.getHint(Date.now())), HINT_INTERVAL_MS);
    return () => {
      unsubscribeFromMotion();
      unsubscribeFromPoses();
      clearInterval(timer);
    };
  }, [arTracking]);

  return hint;
}

/** A mode that is meant to look at the ground or the ceiling turns `isPitchChecked` off. */
export function useTrackingHint({ isPitchChecked = true } = {}): TrackingHint | null {
  const statusHint = useArStatus(getStatusHint);
  const isTracking = useArStatus((status) => status.trackingState === "normal");
  const motionHint = useMotionHint();

  if (!isTracking) return statusHint;
  const isPitchHint = motionHint === "pointingDown" || motionHint === "pointingUp";
  return isPitchHint && !isPitchChecked ? null : motionHint;
}
