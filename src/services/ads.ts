export type AdResult = "shown" | "failed" | "skipped";

export type AdId = "proReports" | "proUnlimited" | "routerTip" | "walkingTip";

export interface FullScreenAd {
  id: AdId;
  kind: "interstitial" | "rewarded";
  /** Removes the ad and resolves the call that requested it. */
  finish(result: AdResult): void;
}

/** No method rejects. Offline or after a timeout, a full-screen ad resolves to "failed". */
export interface Ads {
  showInterstitial(): Promise<AdResult>;
  /** Resolves to "shown" only if the ad ran to its end. */
  showRewarded(): Promise<AdResult>;
  getBanner(): Promise<AdId | null>;
  /** Registers what draws full-screen ads; null removes one. Returns a function that unregisters. */
  setPresenter(present: (ad: FullScreenAd | null) => void): () => void;
}
