import type { LiveScanMap } from "~/hooks/map/useScanMap";
import type { Point } from "~/lib/geometry/types";
import { findNearest, inspectMap, type MapInspection } from "~/lib/map/inspectMap";
import type { MapAccessPoint, MapPhoto } from "~/lib/map/mapDescription";

const MARKER_RADIUS = 16;
const READING_RADIUS = 10;

export type MapSelection =
  | MapInspection
  | { kind: "accessPoint"; position: Point; accessPoint: MapAccessPoint }
  | { kind: "photo"; position: Point; photo: MapPhoto };

export function selectAccessPoint(accessPoint: MapAccessPoint): MapSelection {
  return { kind: "accessPoint", position: accessPoint, accessPoint };
}

/** Returns the marker at the map position `point`, or else what is known about the signal there. */
export function findSelection(
  { description, geometry, grid }: LiveScanMap,
  point: Point,
  pixelsPerMeter: number,
): MapSelection | null {
  const markers = [...description.photos, ...description.accessPoints];
  const marker = findNearest(markers, point, MARKER_RADIUS / pixelsPerMeter);
  if (marker === null)
    return grid && inspectMap(grid, geometry, point, READING_RADIUS / pixelsPerMeter);
  return "imagePath" in marker
    ? { kind: "photo", position: marker, photo: marker }
    : selectAccessPoint(marker);
}
