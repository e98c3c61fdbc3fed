import type { ScanContent, ScanMode } from "~/lib/database/records";
import type { Point3 } from "~/lib/geometry/types";

export const CAPTURE_MODES = ["heatmap", "scan3d", "terrain"] as const satisfies ScanMode[];
export type CaptureMode = (typeof CAPTURE_MODES)[number];

export type PauseReason =
  "user" | "background" | "cameraUnavailable" | "networkChanged" | "storeyChanged" | "writeFailed";

export type EndReason = "worldFrameLost" | "readingLimit" | "areaLimit";

export type CaptureStatus =
  | { kind: "idle" }
  | { kind: "recording"; sinceMs: number }
  | { kind: "paused"; reason: PauseReason }
  /** The capture cannot resume. It can only be saved or discarded. */
  | { kind: "ended"; reason: EndReason };

/** About 240 m of walk. Older dots are too far away to see. */
export const MAX_TRAIL_DOT_COUNT = 600;

/** A trail point with the signal strength at the time it was placed. */
interface TrailDot extends Point3 {
  dbm: number;
}

/** Changes a few times a second at most, never with each pose. */
export interface CaptureState {
  status: CaptureStatus;
  /** The recording time before the latest start or resume. */
  earlierDurationMs: number;
  /** Whether no reading or marker has been placed. */
  isEmpty: boolean;
  /** What is committed. Null until the first record is, so that no empty scan is ever stored. */
  content: ScanContent | null;
  /** The most recent dots, oldest first. */
  trailDots: readonly TrailDot[];
  /** Whether the user is a storey above or below the start. Only a Heatmap tracks this. */
  isOnOtherStorey: boolean;
  pointCount: number;
  isPointLimitReached: boolean;
}

export const INITIAL_CAPTURE_STATE: CaptureState = {
  status: { kind: "idle" },
  earlierDurationMs: 0,
  isEmpty: true,
  content: null,
  trailDots: [],
  isOnOtherStorey: false,
  pointCount: 0,
  isPointLimitReached: false,
};

export function isCaptureMode(value: unknown): value is CaptureMode {
  return CAPTURE_MODES.some((mode) => mode === value);
}

/** Returns the time spent recording up to `nowMs`, without the pauses. */
export function getDurationMs(
  { status, earlierDurationMs }: Pick<CaptureState, "status" | "earlierDurationMs">,
  nowMs: number,
): number {
  return (
    earlierDurationMs + (status.kind === "recording" ? Math.max(0, nowMs - status.sinceMs) : 0)
  );
}
