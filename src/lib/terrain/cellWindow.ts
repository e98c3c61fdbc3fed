export type Direction = readonly [column: number, row: number];

export const AXES = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
] as const;
export const DIRECTIONS = [...AXES, ...AXES.map(([column, row]) => [-column, -row] as const)];

/** A rectangle of the terrain grid. Arrays are in row-major order. */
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

/** Returns the index `stepCount` cells from `index` in `direction`, or -1 outside the window. */
export function getNeighborIndex(
  { columnCount, rowCount }: CellWindow,
  index: number,
  direction: Direction,
  stepCount: number,
): number {
  const column = (index % columnCount) + direction[0] * stepCount;
  const row = ((index / columnCount) | 0) + direction[1] * stepCount;
  const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
  return isInside ? row * columnCount + column : -1;
}
