import type { Point3 } from "~/lib/geometry/types";
import type { Services } from "~/services/services";

export interface RecorderOptions extends Pick<Services, "database" | "fileStorage"> {
  scanId: string;
}

/** Builds the cloud of a 3D Scan or the ground of a Terrain scan from the points of a capture. */
export interface SurfaceRecorder {
  /** `values` are those of an ArPointBatch. `dbm` must come from a fresh sample. */
  addPoints(values: Float32Array, cameraPosition: Point3, dbm: number): void;
  getPointCount(): number;
  isFull(): boolean;
  /** Stores what has changed. After a rejection, the next call stores that data too. */
  flush(): Promise<void>;
}

/** Returns a function that starts `operation` once its previous call has settled. */
export function serializeCalls(operation: () => Promise<void>): () => Promise<void> {
  let lastCall = Promise.resolve();
  return () => (lastCall = lastCall.then(operation, operation));
}
