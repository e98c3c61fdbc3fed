import type { Point3 } from "~/lib/geometry/types";

import { POINT_STRIDE } from "./pointFormat";
import { getDistance3, getHeadingVector, translatePoint } from "./vector";

const QUARTER_TURN = Math.PI / 2;
const COARSE_STEP_RADIANS = QUARTER_TURN / 45;
const FINE_STEP_RADIANS = COARSE_STEP_RADIANS / 10;
const OUTLIER_MARGIN_M = 5;
const UP: Point3 = { x: 0, y: 1, z: 0 };

/** An upright box around a model, rotated to its walls. `length` is at least `width`. */
export interface RoomBox {
  center: Point3;
  /** The direction of the length axis, from +x toward +z. */
  headingRadians: number;
  length: number;
  width: number;
  height: number;
}

export type Extent = [min: number, max: number];

/** Returns every nth point, so that at most `maxPointCount` remain. */
export function samplePoints(points: Float32Array, maxPointCount: number): Float32Array {
  const pointCount = points.length / POINT_STRIDE;
  if (pointCount <= maxPointCount) return points;
  const sample = new Float32Array(maxPointCount * POINT_STRIDE);
  for (let index = 0; index < maxPointCount; index++) {
    const offset = Math.floor((index * pointCount) / maxPointCount) * POINT_STRIDE;
    for (let field = 0; field < POINT_STRIDE; field++)
      sample[index * POINT_STRIDE + field] = points[offset + field]!;
  }
  return sample;
}

/** Returns the coordinate of each point along the unit vector `axis`. */
export function projectOnAxis(points: Float32Array, { x, y, z }: Point3): Float32Array {
  const coordinates = new Float32Array(points.length / POINT_STRIDE);
  for (let index = 0, offset = 0; offset < points.length; index++, offset += POINT_STRIDE)
    coordinates[index] = points[offset]! * x + points[offset + 1]! * y + points[offset + 2]! * z;
  return coordinates;
}

/** Returns the heading at which `scoreAxis`, summed over both horizontal axes, is highest. */
export function findBestHeading(scoreAxis: (axis: Point3) => number): number {
  function searchRange(center: number, step: number, stepCount: number): number {
    let bestHeading = center;
    let bestScore = -Infinity;
    for (let index = -stepCount; index <= stepCount; index++) {
      const heading = center + index * step;
      const score =
        scoreAxis(getHeadingVector(heading)) + scoreAxis(getHeadingVector(heading + QUARTER_TURN));
      if (score > bestScore) [bestHeading, bestScore] = [heading, score];
    }
    return bestHeading;
  }
  return searchRange(searchRange(0, COARSE_STEP_RADIANS, 22), FINE_STEP_RADIANS, 8);
}

export function createRoomBox(
  headingRadians: number,
  measureExtent: (axis: Point3) => Extent,
): RoomBox {
  let center: Point3 = { x: 0, y: 0, z: 0 };
  function measureSize(axis: Point3): number {
    const [min, max] = measureExtent(axis);
    center = translatePoint(center, axis, (min + max) / 2);
    return max - min;
  }
  const firstSize = measureSize(getHeadingVector(headingRadians));
  const secondSize = measureSize(getHeadingVector(headingRadians + QUARTER_TURN));
  const height = measureSize(UP);
  return {
    center,
    headingRadians: firstSize >= secondSize ? headingRadians : headingRadians + QUARTER_TURN,
    length: Math.max(firstSize, secondSize),
    width: Math.min(firstSize, secondSize),
    height,
  };
}

/** Returns a distance from `origin` that includes the box, and the outliers that lie around it. */
export function getSceneRadius(box: RoomBox, origin: Point3): number {
  return getDistance3(origin, box.center) + box.length + box.height + OUTLIER_MARGIN_M;
}

/** Each sign is -1 or 1, and selects one end of the box's length, width and height. */
export function getBoxCorner(
  box: RoomBox,
  lengthSign: number,
  widthSign: number,
  heightSign: number,
): Point3 {
  const lengthAxis = getHeadingVector(box.headingRadians);
  const widthAxis = getHeadingVector(box.headingRadians + QUARTER_TURN);
  const faceCenter = translatePoint(box.center, lengthAxis, (lengthSign * box.length) / 2);
  const edgeCenter = translatePoint(faceCenter, widthAxis, (widthSign * box.width) / 2);
  return translatePoint(edgeCenter, UP, (heightSign * box.height) / 2);
}
