import type { ColorSettings } from "~/lib/database/records";
import { SURVEYED_RADIUS_M } from "~/lib/heatmap/gridTiles";
import { getSignalColor } from "~/lib/heatmap/palettes";
import type { MapReading } from "~/lib/map/mapDescription";
import { toScreenPoint, type ViewTransform } from "~/lib/viewport/transform";

import { groupItems } from "../groupItems";
import { markup, type Markup } from "../markup";

const MIN_RADIUS = 3;

function getMean(readings: readonly MapReading[], field: "x" | "y" | "dbm"): number {
  return readings.reduce((total, reading) => total + reading[field], 0) / readings.length;
}

/** Colors the surveyed ground around `readings`. Readings that would overlap are averaged. */
export function renderReadingDiscs(
  readings: readonly MapReading[],
  transform: ViewTransform,
  colorSettings: ColorSettings,
): Markup {
  const radius = Math.max(MIN_RADIUS, SURVEYED_RADIUS_M * transform.scale);
  const cellSideM = radius / transform.scale;
  const cells = groupItems(
    readings,
    ({ x, y }) => `${Math.floor(x / cellSideM)} ${Math.floor(y / cellSideM)}`,
  );
  const discs = [...cells.values()]
    .map((cell) => ({ x: getMean(cell, "x"), y: getMean(cell, "y"), dbm: getMean(cell, "dbm") }))
    // The weakest are drawn last, so that no stronger disc hides a problem.
    .sort((left, right) => right.dbm - left.dbm)
    .map((disc) => {
      const { x, y } = toScreenPoint(transform, disc);
      return markup`<circle cx="${x}" cy="${y}" r="${radius}" fill="${getSignalColor(disc.dbm, colorSettings)}"/>`;
    });
  return markup`<g opacity=".85" style="mix-blend-mode:multiply">${discs}</g>`;
}
