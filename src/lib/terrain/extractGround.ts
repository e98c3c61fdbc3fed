/** Decides which cells of a rectangular window are ground. Arrays are in row-major order. */

/** The largest rise between adjacent cells. A higher step is ground only where a seed lies on it. */
const MAX_STEP_M = 0.13;

/** The ground connects across this many cells without a sample, which a camera alone leaves. */
const MAX_JUMP_CELL_COUNT = 3;

/** A hole is filled if it is at most this many cells across in two directions. */
export const MAX_HOLE_CELL_COUNT = 5;

const AXES = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
] as const;
const DIRECTIONS = [...AXES, ...AXES.map(([column, row]) => [-column, -row] as const)];

export interface CellWindow {
  columnCount: number;
  rowCount: number;
  /** The height of each level cell. NaN for a cell without samples or with an obstacle. */
  heights: Float32Array;
  /** 1 where the samples spread vertically: a wall, a fence or a shrub. */
  isObstacle: Uint8Array;
  /** The level cells that are known to be ground. */
  seedIndices: number[];
}

export interface Ground {
  /** 1 for a level cell that can be reached from a seed. */
  isConnected: Uint8Array;
  /** NaN where the ground is open. */
  heights: Float32Array;
}

/** Returns the index `stepCount` cells from `index` in `direction`, or -1 outside the window. */
function getNeighborIndex(
  { columnCount, rowCount }: CellWindow,
  index: number,
  direction: readonly [number, number],
  stepCount: number,
): number {
  const column = (index % columnCount) + direction[0] * stepCount;
  const row = ((index / columnCount) | 0) + direction[1] * stepCount;
  const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
  return isInside ? row * columnCount + column : -1;
}

/** A flood fill that climbs slopes only, and so never reaches the top of a wall or shrub. */
function findConnectedCells(cellWindow: CellWindow): Uint8Array {
  const { heights, isObstacle, seedIndices } = cellWindow;
  const isConnected = new Uint8Array(heights.length);
  const queue = [...seedIndices];
  for (const index of queue) isConnected[index] = 1;
  for (const index of queue) {
    for (const direction of DIRECTIONS) {
      for (let stepCount = 1; stepCount <= MAX_JUMP_CELL_COUNT; stepCount++) {
        const neighbor = getNeighborIndex(cellWindow, index, direction, stepCount);
        if (neighbor < 0 || isObstacle[neighbor] || isConnected[neighbor]) break;
        const rise = Math.abs(heights[neighbor]! - heights[index]!);
        if (Number.isNaN(rise)) continue;
        if (rise > MAX_STEP_M) break;
        isConnected[neighbor] = 1;
        queue.push(neighbor);
        break;
      }
    }
  }
  return isConnected;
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

/** Returns the mean height of the adjacent ground, or NaN if there is none. */
function getAdjacentHeight(cellWindow: CellWindow, heights: Float32Array, index: number): number {
  const samples = DIRECTIONS.map(
    (direction) => heights[getNeighborIndex(cellWindow, index, direction, 1)] ?? NaN,
  ).filter((height) => !Number.isNaN(height));
  return samples.reduce((sum, height) => sum + height, 0) / samples.length;
}

/** Interpolates between the ground on opposite sides, or returns NaN outside a small hole. */
function getHoleHeight(cellWindow: CellWindow, heights: Float32Array, index: number): number {
  function countStepsToGround(axis: readonly [number, number], sign: number): number {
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
  const isConnected = findConnectedCells(cellWindow);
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
