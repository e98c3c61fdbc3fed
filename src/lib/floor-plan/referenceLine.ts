import { z } from "zod";

import { getDistance } from "~/lib/geometry/math";
import type { Size } from "~/lib/geometry/types";
import { MAX_PLAN_EXTENT_M, MAX_REFERENCE_LENGTH_M } from "~/lib/limits";
import { parseLengthResult, type LengthError, type LengthUnit } from "~/lib/units/parseLength";
import type { Line } from "~/lib/viewport/dimensionLines";
import type { ImageSize } from "~/services/imageImporter";

/** Below either of these, a slip of a pixel or two changes the scale noticeably. */
const SHORT_LINE_PX = 50;
const SHORT_LINE_SHARE = 0.1;

/** A plan whose long side is below this was probably given the wrong unit. */
const SMALL_PLAN_EXTENT_M = 2;

const pointSchema = z.object({ x: z.number(), y: z.number() });
const referenceLineSchema = z.object({
  start: pointSchema,
  end: pointSchema,
  lengthM: z.number().positive(),
});

/** The ends are in plan pixels. */
export interface ReferenceLine extends Line {
  lengthM: number;
}

export interface PlanScale {
  metersPerPx: number;
  referenceLine: ReferenceLine;
}

export type ScaleError = LengthError | "noLine" | "notPositive" | "lineTooLong" | "planTooLarge";

type ScaleResult =
  { scale: PlanScale; error?: undefined } | { scale?: undefined; error: ScaleError };

/** Returns null if `refLineJson`, which may come from a backup, is not a reference line. */
export function parseReferenceLine(refLineJson: string): ReferenceLine | null {
  try {
    return referenceLineSchema.parse(JSON.parse(refLineJson));
  } catch {
    return null;
  }
}

export function getPlanSize({ widthPx, heightPx }: ImageSize, metersPerPx: number): Size {
  return { width: widthPx * metersPerPx, height: heightPx * metersPerPx };
}

/** False while both ends lie on the same pixel. */
export function isLineDrawn({ start, end }: Line): boolean {
  return getDistance(start, end) >= 1;
}

export function computePlanScale(
  imageSize: ImageSize,
  line: Line | null,
  lengthText: string,
  unit: LengthUnit,
): ScaleResult {
  if (line === null || !isLineDrawn(line)) return { error: "noLine" };
  const length = parseLengthResult(lengthText, unit);
  if (length.error !== undefined) return { error: length.error };
  if (length.meters <= 0) return { error: "notPositive" };
  if (length.meters > MAX_REFERENCE_LENGTH_M) return { error: "lineTooLong" };

  const metersPerPx = length.meters / getDistance(line.start, line.end);
  const { width, height } = getPlanSize(imageSize, metersPerPx);
  if (Math.max(width, height) > MAX_PLAN_EXTENT_M) return { error: "planTooLarge" };
  return { scale: { metersPerPx, referenceLine: { ...line, lengthM: length.meters } } };
}

export function isLineShort({ widthPx, heightPx }: ImageSize, { start, end }: Line): boolean {
  const minLengthPx = Math.max(SHORT_LINE_PX, SHORT_LINE_SHARE * Math.min(widthPx, heightPx));
  return getDistance(start, end) < minLengthPx;
}

export function isPlanImplausiblySmall({ width, height }: Size): boolean {
  return Math.max(width, height) < SMALL_PLAN_EXTENT_M;
}
