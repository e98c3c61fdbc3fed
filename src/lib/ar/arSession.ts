import type { StoreApi } from "zustand/vanilla";

import type {
  ArPose,
  ArSessionEvent,
  ArTracking,
  TrackingReason,
  TrackingState,
} from "~/services/arTracking";

/** ARKit never gives up relocalizing, so the session does. */
export const RELOCALIZATION_TIMEOUT_MS = 20_000;

export interface ArStatus {
  trackingState: TrackingState;
  trackingReason: TrackingReason | null;
  interruption: "background" | "cameraUnavailable" | null;
  /** Increases when the world frame is lost. Positions from two frames cannot be combined. */
  worldFrameId: number;
  /** Null until the session has started. */
  hasDepth: boolean | null;
  hasFailed: boolean;
}

export const IDLE_AR_STATUS: Omit<ArStatus, "worldFrameId"> = {
  trackingState: "unavailable",
  trackingReason: "initializing",
  interruption: null,
  hasDepth: null,
  hasFailed: false,
};

export interface ArSession {
  pause(): void;
  resume(): void;
  /** Abandons the world frame and tracks in a new one. */
  restart(): void;
  stop(): void;
}

/** Starts tracking, and keeps `status` current without writing to it for every pose. */
export function startArSession(arTracking: ArTracking, status: StoreApi<ArStatus>): ArSession {
  let isStopped = false;
  let relocalizationTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(changes: Partial<ArStatus>): void {
    if (isStopped) return;
    status.setState(changes);
    const { trackingState, trackingReason, interruption, hasFailed } = status.getState();
    if (trackingState === "normal" || interruption !== null || hasFailed) clearTimer();
    else if (trackingReason === "relocalizing")
      relocalizationTimer ??= setTimeout(restart, RELOCALIZATION_TIMEOUT_MS);
  }

  function clearTimer(): void {
    clearTimeout(relocalizationTimer);
    relocalizationTimer = undefined;
  }

  function handleFailure(cause: unknown): void {
    console.warn("The AR session failed.", cause);
    setStatus({ trackingState: "unavailable", hasFailed: true });
  }

  function handlePose({ trackingState, trackingReason }: ArPose): void {
    const current = status.getState();
    if (current.interruption !== null || current.hasFailed) return;
    if (trackingState !== current.trackingState || trackingReason !== current.trackingReason)
      setStatus({ trackingState, trackingReason });
  }

  function handleEvent(event: ArSessionEvent): void {
    const { interruption, worldFrameId } = status.getState();
    switch (event.type) {
      case "interrupted":
        if (interruption === null)
          setStatus({ trackingState: "unavailable", interruption: "cameraUnavailable" });
        break;
      case "interruptionEnded":
        if (interruption === "cameraUnavailable") setStatus({ interruption: null });
        break;
      case "worldFrameLost":
        setStatus({ worldFrameId: worldFrameId + 1 });
        break;
      case "failed":
        handleFailure(event.message);
    }
  }

  function start(): void {
    arTracking.start().then(({ hasDepth }) => setStatus({ hasDepth }), handleFailure);
  }

  function resetStatus(): void {
    clearTimer();
    setStatus({ ...IDLE_AR_STATUS, worldFrameId: status.getState().worldFrameId + 1 });
  }

  function restart(): void {
    resetStatus();
    start();
  }

  const unsubscribeFromPoses = arTracking.subscribeToPoses(handlePose);
  const unsubscribeFromEvents = arTracking.subscribeToEvents(handleEvent);
  start();

  return {
    restart,
    pause() {
      if (status.getState().hasFailed) return;
      setStatus({ trackingState: "unavailable", interruption: "background" });
      arTracking.pause().catch(handleFailure);
    },
    resume() {
      const { interruption, hasFailed } = status.getState();
      if (interruption !== "background" || hasFailed) return;
      setStatus({ interruption: null });
      arTracking.resume().catch(handleFailure);
    },
    stop() {
      resetStatus();
      isStopped = true;
      unsubscribeFromPoses();
      unsubscribeFromEvents();
      arTracking.stop().catch(handleFailure);
    },
  };
}
