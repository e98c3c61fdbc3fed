import type { ColorSettings } from "~/lib/database/records";
import { getColorFraction, getGradientStops, type GradientStop } from "~/lib/heatmap/palettes";
import { formatDbm, formatNumber } from "~/lib/units/format";

const TICK_STEP_DB = 10;

/** A tick this near an end, as a fraction of the bar, would run into that end's label. */
const MIN_END_DISTANCE = 0.13;

export interface ColorBarTick {
  label: string;
  /** From 0 at the weak end to 1 at the strong end. */
  offset: number;
}

export interface ColorBarDescription {
  stops: GradientStop[];
  ticks: ColorBarTick[];
  /** Null if the target lies outside the color range. */
  target: ColorBarTick | null;
}

/** The legend of the PDF report and the PNG image. */
export function describeColorBar(settings: ColorSettings, targetDbm: number): ColorBarDescription {
  const { colorMin, colorMax } = settings;
  const innerTicks: ColorBarTick[] = [];
  const firstTickDbm = Math.ceil(colorMin / TICK_STEP_DB) * TICK_STEP_DB;
  for (let dbm = firstTickDbm; dbm < colorMax; dbm += TICK_STEP_DB) {
    const offset = getColorFraction(dbm, settings);
    if (Math.min(offset, 1 - offset) >= MIN_END_DISTANCE)
      innerTicks.push({ label: formatNumber(dbm), offset });
  }
  const isTargetInRange = targetDbm > colorMin && targetDbm < colorMax;
  return {
    stops: getGradientStops(settings),
    ticks: [
      { label: formatDbm(colorMin), offset: 0 },
      ...innerTicks,
      { label: formatDbm(colorMax), offset: 1 },
    ],
    target: isTargetInRange
      ? { label: formatDbm(targetDbm), offset: getColorFraction(targetDbm, settings) }
      : null,
  };
}
