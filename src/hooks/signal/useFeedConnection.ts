import { useEffect, useEffectEvent } from "react";

import { useSettings, useUpdateSettings } from "~/hooks/useSettings";
import { MAX_SAMPLE_AGE_MS } from "~/lib/signal/sampleFreshness";
import { useServices } from "~/services/ServicesContext";
import type { LinkSample } from "~/services/signalSource";

import { publishSample, subscribeToSamples, useFeedStore } from "./feed";
import { useLocationAccess } from "./useLocationAccess";

function useSampleExpiry(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribeToSamples(({ ts }) => {
      clearTimeout(timer);
      const delayMs = ts + MAX_SAMPLE_AGE_MS + 1 - Date.now();
      timer = setTimeout(() => useFeedStore.setState({ isLive: false }), delayMs);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
}

function useSampleSubscription(): void {
  const { signalSource } = useServices();
  const isLocationDenied = useLocationAccess().isDenied;
  const handleSample = useEffectEvent((sample: LinkSample) =>
    publishSample(isLocationDenied ? { ...sample, ssid: null } : sample),
  );
  useEffect(() => signalSource.subscribe((sample) => handleSample(sample)), [signalSource]);
}

function useFirstSampleRecord(): void {
  const hasSample = useFeedStore(({ latestSample }) => latestSample !== null);
  const { hasReceivedSample } = useSettings();
  const updateSettings = useUpdateSettings();
  // A failed write reverts the setting, so depending on it would retry without end.
  // The write is retried when the feed next starts or stops.
  const recordFirstSample = useEffectEvent(() => {
    if (!hasReceivedSample) updateSettings({ hasReceivedSample: true });
  });
  const isLive = useFeedStore((state) => state.isLive);
  useEffect(() => {
    if (hasSample) recordFirstSample();
  }, [hasSample, isLive]);
}

function usePolling(): void {
  const { driver } = useServices().signalSource;
  const { isSignalPollingEnabled } = useSettings();
  useEffect(() => {
    if (driver.kind !== "polling" || !isSignalPollingEnabled) return;
    driver.start();
    return () => driver.stop();
  }, [driver, isSignalPollingEnabled]);
}

/** Connects the signal source to the feed store. The app mounts it once. */
export function useFeedConnection(): void {
  useSampleExpiry();
  useSampleSubscription();
  useFirstSampleRecord();
  usePolling();
}
