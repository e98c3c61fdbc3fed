import { useCallback, useEffect, useRef, useState } from "react";

import { computeMapStatistics } from "~/lib/heatmap/computeMapStatistics";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import {
  createHeatmapBuilder,
  type Heatmap,
  type HeatmapBuilder,
  type HeatmapInput,
} from "~/lib/map/heatmapBuilder";

/** While readings keep arriving, the statistics are recomputed at most this often. */
const STATISTICS_INTERVAL_MS = 3000;
/** Progress is rounded down to this many steps, because each change renders the screen. */
const PROGRESS_STEP_COUNT = 10;

interface HeatmapResult {
  heatmap: Heatmap | null;
  statistics: MapStatistics | null;
  error: unknown;
}

interface HeatmapState extends HeatmapResult {
  progress: number;
  retry: () => void;
}

interface Session {
  builder: HeatmapBuilder;
  signal: AbortSignal;
  /** Tasks share one mutable grid, so each waits for the previous one. */
  queue: Promise<void>;
  nextStatisticsAtMs: number;
}

const EMPTY_RESULT: HeatmapResult = { heatmap: null, statistics: null, error: null };

/**
 * Keeps a heatmap in step with `input`. A new `resetKey` cancels the work in progress and drops
 * the result. Statistics are computed only with a `targetDbm`.
 */
export function useHeatmap(
  input: HeatmapInput,
  resetKey: string,
  targetDbm?: number,
): HeatmapState {
  const [attemptCount, setAttemptCount] = useState(0);
  const sessionKey = `${resetKey}/${attemptCount}`;
  const sessionRef = useRef<Session | null>(null);
  const [stored, setStored] = useState({ sessionKey, result: EMPTY_RESULT });
  const [progress, setProgress] = useState(0);
  if (stored.sessionKey !== sessionKey) {
    setStored({ sessionKey, result: EMPTY_RESULT });
    setProgress(0);
  }

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const builder = createHeatmapBuilder({
      signal,
      onProgress: (value) =>
        setProgress(Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
    });
    sessionRef.current = { builder, signal, queue: Promise.resolve(), nextStatisticsAtMs: 0 };
    return () => controller.abort();
  }, [sessionKey]);

  useEffect(() => {
    const session = sessionRef.current!;
    const { builder, signal } = session;
    let isSuperseded = false;
    let statisticsTimer: ReturnType<typeof setTimeout> | undefined;

    function enqueueTask(task: () => Promise<Partial<HeatmapResult>>): void {
      session.queue = session.queue.then(async () => {
        if (isSuperseded) return;
        const changes = await task().catch((error: unknown) => ({ ...EMPTY_RESULT, error }));
        if (signal.aborted) return;
        setStored(({ result }) => ({ sessionKey, result: { ...result, ...changes } }));
      });
    }

    function scheduleStatistics({ grid }: Heatmap): void {
      if (targetDbm === undefined || isSuperseded) return;
      const delayMs = session.nextStatisticsAtMs - Date.now();
      const enqueueStatistics = (): void =>
        enqueueTask(async () => {
          session.nextStatisticsAtMs = Date.now() + STATISTICS_INTERVAL_MS;
          return { statistics: await computeMapStatistics(grid, { ...input, targetDbm, signal }) };
        });
      if (delayMs > 0) statisticsTimer = setTimeout(enqueueStatistics, delayMs);
      else enqueueStatistics();
    }

    enqueueTask(async () => {
      const heatmap = await builder.update(input);
      scheduleStatistics(heatmap);
      return { heatmap, error: null };
    });
    return () => {
      isSuperseded = true;
      clearTimeout(statisticsTimer);
    };
  }, [input, targetDbm, sessionKey]);

  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...stored.result, progress, retry };
}
