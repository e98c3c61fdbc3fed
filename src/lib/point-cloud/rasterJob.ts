/** A drawing in steps of a few milliseconds each, between which a caller can yield. */
export interface RasterJob {
  /** One palette index per pixel. It is complete once every step has run, in order. */
  pixels: Uint8Array;
  steps: (() => void)[];
}

/** `start` is inclusive and `end` is exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

/** Returns steps that together visit the indices from 0 to `count`. */
export function splitIntoSteps(
  count: number,
  countPerStep: number,
  visitRange: (range: IndexRange) => void,
): RasterJob["steps"] {
  return Array.from({ length: Math.ceil(count / countPerStep) }, (_, index) => () => {
    const start = index * countPerStep;
    visitRange({ start, end: Math.min(count, start + countPerStep) });
  });
}
