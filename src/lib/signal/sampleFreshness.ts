import type { LinkSample } from "~/services/signalSource";

export const MAX_SAMPLE_AGE_MS = 2000;

/** The bound is symmetric, so that setting the clock back cannot keep a sample fresh. */
export function isSampleFresh(sample: LinkSample, nowMs: number): boolean {
  return Math.abs(nowMs - sample.ts) <= MAX_SAMPLE_AGE_MS;
}

/** Samples can arrive out of order. One never replaces a newer one that is still fresh. */
export function shouldReplaceSample(
  current: LinkSample | null,
  incoming: LinkSample,
  nowMs: number,
): boolean {
  return current === null || incoming.ts >= current.ts || !isSampleFresh(current, nowMs);
}
