import type { Billing, PurchaseResult } from "~/services/billing";
import type { Network } from "~/services/network";

import { StoreBilling, type StoreStatus } from "../../modules/store-billing";

/** The id of the non-consumable product in both stores. */
const PRO_PRODUCT_ID = "wavewalk_pro";

async function toPurchaseResult(request: Promise<StoreStatus>): Promise<PurchaseResult> {
  const status = await request.catch(() => "storeError" as const);
  switch (status) {
    case "purchased":
    case "pending":
    case "cancelled":
    case "nothingToRestore":
      return { status };
    default:
      return { status: "refused", reason: status };
  }
}

export function createDeviceBilling(network: Network): Billing {
  async function getIsPro(): Promise<boolean | null> {
    const ownership = await StoreBilling.getOwnership(PRO_PRODUCT_ID).catch(() => "unknown");
    if (ownership === "owned") return true;
    // Offline, Google Play answers from a cache that may be empty.
    const isDefinite = ownership === "notOwned" && (await network.getConnectionType()) !== "none";
    return isDefinite ? false : null;
  }

  return {
    getPrice: () => StoreBilling.getPrice(PRO_PRODUCT_ID).catch(() => null),
    purchasePro: () => toPurchaseResult(StoreBilling.purchase(PRO_PRODUCT_ID)),
    restore: () => toPurchaseResult(StoreBilling.restore(PRO_PRODUCT_ID)),
    isPro: getIsPro,
    subscribe(listener) {
      const subscription = StoreBilling.addListener("onPurchasesChanged", async () => {
        const isPro = await getIsPro();
        if (isPro !== null) listener(isPro);
      });
      return () => subscription.remove();
    },
  };
}
