import type { LayerId, ScanContent } from "~/lib/database/records";

/** Returns the layers that a 3D Scan or a Terrain scan has something to show in. */
export function listModelLayerIds({ trailPoints, photos, floorPlan }: ScanContent): LayerId[] {
  const layerIds: LayerId[] = ["heatmap", "dimensions"];
  if (trailPoints.length > 0) layerIds.push("trail");
  if (photos.length > 0) layerIds.push("photos");
  if (floorPlan) layerIds.push("plan");
  return layerIds;
}
