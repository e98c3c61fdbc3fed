import { useEffect, useState } from "react";

import { getFreshSample, subscribeToSamples } from "~/hooks/signal/feed";
import type { ConnectedPick } from "~/lib/floor-plan/accessPointAssignment";

/** The access point that the user has picked as connected. The pick lapses when the BSSID changes. */
export function useConnectedPick(): [ConnectedPick | null, (apId: string | null) => void] {
  const [pick, setPick] = useState<ConnectedPick | null>(null);

  useEffect(() => {
    if (pick === null) return;
    return subscribeToSamples(({ bssid }) => {
      if (bssid !== pick.bssid) setPick(null);
    });
  }, [pick]);

  function pickAccessPoint(apId: string | null): void {
    setPick(apId === null ? null : { apId, bssid: getFreshSample()?.bssid ?? null });
  }

  return [pick, pickAccessPoint];
}
