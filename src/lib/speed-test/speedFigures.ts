import { formatNumber } from "~/lib/units/format";

export const GAUGE_MAX_MBPS = 1000;

/** From fastest to slowest, each with the download rate that it takes. */
const SPEED_RATINGS = [
  { rating: "household", minMbps: 100 },
  { rating: "ultraHd", minMbps: 25 },
  { rating: "hd", minMbps: 5 },
  { rating: "browsing", minMbps: 1 },
] as const;

type SpeedRating = (typeof SPEED_RATINGS)[number]["rating"] | "slow";

export function getSpeedRating(downMbps: number): SpeedRating {
  return SPEED_RATINGS.find(({ minMbps }) => downMbps >= minMbps)?.rating ?? "slow";
}

/** The scale is logarithmic, so that both 5 and 500 Mbps move the gauge. */
export function getGaugeFraction(mbps: number): number {
  return Math.min(1, Math.log1p(mbps) / Math.log1p(GAUGE_MAX_MBPS));
}

/** Returns the number without its unit, with one decimal below 100. */
export function formatMbps(mbps: number): string {
  return formatNumber(mbps, mbps < 99.95 ? 1 : 0);
}
