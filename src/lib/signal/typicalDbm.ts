import type { SignalQuality } from "./signalQuality";

/** The value whose color stands for each quality. */
export const TYPICAL_DBM_BY_QUALITY: Record<SignalQuality, number> = {
  excellent: -42,
  good: -58,
  fair: -68.5,
  weak: -75,
  dead: -85,
};
