import type { ColorSettings } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";

import { getVisibleFacings, type ModelView } from "./modelView";
import { getCameraAxes, getFocalLength, NEAR_DEPTH_M } from "./orbitCamera";
import { POINT_STRIDE } from "./pointFormat";
import { splitIntoSteps, type RasterJob } from "./rasterJob";
import { COLOR_LEVEL_COUNT, getColorRange } from "./rasterPalette";
import type { ScanModel } from "./scanModel";

const VERTICES_PER_STEP = 1000;

export interface RasterInput {
  model: ScanModel;
  view: ModelView;
  /** In whole pixels. */
  size: Size;
  colorSettings: ColorSettings;
}

/** `scale` is in pixels per meter, and `colorLevel` is fractional. */
type VertexVisitor = (
  index: number,
  x: number,
  y: number,
  depth: number,
  scale: number,
  colorLevel: number,
) => void;

/** The steps project every `stride`th visible point as `createProjector` does, without allocating. */
export function createVertexSteps(
  { model, view, size, colorSettings }: RasterInput,
  stride: number,
  visitVertex: VertexVisitor,
): RasterJob["steps"] {
  const { points, facings, pointCount } = model;
  const { target, distanceM, isOrthographic } = view.camera;
  const { right, up, back } = getCameraAxes(view.camera);
  const { minY, maxY } = view.slice ?? { minY: -Infinity, maxY: Infinity };
  const isFacingVisible = getVisibleFacings(model, view);
  const focalLength = getFocalLength(size);
  const [centerX, centerY] = [size.width / 2, size.height / 2];
  const maxLevel = COLOR_LEVEL_COUNT - 1;
  const levelsPerDb = maxLevel / getColorRange(colorSettings);

  return splitIntoSteps(pointCount, VERTICES_PER_STEP * stride, ({ start, end }) => {
    for (let index = start; index < end; index += stride) {
      const offset = index * POINT_STRIDE;
      const height = points[offset + 1]!;
      if (!isFacingVisible[facings[index]!] || height < minY || height > maxY) continue;
      const x = points[offset]! - target.x;
      const y = height - target.y;
      const z = points[offset + 2]! - target.z;
      const depth = distanceM - (x * back.x + y * back.y + z * back.z);
      if (!isOrthographic && depth < NEAR_DEPTH_M) continue;
      const scale = focalLength / (isOrthographic ? distanceM : depth);
      const level = maxLevel + (points[offset + 3]! - colorSettings.colorMax) * levelsPerDb;
      visitVertex(
        index,
        centerX + scale * (x * right.x + z * right.z),
        centerY - scale * (x * up.x + y * up.y + z * up.z),
        depth,
        scale,
        level < 0 ? 0 : level > maxLevel ? maxLevel : level,
      );
    }
  });
}
