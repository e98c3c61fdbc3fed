import type { Point } from "~/lib/geometry/types";
import { findNearest } from "~/lib/map/inspectMap";

import type { CellRun } from "./cellRuns";
import {
  CELL_AREA_M2,
  getCellCenter,
  getCellDbm,
  getCellIndex,
  getCellKey,
  getRangeBounds,
  isNoSignalCell,
  isSurveyedCell,
  TILE_SIDE_CELLS,
  type Cell,
  type HeatmapGrid,
} from "./gridTiles";
import type { GridReading } from "./heatmapGrid";
import type { WeakArea } from "./mapStatistics";

const MIN_SURVEYED_AREA_M2 = 2;
const MESH_MIN_DBM = -60;
const MESH_MAX_DISTANCE_M = 10;

/** Groups runs into regions whose cells connect through shared edges. */
export function groupConnectedRuns(runs: readonly CellRun[]): CellRun[][] {
  const runsByTileRow = new Map<number, CellRun[]>();
  for (const run of runs) {
    const key = getCellKey(run.tile.column, run.row);
    runsByTileRow.set(key, [...(runsByTileRow.get(key) ?? []), run]);
  }

  const visitedRuns = new Set<CellRun>();
  function collectRuns(region: CellRun[], key: number, start: number, end: number): void {
    for (const run of runsByTileRow.get(key) ?? []) {
      if (run.startColumn >= end || run.endColumn <= start || visitedRuns.has(run)) continue;
      visitedRuns.add(run);
      region.push(run);
    }
  }

  const regions: CellRun[][] = [];
  for (const firstRun of runs) {
    if (visitedRuns.has(firstRun)) continue;
    visitedRuns.add(firstRun);
    const region = [firstRun];
    // `region` is also the queue of the breadth-first search, so it grows during the loop.
    for (let index = 0; index < region.length; index++) {
      const { tile, row, startColumn: start, endColumn: end } = region[index]!;
      collectRuns(region, getCellKey(tile.column, row - 1), start, end);
      collectRuns(region, getCellKey(tile.column, row + 1), start, end);
      collectRuns(region, getCellKey(tile.column - TILE_SIDE_CELLS, row), start - 1, end);
      collectRuns(region, getCellKey(tile.column + TILE_SIDE_CELLS, row), start, end + 1);
    }
    regions.push(region);
  }
  return regions;
}

function findCellNearestCentroid(cells: readonly Cell[]): Cell {
  const meanColumn = cells.reduce((sum, cell) => sum + cell.column, 0) / cells.length;
  const meanRow = cells.reduce((sum, cell) => sum + cell.row, 0) / cells.length;
  let nearestCell = cells[0]!;
  let minSquaredDistance = Infinity;
  for (const cell of cells) {
    const columnOffset = cell.column - meanColumn;
    const rowOffset = cell.row - meanRow;
    const squaredDistance = columnOffset * columnOffset + rowOffset * rowOffset;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestCell = cell;
    }
  }
  return nearestCell;
}

/** Returns the readings that are strong enough to feed a mesh node. */
export function listMeshCandidates(readings: readonly GridReading[]): GridReading[] {
  return readings.filter(({ dbm }) => dbm >= MESH_MIN_DBM);
}

function findMeshPosition(meshCandidates: readonly Point[], wiredPosition: Point): Point | null {
  const nearest = findNearest(meshCandidates, wiredPosition, MESH_MAX_DISTANCE_M);
  return nearest && { x: nearest.x, y: nearest.y };
}

/** Measures the surveyed part of `region`. Returns null if that is too small to report. */
export function measureWeakArea(
  grid: HeatmapGrid,
  region: readonly CellRun[],
  meshCandidates: readonly Point[],
): Omit<WeakArea, "number"> | null {
  const surveyedCells: Cell[] = [];
  const range = {
    startColumn: Infinity,
    endColumn: -Infinity,
    startRow: Infinity,
    endRow: -Infinity,
  };
  let worstDbm = Infinity;
  let hasNoSignal = false;
  for (const { tile, row, startColumn, endColumn } of region) {
    range.startColumn = Math.min(range.startColumn, startColumn);
    range.endColumn = Math.max(range.endColumn, endColumn);
    range.startRow = Math.min(range.startRow, row);
    range.endRow = Math.max(range.endRow, row + 1);
    let index = getCellIndex(tile, startColumn, row);
    for (let column = startColumn; column < endColumn; column++, index++) {
      if (!isSurveyedCell(tile, index)) continue;
      surveyedCells.push({ column, row });
      if (isNoSignalCell(tile, index)) hasNoSignal = true;
      else worstDbm = Math.min(worstDbm, getCellDbm(grid, tile, index));
    }
  }

  const areaM2 = surveyedCells.length * CELL_AREA_M2;
  if (areaM2 < MIN_SURVEYED_AREA_M2) return null;
  const wiredPosition = getCellCenter(findCellNearestCentroid(surveyedCells));
  return {
    areaM2,
    worstDbm: worstDbm === Infinity ? null : Math.round(worstDbm * 100) / 100,
    hasNoSignal,
    bounds: getRangeBounds(range),
    wiredPosition,
    meshPosition: findMeshPosition(meshCandidates, wiredPosition),
  };
}
