import { yieldToEventLoop } from "./yieldToEventLoop";

const SLICE_DURATION_MS = 12;

/** Calls `visitItem` for every item and yields between slices. Rejects once `signal` is aborted. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) throw new Error("forEachInSlices was aborted through its signal.");
    visitItem(item);
  }
}
