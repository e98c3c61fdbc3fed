/**
 * A point is four little-endian float32 values: x, y, z and dBm. Typed arrays use the byte order
 * of the CPU, which is little-endian on every supported platform.
 */
import type { Point3 } from "~/lib/geometry/types";

export const POINT_STRIDE = 4;
const BYTES_PER_POINT = POINT_STRIDE * Float32Array.BYTES_PER_ELEMENT;

/** No recorded coordinate or dBm comes near this magnitude. */
const MAX_VALUE = 10_000;

export interface SignalPoint extends Point3 {
  dbm: number;
}

export function getPoint(points: Float32Array, index: number): SignalPoint {
  const offset = index * POINT_STRIDE;
  return {
    x: points[offset]!,
    y: points[offset + 1]!,
    z: points[offset + 2]!,
    dbm: points[offset + 3]!,
  };
}

export function encodePoints(points: Float32Array): Uint8Array {
  return new Uint8Array(points.slice().buffer);
}

/** Returns the points before the first one that is incomplete, or has a NaN or huge value. */
export function decodePoints(bytes: Uint8Array): Float32Array {
  const byteCount = bytes.length - (bytes.length % BYTES_PER_POINT);
  const values = new Float32Array(new Uint8Array(bytes.subarray(0, byteCount)).buffer);
  let validCount = 0;
  while (values[validCount]! < MAX_VALUE && values[validCount]! > -MAX_VALUE) validCount++;
  return values.subarray(0, validCount - (validCount % POINT_STRIDE));
}
