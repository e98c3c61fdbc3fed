import { useSyncExternalStore } from "react";
import { create, type StoreApi } from "zustand";

import { useConnectionType } from "~/hooks/useConnectionType";
import { useSettings } from "~/hooks/useSettings";
import { isSampleFresh, shouldReplaceSample } from "~/lib/signal/sampleFreshness";
import { appendSample } from "~/lib/signal/sampleHistory";
import type { LinkSample } from "~/services/signalSource";

/** "unlinked" lasts until the first sample of this install. */
export type FeedStatus = "unlinked" | "live" | "stopped" | "offWifi";

interface FeedState {
  latestSample: LinkSample | null;
  /** Whether `latestSample` is fresh. A timer clears it, so that subscribers see the feed stop. */
  isLive: boolean;
  /** Whether `latestSample` was already stale on arrival, which indicates a wrong `ts`. */
  isLate: boolean;
}

export const useFeedStore = create<FeedState>(() => ({
  latestSample: null,
  isLive: false,
  isLate: false,
}));
const useHistoryStore = create<{ samples: LinkSample[] }>(() => ({ samples: [] }));

export function publishSample(sample: LinkSample): void {
  const nowMs = Date.now();
  if (!shouldReplaceSample(useFeedStore.getState().latestSample, sample, nowMs)) return;
  const isLive = isSampleFresh(sample, nowMs);
  useFeedStore.setState({ latestSample: sample, isLive, isLate: !isLive });
  if (isLive)
    useHistoryStore.setState(({ samples }) => ({ samples: appendSample(samples, sample) }));
}

/** Returns the sample that a reading placed now may use: the latest, if it is at most 2 s old. */
export function getFreshSample(): LinkSample | null {
  const { latestSample } = useFeedStore.getState();
  return latestSample && isSampleFresh(latestSample, Date.now()) ? latestSample : null;
}

/** Calls `listener` once for each new, fresh sample. Returns a function that unsubscribes. */
export function subscribeToSamples(listener: (sample: LinkSample) => void): () => void {
  return useFeedStore.subscribe(({ latestSample, isLive }, previous) => {
    if (latestSample && isLive && latestSample !== previous.latestSample) listener(latestSample);
  });
}

export interface SubscriptionOptions {
  /** Stops the re-rendering, for a screen that stays mounted while another one covers it. */
  isPaused?: boolean;
}

const subscribeToNothing = (): (() => void) => () => undefined;

function usePausableStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  { isPaused = false }: SubscriptionOptions = {},
): Value {
  return useSyncExternalStore(isPaused ? subscribeToNothing : store.subscribe, () =>
    selectValue(store.getState()),
  );
}

/** Re-renders for every sample, so call it in the smallest component that shows one. */
export function useFreshSample(options?: SubscriptionOptions): LinkSample | null {
  return usePausableStore(
    useFeedStore,
    (state) => (state.isLive ? state.latestSample : null),
    options,
  );
}

/** The samples of the minute before the latest one, oldest first. */
export function useSampleHistory(options?: SubscriptionOptions): readonly LinkSample[] {
  return usePausableStore(useHistoryStore, ({ samples }) => samples, options);
}

export function useIsOffWifi(): boolean {
  const connectionType = useConnectionType();
  // "other" includes a VPN, which may well run over Wi-Fi.
  return connectionType === "cellular" || connectionType === "none";
}

/** Does not re-render for a sample that leaves the status unchanged. */
export function useFeedStatus(): FeedStatus {
  const isLive = useFeedStore((state) => state.isLive);
  const { hasReceivedSample } = useSettings();
  const isOffWifi = useIsOffWifi();
  // A phone on Wi-Fi without internet routes over cellular, so a fresh sample takes precedence.
  if (isLive) return "live";
  if (!hasReceivedSample) return "unlinked";
  return isOffWifi ? "offWifi" : "stopped";
}
