import { PHONE_HEIGHT_M } from "~/lib/ar/poseGeometry";
import { MAX_POINT_RANGE_M } from "~/lib/point-cloud/forEachUsablePoint";
import type { SignalPoint } from "~/lib/point-cloud/pointFormat";

import type { CellWindow } from "./cellWindow";
import { extractGround, MAX_HOLE_CELL_COUNT } from "./extractGround";
import type { TerrainCell, TerrainCells } from "./terrainCells";
import {
  containsCell,
  expandBounds,
  forEachCell,
  getCellCenter,
  type CellBounds,
} from "./terrainGrid";

/** Ground this near to the walk, at about the phone's usual height below it, was stepped on. */
const PATH_RADIUS_M = 0.7;
const PATH_HEIGHT_TOLERANCE_M = 0.4;

/** Until the walk reaches ground that the camera has seen, ground this far ahead stands in. */
const START_RADIUS_M = 2.5;

/** A cell whose samples spread more is an obstacle. On the path it may hold the edge of a step. */
const MAX_SPREAD_M = 0.08;
const MAX_PATH_SPREAD_M = 0.25;

/** Keeps the weight of a measurement finite at its own position. */
const WEIGHT_SOFTENING_M2 = 0.25;

interface CellSignal {
  dbm: number;
  /** The horizontal distance to the nearest measurement, and the y of the floor beneath that. */
  pathDistanceM: number;
  pathY: number;
}

/** The dBm is weighted by the inverse fourth power of distance, so the nearest ones decide it. */
function estimateSignal(
  measurements: readonly SignalPoint[],
  { column, row }: TerrainCell,
): CellSignal {
  const x = getCellCenter(column);
  const z = getCellCenter(row);
  let weightSum = 0;
  let weightedDbmSum = 0;
  let minSquaredDistance = Infinity;
  let nearestY = NaN;
  for (let index = 0; index < measurements.length; index++) {
    const measurement = measurements[index]!;
    const deltaX = measurement.x - x;
    const deltaZ = measurement.z - z;
    const squaredDistance = deltaX * deltaX + deltaZ * deltaZ;
    const softenedDistance = squaredDistance + WEIGHT_SOFTENING_M2;
    const weight = 1 / (softenedDistance * softenedDistance);
    weightSum += weight;
    weightedDbmSum += weight * measurement.dbm;
    if (squaredDistance >= minSquaredDistance) continue;
    minSquaredDistance = squaredDistance;
    nearestY = measurement.y;
  }
  return {
    dbm: Math.round(weightedDbmSum / weightSum),
    pathDistanceM: Math.sqrt(minSquaredDistance),
    pathY: nearestY - PHONE_HEIGHT_M,
  };
}

function createCellWindow(
  cells: TerrainCells,
  windowBounds: CellBounds,
  signalByCell: ReadonlyMap<TerrainCell, CellSignal>,
): CellWindow {
  const columnCount = windowBounds.maxColumn - windowBounds.minColumn + 1;
  const rowCount = windowBounds.maxRow - windowBounds.minRow + 1;
  const heights = new Float32Array(columnCount * rowCount).fill(NaN);
  const isObstacle = new Uint8Array(columnCount * rowCount);
  const seedIndices: number[] = [];
  const startIndices: number[] = [];

  forEachCell(windowBounds, (column, row, index) => {
    const cell = cells.getCell(column, row);
    if (cell === undefined) return;
    cells.summarizeSamples(cell);
    // A cell without a signal lies in the margin of the window, and keeps its earlier verdict.
    const signal = signalByCell.get(cell);
    const isAtPathHeight =
      signal && Math.abs(signal.pathY - cell.medianY) <= PATH_HEIGHT_TOLERANCE_M;
    const isSeed = signal
      ? isAtPathHeight && signal.pathDistanceM <= PATH_RADIUS_M
      : cell.isConnected;
    if (cell.spreadM > (isSeed ? MAX_PATH_SPREAD_M : MAX_SPREAD_M)) {
      isObstacle[index] = 1;
      return;
    }
    heights[index] = cell.medianY;
    if (isSeed) seedIndices.push(index);
    else if (isAtPathHeight && signal.pathDistanceM <= START_RADIUS_M) startIndices.push(index);
  });
  return {
    columnCount,
    rowCount,
    heights,
    isObstacle,
    seedIndices: seedIndices.length > 0 ? seedIndices : startIndices,
  };
}

/**
 * Recomputes the height and dBm of the cells in `bounds`, so that the cost of an update does not
 * grow with the terrain. Returns the change in the count of ground cells.
 */
export function updateGround(
  cells: TerrainCells,
  bounds: CellBounds,
  measurements: readonly SignalPoint[],
): number {
  const windowBounds = expandBounds(bounds, MAX_HOLE_CELL_COUNT + 1);
  const { minColumn, maxColumn, minRow, maxRow } = windowBounds;
  const nearbyMeasurements = measurements.filter(
    ({ x, z }) =>
      x >= getCellCenter(minColumn) - MAX_POINT_RANGE_M &&
      x <= getCellCenter(maxColumn) + MAX_POINT_RANGE_M &&
      z >= getCellCenter(minRow) - MAX_POINT_RANGE_M &&
      z <= getCellCenter(maxRow) + MAX_POINT_RANGE_M,
  );

  const signalByCell = new Map<TerrainCell, CellSignal>();
  forEachCell(bounds, (column, row) => {
    const cell = cells.getCell(column, row);
    if (cell) signalByCell.set(cell, estimateSignal(nearbyMeasurements, cell));
  });

  const { heights, isConnected } = extractGround(
    createCellWindow(cells, windowBounds, signalByCell),
  );
  let addedCellCount = 0;
  forEachCell(windowBounds, (column, row, index) => {
    if (!containsCell(bounds, column, row)) return;
    const isGround = !Number.isNaN(heights[index]);
    const cell = isGround ? cells.getOrCreateCell(column, row) : cells.getCell(column, row);
    if (cell === undefined) return;
    addedCellCount += Number(isGround) - Number(!Number.isNaN(cell.groundY));
    cell.groundY = heights[index]!;
    cell.isConnected = isConnected[index] === 1;
    cell.dbm = (signalByCell.get(cell) ?? estimateSignal(nearbyMeasurements, cell)).dbm;
  });
  return addedCellCount;
}
