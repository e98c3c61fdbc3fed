import type { ScanMode } from "~/lib/database/records";
import type { Point, Point3 } from "~/lib/geometry/types";

/** Returns the map position of a stored one: (x, y) on a floor plan, and (x, z) in an AR scan. */
export function toMapPoint(position: Point3, mode: ScanMode): Point {
  return { x: position.x, y: mode === "floorplan" ? position.y : position.z };
}
