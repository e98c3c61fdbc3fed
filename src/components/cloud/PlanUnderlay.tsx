import type { ReactElement } from "react";

import { PlanImage } from "~/components/map/PlanImage";
import type { FloorPlan } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import { toMapPlan } from "~/lib/map/mapPlan";
import { createProjector, type OrbitCamera } from "~/lib/point-cloud/orbitCamera";
import { useServices } from "~/services/ServicesContext";

/** The opacity of a model above its plan, at which the plan's lines and names show through. */
export const OPACITY_OVER_PLAN = 0.62;

interface PlanUnderlayProps {
  floorPlan: FloorPlan;
  /** Must be a top view. */
  camera: OrbitCamera;
  size: Size;
  onLoadEnd?: () => void;
}

export function PlanUnderlay({
  floorPlan,
  camera,
  size,
  onLoadEnd,
}: PlanUnderlayProps): ReactElement | null {
  const { fileStorage } = useServices();
  const { imagePath, bounds, rotationDeg } = toMapPlan(floorPlan);
  const origin = createProjector(camera, size)({ x: bounds.x, y: camera.target.y, z: bounds.y });
  if (origin === null) return null;

  const { x, y, scale } = origin;
  return (
    <PlanImage
      isFullResolution
      uri={fileStorage.getUri(imagePath)}
      rect={{ x, y, width: bounds.width * scale, height: bounds.height * scale }}
      rotationDeg={rotationDeg + (camera.yawRadians * 180) / Math.PI}
      onLoadEnd={onLoadEnd}
    />
  );
}
