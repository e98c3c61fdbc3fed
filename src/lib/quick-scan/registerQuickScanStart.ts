import { addToCounter } from "~/lib/entitlements/counters";
import { getIsPro } from "~/lib/entitlements/entitlement";
import type { Ads } from "~/services/ads";
import type { Database } from "~/services/database";

const STARTS_PER_INTERSTITIAL = 4;

/** Counts one start and, before every fourth on the free tier, waits for an interstitial. */
export async function registerQuickScanStart(database: Database, ads: Ads): Promise<void> {
  const startCount = await addToCounter(database, "quickScanStarts", 1);
  if (startCount % STARTS_PER_INTERSTITIAL !== 0 || (await getIsPro(database))) return;
  await ads.showInterstitial();
}
