import { getMedian } from "~/lib/statistics/getMedian";
import type { LinkSample } from "~/services/signalSource";

import { MAX_SAMPLE_AGE_MS } from "./sampleFreshness";

export const HISTORY_DURATION_MS = 60_000;

interface SampleSummary {
  weakestDbm: number;
  medianDbm: number;
  strongestDbm: number;
}

export function selectRecentSamples(history: readonly LinkSample[], nowMs: number): LinkSample[] {
  return history.filter(({ ts }) => nowMs - ts <= HISTORY_DURATION_MS);
}

/** Keeps the history in time order: if the clock was set back, the later samples are dropped. */
export function appendSample(history: readonly LinkSample[], sample: LinkSample): LinkSample[] {
  const earlierSamples = history.filter(({ ts }) => ts < sample.ts);
  return [...selectRecentSamples(earlierSamples, sample.ts), sample];
}

/** Splits the history wherever the feed stopped for longer than a sample stays fresh. */
export function splitAtGaps(history: readonly LinkSample[]): LinkSample[][] {
  const segments: LinkSample[][] = [];
  history.forEach((sample, index) => {
    const previousTs = history[index - 1]?.ts ?? -Infinity;
    if (sample.ts - previousTs > MAX_SAMPLE_AGE_MS) segments.push([]);
    segments.at(-1)?.push(sample);
  });
  return segments;
}

/** Returns the first sample after each change of access point. An unknown BSSID is no change. */
export function findRoamingSamples(history: readonly LinkSample[]): LinkSample[] {
  return history
    .filter(({ bssid }) => bssid !== null)
    .filter(({ bssid }, index, samples) => index > 0 && bssid !== samples[index - 1]?.bssid);
}

export function summarizeSamples(history: readonly LinkSample[]): SampleSummary | null {
  if (history.length === 0) return null;
  const dbmValues = history.map(({ rssi }) => rssi);
  return {
    weakestDbm: Math.min(...dbmValues),
    medianDbm: getMedian(dbmValues),
    strongestDbm: Math.max(...dbmValues),
  };
}
