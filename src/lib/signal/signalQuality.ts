/** From strongest to weakest. */
export const SIGNAL_QUALITIES = ["excellent", "good", "fair", "weak", "dead"] as const;
export type SignalQuality = (typeof SIGNAL_QUALITIES)[number];

export const MIN_DBM_BY_QUALITY: Record<SignalQuality, number> = {
  excellent: -50,
  good: -67,
  fair: -70,
  weak: -80,
  dead: -Infinity,
};

export function getSignalQuality(dbm: number): SignalQuality {
  return SIGNAL_QUALITIES.find((quality) => dbm >= MIN_DBM_BY_QUALITY[quality]) ?? "dead";
}
