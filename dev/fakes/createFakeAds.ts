import { createStore, type StoreApi } from "zustand/vanilla";

import { createBundledAds } from "~/lib/ads/createBundledAds";
import type { AdResult, Ads } from "~/services/ads";
import type { Network } from "~/services/network";

interface AdControls {
  /** What a full-screen ad resolves to at once. "play" shows the bundled ad instead. */
  result: AdResult | "play";
  hasBanner: boolean;
}

export interface FakeAds extends Ads {
  controls: StoreApi<AdControls>;
}

export function createFakeAds(network: Network): FakeAds {
  const bundledAds = createBundledAds(network);
  const controls = createStore<AdControls>(() => ({ result: "play", hasBanner: true }));

  async function resolveAd(playAd: () => Promise<AdResult>): Promise<AdResult> {
    const { result } = controls.getState();
    if (result === "play") return playAd();
    return (await network.getConnectionType()) === "none" ? "failed" : result;
  }

  return {
    controls,
    showInterstitial: () => resolveAd(bundledAds.showInterstitial),
    showRewarded: () => resolveAd(bundledAds.showRewarded),
    getBanner: async () => (controls.getState().hasBanner ? bundledAds.getBanner() : null),
    setPresenter: bundledAds.setPresenter,
  };
}
