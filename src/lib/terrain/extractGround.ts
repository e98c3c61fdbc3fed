import { AXES, DIRECTIONS, getNeighborIndex, type CellWindow, type Direction } from "./cellWindow";
import { findGroundCells, MAX_STEP_M } from "./findGroundCells";

/** A hole is filled if it is at most this many cells across in two directions. */
export const MAX_HOLE_CELL_COUNT = 5;

export interface Ground {
  /** 1 for a level cell that can be reached from a seed. */
  isConnected: Uint8Array;
  /** NaN where the ground is open. */
  heights: Float32Array;
}

/**
 * Returns the median of a cell and its pairs of opposite neighbors. That removes a bump, and keeps
 * an even slope and the edge of a step as they are.
 */
function getSmoothedHeight(cellWindow: CellWindow, isConnected: Uint8Array, index: number): number {
  const { heights } = cellWindow;
  const samples = [heights[index]!];
  for (const axis of AXES) {
    const before = getNeighborIndex(cellWindow, index, axis, -1);
    const after = getNeighborIndex(cellWindow, index, axis, 1);
    if (isConnected[before] && isConnected[after]) samples.push(heights[before]!, heights[after]!);
  }
  return samples.sort((left, right) => left - right)[samples.length >> 1]!;
}

/** Continues the slope of the adjacent ground, or returns NaN if there is none. */
function getAdjacentHeight(cellWindow: CellWindow, heights: Float32Array, index: number): number {
  let heightSum = 0;
  let neighborCount = 0;
  for (const direction of DIRECTIONS) {
    const near = heights[getNeighborIndex(cellWindow, index, direction, 1)] ?? NaN;
    if (Number.isNaN(near)) continue;
    const far = heights[getNeighborIndex(cellWindow, index, direction, 2)] ?? NaN;
    heightSum += Math.abs(near - far) <= MAX_STEP_M ? 2 * near - far : near;
    neighborCount++;
  }
  return heightSum / neighborCount;
}

/** Interpolates between the ground on opposite sides, or returns NaN outside a small hole. */
function getHoleHeight(cellWindow: CellWindow, heights: Float32Array, index: number): number {
  function countStepsToGround(axis: Direction, sign: number): number {
    for (let stepCount = 1; stepCount <= MAX_HOLE_CELL_COUNT; stepCount++) {
      const neighbor = getNeighborIndex(cellWindow, index, axis, sign * stepCount);
      if (neighbor >= 0 && !Number.isNaN(heights[neighbor])) return stepCount;
    }
    return Infinity;
  }

  let heightSum = 0;
  let axisCount = 0;
  for (const axis of AXES) {
    const stepsBefore = countStepsToGround(axis, -1);
    if (stepsBefore === Infinity) continue;
    const span = stepsBefore + countStepsToGround(axis, 1);
    if (span > MAX_HOLE_CELL_COUNT + 1) continue;
    const before = heights[getNeighborIndex(cellWindow, index, axis, -stepsBefore)]!;
    const after = heights[getNeighborIndex(cellWindow, index, axis, span - stepsBefore)]!;
    heightSum += before + ((after - before) * stepsBefore) / span;
    axisCount++;
  }
  return axisCount >= 2 ? heightSum / axisCount : NaN;
}

export function extractGround(cellWindow: CellWindow): Ground {
  const isConnected = findGroundCells(cellWindow);
  const measuredHeights = cellWindow.heights.map((_, index) =>
    isConnected[index] ? getSmoothedHeight(cellWindow, isConnected, index) : NaN,
  );
  // The ground runs up to the foot of an obstacle, whose own samples say little about it.
  const extendedHeights = measuredHeights.map((height, index) =>
    cellWindow.isObstacle[index] ? getAdjacentHeight(cellWindow, measuredHeights, index) : height,
  );
  const heights = extendedHeights.map((height, index) =>
    Number.isNaN(height) ? getHoleHeight(cellWindow, extendedHeights, index) : height,
  );
  return { isConnected, heights };
}
