import type { Rect } from "~/lib/geometry/types";

import { getCellIndex, getTileRange, type Tile } from "./gridTiles";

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
