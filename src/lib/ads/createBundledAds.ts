import { resolveWithin } from "~/lib/async/resolveWithin";
import type { AdId, AdResult, Ads, FullScreenAd } from "~/services/ads";
import type { Network } from "~/services/network";

const AD_IDS: readonly AdId[] = ["proReports", "routerTip", "proUnlimited", "walkingTip"];
const LOAD_TIMEOUT_MS = 2000;

/** Serves the app's own ads in rotation. They are not personalized and make no request. */
export function createBundledAds(network: Network): Ads {
  let presenter: ((ad: FullScreenAd | null) => void) | null = null;
  let isPresenting = false;
  let servedCount = 0;

  async function loadAd(): Promise<AdId | null> {
    const connectionType = await resolveWithin(
      network.getConnectionType(),
      LOAD_TIMEOUT_MS,
      "none",
    ).catch(() => "none");
    return connectionType === "none" ? null : (AD_IDS[servedCount++ % AD_IDS.length] ?? null);
  }

  async function showFullScreenAd(kind: FullScreenAd["kind"]): Promise<AdResult> {
    const id = await loadAd();
    const present = presenter;
    if (id === null || present === null || isPresenting) return "failed";
    isPresenting = true;
    const result = await new Promise<AdResult>((finish) => present({ id, kind, finish }));
    isPresenting = false;
    present(null);
    return result;
  }

  return {
    showInterstitial: () => showFullScreenAd("interstitial"),
    showRewarded: () => showFullScreenAd("rewarded"),
    getBanner: loadAd,
    setPresenter(present) {
      presenter = present;
      return () => {
        presenter = null;
      };
    },
  };
}
