import { useMutation, useQuery } from "@tanstack/react-query";

import { queryClient } from "~/hooks/queryClient";
import { addToCounter, getCounter } from "~/lib/entitlements/counters";
import type { AdResult } from "~/services/ads";
import { useServices } from "~/services/ServicesContext";

const CREDIT_KEY = ["watermarkCredits"];

export interface WatermarkCredit {
  hasCredit: boolean;
  /** Plays a rewarded ad, which grants one credit if it is watched to the end. */
  watchAd: () => void;
  isAdPlaying: boolean;
  lastAdResult: AdResult | undefined;
}

export function refreshWatermarkCredit(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: CREDIT_KEY });
}

export function useWatermarkCredit(): WatermarkCredit {
  const { ads, database } = useServices();
  const { data: creditCount = 0 } = useQuery({
    queryKey: CREDIT_KEY,
    queryFn: () => getCounter(database, "freeWatermarkCredits"),
  });
  const { mutate, isPending, data } = useMutation({
    async mutationFn() {
      const result = await ads.showRewarded();
      if (result === "shown") await addToCounter(database, "freeWatermarkCredits", 1);
      return result;
    },
    onSuccess: refreshWatermarkCredit,
  });
  return {
    hasCredit: creditCount > 0,
    watchAd: () => mutate(),
    isAdPlaying: isPending,
    lastAdResult: data,
  };
}
