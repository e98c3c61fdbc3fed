import type { VNode } from "preact";

import type { FloorPlan, LayerId, Photo, ScanContent } from "~/lib/database/records";
import type { Point, Size } from "~/lib/geometry/types";
import { toMapPlan } from "~/lib/map/mapPlan";
import { projectDimensionLines } from "~/lib/point-cloud/dimensionLines";
import { isInSlice, type ModelView } from "~/lib/point-cloud/modelView";
import { createProjector } from "~/lib/point-cloud/orbitCamera";
import { projectTrail } from "~/lib/point-cloud/projectTrail";
import type { RoomBox } from "~/lib/point-cloud/roomBox";
import { buildMeasureLinePath } from "~/lib/viewport/svgPaths";

import { PlanImage } from "../map/MapImages";
import { LengthLabel, Pin } from "../ui/overlays";

interface ViewProps {
  view: ModelView;
  size: Size;
}

export interface ProjectedPhoto extends Point {
  index: number;
}

export function projectPhotos(
  photos: readonly Photo[],
  { view, size }: ViewProps,
): ProjectedPhoto[] {
  const project = createProjector(view.camera, size);
  return photos.flatMap((photo, index) => {
    const position = isInSlice(photo.y, view.slice) ? project(photo) : null;
    return position ? [{ ...position, index }] : [];
  });
}

/** `view` must be a top view. */
export function PlanUnderlay({
  floorPlan,
  view,
  size,
}: ViewProps & { floorPlan: FloorPlan }): VNode {
  const { camera } = view;
  const { imagePath, bounds, rotationDeg } = toMapPlan(floorPlan);
  const origin = { x: bounds.x, y: camera.target.y, z: bounds.y };
  const { x, y, scale } = createProjector(camera, size)(origin)!;
  return (
    <PlanImage
      imagePath={imagePath}
      rect={{ x, y, width: bounds.width * scale, height: bounds.height * scale }}
      rotationDeg={rotationDeg + (camera.yawRadians * 180) / Math.PI}
    />
  );
}

interface ModelAnnotationsProps extends ViewProps {
  content: ScanContent;
  box: RoomBox;
  visibleLayers: readonly LayerId[];
}

/** The trail and the dimension lines. They lie above the model, so nothing occludes them. */
export function ModelAnnotations(props: ModelAnnotationsProps): VNode {
  const { content, box, view, size, visibleLayers } = props;
  const lines = visibleLayers.includes("dimensions") ? projectDimensionLines(box, view, size) : [];
  const trailPath = visibleLayers.includes("trail")
    ? projectTrail(content.trailPoints, view.slice, createProjector(view.camera, size))
    : "";
  return (
    <div aria-hidden className="layer">
      <svg className="layer">
        <path className="trail-halo" d={trailPath} />
        <path className="trail" d={trailPath} />
        <path
          className="dimension"
          d={lines.map(({ start, end }) => buildMeasureLinePath(start, end, 8)).join("")}
        />
      </svg>
      {lines.map(({ dimension, lengthM, labelPosition, labelRotationDeg }) => (
        <Pin key={dimension} position={labelPosition} rotationDeg={labelRotationDeg}>
          <LengthLabel meters={lengthM} />
        </Pin>
      ))}
    </div>
  );
}
