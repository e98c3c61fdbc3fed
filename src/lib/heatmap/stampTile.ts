/** The inner loops of the grid: each applies one source or marker to the cells of one tile. */
import {
  getCellIndex,
  OUT_OF_REACH,
  REACH_CELLS,
  TILE_SIDE_CELLS,
  type Cell,
  type Tile,
} from "./gridTiles";

/** The cells of one tile row that are in reach of a center cell. */
interface Span {
  startIndex: number;
  endIndex: number;
  startColumnOffset: number;
  rowOffset: number;
}

/** 1/d² by squared distance. A source's own cell takes its value directly, so its weight is 0. */
const WEIGHTS = Array.from({ length: REACH_CELLS ** 2 + 1 }, (_, squaredDistance) =>
  squaredDistance === 0 ? 0 : 1 / squaredDistance,
);

/** The largest column offset in reach, by absolute row offset. */
const HALF_WIDTHS = Array.from({ length: REACH_CELLS + 1 }, (_, rowOffset) =>
  Math.floor(Math.sqrt(REACH_CELLS ** 2 - rowOffset ** 2)),
);

function listSpans(tile: Tile, center: Cell): Span[] {
  const spans: Span[] = [];
  const endRow = Math.min(tile.row + TILE_SIDE_CELLS, center.row + REACH_CELLS + 1);
  for (let row = Math.max(tile.row, center.row - REACH_CELLS); row < endRow; row++) {
    const rowOffset = Math.abs(row - center.row);
    const halfWidth = HALF_WIDTHS[rowOffset]!;
    const startColumn = Math.max(tile.column, center.column - halfWidth);
    const endColumn = Math.min(tile.column + TILE_SIDE_CELLS, center.column + halfWidth + 1);
    const startIndex = getCellIndex(tile, startColumn, row);
    const endIndex = startIndex + endColumn - startColumn;
    spans.push({ startIndex, endIndex, startColumnOffset: startColumn - center.column, rowOffset });
  }
  return spans;
}

/** Adds a new source to the sums of `tile`. Returns how many cells had no value before. */
export function stampSource(tile: Tile, center: Cell, dbm: number): number {
  const { weightSums, weightedDbmSums, sourceSquaredDistances } = tile;
  const weights = WEIGHTS;
  let newCellCount = 0;
  for (const { startIndex, endIndex, startColumnOffset, rowOffset } of listSpans(tile, center)) {
    const squaredRowOffset = rowOffset * rowOffset;
    for (let index = startIndex, offset = startColumnOffset; index < endIndex; index++, offset++) {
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

/** Changes the value of a source that `tile` already contains by `deltaDb`. */
export function stampSourceChange(tile: Tile, center: Cell, deltaDb: number): void {
  for (const { startIndex, endIndex, startColumnOffset, rowOffset } of listSpans(tile, center)) {
    for (let index = startIndex, offset = startColumnOffset; index < endIndex; index++, offset++) {
      tile.weightedDbmSums[index]! += WEIGHTS[offset * offset + rowOffset * rowOffset]! * deltaDb;
    }
  }
}

export function stampMarker(tile: Tile, center: Cell): void {
  const distances = tile.markerSquaredDistances;
  for (const { startIndex, endIndex, startColumnOffset, rowOffset } of listSpans(tile, center)) {
    for (let index = startIndex, offset = startColumnOffset; index < endIndex; index++, offset++) {
      distances[index] = Math.min(distances[index]!, offset * offset + rowOffset * rowOffset);
    }
  }
}
