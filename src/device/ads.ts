import type { Ads } from "~/services/ads";
import type { Network } from "~/services/network";

export function createBundledAds(_network: Network): Ads {
  return {} as Ads;
}
