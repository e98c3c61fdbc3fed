import { clamp } from "~/lib/geometry/math";
import type { Point3 } from "~/lib/geometry/types";
import {
  CELL_SIZE_M,
  findTile,
  getCellAt,
  getCellDbm,
  getCellIndex,
  OUT_OF_REACH,
  REACH_CELLS,
  type Cell,
} from "~/lib/heatmap/gridTiles";
import {
  addGridReading,
  buildHeatmapGrid,
  createHeatmapGrid,
  type GridReading,
  type HeatmapGrid,
} from "~/lib/heatmap/heatmapGrid";
import { MAX_COLOR_DBM, MIN_COLOR_DBM } from "~/lib/heatmap/palettes";

export const FIELD_SIDE_CELLS = 64;
export const FIELD_SIDE_M = FIELD_SIDE_CELLS * CELL_SIZE_M;

/** Five minutes of walking. */
export const MAX_FIELD_READING_COUNT = 300;
/** Dropping readings takes a new grid, so the oldest go in batches. */
const EVICTION_COUNT = 60;
/** At this rate, the next grid is complete by the next eviction. */
const READINGS_COPIED_PER_SAMPLE = MAX_FIELD_READING_COUNT / EVICTION_COUNT;
/** Readings farther above or below the current floor belong to another storey. */
const MAX_FLOOR_OFFSET_M = 1.2;
const FLOOR_CHANGE_M = 0.6;

/** The position is on the floor under the phone. */
interface FieldReading extends Point3 {
  dbm: number;
}

/** The heatmap around the user, in a fixed amount of memory. */
export interface SignalField {
  readings: FieldReading[];
  /** Of the readings near `floorY`. */
  grid: HeatmapGrid;
  /** Replaces `grid` at the next eviction. It is built gradually, so that no frame is dropped. */
  nextGrid: HeatmapGrid;
  /** The index of the first reading that `nextGrid` lacks. */
  nextReadingIndex: number;
  floorY: number;
  /**
   * RGBA for the cells around the latest reading. The cell (column, row) is at those indices modulo
   * FIELD_SIDE_CELLS, so a repeating texture stays fixed to the world. Red is the dBm from
   * MIN_COLOR_DBM to MAX_COLOR_DBM, and green falls from 255 at a reading to 0 at its reach. Blue
   * and alpha hold the previous red and green, for a transition.
   */
  texels: Uint8Array;
  /** Increases with each change of `texels`. */
  revision: number;
}

export function createSignalField(): SignalField {
  return {
    readings: [],
    grid: createHeatmapGrid(),
    nextGrid: createHeatmapGrid(),
    nextReadingIndex: EVICTION_COUNT,
    floorY: 0,
    texels: new Uint8Array(FIELD_SIDE_CELLS ** 2 * 4),
    revision: 0,
  };
}

export function getTexelOffset({ column, row }: Cell): number {
  const mask = FIELD_SIDE_CELLS - 1;
  return ((row & mask) * FIELD_SIDE_CELLS + (column & mask)) * 4;
}

export function encodeDbm(dbm: number): number {
  return Math.round(255 * clamp((dbm - MIN_COLOR_DBM) / (MAX_COLOR_DBM - MIN_COLOR_DBM), 0, 1));
}

function writeTexel({ grid, texels }: SignalField, cell: Cell): void {
  const offset = getTexelOffset(cell);
  const previousLevel = texels[offset]!;
  const previousProximity = texels[offset + 1]!;
  const tile = findTile(grid, cell.column, cell.row);
  const index = tile ? getCellIndex(tile, cell.column, cell.row) : 0;
  const squaredDistance = tile?.sourceSquaredDistances[index] ?? OUT_OF_REACH;

  if (tile && squaredDistance !== OUT_OF_REACH) {
    texels[offset] = encodeDbm(getCellDbm(grid, tile, index));
    texels[offset + 1] = 255 * (1 - Math.sqrt(squaredDistance) / REACH_CELLS);
  } else {
    texels[offset + 1] = 0;
  }
  texels[offset + 2] = previousProximity === 0 ? texels[offset]! : previousLevel;
  texels[offset + 3] = previousProximity;
}

function writeTexels(field: SignalField, center: Cell): void {
  const radius = FIELD_SIDE_CELLS / 2;
  for (let row = center.row - radius; row < center.row + radius; row++) {
    for (let column = center.column - radius; column < center.column + radius; column++)
      writeTexel(field, { column, row });
  }
  field.revision++;
}

function listGridReadings(readings: readonly FieldReading[], floorY: number): GridReading[] {
  return readings
    .filter((reading) => Math.abs(reading.y - floorY) <= MAX_FLOOR_OFFSET_M)
    .map(({ x, z, dbm }) => ({ x, y: z, dbm }));
}

function replaceGrid(field: SignalField, grid: HeatmapGrid): void {
  field.grid = grid;
  field.nextGrid = createHeatmapGrid();
  field.nextReadingIndex = EVICTION_COUNT;
}

function extendNextGrid(field: SignalField, maxCount: number): void {
  const readings = field.readings.slice(field.nextReadingIndex, field.nextReadingIndex + maxCount);
  field.nextReadingIndex += readings.length;
  for (const reading of listGridReadings(readings, field.floorY))
    addGridReading(field.nextGrid, reading);
}

function evictOldestReadings(field: SignalField): void {
  extendNextGrid(field, MAX_FIELD_READING_COUNT);
  field.readings.splice(0, EVICTION_COUNT);
  replaceGrid(field, field.nextGrid);
}

export function addFieldReading(field: SignalField, reading: FieldReading): void {
  const { x, y, z, dbm } = reading;
  if (field.readings.length >= MAX_FIELD_READING_COUNT) evictOldestReadings(field);
  if (Math.abs(y - field.floorY) > FLOOR_CHANGE_M) {
    field.floorY = y;
    replaceGrid(field, buildHeatmapGrid(listGridReadings(field.readings, y)));
  }
  field.readings.push(reading);
  addGridReading(field.grid, { x, y: z, dbm });
  extendNextGrid(field, READINGS_COPIED_PER_SAMPLE);
  writeTexels(field, getCellAt({ x, y: z }));
}

export function clearSignalField(field: SignalField): void {
  field.readings = [];
  replaceGrid(field, createHeatmapGrid());
  field.texels.fill(0);
  field.revision++;
}
