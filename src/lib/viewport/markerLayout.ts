import { getDistance } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";

export interface MarkerLayout<Marker> {
  /** The markers that have room for their label. */
  labeled: Marker[];
  /** The markers that would cover a labeled one. They are drawn as dots until the user zooms in. */
  collapsed: Marker[];
}

/** Earlier markers take precedence. `minDistance` is in the markers' own coordinates. */
export function layOutMarkers<Marker extends Point>(
  markers: readonly Marker[],
  minDistance: number,
): MarkerLayout<Marker> {
  const layout: MarkerLayout<Marker> = { labeled: [], collapsed: [] };
  for (const marker of markers) {
    const hasRoom = layout.labeled.every((other) => getDistance(marker, other) >= minDistance);
    (hasRoom ? layout.labeled : layout.collapsed).push(marker);
  }
  return layout;
}
