/** A terrain file is a header of two little-endian uint32 values, then one point per cell. */
import { decodePoints, encodePoints, POINT_STRIDE } from "~/lib/point-cloud/pointFormat";

/** The ASCII bytes "WWT1". The digit is the version, which also fixes the cell size. */
const SIGNATURE = 0x31545757;
const HEADER_BYTE_COUNT = 8;

interface DecodedTerrain {
  points: Float32Array;
  isComplete: boolean;
}

export function encodeTerrain(points: Float32Array): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + points.byteLength);
  const header = new DataView(bytes.buffer);
  header.setUint32(0, SIGNATURE, true);
  header.setUint32(4, points.length / POINT_STRIDE, true);
  bytes.set(encodePoints(points), HEADER_BYTE_COUNT);
  return bytes;
}

/** Returns the cells before the end of a truncated file, and none without a valid header. */
export function decodeTerrain(bytes: Uint8Array): DecodedTerrain {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < HEADER_BYTE_COUNT || header.getUint32(0, true) !== SIGNATURE)
    return { points: new Float32Array(), isComplete: false };
  const expectedValueCount = header.getUint32(4, true) * POINT_STRIDE;
  const points = decodePoints(bytes.subarray(HEADER_BYTE_COUNT)).subarray(0, expectedValueCount);
  return { points, isComplete: points.length === expectedValueCount };
}
