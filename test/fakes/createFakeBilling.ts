import { createStore, type StoreApi } from "zustand/vanilla";

import type { Billing, PurchaseResult, RefusalReason } from "~/services/billing";

interface BillingControls {
  /** What the store knows. Null is no definite answer, which leaves the stored entitlement alone. */
  isPro: boolean | null;
  price: string | null;
  purchaseResult: "purchased" | "pending" | "cancelled" | RefusalReason;
  delayMs: number;
}

export interface FakeBilling extends Billing {
  controls: StoreApi<BillingControls>;
}

export function createFakeBilling(): FakeBilling {
  const controls = createStore<BillingControls>(() => ({
    isPro: null,
    price: "$14.99",
    purchaseResult: "purchased",
    delayMs: 0,
  }));

  function waitForDelay(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, controls.getState().delayMs));
  }

  return {
    controls,
    getPrice: async () => controls.getState().price,
    isPro: async () => controls.getState().isPro,

    async purchasePro(): Promise<PurchaseResult> {
      await waitForDelay();
      const { purchaseResult } = controls.getState();
      if (purchaseResult === "purchased") controls.setState({ isPro: true });
      const isRefused =
        purchaseResult !== "purchased" &&
        purchaseResult !== "pending" &&
        purchaseResult !== "cancelled";
      return isRefused ? { status: "refused", reason: purchaseResult } : { status: purchaseResult };
    },

    async restore(): Promise<PurchaseResult> {
      await waitForDelay();
      const { isPro, purchaseResult } = controls.getState();
      if (purchaseResult === "unreachable") return { status: "refused", reason: purchaseResult };
      return { status: isPro ? "purchased" : "nothingToRestore" };
    },

    subscribe: (listener) =>
      controls.subscribe(({ isPro }, previous) => {
        if (isPro !== null && isPro !== previous.isPro) listener(isPro);
      }),
  };
}
