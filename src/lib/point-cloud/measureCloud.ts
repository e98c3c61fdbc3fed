import type { Point3 } from "~/lib/geometry/types";

import { POINT_STRIDE } from "./pointFormat";
import {
  createRoomBox,
  findBestHeading,
  projectOnAxis,
  samplePoints,
  type RoomBox,
} from "./roomBox";
import type { HeightRange } from "./storeys";

const HEADING_SAMPLE_COUNT = 2500;
const EXTENT_SAMPLE_COUNT = 15_000;
const HISTOGRAM_BIN_M = 0.08;
const HISTOGRAM_BIN_COUNT = 4096;

/** The thickness of the slab in which point density is measured. */
const SLAB_M = 0.1;

/** A slab with less than this share of the typical density holds only outliers. */
const MIN_RELATIVE_DENSITY = 0.12;

/** How far sensor noise scatters points in front of a surface. */
const NOISE_DEPTH_M = 0.25;

/** A slab is a wall, floor or ceiling if it is this many times as dense as the space behind it. */
const SURFACE_DENSITY_RATIO = 2;

/** The sum of squared histogram counts peaks when walls are perpendicular to `axis`. */
function scoreWallAlignment(points: Float32Array, axis: Point3): number {
  const counts = new Uint16Array(HISTOGRAM_BIN_COUNT);
  const scaleX = axis.x / HISTOGRAM_BIN_M;
  const scaleZ = axis.z / HISTOGRAM_BIN_M;
  let score = 0;
  for (let offset = 0; offset < points.length; offset += POINT_STRIDE) {
    const position = points[offset]! * scaleX + points[offset + 2]! * scaleZ;
    const bin = (position + HISTOGRAM_BIN_COUNT) & (HISTOGRAM_BIN_COUNT - 1);
    // Counting the adjacent bins too makes the score independent of where a bin boundary falls.
    score += 2 * counts[bin]!++ + (counts[bin - 1] ?? 0) + (counts[bin + 1] ?? 0);
  }
  return score;
}

/** Returns the index of the first value that is at least `value`. */
function findLowerBound(sortedValues: Float32Array, value: number): number {
  let [low, high] = [0, sortedValues.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns where the cloud begins: the middle of its first surface, or else its first dense slab. */
function findLowerEdge(coordinates: Float32Array): number {
  const values = coordinates.slice().sort();
  const countSlab = (start: number): number =>
    findLowerBound(values, start + SLAB_M) - findLowerBound(values, start);
  const getQuantile = (share: number): number => values[Math.floor(share * values.length)]!;

  const span = Math.max(SLAB_M, getQuantile(0.95) - getQuantile(0.05));
  const minCount = (MIN_RELATIVE_DENSITY * values.length * SLAB_M) / span;
  const edge = values.find((value) => countSlab(value) >= minCount) ?? getQuantile(0);

  let densestStart = edge;
  for (let start = edge; start <= edge + NOISE_DEPTH_M; start += SLAB_M / 10) {
    if (countSlab(start) > countSlab(densestStart)) densestStart = start;
  }
  const surfaceCount = countSlab(densestStart);
  if (surfaceCount < SURFACE_DENSITY_RATIO * countSlab(densestStart + 1.5 * SLAB_M)) return edge;
  return values[findLowerBound(values, densestStart) + (surfaceCount >> 1)]!;
}

function measureAtHeading(points: Float32Array, headingRadians: number): RoomBox {
  return createRoomBox(headingRadians, (axis) => {
    const coordinates = projectOnAxis(points, axis);
    const min = findLowerEdge(coordinates);
    const max = -findLowerEdge(coordinates.map((coordinate) => -coordinate));
    return [min, Math.max(min, max)];
  });
}

/** Returns the box that is aligned to the walls of a non-empty cloud and ignores its outliers. */
export function measureCloud(points: Float32Array): RoomBox {
  const headingSample = samplePoints(points, HEADING_SAMPLE_COUNT);
  const headingRadians = findBestHeading((axis) => scoreWallAlignment(headingSample, axis));
  return measureAtHeading(samplePoints(points, EXTENT_SAMPLE_COUNT), headingRadians);
}

/** Returns the box around the points of one storey, or null if the storey has none. */
export function measureStorey(
  points: Float32Array,
  headingRadians: number,
  { minY, maxY }: HeightRange,
): RoomBox | null {
  const storeyPoints = samplePoints(points, EXTENT_SAMPLE_COUNT).filter((_, index, sample) => {
    const y = sample[index - (index % POINT_STRIDE) + 1]!;
    return y >= minY && y <= maxY;
  });
  return storeyPoints.length === 0 ? null : measureAtHeading(storeyPoints, headingRadians);
}
