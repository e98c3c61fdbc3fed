export interface Billing {
  /** Resolves to null when the store gives no definite answer. */
  isPro(): Promise<boolean | null>;
}
