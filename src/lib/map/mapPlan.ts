import type { FloorPlan } from "~/lib/database/records";
import type { Point } from "~/lib/geometry/types";

import type { MapPlan } from "./mapDescription";
import { listRectCorners } from "./rects";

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
