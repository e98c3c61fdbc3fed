import { PHONE_HEIGHT_M } from "~/lib/ar/poseGeometry";
import { MAX_POINT_RANGE_M } from "~/lib/point-cloud/forEachUsablePoint";
import type { SignalPoint } from "~/lib/point-cloud/pointFormat";

import { extractGround, MAX_HOLE_CELL_COUNT, type CellWindow } from "./extractGround";
import type { TerrainCell, TerrainCells } from "./terrainCells";
import { getCellCenter } from "./terrainGrid";

/** A level cell is ground if the phone passed this near, at about its usual height above it. */
const SEED_RADIUS_M = 2;
const SEED_HEIGHT_TOLERANCE_M = 0.4;

/** Inclusive cell numbers. */
export interface CellBounds {
  minColumn: number;
  maxColumn: number;
  minRow: number;
  maxRow: number;
}

export function expandBounds(bounds: CellBounds, cellCount: number): CellBounds {
  return {
    minColumn: bounds.minColumn - cellCount,
    maxColumn: bounds.maxColumn + cellCount,
    minRow: bounds.minRow - cellCount,
    maxRow: bounds.maxRow + cellCount,
  };
}

/** Visits the cells in row-major order. */
export function forEachCell(
  bounds: CellBounds,
  visitCell: (column: number, row: number, index: number) => void,
): void {
  let index = 0;
  for (let row = bounds.minRow; row <= bounds.maxRow; row++) {
    for (let column = bounds.minColumn; column <= bounds.maxColumn; column++)
      visitCell(column, row, index++);
  }
}

function containsCell(bounds: CellBounds, column: number, row: number): boolean {
  const { minColumn, maxColumn, minRow, maxRow } = bounds;
  return column >= minColumn && column <= maxColumn && row >= minRow && row <= maxRow;
}

/** `measurements` must not be empty. Distance is horizontal. */
function findNearestMeasurement(
  measurements: readonly SignalPoint[],
  { column, row }: TerrainCell,
): SignalPoint {
  const x = getCellCenter(column);
  const z = getCellCenter(row);
  let nearest = measurements[0]!;
  let minSquaredDistance = Infinity;
  for (let index = 0; index < measurements.length; index++) {
    const measurement = measurements[index]!;
    const deltaX = measurement.x - x;
    const deltaZ = measurement.z - z;
    const squaredDistance = deltaX * deltaX + deltaZ * deltaZ;
    if (squaredDistance >= minSquaredDistance) continue;
    minSquaredDistance = squaredDistance;
    nearest = measurement;
  }
  return nearest;
}

function isUnderfoot({ column, row, levelY }: TerrainCell, { x, y, z }: SignalPoint): boolean {
  return (
    Math.hypot(getCellCenter(column) - x, getCellCenter(row) - z) <= SEED_RADIUS_M &&
    Math.abs(y - PHONE_HEIGHT_M - levelY) <= SEED_HEIGHT_TOLERANCE_M
  );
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

  const columnCount = maxColumn - minColumn + 1;
  const rowCount = maxRow - minRow + 1;
  const cellWindow: CellWindow = {
    columnCount,
    rowCount,
    heights: new Float32Array(columnCount * rowCount).fill(NaN),
    isObstacle: new Uint8Array(columnCount * rowCount),
    seedIndices: [],
  };
  const nearestByCell = new Map<TerrainCell, SignalPoint>();
  forEachCell(windowBounds, (column, row, index) => {
    const cell = cells.getCell(column, row);
    if (cell === undefined) return;
    cells.classifyCell(cell);
    cellWindow.heights[index] = cell.levelY;
    cellWindow.isObstacle[index] = Number(cell.isObstacle);
    if (!containsCell(bounds, column, row)) {
      if (cell.isConnected) cellWindow.seedIndices.push(index);
      return;
    }
    const nearest = findNearestMeasurement(nearbyMeasurements, cell);
    nearestByCell.set(cell, nearest);
    if (isUnderfoot(cell, nearest)) cellWindow.seedIndices.push(index);
  });

  const { heights, isConnected } = extractGround(cellWindow);
  let addedCellCount = 0;
  forEachCell(windowBounds, (column, row, index) => {
    if (!containsCell(bounds, column, row)) return;
    const isGround = !Number.isNaN(heights[index]);
    const cell = isGround ? cells.getOrCreateCell(column, row) : cells.getCell(column, row);
    if (cell === undefined) return;
    addedCellCount += Number(isGround) - Number(!Number.isNaN(cell.groundY));
    cell.groundY = heights[index]!;
    cell.isConnected = isConnected[index] === 1;
    cell.dbm = (nearestByCell.get(cell) ?? findNearestMeasurement(nearbyMeasurements, cell)).dbm;
  });
  return addedCellCount;
}
