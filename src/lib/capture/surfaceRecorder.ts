import type { Point3 } from "~/lib/geometry/types";
import type { ArPointBatch } from "~/services/arTracking";

/** The state of the phone when a batch of points arrived. */
export interface PointContext {
  cameraPosition: Point3;
  floorY: number;
  dbm: number;
}

/** Builds the cloud of a 3D Scan or the ground of a Terrain scan from the points of a capture. */
export interface SurfaceRecorder {
  /** Called only while recording, with normal tracking and a fresh sample. */
  addPoints(batch: ArPointBatch, context: PointContext): void;
  getPointCount(): number;
  isFull(): boolean;
  /**
   * Stores what is not stored yet, and keeps it for the next call if it rejects. Calls never
   * overlap, and the scan's record exists by the first one.
   */
  flush(): Promise<void>;
}
