import type { Point, Rect, Size } from "~/lib/geometry/types";
import { getBoundingRect } from "~/lib/map/rects";

import { getPixelsPerMeter, MAP_PADDING } from "../svg/renderMapSvg";

const MAX_PART_COUNT = 4;
const MIN_SPLIT_ASPECT_RATIO = 3;
const MIN_MAP_HEIGHT = 110;

/** Cutting a map makes it harder to read, so each cut must enlarge it by at least this factor. */
const MIN_SCALE_GAIN = 1.3;

/** The room between two parts, which holds a frame, a scale bar and a caption. */
const PART_SPACING = { width: 14, height: 44 };

interface MapLayout {
  /** A wide map's parts go one below the other, and a tall map's side by side. */
  direction: "column" | "row";
  partSize: Size;
  regions: Rect[];
}

/** Returns `maxSize` without the height that `region` does not need. */
export function fitMapSize(region: Rect, maxSize: Size): Size {
  const height = region.height * getPixelsPerMeter(region, maxSize) + 2 * MAP_PADDING;
  return { width: maxSize.width, height: Math.max(MIN_MAP_HEIGHT, Math.round(height)) };
}

function splitMap(bounds: Rect, maxSize: Size, partCount: number): MapLayout & { scale: number } {
  const isWide = bounds.width > bounds.height;
  const [position, extent] = isWide ? (["x", "width"] as const) : (["y", "height"] as const);
  const stackedExtent = isWide ? "height" : "width";
  const spacing = PART_SPACING[stackedExtent] * (partCount - 1);
  const maxPartSize = {
    ...maxSize,
    [stackedExtent]: Math.floor((maxSize[stackedExtent] - spacing) / partCount),
  };
  const firstRegion = { ...bounds, [extent]: bounds[extent] / partCount };
  return {
    direction: isWide ? "column" : "row",
    partSize: fitMapSize(firstRegion, maxPartSize),
    regions: Array.from({ length: partCount }, (_, index) => ({
      ...firstRegion,
      [position]: bounds[position] + index * firstRegion[extent],
    })),
    scale: getPixelsPerMeter(firstRegion, maxPartSize),
  };
}

/** Cuts a long, thin map into upright parts if that makes it much larger within `maxSize`. */
export function layOutMap(bounds: Rect, maxSize: Size): MapLayout {
  let bestLayout = splitMap(bounds, maxSize, 1);
  const aspectRatio = Math.max(bounds.width / bounds.height, bounds.height / bounds.width);
  if (aspectRatio < MIN_SPLIT_ASPECT_RATIO) return bestLayout;
  for (let partCount = 2; partCount <= MAX_PART_COUNT; partCount++) {
    const layout = splitMap(bounds, maxSize, partCount);
    if (layout.scale >= bestLayout.scale * MIN_SCALE_GAIN) bestLayout = layout;
  }
  return bestLayout;
}

/** Returns the box around `points`, grown about its center until each side is at least `minSideM`. */
export function getCloseUpRegion(points: readonly [Point, ...Point[]], minSideM: number): Rect {
  const box = getBoundingRect(points)!;
  const width = Math.max(box.width, minSideM);
  const height = Math.max(box.height, minSideM);
  return {
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - height) / 2,
    width,
    height,
  };
}
