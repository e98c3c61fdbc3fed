export type UnitSystem = "metric" | "imperial";

export const METERS_PER_FOOT = 0.3048;

const numberFormats = new Map<number, Intl.NumberFormat>();

/** Groups thousands and writes a negative sign as U+2212. The app's text is English, so is this. */
export function formatNumber(value: number, fractionDigits = 0): string {
  let numberFormat = numberFormats.get(fractionDigits);
  if (numberFormat === undefined) {
    numberFormat = new Intl.NumberFormat("en-US", {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    numberFormats.set(fractionDigits, numberFormat);
  }
  const magnitude = numberFormat.format(Math.abs(value));
  return value < 0 && /[1-9]/.test(magnitude) ? `−${magnitude}` : magnitude;
}

export function formatDbm(dbm: number): string {
  return `${formatNumber(dbm)} dBm`;
}

/** Formats a share from 0 to 1. Only the exact ends read as 0% and 100%. */
export function formatPercent(share: number): string {
  const percent = Math.round(share * 100);
  if (percent === 100 && share < 1) return "99%";
  if (percent === 0 && share > 0) return "<1%";
  return `${percent}%`;
}

/** Shows up to two decimals below 10 units and one above, without trailing zeros. */
export function formatLength(meters: number, unitSystem: UnitSystem): string {
  const [value, unit] = unitSystem === "metric" ? [meters, "m"] : [meters / METERS_PER_FOOT, "ft"];
  const fractionDigits = unitSystem === "metric" && Math.abs(value) < 10 ? 2 : 1;
  return `${formatNumber(value, fractionDigits).replace(/\.?0+$/, "")} ${unit}`;
}

export function formatArea(squareMeters: number, unitSystem: UnitSystem): string {
  const [value, unit] =
    unitSystem === "metric" ? [squareMeters, "m²"] : [squareMeters / METERS_PER_FOOT ** 2, "ft²"];
  return `${formatNumber(value, value > 0 && value < 10 ? 1 : 0)} ${unit}`;
}
