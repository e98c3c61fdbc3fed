/** The inner loops of the grid: each applies one source or marker to the cells of one tile. */
import {
  getCellIndex,
  OUT_OF_REACH,
  REACH_CELLS,
  TILE_SIDE_CELLS,
  type Cell,
  type Tile,
} from "./gridTiles";

/** 1/d² by squared distance. A source's own cell takes its value directly, so its weight is 0. */
const WEIGHTS = Array.from({ length: REACH_CELLS ** 2 + 1 }, (_, squaredDistance) =>
  squaredDistance === 0 ? 0 : 1 / squaredDistance,
);
const NEGATED_WEIGHTS = WEIGHTS.map((weight) => -weight);

/** The largest column offset in reach, by row offset plus REACH_CELLS. */
const HALF_WIDTHS = Array.from({ length: 2 * REACH_CELLS + 1 }, (_, index) =>
  Math.floor(Math.sqrt(REACH_CELLS ** 2 - (index - REACH_CELLS) ** 2)),
);

/**
 * Adds a source to the sums of `tile`, or subtracts it before its value changes. Returns how many
 * cells had no value before.
 */
export function stampSource(
  tile: Tile,
  center: Cell,
  dbm: number,
  operation: "add" | "subtract" = "add",
): number {
  const { weightSums, weightedDbmSums, sourceSquaredDistances } = tile;
  const weights = operation === "add" ? WEIGHTS : NEGATED_WEIGHTS;
  const minColumnOffset = tile.column - center.column;
  const maxColumnOffset = minColumnOffset + TILE_SIDE_CELLS - 1;
  const minRowOffset = Math.max(-REACH_CELLS, tile.row - center.row);
  const maxRowOffset = Math.min(REACH_CELLS, tile.row + TILE_SIDE_CELLS - 1 - center.row);
  const centerIndex = getCellIndex(tile, center.column, center.row);
  let newCellCount = 0;

  for (let rowOffset = minRowOffset; rowOffset <= maxRowOffset; rowOffset++) {
    const squaredRowOffset = rowOffset * rowOffset;
    const halfWidth = HALF_WIDTHS[rowOffset + REACH_CELLS]!;
    const firstOffset = Math.max(minColumnOffset, -halfWidth);
    const lastOffset = Math.min(maxColumnOffset, halfWidth);
    let index = centerIndex + rowOffset * TILE_SIDE_CELLS + firstOffset;
    for (let offset = firstOffset; offset <= lastOffset; offset++, index++) {
      const squaredDistance = offset * offset + squaredRowOffset;
      const weight = weights[squaredDistance]!;
      weightSums[index]! += weight;
      weightedDbmSums[index]! += weight * dbm;
      if (squaredDistance < sourceSquaredDistances[index]!) {
        if (sourceSquaredDistances[index] === OUT_OF_REACH) newCellCount++;
        sourceSquaredDistances[index] = squaredDistance;
      }
    }
  }
  return newCellCount;
}

export function stampMarker(tile: Tile, center: Cell): void {
  const distances = tile.markerSquaredDistances;
  const startColumn = Math.max(tile.column, center.column - REACH_CELLS);
  const endColumn = Math.min(tile.column + TILE_SIDE_CELLS, center.column + REACH_CELLS + 1);
  const endRow = Math.min(tile.row + TILE_SIDE_CELLS, center.row + REACH_CELLS + 1);
  for (let row = Math.max(tile.row, center.row - REACH_CELLS); row < endRow; row++) {
    for (let column = startColumn; column < endColumn; column++) {
      const squaredDistance = (column - center.column) ** 2 + (row - center.row) ** 2;
      if (squaredDistance > REACH_CELLS ** 2) continue;
      const index = getCellIndex(tile, column, row);
      distances[index] = Math.min(distances[index]!, squaredDistance);
    }
  }
}
