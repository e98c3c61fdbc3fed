import { POINT_STRIDE } from "~/lib/point-cloud/pointFormat";

import { getCellCenter, getCellKey } from "./terrainGrid";

/** A cell keeps its latest samples, which the camera took from the shortest distances. */
const SAMPLES_PER_CELL = 12;

/** One sample alone may be an outlier. */
const MIN_SAMPLE_COUNT = 2;

export interface TerrainCell {
  column: number;
  row: number;
  sampleOffset: number;
  sampleCount: number;
  /** The `sampleCount` for which `medianY` and `spreadM` were computed. */
  summarizedSampleCount: number;
  /** The median and the interquartile range of the samples. NaN while there are too few. */
  medianY: number;
  spreadM: number;
  isConnected: boolean;
  /** NaN unless the cell is part of the ground. */
  groundY: number;
  dbm: number;
}

/** A sparse grid of at most `capacity` cells. */
export interface TerrainCells {
  isFull(): boolean;
  getCell(column: number, row: number): TerrainCell | undefined;
  /** Returns undefined for a new cell when the grid is full. */
  getOrCreateCell(column: number, row: number): TerrainCell | undefined;
  listCells(): Iterable<TerrainCell>;
  addSample(cell: TerrainCell, y: number): void;
  /** Brings `medianY` and `spreadM` up to date with the samples. */
  summarizeSamples(cell: TerrainCell): void;
}

export function createTerrainCells(capacity: number): TerrainCells {
  const cells = new Map<number, TerrainCell>();
  const samplesCm = new Int16Array(capacity * SAMPLES_PER_CELL);

  return {
    isFull: () => cells.size === capacity,
    getCell: (column, row) => cells.get(getCellKey(column, row)),
    listCells: () => cells.values(),

    getOrCreateCell(column, row) {
      const key = getCellKey(column, row);
      let cell = cells.get(key);
      if (cell !== undefined || cells.size === capacity) return cell;
      cell = {
        column,
        row,
        sampleOffset: cells.size * SAMPLES_PER_CELL,
        sampleCount: 0,
        summarizedSampleCount: 0,
        medianY: NaN,
        spreadM: NaN,
        isConnected: false,
        groundY: NaN,
        dbm: NaN,
      };
      cells.set(key, cell);
      return cell;
    },

    addSample(cell, y) {
      samplesCm[cell.sampleOffset + (cell.sampleCount++ % SAMPLES_PER_CELL)] = Math.round(y * 100);
    },

    summarizeSamples(cell) {
      const { sampleOffset, sampleCount, summarizedSampleCount } = cell;
      if (sampleCount === summarizedSampleCount || sampleCount < MIN_SAMPLE_COUNT) return;
      const count = Math.min(sampleCount, SAMPLES_PER_CELL);
      const samples = samplesCm.slice(sampleOffset, sampleOffset + count).sort();
      const quartileIndex = count >> 2;
      cell.spreadM = (samples[count - 1 - quartileIndex]! - samples[quartileIndex]!) / 100;
      cell.summarizedSampleCount = sampleCount;
      cell.medianY = (samples[(count - 1) >> 1]! + samples[count >> 1]!) / 200;
    },
  };
}

/** Returns x, y, z and dBm of each of `cells` that is part of the ground. */
export function getGroundPoints(cells: Iterable<TerrainCell>): Float32Array {
  const groundCells = [...cells].filter((cell) => !Number.isNaN(cell.groundY));
  const points = new Float32Array(groundCells.length * POINT_STRIDE);
  groundCells.forEach(({ column, row, groundY, dbm }, index) => {
    const offset = index * POINT_STRIDE;
    points[offset] = getCellCenter(column);
    points[offset + 1] = groundY;
    points[offset + 2] = getCellCenter(row);
    points[offset + 3] = dbm;
  });
  return points;
}
