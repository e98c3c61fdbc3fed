import { clamp } from "~/lib/geometry/math";
import type { Point3 } from "~/lib/geometry/types";
import { POINT_STRIDE } from "~/lib/point-cloud/pointFormat";
import {
  createRoomBox,
  findBestHeading,
  projectOnAxis,
  samplePoints,
  type Extent,
  type RoomBox,
} from "~/lib/point-cloud/roomBox";

import { getCellKey, getCellNumber, TERRAIN_CELL_SIZE_M } from "./terrainGrid";

const HEADING_SAMPLE_COUNT = 3000;

/** The share of cells at each end of the height range that the height leaves out. */
const HEIGHT_OUTLIER_SHARE = 0.003;

const LEVEL_SHADE = 0.9;
const MIN_SHADE = 0.55;

export interface TerrainGeometry {
  triangles: Uint32Array;
  /** Per point, a brightness from 0 to 255. */
  shades: Uint8Array;
}

/** Level ground is bright, steep ground is dark, and light falls from the top left of the map. */
function getHillShade(slopeX: number, slopeZ: number): number {
  const lighting = 0.2 * (slopeX + slopeZ) - 0.4 * Math.hypot(slopeX, slopeZ) ** 2;
  return clamp(LEVEL_SHADE + lighting, MIN_SHADE, 1);
}

/** Joins the centers of adjacent cells. No triangle covers a cell that has no point. */
export function createTerrainMesh(points: Float32Array): TerrainGeometry {
  const pointCount = points.length / POINT_STRIDE;
  const keys = Array.from({ length: pointCount }, (_, index) =>
    getCellKey(
      getCellNumber(points[index * POINT_STRIDE]!),
      getCellNumber(points[index * POINT_STRIDE + 2]!),
    ),
  );
  const indexByKey = new Map<number, number>();
  keys.forEach((key, index) => indexByKey.set(key, index));
  const rowStep = getCellKey(0, 1);

  function getSlope(index: number, before: number | undefined, after: number | undefined): number {
    const rise =
      points[(after ?? index) * POINT_STRIDE + 1]! - points[(before ?? index) * POINT_STRIDE + 1]!;
    return rise / (TERRAIN_CELL_SIZE_M * (before === undefined || after === undefined ? 1 : 2));
  }

  const triangles: number[] = [];
  const shades = new Uint8Array(pointCount);
  keys.forEach((key, index) => {
    const left = indexByKey.get(key - 1);
    const right = indexByKey.get(key + 1);
    const above = indexByKey.get(key - rowStep);
    const below = indexByKey.get(key + rowStep);
    shades[index] = 255 * getHillShade(getSlope(index, left, right), getSlope(index, above, below));

    if (right !== undefined && below !== undefined) triangles.push(index, below, right);
    if (left !== undefined && above !== undefined) triangles.push(index, above, left);
    // A square that lacks one corner of that diagonal is covered along its other diagonal.
    if (left !== undefined && below !== undefined && !indexByKey.has(key + rowStep - 1))
      triangles.push(index, left, below);
    if (right !== undefined && above !== undefined && !indexByKey.has(key - rowStep + 1))
      triangles.push(index, right, above);
  });
  return { triangles: Uint32Array.from(triangles), shades };
}

function measureExtent(points: Float32Array, axis: Point3): Extent {
  const coordinates = projectOnAxis(points, axis);
  let [min, max] = [Infinity, -Infinity];
  for (let index = 0; index < coordinates.length; index++) {
    if (coordinates[index]! < min) min = coordinates[index]!;
    if (coordinates[index]! > max) max = coordinates[index]!;
  }
  return [min, max];
}

function measureHeightExtent(points: Float32Array, axis: Point3): Extent {
  const heights = projectOnAxis(points, axis).sort();
  const outlierCount = Math.floor(heights.length * HEIGHT_OUTLIER_SHARE);
  return [heights[outlierCount]!, heights[heights.length - 1 - outlierCount]!];
}

/** Returns the box with the smallest footprint around the cells of a non-empty terrain. */
export function measureTerrain(points: Float32Array): RoomBox {
  const sample = samplePoints(points, HEADING_SAMPLE_COUNT);
  const headingRadians = findBestHeading((axis) => {
    const [min, max] = measureExtent(sample, axis);
    return -Math.log(max - min + TERRAIN_CELL_SIZE_M);
  });
  return createRoomBox(headingRadians, (axis) =>
    axis.y === 0 ? measureExtent(points, axis) : measureHeightExtent(points, axis),
  );
}
