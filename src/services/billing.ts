export const REFUSAL_REASONS = [
  "unreachable",
  "notAllowed",
  "productUnavailable",
  "unverified",
  "storeError",
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export type PurchaseResult =
  | { status: "purchased" | "pending" | "cancelled" | "nothingToRestore" }
  | { status: "refused"; reason: RefusalReason };

/** The one-time Pro purchase. No method rejects, and the purchase token never leaves the store. */
export interface Billing {
  /** Resolves to the localized price, or null if the store does not answer. */
  getPrice(): Promise<string | null>;
  purchasePro(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Resolves to null when the store gives no definite answer, as when it is unreachable. */
  isPro(): Promise<boolean | null>;
  /** Reports a purchase that completed later, or a refund. Returns an unsubscribe function. */
  subscribe(listener: (isPro: boolean) => void): () => void;
}
