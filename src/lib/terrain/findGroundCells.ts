import { AXES, DIRECTIONS, getNeighborIndex, type CellWindow, type Direction } from "./cellWindow";

/** The largest rise between adjacent cells. A higher step is ground only where a seed lies on it. */
export const MAX_STEP_M = 0.13;

/** The ground connects across this many cells without a sample, which a camera alone leaves. */
const MAX_JUMP_CELL_COUNT = 3;

/** A cell is the top of a shrub if the ground falls this far, this near, on two opposite sides. */
const MIN_SHRUB_HEIGHT_M = 0.35;
const MAX_SHRUB_CELL_COUNT = 5;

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

/** The flood fill can reach a shrub from a terrace that is level with its top. */
function isShrubTop(cellWindow: CellWindow, isConnected: Uint8Array, index: number): boolean {
  const { heights } = cellWindow;
  const maxFootY = heights[index]! - MIN_SHRUB_HEIGHT_M;
  function hasDrop(axis: Direction, sign: number): boolean {
    for (let stepCount = 1; stepCount <= MAX_SHRUB_CELL_COUNT; stepCount++) {
      const neighbor = getNeighborIndex(cellWindow, index, axis, sign * stepCount);
      if (neighbor >= 0 && isConnected[neighbor] && heights[neighbor]! <= maxFootY) return true;
    }
    return false;
  }
  return AXES.some((axis) => hasDrop(axis, -1) && hasDrop(axis, 1));
}

/** Returns 1 for each level cell that belongs to the ground. */
export function findGroundCells(cellWindow: CellWindow): Uint8Array {
  const isConnected = findConnectedCells(cellWindow);
  const isGround = isConnected.map((flag, index) =>
    flag && isShrubTop(cellWindow, isConnected, index) ? 0 : flag,
  );
  for (const index of cellWindow.seedIndices) isGround[index] = 1;
  return isGround;
}
