import { yieldToEventLoop } from "~/lib/async/yieldToEventLoop";

/** Reports a fraction from 0 to 1 and lets the UI run. Rejects once the work is cancelled. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Each yield costs up to a frame, so steps shorter than this run back to back. */
const YIELD_INTERVAL_MS = 50;

export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ProgressReporter {
  let lastYieldMs = -Infinity;
  return async (fraction) => {
    if (!signal.aborted && Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress(fraction);
      await yieldToEventLoop();
      lastYieldMs = Date.now();
    }
    if (signal.aborted) throw new Error(`Export cancelled at fraction ${fraction}.`);
  };
}

/** Returns a reporter for the part of the work from `start` to `end`. */
export function sliceProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
