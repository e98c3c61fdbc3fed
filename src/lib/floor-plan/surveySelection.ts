import type { Point } from "~/lib/geometry/types";
import { findNearest } from "~/lib/map/inspectMap";
import type { MapDescription, MapMarker } from "~/lib/map/mapDescription";

import type { SurveyTable } from "./surveyEdit";
import type { SurveyItemReference } from "./surveyEditFactories";

/** A numbered marker covers the readings under it, so a tap within this share of the radius hits it. */
const MARKER_RADIUS_SHARE = 0.6;

type SelectableItems = Pick<MapDescription, SurveyTable>;

/** Returns the visible item of one of `tables` that a tap at `point` selects, or null. */
export function findTappedItem(
  items: SelectableItems,
  tables: readonly SurveyTable[],
  point: Point,
  radiusM: number,
): SurveyItemReference | null {
  const candidates = tables.flatMap((table) => {
    const nearest = findNearest<MapMarker>(items[table], point, radiusM);
    return nearest ? [{ table, id: nearest.id, x: nearest.x, y: nearest.y }] : [];
  });
  const markers = candidates.filter(({ table }) => table !== "readings");
  const item =
    findNearest(markers, point, radiusM * MARKER_RADIUS_SHARE) ??
    findNearest(candidates, point, radiusM);
  return item && { table: item.table, id: item.id };
}
