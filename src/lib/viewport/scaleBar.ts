import { METERS_PER_FOOT, type UnitSystem } from "~/lib/units/format";

const ROUND_MULTIPLIERS = [5, 2, 1];

interface ScaleBarLength {
  meters: number;
  /** In the unit of `maxWidth`. */
  width: number;
}

/** Returns the longest length of 1, 2 or 5 times a power of ten meters or feet within `maxWidth`. */
export function getScaleBarLength(
  pointsPerMeter: number,
  maxWidth: number,
  unitSystem: UnitSystem,
): ScaleBarLength {
  const metersPerUnit = unitSystem === "metric" ? 1 : METERS_PER_FOOT;
  const maxUnits = maxWidth / pointsPerMeter / metersPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxUnits));
  const multiplier = ROUND_MULTIPLIERS.find((value) => value * magnitude <= maxUnits) ?? 1;
  const meters = multiplier * magnitude * metersPerUnit;
  return { meters, width: meters * pointsPerMeter };
}
