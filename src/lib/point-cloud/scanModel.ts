import type { Point3 } from "~/lib/geometry/types";
import { createTerrainMesh, measureTerrain } from "~/lib/terrain/terrainMesh";
import { TERRAIN_CELL_SIZE_M } from "~/lib/terrain/terrainGrid";

import { FACING_UP } from "./facings";
import { measureCloud } from "./measureCloud";
import { POINT_STRIDE } from "./pointFormat";
import type { RoomBox } from "./roomBox";
import { shadeCloud } from "./shadeCloud";

/** The first interval that gives at most MAX_CONTOUR_COUNT contours is used. */
const CONTOUR_INTERVALS_M = [0.1, 0.25, 0.5, 1, 2, 5];
const MAX_CONTOUR_COUNT = 12;
const LARGEST_CONTOUR_INTERVAL_M = 10;

/** Contours lie between multiples of the interval, since level ground at y = 0 would follow one. */
export const CONTOUR_PHASE = 0.5;

const EMPTY_BOX: RoomBox = {
  center: { x: 0, y: 0, z: 0 },
  headingRadians: 0,
  length: 0,
  width: 0,
  height: 0,
};

export interface ModelSurface {
  /** Three point indices per triangle. */
  triangles: Uint32Array;
  contourIntervalM: number;
}

/** A cloud or a terrain, ready to be drawn, measured and picked. */
export interface ScanModel {
  /** x, y, z and dBm of each point. */
  points: Float32Array;
  pointCount: number;
  /** Per point, a value from facings.ts. */
  facings: Uint8Array;
  /** Per point, a brightness from 0 to 255. */
  shades: Uint8Array;
  /** The diameter that a point covers. */
  pointSizeM: number;
  /** Null for a cloud. */
  surface: ModelSurface | null;
  box: RoomBox;
  /** The count of files that were missing or truncated. */
  damagedFileCount: number;
}

export function createCloudModel(points: Float32Array, trail: readonly Point3[]): ScanModel {
  const box = points.length > 0 ? measureCloud(points) : EMPTY_BOX;
  return {
    points,
    pointCount: points.length / POINT_STRIDE,
    ...shadeCloud(points, box, trail),
    surface: null,
    box,
    damagedFileCount: 0,
  };
}

/** `points` are the centers of terrain cells. */
export function createTerrainModel(points: Float32Array): ScanModel {
  const pointCount = points.length / POINT_STRIDE;
  const box = pointCount > 0 ? measureTerrain(points) : EMPTY_BOX;
  const { triangles, shades } = createTerrainMesh(points);
  const contourIntervalM =
    CONTOUR_INTERVALS_M.find((interval) => box.height / interval <= MAX_CONTOUR_COUNT) ??
    LARGEST_CONTOUR_INTERVAL_M;
  return {
    points,
    pointCount,
    facings: new Uint8Array(pointCount).fill(FACING_UP),
    shades,
    pointSizeM: TERRAIN_CELL_SIZE_M * Math.SQRT2,
    surface: { triangles, contourIntervalM },
    box,
    damagedFileCount: 0,
  };
}
