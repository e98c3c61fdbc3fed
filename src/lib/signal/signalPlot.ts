import { clamp } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";
import type { LinkSample } from "~/services/signalSource";

import { HISTORY_DURATION_MS, splitAtGaps } from "./sampleHistory";

/** A rectangle whose x axis is the `durationMs` before `nowMs` and whose y axis is dBm. */
export interface SignalPlot {
  left: number;
  top: number;
  right: number;
  bottom: number;
  minDbm: number;
  maxDbm: number;
  nowMs: number;
  /** Defaults to the whole history. */
  durationMs?: number;
}

export function getPlotY({ top, bottom, minDbm, maxDbm }: SignalPlot, dbm: number): number {
  return bottom - clamp((dbm - minDbm) / (maxDbm - minDbm), 0, 1) * (bottom - top);
}

export function getPlotPoint(plot: SignalPlot, { ts, rssi }: LinkSample): Point {
  const { nowMs, durationMs = HISTORY_DURATION_MS } = plot;
  const ageFraction = clamp((nowMs - ts) / durationMs, 0, 1);
  return { x: plot.right - ageFraction * (plot.right - plot.left), y: getPlotY(plot, rssi) };
}

/** Returns SVG path data for the line and the area under it, each with one subpath per segment. */
export function buildTracePaths(
  plot: SignalPlot,
  history: readonly LinkSample[],
): { linePath: string; areaPath: string } {
  let linePath = "";
  let areaPath = "";
  for (const segment of splitAtGaps(history)) {
    const points = segment.map((sample) => getPlotPoint(plot, sample));
    const subpath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
    // With a round cap, the zero-length stroke draws a lone sample as a dot.
    linePath += `${subpath}h0`;
    areaPath += `${subpath}V${plot.bottom}H${points[0]?.x.toFixed(1)}Z`;
  }
  return { linePath, areaPath };
}
