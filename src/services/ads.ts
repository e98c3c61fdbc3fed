export type AdResult = "shown" | "failed" | "skipped";

export interface Ads {
  showInterstitial(): Promise<AdResult>;
  showRewarded(): Promise<AdResult>;
}
