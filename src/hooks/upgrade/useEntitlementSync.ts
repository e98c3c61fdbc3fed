import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "~/services/ServicesContext";

import { storeEntitlement } from "./storeEntitlement";

/**
 * Follows the store at launch, on each return to the app and on its own updates. A refund made
 * while the app was closed raises no update, and no answer at all changes nothing.
 */
export function useEntitlementSync(): void {
  const { billing, database } = useServices();

  useEffect(() => {
    async function checkStore(): Promise<void> {
      const isPro = await billing.isPro();
      if (isPro !== null) await storeEntitlement(database, isPro);
    }

    void checkStore();
    const unsubscribe = billing.subscribe((isPro) => void storeEntitlement(database, isPro));
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void checkStore();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [billing, database]);
}
