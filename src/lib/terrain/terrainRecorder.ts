import type { Point3 } from "~/lib/geometry/types";
import { MAX_CLOUD_POINT_COUNT } from "~/lib/limits";
import { forEachUsablePoint, MAX_POINT_RANGE_M } from "~/lib/point-cloud/forEachUsablePoint";
import { logMeasurement } from "~/lib/point-cloud/measurements";
import type { SignalPoint } from "~/lib/point-cloud/pointFormat";
import { replaceScanFile } from "~/lib/point-cloud/replaceScanFile";
import {
  serializeCalls,
  type RecorderOptions,
  type SurfaceRecorder,
} from "~/lib/point-cloud/surfaceRecorder";

import { createTerrainCells, getGroundPoints, type TerrainCell } from "./terrainCells";
import { encodeTerrain } from "./terrainFile";
import {
  expandBounds,
  forEachCell,
  getCellNumber,
  TERRAIN_CELL_SIZE_M,
  type CellBounds,
} from "./terrainGrid";
import { updateGround } from "./updateGround";

const RANGE_CELL_COUNT = Math.ceil(MAX_POINT_RANGE_M / TERRAIN_CELL_SIZE_M);
const PREVIEW_CELL_COUNT = 2 * RANGE_CELL_COUNT;

export interface TerrainRecorder extends SurfaceRecorder {
  /** Returns the ground around the camera, or null if it has not changed since the last call. */
  takePreviewPoints(): Float32Array | null;
}

function getBoundsAround(positions: readonly Point3[], cellCount: number): CellBounds {
  const columns = positions.map(({ x }) => getCellNumber(x));
  const rows = positions.map(({ z }) => getCellNumber(z));
  const bounds = {
    minColumn: Math.min(...columns),
    maxColumn: Math.max(...columns),
    minRow: Math.min(...rows),
    maxRow: Math.max(...rows),
  };
  return expandBounds(bounds, cellCount);
}

/** Records a Terrain scan: the height of the ground and its dBm, per cell. */
export function createTerrainRecorder(options: RecorderOptions): TerrainRecorder {
  const cells = createTerrainCells(MAX_CLOUD_POINT_COUNT);
  const measurements: SignalPoint[] = [];
  let pendingCameraPositions: Point3[] = [];
  let groundCellCount = 0;
  let revision = 0;
  let previewedRevision = 0;
  let storedFile: { path: string; revision: number } | undefined;

  function applyPendingSamples(): void {
    if (pendingCameraPositions.length === 0) return;
    const bounds = getBoundsAround(pendingCameraPositions, RANGE_CELL_COUNT);
    pendingCameraPositions = [];
    groundCellCount += updateGround(cells, bounds, measurements);
    revision++;
  }

  return {
    getPointCount: () => groundCellCount,
    isFull: cells.isFull,

    addPoints(values, cameraPosition, dbm) {
      logMeasurement(measurements, { ...cameraPosition, dbm });
      pendingCameraPositions.push(cameraPosition);
      forEachUsablePoint(values, cameraPosition, (x, y, z) => {
        // Higher points are mostly branches and eaves. Rising ground is recorded once it is near.
        if (y > cameraPosition.y) return;
        const cell = cells.getOrCreateCell(getCellNumber(x), getCellNumber(z));
        if (cell) cells.addSample(cell, y);
      });
    },

    takePreviewPoints() {
      applyPendingSamples();
      if (previewedRevision === revision) return null;
      previewedRevision = revision;
      const nearbyCells: TerrainCell[] = [];
      forEachCell(getBoundsAround(measurements.slice(-1), PREVIEW_CELL_COUNT), (column, row) => {
        const cell = cells.getCell(column, row);
        if (cell) nearbyCells.push(cell);
      });
      return getGroundPoints(nearbyCells);
    },

    flush: serializeCalls(async () => {
      applyPendingSamples();
      if (groundCellCount === 0 || storedFile?.revision === revision) return;
      const encodedRevision = revision;
      const path = await replaceScanFile(options, {
        extension: "terrain",
        bytes: encodeTerrain(getGroundPoints(cells.listCells())),
        previousPath: storedFile?.path,
        storeRecord: (transaction, fileUri) =>
          transaction.run("INSERT OR REPLACE INTO terrainMeshes (scanId, fileUri) VALUES (?, ?)", [
            options.scanId,
            fileUri,
          ]),
      });
      storedFile = { path, revision: encodedRevision };
    }),
  };
}
