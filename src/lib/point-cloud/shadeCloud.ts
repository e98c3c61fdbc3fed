/** A chunk stores no normals, so they are estimated from the spread of neighboring points. */
import { clamp } from "~/lib/geometry/math";
import type { Point3 } from "~/lib/geometry/types";

import { groupIntoCells, measureCells, type CellShape } from "./cloudCells";
import { FACING_COUNT, FACING_DOWN, FACING_UP, getFacingShade, getWallFacing } from "./facings";
import { POINT_STRIDE } from "./pointFormat";
import type { RoomBox } from "./roomBox";
import { createViewpointFinder } from "./viewpoints";
import { VOXEL_SIZE_M } from "./voxelIndex";

const DENSE_CELL_SIZE_M = 0.25;
const SPARSE_CELL_SIZE_M = 0.5;
const MIN_MEAN_POINTS_PER_CELL = 6;
const MIN_POINTS_PER_PLANE = 4;

/** Points close the gaps between them, unless that would blur the shape of a small object. */
const MAX_POINT_SIZE_SHARE = 0.01;
const MIN_POINT_SIZE_M = 0.02;
const MAX_POINT_SIZE_M = 0.065;

/** A cell is planar if its variance across the plane is below this share of that within it. */
const MAX_PLANE_VARIANCE_RATIO = 0.25;
/** A floor must be flatter than that, or a tread with part of its riser would pass for one. */
const MAX_FLOOR_VARIANCE_RATIO = 0.1;

/** Heights above the floor from which a cell was seen. */
const MIN_CEILING_HEIGHT_M = 1.7;
const MAX_STEP_HEIGHT_M = 0.6;

const STEP_COLUMN_SIZE_M = 0.5;
const KEY_AXIS_RANGE = 2 ** 10;
const MIN_TREAD_DENSITY_RATIO = 1.15;
const RISER_SHADE = 0.56;

interface CloudShading {
  facings: Uint8Array;
  shades: Uint8Array;
  pointSizeM: number;
}

/** Returns null for a low cell that is not planar, such as a step with its tread and riser. */
function classifyCell(shape: CellShape, viewpoint: Point3, roomHeading: number): number | null {
  const { verticalVariance, minorVariance, majorVariance, minorHeadingRadians } = shape;
  const height = shape.y - viewpoint.y;
  const viewpointHeading = Math.atan2(viewpoint.z - shape.z, viewpoint.x - shape.x);

  if (shape.pointCount >= MIN_POINTS_PER_PLANE) {
    const maxLevelRatio =
      height > MAX_STEP_HEIGHT_M ? MAX_PLANE_VARIANCE_RATIO : MAX_FLOOR_VARIANCE_RATIO;
    if (verticalVariance < minorVariance && verticalVariance < maxLevelRatio * majorVariance)
      return height > MIN_CEILING_HEIGHT_M ? FACING_DOWN : FACING_UP;
    if (minorVariance < MAX_PLANE_VARIANCE_RATIO * Math.min(majorVariance, verticalVariance)) {
      const isReversed = Math.cos(viewpointHeading - minorHeadingRadians) < 0;
      return getWallFacing(minorHeadingRadians + (isReversed ? Math.PI : 0) - roomHeading);
    }
  }
  return height > MAX_STEP_HEIGHT_M ? getWallFacing(viewpointHeading - roomHeading) : null;
}

/**
 * Darkens the risers. Within a column, a tread puts many points at one height and a riser spreads
 * few over several, which still holds where noise has blurred the edge between them.
 */
function shadeSteps(
  points: Float32Array,
  pointIndices: readonly number[],
  shades: Uint8Array,
): void {
  const countByLayerKey = new Map<number, number>();
  const getCount = (layerKey: number): number => countByLayerKey.get(layerKey) ?? 0;
  const layerKeys = pointIndices.map((index) => {
    const offset = index * POINT_STRIDE;
    const column = Math.floor(points[offset]! / STEP_COLUMN_SIZE_M);
    const layer = Math.floor(points[offset + 1]! / VOXEL_SIZE_M);
    const row = Math.floor(points[offset + 2]! / STEP_COLUMN_SIZE_M);
    const layerKey = (column * KEY_AXIS_RANGE + row) * KEY_AXIS_RANGE + layer;
    countByLayerKey.set(layerKey, getCount(layerKey) + 1);
    return layerKey;
  });
  layerKeys.forEach((layerKey, position) => {
    // Noise alone fills the adjacent layers, so the test looks two layers away.
    const neighborCount = Math.max(getCount(layerKey - 2), getCount(layerKey + 2));
    const isTread = getCount(layerKey) >= MIN_TREAD_DENSITY_RATIO * neighborCount;
    shades[pointIndices[position]!] = 255 * (isTread ? 1 : RISER_SHADE);
  });
}

export function shadeCloud(
  points: Float32Array,
  box: RoomBox,
  trail: readonly Point3[],
): CloudShading {
  const pointCount = points.length / POINT_STRIDE;
  const denseCells = groupIntoCells(points, DENSE_CELL_SIZE_M);
  const isDense = pointCount / denseCells.cellCount >= MIN_MEAN_POINTS_PER_CELL;
  const cells = isDense ? denseCells : groupIntoCells(points, SPARSE_CELL_SIZE_M);

  const getCellShape = measureCells(points, cells);
  const floorCenter = { ...box.center, y: box.center.y - box.height / 2 };
  const findViewpoint = createViewpointFinder(trail.length > 0 ? trail : [floorCenter]);
  const facingByCell = Array.from({ length: cells.cellCount }, (_, cellIndex) => {
    const shape = getCellShape(cellIndex);
    return classifyCell(shape, findViewpoint(shape), box.headingRadians);
  });

  const shadeByFacing = Uint8Array.from(
    { length: FACING_COUNT },
    (_, facing) => 255 * getFacingShade(facing),
  );
  const facings = new Uint8Array(pointCount).fill(FACING_UP);
  const shades = new Uint8Array(pointCount);
  const stepPointIndices: number[] = [];
  const { cellIndexByPoint } = cells;
  for (let index = 0; index < pointCount; index++) {
    const facing = facingByCell[cellIndexByPoint[index]!] ?? null;
    if (facing === null) {
      stepPointIndices.push(index);
      continue;
    }
    facings[index] = facing;
    shades[index] = shadeByFacing[facing]!;
  }
  shadeSteps(points, stepPointIndices, shades);

  const spacing = DENSE_CELL_SIZE_M / Math.sqrt(pointCount / denseCells.cellCount);
  const maxPointSizeM = clamp(
    box.length * MAX_POINT_SIZE_SHARE,
    MIN_POINT_SIZE_M,
    MAX_POINT_SIZE_M,
  );
  return { facings, shades, pointSizeM: Math.min(Math.max(spacing, VOXEL_SIZE_M), maxPointSizeM) };
}
