import { POINT_STRIDE } from "./pointFormat";

/** Keeps cell coordinates positive, so that bitwise truncation rounds them down. */
const ORIGIN_OFFSET = 2 ** 20;

/** Per cell: the sums of x, y, z, x², y², z² and xz. */
const MOMENT_COUNT = 7;

/** Further points would not change the shape of a cell enough to be worth their time. */
const MAX_MOMENT_POINT_COUNT = 20;

/** The points of a cloud, grouped into cubes. */
interface CloudCells {
  cellCount: number;
  cellIndexByPoint: Int32Array;
}

export interface CellShape {
  x: number;
  y: number;
  z: number;
  pointCount: number;
  verticalVariance: number;
  /** The horizontal variance across and along the direction in which the points spread most. */
  minorVariance: number;
  majorVariance: number;
  minorHeadingRadians: number;
}

export function groupIntoCells(points: Float32Array, cellSizeM: number): CloudCells {
  const cellIndexByKey = new Map<number, number>();
  const cellIndexByPoint = new Int32Array(points.length / POINT_STRIDE);
  const scale = 1 / cellSizeM;
  for (let index = 0, offset = 0; offset < points.length; index++, offset += POINT_STRIDE) {
    // A key of 30 bits is stored unboxed. It repeats every 2,048 cells, or 256 vertically.
    const key =
      (((points[offset]! * scale + ORIGIN_OFFSET) & 2047) << 19) |
      (((points[offset + 1]! * scale + ORIGIN_OFFSET) & 255) << 11) |
      ((points[offset + 2]! * scale + ORIGIN_OFFSET) & 2047);
    let cellIndex = cellIndexByKey.get(key);
    if (cellIndex === undefined) {
      cellIndex = cellIndexByKey.size;
      cellIndexByKey.set(key, cellIndex);
    }
    cellIndexByPoint[index] = cellIndex;
  }
  return { cellCount: cellIndexByKey.size, cellIndexByPoint };
}

/** Returns a function that gives the centroid and spread of the points in a cell. */
export function measureCells(
  points: Float32Array,
  { cellCount, cellIndexByPoint }: CloudCells,
): (cellIndex: number) => CellShape {
  const counts = new Uint8Array(cellCount);
  const sums = new Float64Array(cellCount * MOMENT_COUNT);
  for (let index = 0; index < cellIndexByPoint.length; index++) {
    const cellIndex = cellIndexByPoint[index]!;
    if (counts[cellIndex] === MAX_MOMENT_POINT_COUNT) continue;
    counts[cellIndex]!++;
    const offset = index * POINT_STRIDE;
    const x = points[offset]!;
    const y = points[offset + 1]!;
    const z = points[offset + 2]!;
    const start = cellIndex * MOMENT_COUNT;
    sums[start]! += x;
    sums[start + 1]! += y;
    sums[start + 2]! += z;
    sums[start + 3]! += x * x;
    sums[start + 4]! += y * y;
    sums[start + 5]! += z * z;
    sums[start + 6]! += x * z;
  }

  return (cellIndex) => {
    const pointCount = counts[cellIndex]!;
    const start = cellIndex * MOMENT_COUNT;
    const x = sums[start]! / pointCount;
    const y = sums[start + 1]! / pointCount;
    const z = sums[start + 2]! / pointCount;
    const varianceX = sums[start + 3]! / pointCount - x * x;
    const varianceZ = sums[start + 5]! / pointCount - z * z;
    const covariance = sums[start + 6]! / pointCount - x * z;
    const eigenvalueGap = Math.hypot(varianceX - varianceZ, 2 * covariance);
    return {
      x,
      y,
      z,
      pointCount,
      verticalVariance: sums[start + 4]! / pointCount - y * y,
      minorVariance: (varianceX + varianceZ - eigenvalueGap) / 2,
      majorVariance: (varianceX + varianceZ + eigenvalueGap) / 2,
      minorHeadingRadians: (Math.atan2(2 * covariance, varianceX - varianceZ) + Math.PI) / 2,
    };
  };
}
