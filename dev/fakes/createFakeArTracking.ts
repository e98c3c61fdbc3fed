import { createStore, type StoreApi } from "zustand/vanilla";

import type { Point3 } from "~/lib/geometry/types";
import type {
  ArAvailability,
  ArPhoto,
  ArPointBatch,
  ArPose,
  ArSessionEvent,
  ArTracking,
  MotionSample,
  TrackingReason,
} from "~/services/arTracking";

import { buildPose } from "../../test/builders/arPose";
import { castPoints } from "../simulation/castPoints";
import { createRandom } from "../simulation/createRandom";
import { getSimulatedDbm } from "../simulation/getSimulatedDbm";
import { getRoutePose, type RouteName } from "../simulation/routes";
import { steerPose, type Steering } from "../simulation/steerPose";
import { createEmitter } from "./createEmitter";
import type { FakeSignalSource } from "./createFakeSignalSource";

const FRAME_INTERVAL_MS = 40;
const POINT_INTERVAL_MS = 200;
/** How long tracking stays limited after a start or an interruption. */
const SETTLING_MS = 600;
const SWING_RATE_DEG_PER_S = 240;
const ROUTER_BSSID = "a4:2b:b0:5e:10:01";

export interface ArControls {
  availability: ArAvailability;
  hasDepth: boolean;
  route: RouteName;
  /** "manual" moves only through `steer`, and "scripted" emits only what a test passes in. */
  motion: "route" | "manual" | "scripted";
  isWalking: boolean;
  speedFactor: number;
  /** What the motion sensor reports. */
  isSwinging: boolean;
  /** Null tracks normally. */
  trackingReason: TrackingReason | null;
  isInterrupted: boolean;
  /** While false, tracking stays limited after an interruption. */
  canRelocalize: boolean;
  /** Whether the position in the house decides the fake feed's dBm. */
  isSignalSimulated: boolean;
  /** Written by the fake. */
  sessionState: "stopped" | "running" | "paused";
}

/** What a mounted camera view contributes to the session. */
interface CameraView {
  projectionMatrix?: readonly number[];
  takePhoto(): ArPhoto;
}

export interface FakeArTracking extends ArTracking {
  controls: StoreApi<ArControls>;
  /** Returns a function that detaches the view. */
  attachView(view: CameraView): () => void;
  steer(steering: Steering): void;
  emitPose(position: Point3, overrides?: Partial<ArPose>): void;
  emitPoints(values: ArrayLike<number>, source?: ArPointBatch["source"]): void;
  loseWorldFrame(): void;
  fail(): void;
}

export function createFakeArTracking(signalSource: FakeSignalSource): FakeArTracking {
  const controls = createStore<ArControls>(() => ({
    availability: "ready",
    hasDepth: true,
    route: "groundFloor",
    motion: "route",
    isWalking: true,
    speedFactor: 1,
    isSwinging: false,
    trackingReason: null,
    isInterrupted: false,
    canRelocalize: true,
    isSignalSimulated: true,
    sessionState: "stopped",
  }));
  const poses = createEmitter<ArPose>();
  const points = createEmitter<ArPointBatch>();
  const motionSamples = createEmitter<MotionSample>();
  const events = createEmitter<ArSessionEvent>();
  const random = createRandom();

  let view: CameraView | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  let pose = buildPose();
  let routeTimeS = 0;
  let lastFrameMs = 0;
  let nextPointsMs = 0;
  let settling: { reason: TrackingReason; endMs: number } = { reason: "initializing", endMs: 0 };

  function beginSettling(reason: TrackingReason): void {
    settling = { reason, endMs: Date.now() + SETTLING_MS };
    lastFrameMs = Date.now();
  }

  function getTrackingReason(): TrackingReason | null {
    const { trackingReason, canRelocalize } = controls.getState();
    if (settling.reason === "relocalizing" && !canRelocalize) return "relocalizing";
    return Date.now() < settling.endMs ? settling.reason : trackingReason;
  }

  function emitFrame(): void {
    const { motion, route, isWalking, speedFactor, isInterrupted, hasDepth } = controls.getState();
    const timeMs = Date.now();
    const elapsedS = (timeMs - lastFrameMs) / 1000;
    lastFrameMs = timeMs;
    if (motion === "scripted" || isInterrupted) return;

    if (motion === "route") {
      if (isWalking) routeTimeS += elapsedS * speedFactor;
      pose = getRoutePose(route, routeTimeS);
    }
    motionSamples.emit({
      timeMs,
      rotationRateDegPerS: controls.getState().isSwinging ? SWING_RATE_DEG_PER_S : 0,
      gravity: { x: 0, y: -Math.hypot(pose.direction.x, pose.direction.z), z: pose.direction.y },
    });
    const trackingReason = getTrackingReason();
    poses.emit({
      ...pose,
      timeMs,
      trackingState: trackingReason === null ? "normal" : "limited",
      trackingReason,
      projectionMatrix: view?.projectionMatrix ?? pose.projectionMatrix,
    });
    if (trackingReason === null && timeMs >= nextPointsMs) {
      nextPointsMs = timeMs + POINT_INTERVAL_MS;
      points.emit(castPoints(pose, hasDepth ? "depth" : "features", random));
    }
  }

  function applySessionState({ sessionState, isSignalSimulated }: ArControls): void {
    clearInterval(timer);
    if (sessionState === "running") timer = setInterval(emitFrame, FRAME_INTERVAL_MS);
    signalSource.setSignalModel(
      isSignalSimulated && sessionState !== "stopped"
        ? () => ({ rssi: getSimulatedDbm(pose.position), bssid: ROUTER_BSSID })
        : null,
    );
  }

  controls.subscribe((state, previous) => {
    applySessionState(state);
    if (state.route !== previous.route) routeTimeS = 0;
    if (state.isInterrupted === previous.isInterrupted) return;
    if (!state.isInterrupted) beginSettling("relocalizing");
    events.emit({ type: state.isInterrupted ? "interrupted" : "interruptionEnded" });
  });

  return {
    controls,
    subscribeToPoses: poses.subscribe,
    subscribeToPoints: points.subscribe,
    subscribeToMotion: motionSamples.subscribe,
    subscribeToEvents: events.subscribe,
    getAvailability: async () => controls.getState().availability,
    requestInstall: async () => controls.setState({ availability: "ready" }),
    pause: async () => controls.setState({ sessionState: "paused" }),
    stop: async () => controls.setState({ sessionState: "stopped" }),

    async start() {
      routeTimeS = 0;
      pose = getRoutePose(controls.getState().route, 0);
      beginSettling("initializing");
      controls.setState({ sessionState: "running" });
      if (controls.getState().isInterrupted) events.emit({ type: "interrupted" });
      return { hasDepth: controls.getState().hasDepth };
    },

    async resume() {
      beginSettling("relocalizing");
      controls.setState({ sessionState: "running" });
    },

    async takePhoto() {
      if (view === null) throw new Error("takePhoto requires a mounted camera view.");
      return view.takePhoto();
    },

    attachView(attachedView) {
      view = attachedView;
      return () => {
        if (view === attachedView) view = null;
      };
    },

    steer(steering) {
      controls.setState({ motion: "manual" });
      pose = steerPose(pose, steering);
    },

    emitPose(position, overrides) {
      pose = buildPose({
        position,
        projectionMatrix: view?.projectionMatrix ?? pose.projectionMatrix,
        ...overrides,
      });
      poses.emit(pose);
    },

    emitPoints: (values, source = "depth") =>
      points.emit({ source, values: Float32Array.from(values) }),

    loseWorldFrame() {
      beginSettling("initializing");
      events.emit({ type: "worldFrameLost" });
    },

    fail() {
      controls.setState({ sessionState: "stopped" });
      events.emit({ type: "failed", message: "The simulated camera failed." });
    },
  };
}
