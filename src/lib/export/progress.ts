import { yieldToEventLoop } from "~/lib/async/yieldToEventLoop";

export interface Progress {
  signal: AbortSignal;
  /** Reports a fraction from 0 to 1 and lets the UI run. Rejects once `signal` is aborted. */
  report(fraction: number): Promise<void>;
}

/** Each yield costs up to a frame, so steps shorter than this run back to back. */
const YIELD_INTERVAL_MS = 50;

export function createProgress(
  signal: AbortSignal = new AbortController().signal,
  onChange?: (fraction: number) => void,
): Progress {
  let lastYieldMs = -Infinity;
  return {
    signal,
    async report(fraction) {
      if (!signal.aborted && Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
        onChange?.(fraction);
        await yieldToEventLoop();
        lastYieldMs = Date.now();
      }
      if (signal.aborted) throw new Error(`The export was aborted at fraction ${fraction}.`);
    },
  };
}

/** Returns the progress of the part of the work from `start` to `end`. */
export function sliceProgress({ signal, report }: Progress, start: number, end: number): Progress {
  return { signal, report: (fraction) => report(start + fraction * (end - start)) };
}

/** Maps `items` one after another, giving each an equal part of `progress`. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  progress: Progress,
  mapItem: (item: Item, progress: Progress) => Promise<Result> | Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const itemProgress = sliceProgress(progress, index / items.length, (index + 1) / items.length);
    await itemProgress.report(0);
    results.push(await mapItem(item, itemProgress));
  }
  return results;
}
