import type { FloorPlan } from "~/lib/database/records";
import type { Point } from "~/lib/geometry/types";
import { DEFAULT_HEATMAP_OPACITY } from "~/lib/scans/createScan";

import type { MapPlan, MapRaster } from "./mapDescription";
import { listRectCorners } from "./rects";

const MAX_PLAN_FADE = 0.65;

export function toMapPlan(floorPlan: FloorPlan): MapPlan {
  const { imageUri, originX, originY, widthPx, heightPx, metersPerPx, rotationDeg } = floorPlan;
  return {
    imagePath: imageUri,
    bounds: {
      x: originX,
      y: originY,
      width: widthPx * metersPerPx,
      height: heightPx * metersPerPx,
    },
    rotationDeg,
  };
}

/** Returns the corners of `plan` on the map, after its rotation. */
export function listPlanCorners({ bounds, rotationDeg }: MapPlan): Point[] {
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  return listRectCorners({ ...bounds, x: 0, y: 0 }).map(({ x, y }) => ({
    x: bounds.x + x * cosine - y * sine,
    y: bounds.y + x * sine + y * cosine,
  }));
}

/**
 * The heatmap is multiplied onto the plan, so it cannot show on a dark one. Above its default
 * opacity the plan therefore fades into the white below it.
 */
export function getPlanOpacity(raster: MapRaster | null): number {
  const excess = Math.max(0, (raster?.opacity ?? 0) - DEFAULT_HEATMAP_OPACITY);
  return 1 - (MAX_PLAN_FADE * excess) / (1 - DEFAULT_HEATMAP_OPACITY);
}
