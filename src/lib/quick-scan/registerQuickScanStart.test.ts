import { setIsPro } from "~/lib/entitlements/entitlement";

import { createTestDatabase } from "../../../test/fakes/createTestDatabase";
import { registerQuickScanStart } from "./registerQuickScanStart";

async function listStartsWithAd(database, startCount) {
  const startNumbers = [];
  for (let startNumber = 1; startNumber <= startCount; startNumber++) {
    const showInterstitial = async () => startNumbers.push(startNumber);
    await registerQuickScanStart(database, { showInterstitial });
  }
  return startNumbers;
}

test("the free tier sees an interstitial at every fourth start", async () => {
  expect(await listStartsWithAd(await createTestDatabase(), 9)).toEqual([4, 8]);
});

test("Pro sees no interstitial", async () => {
  const database = await createTestDatabase();
  await setIsPro(database, true);

  expect(await listStartsWithAd(database, 9)).toEqual([]);
});
