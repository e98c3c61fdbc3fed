export const TERRAIN_CELL_SIZE_M = 0.2;

/** Keys are unique, and small enough to be stored unboxed, within 3.2 km of the origin. */
const AXIS_RANGE = 2 ** 15;

/** Cell n of an axis covers the coordinates from n to n + 1 times TERRAIN_CELL_SIZE_M. */
export function getCellNumber(coordinate: number): number {
  return Math.floor(coordinate / TERRAIN_CELL_SIZE_M);
}

export function getCellCenter(cellNumber: number): number {
  return (cellNumber + 0.5) * TERRAIN_CELL_SIZE_M;
}

/** A column runs along x and a row along z. */
export function getCellKey(column: number, row: number): number {
  return row * AXIS_RANGE + column;
}

/** Inclusive cell numbers. */
export interface CellBounds {
  minColumn: number;
  maxColumn: number;
  minRow: number;
  maxRow: number;
}

export function expandBounds(bounds: CellBounds, cellCount: number): CellBounds {
  return {
    minColumn: bounds.minColumn - cellCount,
    maxColumn: bounds.maxColumn + cellCount,
    minRow: bounds.minRow - cellCount,
    maxRow: bounds.maxRow + cellCount,
  };
}

/** Visits the cells in row-major order. */
export function forEachCell(
  bounds: CellBounds,
  visitCell: (column: number, row: number, index: number) => void,
): void {
  let index = 0;
  for (let row = bounds.minRow; row <= bounds.maxRow; row++) {
    for (let column = bounds.minColumn; column <= bounds.maxColumn; column++)
      visitCell(column, row, index++);
  }
}

export function containsCell(bounds: CellBounds, column: number, row: number): boolean {
  const { minColumn, maxColumn, minRow, maxRow } = bounds;
  return column >= minColumn && column <= maxColumn && row >= minRow && row <= maxRow;
}
