import { getDistance } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";
import { getDbmAt, isNoSignalAt, type HeatmapGrid } from "~/lib/heatmap/heatmapGrid";

import type { MapReading } from "./mapDescription";
import type { MapGeometry } from "./mapGeometry";
import { containsPoint } from "./rects";

/** However far the map is zoomed out, a reading further away does not stand for the tapped spot. */
const MAX_READING_DISTANCE_M = 1;

export type MapInspection =
  | { kind: "measured"; position: Point; dbm: number; reading: MapReading }
  | { kind: "estimated"; position: Point; dbm: number }
  | { kind: "noSignal"; position: Point };

/** Returns the item nearest to `point` within `maxDistanceM`. The last of equally near ones wins. */
export function findNearest<Item extends Point>(
  items: readonly Item[],
  point: Point,
  maxDistanceM: number,
): Item | null {
  let nearestItem: Item | null = null;
  let minDistanceM = maxDistanceM;
  for (const item of items) {
    const distanceM = getDistance(item, point);
    if (distanceM > minDistanceM) continue;
    minDistanceM = distanceM;
    nearestItem = item;
  }
  return nearestItem;
}

/** Returns what is known about a tapped spot, or null. `toleranceM` is the radius of the tap. */
export function inspectMap(
  grid: HeatmapGrid,
  { readings, clipBounds }: Pick<MapGeometry, "readings" | "clipBounds">,
  point: Point,
  toleranceM: number,
): MapInspection | null {
  const reading = findNearest(readings, point, Math.min(toleranceM, MAX_READING_DISTANCE_M));
  if (reading) return { kind: "measured", position: reading, dbm: reading.dbm, reading };
  if (clipBounds && !containsPoint(clipBounds, point)) return null;
  if (isNoSignalAt(grid, point.x, point.y)) return { kind: "noSignal", position: point };
  const dbm = getDbmAt(grid, point.x, point.y);
  return dbm === null ? null : { kind: "estimated", position: point, dbm };
}
