import { clamp } from "~/lib/geometry/math";
import type { Size } from "~/lib/geometry/types";

import { FACING_COUNT, getFrontFacings } from "./facings";
import { centerCamera, fitCamera, getCameraAxes, type OrbitCamera } from "./orbitCamera";
import { getBoxCorner, type RoomBox } from "./roomBox";
import type { ScanModel } from "./scanModel";
import type { HeightRange } from "./storeys";

const QUARTER_TURN = Math.PI / 2;
const CLOUD_PITCH_RADIANS = 0.56;
const TERRAIN_PITCH_RADIANS = 0.72;

/** Relative to the front view: each looks at a long side from near one of the four corners. */
const PERSPECTIVE_YAWS_RADIANS = [0.66, -0.66, Math.PI + 0.66, Math.PI - 0.66];
const FACING_SAMPLE_COUNT = 2000;

/** Leaves room for the dimension lines and their labels. */
const DIMENSION_PADDING = 34;
const MAX_PADDING_SHARE = 0.2;

/** An image whose longer side is shorter than this is a thumbnail, without dimension lines. */
const MIN_VIEWPORT_SIDE = 300;

export const VIEW_PRESETS = ["perspective", "top", "front"] as const;
export type ViewPreset = (typeof VIEW_PRESETS)[number];

export interface ModelView {
  camera: OrbitCamera;
  /** The heights that are shown, or null for all. */
  slice: HeightRange | null;
  /** Hides the ceiling and the walls that are seen from behind. */
  isCutaway: boolean;
  /** The box of the storey that `slice` selects. The dimension lines then measure it. */
  storeyBox?: RoomBox | null;
}

/** What the viewer shows, and the viewport for which that was framed. */
export interface CurrentModelView {
  view: ModelView;
  size: Size;
}

export function isTopView({ isOrthographic, pitchRadians }: OrbitCamera): boolean {
  return isOrthographic && pitchRadians === QUARTER_TURN;
}

export function isInSlice(y: number, slice: HeightRange | null): boolean {
  return slice === null || (y >= slice.minY && y <= slice.maxY);
}

/** Returns, per facing, whether its points are drawn. */
export function getVisibleFacings({ box }: ScanModel, view: ModelView): boolean[] {
  if (!view.isCutaway) return new Array<boolean>(FACING_COUNT).fill(true);
  return getFrontFacings(box.headingRadians, getCameraAxes(view.camera).back);
}

export function getBoxHeightRange({ center, height }: RoomBox): HeightRange {
  return { minY: center.y - height / 2, maxY: center.y + height / 2 };
}

/** Returns the part of `box` that lies within `slice`. */
export function sliceBox(box: RoomBox, slice: HeightRange | null): RoomBox {
  if (slice === null) return box;
  const { minY, maxY } = getBoxHeightRange(box);
  const bottom = clamp(slice.minY, minY, maxY);
  const top = clamp(slice.maxY, minY, maxY);
  return { ...box, center: { ...box.center, y: (bottom + top) / 2 }, height: top - bottom };
}

/** Returns the camera from which the cutaway hides the fewest points. */
function chooseMostRevealingCamera(model: ScanModel, cameras: OrbitCamera[]): OrbitCamera {
  const step = Math.ceil(model.pointCount / FACING_SAMPLE_COUNT);
  const visibleCounts = cameras.map((camera) => {
    const isVisible = getVisibleFacings(model, { camera, slice: null, isCutaway: true });
    let visibleCount = 0;
    for (let index = 0; index < model.pointCount; index += step)
      if (isVisible[model.facings[index]!]) visibleCount++;
    return visibleCount;
  });
  return cameras[visibleCounts.indexOf(Math.max(...visibleCounts))]!;
}

function createPresetCamera(model: ScanModel, box: RoomBox, preset: ViewPreset): OrbitCamera {
  const frontCamera: OrbitCamera = {
    target: box.center,
    yawRadians: -box.headingRadians,
    pitchRadians: 0,
    distanceM: 1,
    isOrthographic: true,
  };
  switch (preset) {
    case "front":
      return frontCamera;
    case "top": {
      // Of the four room-aligned rotations, this one is nearest to the 2D map's.
      const quarterTurnCount = Math.round(box.headingRadians / QUARTER_TURN);
      const yawRadians = quarterTurnCount * QUARTER_TURN - box.headingRadians;
      return { ...frontCamera, yawRadians, pitchRadians: QUARTER_TURN };
    }
    case "perspective":
      return chooseMostRevealingCamera(
        model,
        PERSPECTIVE_YAWS_RADIANS.map((yawRadians) => ({
          ...frontCamera,
          yawRadians: frontCamera.yawRadians + yawRadians,
          pitchRadians: model.surface ? TERRAIN_PITCH_RADIANS : CLOUD_PITCH_RADIANS,
          isOrthographic: false,
        })),
      );
  }
}

/** Returns the view in which the model, or its part within `slice`, fills `size`. */
export function createPresetView(
  model: ScanModel,
  preset: ViewPreset,
  size: Size,
  slice: HeightRange | null = null,
): ModelView {
  const box = sliceBox(model.box, slice);
  const corners = [-1, 1].flatMap((lengthSign) =>
    [-1, 1].flatMap((widthSign) =>
      [-1, 1].map((heightSign) => getBoxCorner(box, lengthSign, widthSign, heightSign)),
    ),
  );
  const isThumbnail = Math.max(size.width, size.height) < MIN_VIEWPORT_SIDE;
  const maxPadding = MAX_PADDING_SHARE * Math.min(size.width, size.height);
  const padding = isThumbnail ? 0 : Math.min(DIMENSION_PADDING, maxPadding);
  const firstFit = fitCamera(createPresetCamera(model, box, preset), corners, size, padding);
  const camera = fitCamera(centerCamera(firstFit, corners, size), corners, size, padding);
  return { camera, slice, isCutaway: true };
}
