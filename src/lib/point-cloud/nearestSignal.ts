/**
 * The camera sees a surface from meters away, and often passes it later without seeing it again.
 * This pass gives each point the dBm of the nearest measurement, whether earlier or later.
 */
import { yieldToEventLoop } from "~/lib/async/yieldToEventLoop";
import type { Point3 } from "~/lib/geometry/types";

import { assignSignal, type CloudBuffer } from "./cloudBuffer";
import { MAX_POINT_RANGE_M } from "./forEachUsablePoint";
import { POINT_STRIDE, type SignalPoint } from "./pointFormat";
import { getDistance3 } from "./vector";

const BLOCK_SIZE_M = 0.5;
const BLOCK_RADIUS_M = (BLOCK_SIZE_M * Math.sqrt(3)) / 2;
const BLOCK_AXIS_RANGE = 2 ** 16;
const POINTS_PER_SLICE = 4000;

/**
 * A measurement replaces one from a similar height only. Without this, an upper floor would take
 * the dBm of a phone that passed directly beneath it.
 */
const MAX_HEIGHT_DIFFERENCE_M = 1;

/** A cube of points, which is skipped as a whole if no measurement can be nearer to any of them. */
interface Block {
  center: Point3;
  pointIndices: number[];
  /** The count of leading `pointIndices` that were compared with all earlier measurements. */
  updatedPointCount: number;
  /** An upper bound of the distance from a point to the measurement that it holds. */
  maxDistance: number;
}

/** Returns a function that processes the points and measurements added since its last call. */
export function createNearestSignalUpdater(
  buffer: CloudBuffer,
  measurements: readonly SignalPoint[],
): () => Promise<void> {
  const blocks = new Map<number, Block>();
  let indexedPointCount = 0;
  let appliedMeasurementCount = 0;

  function indexNewPoints(): void {
    const { points, pointCount } = buffer;
    for (; indexedPointCount < pointCount; indexedPointCount++) {
      const offset = indexedPointCount * POINT_STRIDE;
      const column = Math.floor(points[offset]! / BLOCK_SIZE_M);
      const layer = Math.floor(points[offset + 1]! / BLOCK_SIZE_M);
      const row = Math.floor(points[offset + 2]! / BLOCK_SIZE_M);
      const key = (column * BLOCK_AXIS_RANGE + layer) * BLOCK_AXIS_RANGE + row;
      let block = blocks.get(key);
      if (block === undefined) {
        block = createBlock(column, layer, row);
        blocks.set(key, block);
      }
      block.pointIndices.push(indexedPointCount);
      block.maxDistance = MAX_POINT_RANGE_M;
    }
  }

  return async function updateNearestSignal() {
    indexNewPoints();
    const latestMeasurement = measurements.at(-1);
    if (latestMeasurement === undefined) return;
    const newMeasurements = measurements.slice(appliedMeasurementCount);
    appliedMeasurementCount = measurements.length;
    const walkedDistance = newMeasurements.reduce(
      (distance, measurement) => Math.max(distance, getDistance3(measurement, latestMeasurement)),
      0,
    );
    const reach = walkedDistance + MAX_POINT_RANGE_M + BLOCK_RADIUS_M;
    const nearbyMeasurements = measurements.filter(
      (measurement) => getDistance3(measurement, latestMeasurement) <= reach + MAX_POINT_RANGE_M,
    );

    let slicePointCount = 0;
    for (const block of blocks.values()) {
      const hasNewPoints = block.updatedPointCount < block.pointIndices.length;
      if (!hasNewPoints && getDistance3(block.center, latestMeasurement) > reach) continue;
      const candidates = hasNewPoints ? nearbyMeasurements : newMeasurements;
      slicePointCount += updateBlock(buffer, block, candidates);
      if (slicePointCount < POINTS_PER_SLICE) continue;
      slicePointCount = 0;
      await yieldToEventLoop();
    }
  };
}

function createBlock(column: number, layer: number, row: number): Block {
  const center = {
    x: (column + 0.5) * BLOCK_SIZE_M,
    y: (layer + 0.5) * BLOCK_SIZE_M,
    z: (row + 0.5) * BLOCK_SIZE_M,
  };
  return { center, pointIndices: [], updatedPointCount: 0, maxDistance: MAX_POINT_RANGE_M };
}

/** Returns the count of points that were compared. */
function updateBlock(
  buffer: CloudBuffer,
  block: Block,
  measurements: readonly SignalPoint[],
): number {
  const candidates = measurements
    .map((measurement) => ({
      measurement,
      minDistance: Math.max(0, getDistance3(measurement, block.center) - BLOCK_RADIUS_M),
    }))
    .filter(({ minDistance }) => minDistance < block.maxDistance)
    .sort((left, right) => left.minDistance - right.minDistance);
  block.updatedPointCount = block.pointIndices.length;
  if (candidates.length === 0) return 0;

  const { points, squaredDistances, measurementHeights } = buffer;
  let maxSquaredDistance = 0;
  for (const pointIndex of block.pointIndices) {
    const offset = pointIndex * POINT_STRIDE;
    const x = points[offset]!;
    const y = points[offset + 1]!;
    const z = points[offset + 2]!;
    const heldHeight = measurementHeights[pointIndex]!;
    let nearestSquaredDistance = squaredDistances[pointIndex]!;
    for (let index = 0; index < candidates.length; index++) {
      const { measurement, minDistance } = candidates[index]!;
      if (minDistance * minDistance >= nearestSquaredDistance) break;
      const deltaX = measurement.x - x;
      const deltaY = measurement.y - y;
      const deltaZ = measurement.z - z;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
      if (squaredDistance >= nearestSquaredDistance) continue;
      if (Math.abs(measurement.y - heldHeight) > MAX_HEIGHT_DIFFERENCE_M) continue;
      nearestSquaredDistance = squaredDistance;
      assignSignal(buffer, pointIndex, measurement, squaredDistance);
    }
    if (nearestSquaredDistance > maxSquaredDistance) maxSquaredDistance = nearestSquaredDistance;
  }
  block.maxDistance = Math.sqrt(maxSquaredDistance);
  return block.pointIndices.length;
}
