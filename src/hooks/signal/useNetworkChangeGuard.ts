import { useCallback, useState } from "react";

import type { LinkSample } from "~/services/signalSource";

import { useFeedStore } from "./feed";

interface NetworkChangeGuardOptions {
  /** While false, as before a capture starts, no network is adopted and none is questioned. */
  isActive?: boolean;
  /** The networks that the scan already has readings of. Without any, the first seen is adopted. */
  initialSsids?: readonly string[];
}

export interface NetworkChangeGuard {
  /** The joined network if the scan does not count it, otherwise null. Pause while it is set. */
  uncountedSsid: string | null;
  /** Whether the user has yet to decide about `uncountedSsid`. */
  isAsking: boolean;
  /** A sample without a network name always counts. */
  isSampleCounted: (sample: LinkSample) => boolean;
  acceptNetwork: () => void;
  declineNetwork: () => void;
}

/** Keeps readings of another network out of a scan until the user accepts that network. */
export function useNetworkChangeGuard({
  isActive = true,
  initialSsids = [],
}: NetworkChangeGuardOptions = {}): NetworkChangeGuard {
  const [countedSsids, setCountedSsids] = useState(initialSsids);
  const [declinedSsid, setDeclinedSsid] = useState<string | null>(null);
  const ssid = useFeedStore(({ latestSample, isLive }) =>
    isActive && isLive ? (latestSample?.ssid ?? null) : null,
  );
  if (ssid !== null && countedSsids.length === 0) setCountedSsids([ssid]);

  const isSsidCounted = useCallback(
    (name: string | null) =>
      name === null || countedSsids.length === 0 || countedSsids.includes(name),
    [countedSsids],
  );
  const isSampleCounted = useCallback(
    (sample: LinkSample) => isSsidCounted(sample.ssid),
    [isSsidCounted],
  );
  const uncountedSsid = isSsidCounted(ssid) ? null : ssid;

  return {
    uncountedSsid,
    isAsking: uncountedSsid !== null && uncountedSsid !== declinedSsid,
    isSampleCounted,
    acceptNetwork() {
      if (uncountedSsid !== null) setCountedSsids([...countedSsids, uncountedSsid]);
    },
    declineNetwork: () => setDeclinedSsid(uncountedSsid),
  };
}
