import type { Rect } from "~/lib/geometry/types";

import {
  getCellIndex,
  getCellKey,
  getRangeBounds,
  getTileRange,
  isNoSignalCell,
  listTileOrigins,
  REACH_CELLS,
  type HeatmapGrid,
  type Tile,
} from "./gridTiles";

/** Adjacent cells in one row of one tile. `endColumn` is exclusive. */
export interface CellRun {
  tile: Tile;
  row: number;
  startColumn: number;
  endColumn: number;
}

/** Returns the longest runs of the cells in `clipBounds` for which `isIncluded` holds. */
export function listCellRuns(
  tile: Tile,
  clipBounds: Rect | null,
  isIncluded: (tile: Tile, index: number) => boolean,
): CellRun[] {
  const runs: CellRun[] = [];
  const { startColumn, endColumn, startRow, endRow } = getTileRange(tile, clipBounds);
  for (let row = startRow; row < endRow; row++) {
    let run: CellRun | null = null;
    let index = getCellIndex(tile, startColumn, row);
    for (let column = startColumn; column < endColumn; column++, index++) {
      if (!isIncluded(tile, index)) {
        run = null;
      } else if (run === null) {
        run = { tile, row, startColumn: column, endColumn: column + 1 };
        runs.push(run);
      } else {
        run.endColumn++;
      }
    }
  }
  return runs;
}

/** Returns the cells around no-signal markers as rectangles that do not overlap. */
export function getNoSignalRegion(grid: HeatmapGrid, clipBounds: Rect | null): Rect[] {
  const origins = grid.markerCells.flatMap((cell) => listTileOrigins(cell, REACH_CELLS));
  const tiles = new Set(origins.map(({ column, row }) => grid.tiles.get(getCellKey(column, row))!));
  return Array.from(tiles)
    .flatMap((tile) => listCellRuns(tile, clipBounds, isNoSignalCell))
    .map(({ row, startColumn, endColumn }) =>
      getRangeBounds({ startColumn, endColumn, startRow: row, endRow: row + 1 }),
    );
}
