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
