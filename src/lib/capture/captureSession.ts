import { createStore, type StoreApi } from "zustand/vanilla";

import { assertBelowCap } from "~/lib/entitlements/caps";
import type { Point3 } from "~/lib/geometry/types";
import { MAX_READING_COUNT } from "~/lib/limits";
import type { ArPointBatch, ArPose } from "~/services/arTracking";
import type { LinkSample } from "~/services/signalSource";

import {
  getDurationMs,
  INITIAL_CAPTURE_STATE,
  MAX_TRAIL_DOT_COUNT,
  type CaptureState,
  type CaptureStatus,
  type EndReason,
  type PauseReason,
} from "./captureState";
import {
  createCaptureStorage,
  type CaptureStorage,
  type CaptureStorageOptions,
} from "./captureStorage";
import { createMappedAreaMeter } from "./mappedAreaMeter";
import { hasStoreyChanged } from "./storeyChange";
import { createWalkRecorder } from "./walkRecorder";

/** A killed app loses at most this much of a cloud or a terrain. */
const SURFACE_COMMIT_INTERVAL_MS = 2500;

interface CaptureSessionOptions extends CaptureStorageOptions {
  getNowMs: () => number;
  /** Called when a write that no caller awaits fails. The capture has paused by then. */
  onWriteError: (error: unknown) => void;
}

export interface CaptureSession extends Pick<CaptureStorage, "storePhoto"> {
  readonly newScan: CaptureStorageOptions["newScan"];
  readonly store: StoreApi<CaptureState>;
  /** Rejects with CapReachedError at the free cap. */
  start(): Promise<void>;
  /** While already paused, this only replaces the reason. */
  pause(reason: PauseReason): void;
  resume(): void;
  end(reason: EndReason): void;
  save(name: string): Promise<void>;
  discard(): Promise<void>;
  handlePose(pose: ArPose): void;
  handleSample(sample: LinkSample): void;
  handlePoints(batch: ArPointBatch): void;
  handleWifiLoss(): void;
  handleWorldFrameLoss(): void;
  /** Returns the camera position, or null unless tracking is normal. */
  getPosition(): Point3 | null;
  /** Returns whether a marker was placed, which needs a running capture and a position. */
  markNoWifi(): boolean;
}

/** One walk of a Heatmap, a 3D Scan or a Terrain scan, from Start until it is saved or discarded. */
export function createCaptureSession(options: CaptureSessionOptions): CaptureSession {
  const { services, newScan, surfaceRecorder, getNowMs, onWriteError } = options;
  const store = createStore(() => INITIAL_CAPTURE_STATE);
  const storage = createCaptureStorage(store, options);
  const walkRecorder = createWalkRecorder(newScan.id);
  const mappedAreaMeter = createMappedAreaMeter();
  /** The pose of the first reading or marker, which defines the storey of a Heatmap. */
  let firstPose: ArPose | null = null;
  let readingCount = 0;
  let lastSurfaceCommitMs = 0;

  const getStatusKind = (): CaptureStatus["kind"] => store.getState().status.kind;
  const isRecording = (): boolean => getStatusKind() === "recording";

  function handleWriteError(error: unknown): void {
    pause("writeFailed");
    onWriteError(error);
  }

  function startRecording(): void {
    storage.stageChanges({ scanChanges: { state: "recording" } });
    store.setState({ status: { kind: "recording", sinceMs: getNowMs() } });
  }

  function stopRecording(status: CaptureStatus): void {
    const wasRecording = isRecording();
    store.setState((state) => ({ status, earlierDurationMs: getDurationMs(state, getNowMs()) }));
    if (!wasRecording) return;
    walkRecorder.breakWalk();
    storage.stageChanges({ scanChanges: { state: "paused" } });
    storage.commitAll().catch(handleWriteError);
  }

  function pause(reason: PauseReason): void {
    if (isRecording() || getStatusKind() === "paused") stopRecording({ kind: "paused", reason });
  }

  function end(reason: EndReason): void {
    if (isRecording() || getStatusKind() === "paused") stopRecording({ kind: "ended", reason });
  }

  function commitMeasurement(nowMs: number): void {
    const isSurfaceDue = nowMs - lastSurfaceCommitMs >= SURFACE_COMMIT_INTERVAL_MS;
    if (isSurfaceDue) lastSurfaceCommitMs = nowMs;
    (isSurfaceDue ? storage.commitAll() : storage.commitRecords()).catch(handleWriteError);
    if (firstPose !== null) return;
    firstPose = walkRecorder.getPose();
    store.setState({ isEmpty: false });
  }

  /** Trail points are committed with the next reading, at most 2 s later. */
  function extendTrail(nowMs: number): void {
    const point = walkRecorder.createTrailPoint(nowMs);
    const dbm = walkRecorder.getCurrentDbm(nowMs);
    if (point === null || dbm === null) return;
    storage.stageChanges({ trailPoints: [point] });
    const dot = { x: point.x, y: point.y, z: point.z, dbm };
    store.setState(({ trailDots }) => ({
      trailDots: [...trailDots.slice(1 - MAX_TRAIL_DOT_COUNT), dot],
    }));
  }

  function updateStorey(pose: ArPose): void {
    const isOnOtherStorey = firstPose !== null && hasStoreyChanged(firstPose, pose);
    if (isOnOtherStorey === store.getState().isOnOtherStorey) return;
    store.setState({ isOnOtherStorey });
    if (isRecording()) pause("storeyChanged");
  }

  return {
    newScan,
    store,
    pause,
    end,
    storePhoto: storage.storePhoto,
    getPosition: () => walkRecorder.getPose()?.position ?? null,
    async start() {
      await assertBelowCap(services.database, newScan.mode);
      if (getStatusKind() === "idle") startRecording();
    },
    resume() {
      if (getStatusKind() === "paused" && !store.getState().isOnOtherStorey) startRecording();
    },
    save(name) {
      pause("user");
      return storage.saveScan(name);
    },
    discard() {
      pause("user");
      return storage.discardScan();
    },
    handlePose(pose) {
      walkRecorder.updatePose(pose);
      if (newScan.mode === "heatmap" && pose.trackingState === "normal") updateStorey(pose);
      if (isRecording()) extendTrail(pose.timeMs);
    },
    handleSample(sample) {
      const nowMs = getNowMs();
      const reading = isRecording() ? walkRecorder.createReading(sample, nowMs) : null;
      if (reading === null) return;
      storage.stageChanges({ readings: [reading] });
      extendTrail(nowMs);
      commitMeasurement(nowMs);
      mappedAreaMeter.addReading(reading);
      if (++readingCount >= MAX_READING_COUNT) end("readingLimit");
      else if (mappedAreaMeter.isFull()) end("areaLimit");
    },
    handlePoints({ values }) {
      const pose = walkRecorder.getPose();
      const dbm = walkRecorder.getCurrentDbm(getNowMs());
      if (surfaceRecorder === null || !isRecording() || pose === null || dbm === null) return;
      surfaceRecorder.addPoints(values, pose.position, dbm);
      store.setState({
        pointCount: surfaceRecorder.getPointCount(),
        isPointLimitReached: surfaceRecorder.isFull(),
      });
    },
    handleWifiLoss() {
      if (!isRecording()) return;
      walkRecorder.breakWalk();
      storage.stageChanges({ scanChanges: { wasOffWifi: true } });
      storage.commitRecords().catch(handleWriteError);
    },
    handleWorldFrameLoss() {
      // An empty capture has nothing in the old frame, so it can go on in the new one.
      if (!store.getState().isEmpty) end("worldFrameLost");
    },
    markNoWifi() {
      const nowMs = getNowMs();
      const marker = isRecording() ? walkRecorder.createMarker(nowMs) : null;
      if (marker === null) return false;
      storage.stageChanges({ noSignalMarkers: [marker], scanChanges: { wasOffWifi: true } });
      commitMeasurement(nowMs);
      return true;
    },
  };
}
