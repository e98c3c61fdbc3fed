import type { Point, Rect } from "~/lib/geometry/types";
import type { SignalQuality } from "~/lib/signal/signalQuality";

/** A connected region below the coverage target. */
export interface WeakArea {
  /** Starts at 1, with the largest area first. */
  number: number;
  areaM2: number;
  /** Null if the area consists only of cells around no-signal markers. */
  worstDbm: number | null;
  hasNoSignal: boolean;
  bounds: Rect;
  wiredPosition: Point;
  meshPosition: Point | null;
}

/** Figures over the surveyed area. Those that need a reading are null without one. */
export interface MapStatistics {
  targetDbm: number;
  readingCount: number;
  surveyedAreaM2: number;
  /** The share, from 0 to 1, of the surveyed area at or above `targetDbm`. */
  coverage: number | null;
  medianDbm: number | null;
  minDbm: number | null;
  maxDbm: number | null;
  areaM2ByQuality: Record<SignalQuality, number>;
  noSignalAreaM2: number;
  weakAreas: WeakArea[];
}
