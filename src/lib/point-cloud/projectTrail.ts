import type { TrailPoint } from "~/lib/database/records";
import { formatPoint } from "~/lib/viewport/svgPaths";

import { isInSlice } from "./modelView";
import type { Projector } from "./orbitCamera";
import type { HeightRange } from "./storeys";

/** The path is rebuilt for every frame of a gesture. */
const MAX_VERTEX_COUNT = 800;

/** Returns SVG path data, which breaks between segments and wherever the trail leaves `slice`. */
export function projectTrail(
  trailPoints: readonly TrailPoint[],
  slice: HeightRange | null,
  project: Projector,
): string {
  const step = Math.ceil(trailPoints.length / MAX_VERTEX_COUNT);
  let path = "";
  let drawnSegmentIndex: number | null = null;
  for (let index = 0; index < trailPoints.length; index += step) {
    const point = trailPoints[index]!;
    const position = isInSlice(point.y, slice) ? project(point) : null;
    if (position)
      path += (point.segmentIndex === drawnSegmentIndex ? "L" : "M") + formatPoint(position);
    drawnSegmentIndex = position ? point.segmentIndex : null;
  }
  return path;
}
