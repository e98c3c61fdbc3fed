/**
 * The region to hatch: within reach of a no-signal marker, and nearer to it than to any reading.
 * The statistics apply this rule to cells. Here it is solved for thin rows, so that no cells show.
 */
import { forEachInSlices } from "~/lib/async/forEachInSlices";
import type { Point, Rect } from "~/lib/geometry/types";
import { intersectRects } from "~/lib/map/rects";

import {
  CELL_SIZE_M,
  getCellCenter,
  getCellKey,
  REACH_CELLS,
  type Cell,
  type HeatmapGrid,
} from "./gridTiles";

const ROWS_PER_CELL = 4;

/** Returns the offsets in cells of the sources and other markers that can be nearer to a spot in reach. */
function listRivalOffsets(
  grid: HeatmapGrid,
  markersByKey: ReadonlyMap<number, Cell>,
  marker: Cell,
): Point[] {
  const offsets: Point[] = [];
  const radius = 2 * REACH_CELLS;
  for (let y = -radius; y <= radius; y++) {
    const rowKey = getCellKey(marker.column, marker.row + y);
    for (let x = -radius; x <= radius; x++) {
      if (x === 0 && y === 0) continue;
      if (grid.sources.has(rowKey + x) || markersByKey.has(rowKey + x)) offsets.push({ x, y });
    }
  }
  return offsets;
}

function listMarkerRows(marker: Cell, rivalOffsets: readonly Point[]): Rect[] {
  const center = getCellCenter(marker);
  const rows: Rect[] = [];
  const rowHeight = 1 / ROWS_PER_CELL;
  for (let top = -REACH_CELLS; top < REACH_CELLS; top += rowHeight) {
    const y = top + rowHeight / 2;
    let right = Math.sqrt(REACH_CELLS ** 2 - y * y);
    let left = -right;
    for (let index = 0; index < rivalOffsets.length && left < right; index++) {
      // The spot (x, y) is nearer to the marker than to the rival while rival.x * x < limit.
      const rival = rivalOffsets[index]!;
      const limit = (rival.x * rival.x + rival.y * rival.y) / 2 - rival.y * y;
      if (rival.x > 0) right = Math.min(right, limit / rival.x);
      else if (rival.x < 0) left = Math.max(left, limit / rival.x);
      else if (limit <= 0) right = left;
    }
    if (left >= right) continue;
    rows.push({
      x: center.x + left * CELL_SIZE_M,
      y: center.y + top * CELL_SIZE_M,
      width: (right - left) * CELL_SIZE_M,
      height: rowHeight * CELL_SIZE_M,
    });
  }
  return rows;
}

/** Returns rectangles that do not overlap. */
export async function getNoSignalRegion(
  grid: HeatmapGrid,
  clipBounds: Rect | null,
  signal?: AbortSignal,
): Promise<Rect[]> {
  const markersByKey = new Map(
    grid.markerCells.map((cell) => [getCellKey(cell.column, cell.row), cell]),
  );
  const rows: Rect[] = [];
  await forEachInSlices(
    markersByKey,
    ([key, marker]) => {
      if (grid.sources.has(key)) return;
      rows.push(...listMarkerRows(marker, listRivalOffsets(grid, markersByKey, marker)));
    },
    signal,
  );
  return clipBounds ? rows.flatMap((row) => intersectRects(row, clipBounds) ?? []) : rows;
}
