import { POINT_STRIDE, type SignalPoint } from "./pointFormat";

/** 256 KiB a chunk: small enough to rewrite whenever one of its points changes. */
export const CHUNK_POINT_COUNT = 16_384;

/** The cloud of a running capture. Points are appended, and only their dBm changes afterwards. */
export interface CloudBuffer {
  points: Float32Array;
  pointCount: number;
  /** Per point, the squared distance to the measurement whose dBm it holds. */
  squaredDistances: Float32Array;
  /** Per point, the y of that measurement. */
  measurementHeights: Float32Array;
  /** Per chunk, a counter that increases with every change. */
  chunkRevisions: Uint32Array;
}

export function createCloudBuffer(capacity: number): CloudBuffer {
  return {
    points: new Float32Array(capacity * POINT_STRIDE),
    pointCount: 0,
    squaredDistances: new Float32Array(capacity),
    measurementHeights: new Float32Array(capacity),
    chunkRevisions: new Uint32Array(Math.ceil(capacity / CHUNK_POINT_COUNT)),
  };
}

export function assignSignal(
  buffer: CloudBuffer,
  pointIndex: number,
  measurement: SignalPoint,
  squaredDistance: number,
): void {
  buffer.squaredDistances[pointIndex] = squaredDistance;
  buffer.measurementHeights[pointIndex] = measurement.y;
  const dbmOffset = pointIndex * POINT_STRIDE + 3;
  if (buffer.points[dbmOffset] === measurement.dbm) return;
  buffer.points[dbmOffset] = measurement.dbm;
  buffer.chunkRevisions[(pointIndex / CHUNK_POINT_COUNT) | 0]!++;
}

/** Returns a view of the points that the chunk holds so far. */
export function getChunkPoints(buffer: CloudBuffer, chunkIndex: number): Float32Array {
  const startIndex = chunkIndex * CHUNK_POINT_COUNT;
  const endIndex = Math.min(buffer.pointCount, startIndex + CHUNK_POINT_COUNT);
  return buffer.points.subarray(startIndex * POINT_STRIDE, endIndex * POINT_STRIDE);
}
