/** The storage of a heatmap grid: square tiles of cells that exist only where a cell is in reach. */
import type { Point, Rect } from "~/lib/geometry/types";

export const CELL_SIZE_M = 0.25;
export const CELL_AREA_M2 = CELL_SIZE_M ** 2;
export const REACH_CELLS = 12;
export const REACH_M = REACH_CELLS * CELL_SIZE_M;
export const TILE_SIDE_CELLS = 32;

/** The squared distance of a cell that has nothing within REACH_CELLS. */
export const OUT_OF_REACH = 255;

export const SURVEYED_RADIUS_M = 1.5;
const SURVEYED_SQUARED_DISTANCE = (SURVEYED_RADIUS_M / CELL_SIZE_M) ** 2;
const KEY_STRIDE = 2 ** 20;

export interface Cell {
  column: number;
  row: number;
}

/** The start is inclusive and the end is exclusive. */
interface CellRange {
  startColumn: number;
  endColumn: number;
  startRow: number;
  endRow: number;
}

/** The readings in one cell. They interpolate as one value at the cell's center. */
export interface Source extends Cell {
  dbmSum: number;
  readingCount: number;
}

/** `column` and `row` are those of the first cell. Arrays are row-major; distances are in cells. */
export interface Tile extends Cell {
  weightSums: Float64Array;
  weightedDbmSums: Float64Array;
  sourceSquaredDistances: Uint8Array;
  markerSquaredDistances: Uint8Array;
}

export interface HeatmapGrid {
  /** Keyed by `getCellKey` of the tile's first cell. */
  tiles: Map<number, Tile>;
  /** Keyed by `getCellKey`. */
  sources: Map<number, Source>;
  markerCells: Cell[];
  /** The number of cells that have a value. */
  mappedCellCount: number;
}

export function getCellKey(column: number, row: number): number {
  return row * KEY_STRIDE + column;
}

export function getCellAt({ x, y }: Point): Cell {
  return { column: Math.floor(x / CELL_SIZE_M), row: Math.floor(y / CELL_SIZE_M) };
}

export function getCellCenter({ column, row }: Cell): Point {
  return { x: (column + 0.5) * CELL_SIZE_M, y: (row + 0.5) * CELL_SIZE_M };
}

export function getRangeBounds({ startColumn, endColumn, startRow, endRow }: CellRange): Rect {
  return {
    x: startColumn * CELL_SIZE_M,
    y: startRow * CELL_SIZE_M,
    width: (endColumn - startColumn) * CELL_SIZE_M,
    height: (endRow - startRow) * CELL_SIZE_M,
  };
}

/** Returns the cells of `tile` whose centers lie in `clipBounds`, or all of them for null. */
export function getTileRange(tile: Tile, clipBounds: Rect | null): CellRange {
  const { column, row } = tile;
  const endColumn = column + TILE_SIDE_CELLS;
  const endRow = row + TILE_SIDE_CELLS;
  if (clipBounds === null) return { startColumn: column, endColumn, startRow: row, endRow };
  const { x, y, width, height } = clipBounds;
  return {
    startColumn: Math.max(column, Math.round(x / CELL_SIZE_M)),
    endColumn: Math.min(endColumn, Math.round((x + width) / CELL_SIZE_M)),
    startRow: Math.max(row, Math.round(y / CELL_SIZE_M)),
    endRow: Math.min(endRow, Math.round((y + height) / CELL_SIZE_M)),
  };
}

function alignToTile(cellCoordinate: number): number {
  return Math.floor(cellCoordinate / TILE_SIDE_CELLS) * TILE_SIDE_CELLS;
}

/** Returns the first cell of the tile that contains `cell`. */
export function getTileOrigin({ column, row }: Cell): Cell {
  return { column: alignToTile(column), row: alignToTile(row) };
}

/** Returns the first cell of every tile that overlaps the square of `radiusCells` around `cell`. */
export function listTileOrigins(cell: Cell, radiusCells: number): Cell[] {
  const origins: Cell[] = [];
  const lastRow = cell.row + radiusCells;
  const lastColumn = cell.column + radiusCells;
  const firstColumn = alignToTile(cell.column - radiusCells);
  for (let row = alignToTile(cell.row - radiusCells); row <= lastRow; row += TILE_SIDE_CELLS) {
    for (let column = firstColumn; column <= lastColumn; column += TILE_SIDE_CELLS) {
      origins.push({ column, row });
    }
  }
  return origins;
}

/** Returns the tile that contains the cell. */
export function findTile(grid: HeatmapGrid, column: number, row: number): Tile | undefined {
  return grid.tiles.get(getCellKey(alignToTile(column), alignToTile(row)));
}

export function getOrCreateTile(grid: HeatmapGrid, { column, row }: Cell): Tile {
  const key = getCellKey(column, row);
  let tile = grid.tiles.get(key);
  if (tile === undefined) {
    const cellCount = TILE_SIDE_CELLS ** 2;
    tile = {
      column,
      row,
      weightSums: new Float64Array(cellCount),
      weightedDbmSums: new Float64Array(cellCount),
      sourceSquaredDistances: new Uint8Array(cellCount).fill(OUT_OF_REACH),
      markerSquaredDistances: new Uint8Array(cellCount).fill(OUT_OF_REACH),
    };
    grid.tiles.set(key, tile);
  }
  return tile;
}

export function getCellIndex(tileOrigin: Cell, column: number, row: number): number {
  return (row - tileOrigin.row) * TILE_SIDE_CELLS + column - tileOrigin.column;
}

export function getSourceDbm(source: Source): number {
  return source.dbmSum / source.readingCount;
}

/** Returns the value of the cell at `index`, or NaN if no source is in reach. */
export function getCellDbm(grid: HeatmapGrid, tile: Tile, index: number): number {
  if (tile.sourceSquaredDistances[index] !== 0) {
    return tile.weightedDbmSums[index]! / tile.weightSums[index]!;
  }
  const column = tile.column + (index % TILE_SIDE_CELLS);
  const row = tile.row + Math.floor(index / TILE_SIDE_CELLS);
  return getSourceDbm(grid.sources.get(getCellKey(column, row))!);
}

export function isNoSignalCell(tile: Tile, index: number): boolean {
  return tile.markerSquaredDistances[index]! < tile.sourceSquaredDistances[index]!;
}

export function isSurveyedCell(tile: Tile, index: number): boolean {
  return (
    tile.sourceSquaredDistances[index]! <= SURVEYED_SQUARED_DISTANCE ||
    tile.markerSquaredDistances[index]! <= SURVEYED_SQUARED_DISTANCE
  );
}
