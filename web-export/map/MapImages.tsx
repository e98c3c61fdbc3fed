import type { CSSProperties, VNode } from "preact";

import type { Rect } from "~/lib/geometry/types";
import type { MapDescription } from "~/lib/map/mapDescription";
import { toScreenRect, type ViewTransform } from "~/lib/viewport/transform";

import { imageUriByPath } from "../pageFile";

function getRectStyle({ x, y, width, height }: Rect): CSSProperties {
  return { left: x, top: y, width, height };
}

interface PlanImageProps {
  imagePath: string;
  /** In pixels, before the rotation about its top-left corner. */
  rect: Rect;
  rotationDeg: number;
  opacity?: number;
}

export function PlanImage({ imagePath, rect, rotationDeg, opacity }: PlanImageProps): VNode {
  const style = { ...getRectStyle(rect), opacity, transform: `rotate(${rotationDeg}deg)` };
  return <img alt="" className="plan" src={imageUriByPath[imagePath]} style={style} />;
}

interface MapImagesProps {
  description: MapDescription;
  transform: ViewTransform;
}

/** The plan and the heatmap. Multiplying the two keeps walls and room names black. */
export function MapImages({ description, transform }: MapImagesProps): VNode {
  const { bounds, plan, raster } = description;
  const frame = toScreenRect(transform, bounds);
  const frameTransform = { ...transform, x: transform.x - frame.x, y: transform.y - frame.y };
  return (
    <div className="map-frame" data-has-plan={plan !== null} style={getRectStyle(frame)}>
      {plan && <PlanImage {...plan} rect={toScreenRect(frameTransform, plan.bounds)} />}
      {raster && (
        <img
          alt=""
          className="raster"
          src={raster.imageUri}
          style={{
            ...getRectStyle(toScreenRect(frameTransform, raster.bounds)),
            opacity: raster.opacity,
          }}
        />
      )}
    </div>
  );
}
