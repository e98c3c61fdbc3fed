import type { TrailPoint } from "~/lib/database/records";
import type { Point3 } from "~/lib/geometry/types";

/** Well above the sway of a phone in the hand, so that standing still adds no length. */
const TRAIL_SPACING_M = 0.4;

interface TrailBuilder {
  /** Returns the next trail point, or null if `position` is too near the previous one. */
  extendTrail(position: Point3, timeMs: number): TrailPoint | null;
  /** Makes the next point start a new segment, so that no line crosses the gap. */
  endSegment(): void;
}

export function createTrailBuilder(scanId: string): TrailBuilder {
  let lastPoint: TrailPoint | null = null;
  let segmentIndex = 0;

  return {
    extendTrail({ x, y, z }, timeMs) {
      if (lastPoint && Math.hypot(x - lastPoint.x, z - lastPoint.z) < TRAIL_SPACING_M) return null;
      lastPoint = { scanId, t: new Date(timeMs).toISOString(), segmentIndex, x, y, z };
      return lastPoint;
    },
    endSegment() {
      if (lastPoint !== null) segmentIndex++;
      lastPoint = null;
    },
  };
}
