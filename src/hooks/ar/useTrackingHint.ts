import { useEffect, useState } from "react";

import { createMotionMonitor, type MotionHint } from "~/lib/ar/motionMonitor";
import { getStatusHint, type TrackingHint } from "~/lib/ar/trackingHint";
import { useServices } from "~/services/ServicesContext";

import { useArStatus } from "./arStatus";

const HINT_INTERVAL_MS = 250;

function useMotionHint(): MotionHint | null {
  const { arTracking } = useServices();
  const [hint, setHint] = useState<MotionHint | null>(null);

  useEffect(() => {
    const monitor = createMotionMonitor();
    const unsubscribeFromMotion = arTracking.subscribeToMotion(monitor.addMotionSample);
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
