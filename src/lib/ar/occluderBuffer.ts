import { AR_POINT_STRIDE, type ArPointBatch } from "~/services/arTracking";

/** A few seconds of depth, so that a person who walks past soon stops hiding the floor. */
export const MAX_OCCLUDER_COUNT = 16_000;

const MIN_CONFIDENCE = 0.9;
/** A lower point may be the floor itself, measured with an error. */
const MIN_HEIGHT_M = 0.1;

/** The latest points on walls and furniture. They hide what is drawn behind them. */
export interface OccluderBuffer {
  /** A ring of x, y, z triples. */
  positions: Float32Array;
  /** The count of points ever added. */
  totalCount: number;
}

export function createOccluderBuffer(): OccluderBuffer {
  return { positions: new Float32Array(MAX_OCCLUDER_COUNT * 3), totalCount: 0 };
}

/** Ignores feature points, which are too sparse to form a surface, and an undetected floor. */
export function addOccluders(
  buffer: OccluderBuffer,
  { source, values }: ArPointBatch,
  floorY: number | null,
): void {
  if (source !== "depth" || floorY === null) return;
  for (let offset = 0; offset < values.length; offset += AR_POINT_STRIDE) {
    const y = values[offset + 1]!;
    if (y - floorY < MIN_HEIGHT_M || values[offset + 3]! < MIN_CONFIDENCE) continue;
    const targetOffset = (buffer.totalCount++ % MAX_OCCLUDER_COUNT) * 3;
    buffer.positions[targetOffset] = values[offset]!;
    buffer.positions[targetOffset + 1] = y;
    buffer.positions[targetOffset + 2] = values[offset + 2]!;
  }
}

export function clearOccluders(buffer: OccluderBuffer): void {
  buffer.totalCount = 0;
}
