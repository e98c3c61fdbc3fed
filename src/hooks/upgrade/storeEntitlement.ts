import { ENTITLEMENT_KEY } from "~/hooks/queries";
import { queryClient } from "~/hooks/queryClient";
import { reportWriteError } from "~/hooks/reportWriteError";
import { setIsPro } from "~/lib/entitlements/entitlement";
import type { Database } from "~/services/database";

/** Stores a definite answer of the store and applies it to every screen. */
export async function storeEntitlement(database: Database, isPro: boolean): Promise<void> {
  queryClient.setQueryData(ENTITLEMENT_KEY, isPro);
  await setIsPro(database, isPro).catch(reportWriteError);
}
