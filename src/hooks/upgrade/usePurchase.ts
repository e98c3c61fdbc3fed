import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";

import { playHaptic } from "~/hooks/haptics";
import { resolveWithin } from "~/lib/async/resolveWithin";
import type { PurchaseResult } from "~/services/billing";
import { useServices } from "~/services/ServicesContext";

import { storeEntitlement } from "./storeEntitlement";

export const STORE_TIMEOUT_MS = 45_000;

export type PurchaseState = PurchaseResult | { status: "idle" | "working" | "timedOut" };

type StoreRequest = "purchasePro" | "restore";

const usePurchaseStore = create<{ state: PurchaseState; lastRequest: StoreRequest }>(() => ({
  state: { status: "idle" },
  lastRequest: "purchasePro",
}));

export interface Purchase {
  state: PurchaseState;
  purchase: () => void;
  restore: () => void;
  /** Repeats the last request, so that retrying a restore never starts a purchase. */
  retry: () => void;
  /** Forgets the last result. A request in progress goes on. */
  reset: () => void;
}

export function usePurchase(): Purchase {
  const { billing, database } = useServices();
  const state = usePurchaseStore((store) => store.state);

  async function runRequest(storeRequest: StoreRequest): Promise<void> {
    if (usePurchaseStore.getState().state.status === "working") return;
    usePurchaseStore.setState({ state: { status: "working" }, lastRequest: storeRequest });
    // The unlock hangs on the request itself, so a purchase that outlasts the timeout still counts.
    const request = billing[storeRequest]().then(async (result) => {
      if (result.status === "purchased") {
        playHaptic("success");
        await storeEntitlement(database, true);
      }
      return result;
    });
    usePurchaseStore.setState({
      state: await resolveWithin(request, STORE_TIMEOUT_MS, { status: "timedOut" } as const),
    });
  }

  return {
    state,
    purchase: () => void runRequest("purchasePro"),
    restore: () => void runRequest("restore"),
    retry: () => void runRequest(usePurchaseStore.getState().lastRequest),
    reset() {
      if (state.status !== "working") usePurchaseStore.setState({ state: { status: "idle" } });
    },
  };
}

/** Asks the store only while `isNeeded`. Returns null until it answers. */
export function useProPrice(isNeeded: boolean): string | null {
  const { billing } = useServices();
  return (
    useQuery({
      queryKey: ["proPrice"],
      queryFn: () => billing.getPrice(),
      enabled: isNeeded,
      staleTime: 0,
    }).data ?? null
  );
}
