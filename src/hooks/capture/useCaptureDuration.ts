import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { CaptureSession } from "~/lib/capture/captureSession";
import { getDurationMs } from "~/lib/capture/captureState";
import { formatDuration } from "~/lib/capture/formatDuration";

const CLOCK_INTERVAL_MS = 1000;

/** Returns the recording time as text. It re-renders its caller every second while recording. */
export function useCaptureDuration(session: CaptureSession): string {
  const status = useStore(session.store, (state) => state.status);
  const earlierDurationMs = useStore(session.store, (state) => state.earlierDurationMs);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (status.kind !== "recording") return;
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status]);

  return formatDuration(getDurationMs({ status, earlierDurationMs }, nowMs));
}
