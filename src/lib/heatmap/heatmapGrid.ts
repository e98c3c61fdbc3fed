/** Inverse-distance-weighted interpolation (power 2, radius 3 m) on a sparse grid of 0.25 m cells. */
import { forEachInSlices } from "~/lib/async/forEachInSlices";
import type { Point } from "~/lib/geometry/types";
import { MAX_MAP_AREA_M2 } from "~/lib/limits";

import {
  CELL_AREA_M2,
  findTile,
  getCellAt,
  getCellDbm,
  getCellIndex,
  getCellKey,
  getOrCreateTile,
  getSourceDbm,
  isNoSignalCell,
  listTileOrigins,
  OUT_OF_REACH,
  REACH_CELLS,
  REACH_M,
  TILE_SIDE_CELLS,
  type Cell,
  type HeatmapGrid,
  type Source,
} from "./gridTiles";
import { groupSourcesByTile, interpolateBatch } from "./interpolateBatch";
import { stampMarker, stampSource } from "./stampTile";

export type { HeatmapGrid };

export interface GridReading extends Point {
  dbm: number;
}

/** Rounding to this fraction of a dB removes the error of the sums, so equal readings stay exact. */
const DBM_PRECISION = 1e9;

export class MapTooLargeError extends Error {
  constructor() {
    super(`The heatmap exceeds MAX_MAP_AREA_M2 (${MAX_MAP_AREA_M2}).`);
    this.name = "MapTooLargeError";
  }
}

export function createHeatmapGrid(): HeatmapGrid {
  return { tiles: new Map(), sources: new Map(), markerCells: [], mappedCellCount: 0 };
}

function accumulateReading(grid: HeatmapGrid, reading: GridReading): Source {
  const { column, row } = getCellAt(reading);
  const key = getCellKey(column, row);
  const source = grid.sources.get(key) ?? { column, row, dbmSum: 0, readingCount: 0 };
  source.dbmSum += reading.dbm;
  source.readingCount++;
  grid.sources.set(key, source);
  return source;
}

function interpolateSource(grid: HeatmapGrid, source: Source): void {
  for (const origin of listTileOrigins(source, REACH_CELLS)) {
    grid.mappedCellCount += stampSource(
      getOrCreateTile(grid, origin),
      source,
      getSourceDbm(source),
    );
  }
}

export function buildHeatmapGrid(readings: readonly GridReading[]): HeatmapGrid {
  const grid = createHeatmapGrid();
  for (const reading of readings) accumulateReading(grid, reading);
  for (const sources of groupSourcesByTile(grid.sources.values())) interpolateBatch(grid, sources);
  return grid;
}

/**
 * Rejects with MapTooLargeError past the area limit, and once `signal` is aborted. `onProgress`
 * receives the interpolated share of the sources, from 0 to 1.
 */
export async function buildHeatmapGridInSlices(
  readings: readonly GridReading[],
  signal?: AbortSignal,
  onProgress?: (progress: number) => void,
): Promise<HeatmapGrid> {
  const grid = createHeatmapGrid();
  let interpolatedCount = 0;
  await forEachInSlices(readings, (reading) => accumulateReading(grid, reading), signal);
  await forEachInSlices(
    groupSourcesByTile(grid.sources.values()),
    (sources) => {
      interpolateBatch(grid, sources);
      if (grid.mappedCellCount * CELL_AREA_M2 > MAX_MAP_AREA_M2) throw new MapTooLargeError();
      interpolatedCount += sources.length;
      onProgress?.(interpolatedCount / grid.sources.size);
    },
    signal,
  );
  return grid;
}

/** Whether one more reading could take the map past its area limit. */
export function isGridFull(grid: HeatmapGrid): boolean {
  return grid.mappedCellCount * CELL_AREA_M2 + Math.PI * REACH_M ** 2 > MAX_MAP_AREA_M2;
}

/** Updates only the cells in reach of `reading`. */
export function addGridReading(grid: HeatmapGrid, reading: GridReading): void {
  const source = accumulateReading(grid, reading);
  if (source.readingCount > 1) {
    const previousDbm = (source.dbmSum - reading.dbm) / (source.readingCount - 1);
    for (const origin of listTileOrigins(source, REACH_CELLS)) {
      stampSource(getOrCreateTile(grid, origin), source, previousDbm, "subtract");
    }
  }
  interpolateSource(grid, source);
}

/** A minimum distance cannot be subtracted, so a removal recomputes the tile from what remains. */
function rebuildTile(grid: HeatmapGrid, origin: Cell): void {
  const tileKey = getCellKey(origin.column, origin.row);
  const previousDistances = getOrCreateTile(grid, origin).sourceSquaredDistances;
  grid.mappedCellCount -= previousDistances.filter((value) => value !== OUT_OF_REACH).length;
  grid.tiles.delete(tileKey);

  const endOffset = TILE_SIDE_CELLS + REACH_CELLS;
  for (let row = origin.row - REACH_CELLS; row < origin.row + endOffset; row++) {
    for (let column = origin.column - REACH_CELLS; column < origin.column + endOffset; column++) {
      const source = grid.sources.get(getCellKey(column, row));
      if (source === undefined) continue;
      grid.mappedCellCount += stampSource(
        getOrCreateTile(grid, origin),
        source,
        getSourceDbm(source),
      );
    }
  }
  for (const marker of grid.markerCells) {
    const isInReach = listTileOrigins(marker, REACH_CELLS).some(
      ({ column, row }) => getCellKey(column, row) === tileKey,
    );
    if (isInReach) stampMarker(getOrCreateTile(grid, origin), marker);
  }
}

/** `reading` must equal one that the grid contains. */
export function removeGridReading(grid: HeatmapGrid, reading: GridReading): void {
  const cell = getCellAt(reading);
  const key = getCellKey(cell.column, cell.row);
  const source = grid.sources.get(key);
  if (source === undefined) {
    throw new Error(`The grid has no reading at x=${reading.x}, y=${reading.y}.`);
  }
  source.dbmSum -= reading.dbm;
  source.readingCount--;
  if (source.readingCount === 0) grid.sources.delete(key);
  for (const origin of listTileOrigins(cell, REACH_CELLS)) rebuildTile(grid, origin);
}

export function addGridMarker(grid: HeatmapGrid, marker: Point): void {
  const cell = getCellAt(marker);
  grid.markerCells.push(cell);
  for (const origin of listTileOrigins(cell, REACH_CELLS)) {
    stampMarker(getOrCreateTile(grid, origin), cell);
  }
}

/** `marker` must lie in the cell of a no-signal marker that the grid contains. */
export function removeGridMarker(grid: HeatmapGrid, marker: Point): void {
  const cell = getCellAt(marker);
  const markerIndex = grid.markerCells.findIndex(
    ({ column, row }) => column === cell.column && row === cell.row,
  );
  if (markerIndex < 0) throw new Error(`The grid has no marker at x=${marker.x}, y=${marker.y}.`);
  grid.markerCells.splice(markerIndex, 1);
  for (const origin of listTileOrigins(cell, REACH_CELLS)) rebuildTile(grid, origin);
}

/** Returns the value of the cell that contains (x, y), or null if no reading is in reach. */
export function getDbmAt(grid: HeatmapGrid, x: number, y: number): number | null {
  const { column, row } = getCellAt({ x, y });
  const tile = findTile(grid, column, row);
  if (tile === undefined) return null;
  const dbm = getCellDbm(grid, tile, getCellIndex(tile, column, row));
  return Number.isNaN(dbm) ? null : Math.round(dbm * DBM_PRECISION) / DBM_PRECISION;
}

/** Whether the cell that contains (x, y) is nearer to a no-signal marker than to any reading. */
export function isNoSignalAt(grid: HeatmapGrid, x: number, y: number): boolean {
  const { column, row } = getCellAt({ x, y });
  const tile = findTile(grid, column, row);
  return tile !== undefined && isNoSignalCell(tile, getCellIndex(tile, column, row));
}
