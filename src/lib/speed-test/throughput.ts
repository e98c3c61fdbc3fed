import { clamp } from "~/lib/geometry/math";

export const MIN_REQUEST_BYTES = 16_384;
const TARGET_REQUEST_DURATION_MS = 600;
/** The first bytes can come from a buffer at far above the link's rate. */
const MAX_GROWTH_FACTOR = 4;

/** A completed request. Android reports no progress for a blob, so only these are counted. */
export interface Transfer {
  startMs: number;
  endMs: number;
  byteCount: number;
}

function getDurationMs({ startMs, endMs }: Transfer): number {
  return Math.max(endMs - startMs, 1);
}

/** Returns the rate from `fromMs` to `toMs`, with each transfer spread evenly over its duration. */
export function getMbps(transfers: readonly Transfer[], fromMs: number, toMs: number): number {
  if (toMs <= fromMs) return 0;
  let byteCount = 0;
  for (const transfer of transfers) {
    const overlapMs = Math.min(transfer.endMs, toMs) - Math.max(transfer.startMs, fromMs);
    if (overlapMs > 0) byteCount += (transfer.byteCount * overlapMs) / getDurationMs(transfer);
  }
  return (byteCount * 8) / (toMs - fromMs) / 1000;
}

/** Sizes a stream's next request so that it takes about the target duration at the last rate. */
export function getNextRequestBytes(previous: Transfer, maxBytes: number): number {
  const factor = Math.min(TARGET_REQUEST_DURATION_MS / getDurationMs(previous), MAX_GROWTH_FACTOR);
  return Math.round(clamp(previous.byteCount * factor, MIN_REQUEST_BYTES, maxBytes));
}
