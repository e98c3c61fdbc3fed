import { useEffect, useState } from "react";

import { selectRecentSamples } from "~/lib/signal/sampleHistory";
import type { LinkSample } from "~/services/signalSource";

import { useFeedStore, useSampleHistory, type SubscriptionOptions } from "./feed";

const CLOCK_INTERVAL_MS = 1000;

/** The samples of the last minute. While the feed is stopped, a clock moves that minute on. */
export function useRecentSamples(options?: SubscriptionOptions): {
  samples: LinkSample[];
  nowMs: number;
} {
  const history = useSampleHistory(options);
  const isLive = useFeedStore((state) => state.isLive);
  const [clockMs, setClockMs] = useState(Date.now);

  const nowMs = Math.max(isLive ? 0 : clockMs, history.at(-1)?.ts ?? 0);
  const samples = selectRecentSamples(history, nowMs);
  const isClockNeeded = !isLive && samples.length > 0;
  useEffect(() => {
    if (!isClockNeeded) return;
    const timer = setInterval(() => setClockMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isClockNeeded]);

  return { samples, nowMs };
}
