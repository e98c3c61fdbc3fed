import { METERS_PER_FOOT } from "./format";

export const LENGTH_UNITS = ["m", "cm", "mm", "ft", "in"] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const METERS_PER_UNIT: Record<LengthUnit, number> = {
  m: 1,
  cm: 0.01,
  mm: 0.001,
  ft: METERS_PER_FOOT,
  in: 0.0254,
};

/** "ambiguous" is a number such as 1,200, whose comma may be a decimal or a thousands separator. */
export type LengthError = "empty" | "invalid" | "ambiguous";

/** `unit` is the first unit in the text, or else the selected one. */
export type LengthResult =
  { meters: number; unit: LengthUnit; error?: undefined } | { error: LengthError };

/** Phone keyboards replace typed quotes with curly ones. */
const UNIT_PATTERNS: Record<LengthUnit, RegExp> = {
  m: /^(m|met(er|re)s?)\.?$/,
  cm: /^(cm|centimet(er|re)s?)\.?$/,
  mm: /^(mm|millimet(er|re)s?)\.?$/,
  ft: /^(ft\.?|foot|feet|['‘’′])$/,
  in: /^(in\.?|inch|inches|["“”″]|['‘’′]{2})$/,
};

/** The unit that may follow another, as in 12 ft 6 in. */
const SUBUNITS: Partial<Record<LengthUnit, LengthUnit>> = { m: "cm", ft: "in" };

const NUMBER = String.raw`[\d.,](?:[\d.,/ -]*[\d.,])?`;
const UNIT = String.raw`[a-z'‘’′"“”″]+\.?`;
const LENGTH_PATTERN = new RegExp(`^(${NUMBER}) ?(?:(${UNIT})[ -]*(?:(${NUMBER}) ?(${UNIT})?)?)?$`);

const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** 20 089, 1,200.5 and 1.200,5: the decimal separator differs from the thousands separator. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([ .,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** Returns NaN if `text` is not a number. */
function parseNumber(text: string): number {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(",", "."));
  const [, whole = "0", numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  if (numerator) return Number(whole) + Number(numerator) / Number(denominator);
  const [, groupSeparator] = GROUPED_PATTERN.exec(text) ?? [];
  return groupSeparator ? Number(text.replaceAll(groupSeparator, "").replace(",", ".")) : NaN;
}

function findUnit(text: string): LengthUnit | undefined {
  return LENGTH_UNITS.find((unit) => UNIT_PATTERNS[unit].test(text));
}

/** Returns the meters in the second part of a length such as 12' 6", or NaN if it does not fit `unit`. */
function parseSecondPart(unit: LengthUnit, numberText: string, unitText?: string): number {
  const subunit = SUBUNITS[unit];
  if (subunit === undefined) return NaN;
  // 12' 6 has six inches, whereas 3 m 5 could be 3.5 m or 3.05 m.
  const isUnitImplied = unitText === undefined && (unit === "ft" || /^\d\d$/.test(numberText));
  if (!isUnitImplied && findUnit(unitText ?? "") !== subunit) return NaN;
  const meters = parseNumber(numberText) * METERS_PER_UNIT[subunit];
  return meters < METERS_PER_UNIT[unit] ? meters : NaN;
}

/** A unit in `text` overrides `selectedUnit`. */
export function parseLengthResult(text: string, selectedUnit: LengthUnit): LengthResult {
  const normalizedText = text
    // Compatibility decomposition writes ½ as three characters, with U+2044 as the slash.
    .replace(/[¼-¾⅛-⅞]/, (fraction) => ` ${fraction.normalize("NFKD").replace("\u2044", "/")}`)
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
  if (normalizedText === "") return { error: "empty" };

  const [, numberText, unitText, secondNumberText, secondUnitText] =
    LENGTH_PATTERN.exec(normalizedText) ?? [];
  const unit = unitText === undefined ? selectedUnit : findUnit(unitText);
  if (numberText === undefined || unit === undefined) return { error: "invalid" };
  if (AMBIGUOUS_PATTERN.test(numberText)) return { error: "ambiguous" };

  const meters =
    parseNumber(numberText) * METERS_PER_UNIT[unit] +
    (secondNumberText ? parseSecondPart(unit, secondNumberText, secondUnitText) : 0);
  return Number.isFinite(meters) ? { meters, unit } : { error: "invalid" };
}

/** Returns meters, or null if `text` is not one unambiguous length. */
export function parseLength(text: string, unit: LengthUnit): number | null {
  const result = parseLengthResult(text, unit);
  return result.error === undefined ? result.meters : null;
}
