import { forEachInSlices } from "~/lib/async/forEachInSlices";
import type { Rect } from "~/lib/geometry/types";
import { getSignalQuality } from "~/lib/signal/signalQuality";

import { listCellRuns, type CellRun } from "./cellRuns";
import {
  CELL_AREA_M2,
  getCellDbm,
  isNoSignalCell,
  isSurveyedCell,
  type HeatmapGrid,
  type Tile,
} from "./gridTiles";
import type { GridReading } from "./heatmapGrid";
import type { MapStatistics, WeakArea } from "./mapStatistics";
import { groupConnectedRuns, listMeshCandidates, measureWeakArea } from "./weakAreas";

/** Values are rounded to 0.01 dB. Bin i of the histogram counts the cells at -i / 100 dBm. */
const BINS_PER_DB = 100;
const BIN_COUNT = 120 * BINS_PER_DB + 1;

interface StatisticsOptions {
  /** The readings that the grid was built from. */
  readings: readonly GridReading[];
  /** Cells outside are not counted. */
  clipBounds: Rect | null;
  targetDbm: number;
  signal?: AbortSignal;
}

/** Returns the value of the cell at `rank` in descending order, counted from 0. */
function getDbmAtRank(histogram: Uint32Array, rank: number): number {
  let bin = 0;
  for (let count = histogram[0]!; count <= rank; count += histogram[bin]!) bin++;
  return -bin / BINS_PER_DB;
}

function summarizeHistogram(
  histogram: Uint32Array,
  noSignalCellCount: number,
  targetDbm: number,
): Omit<MapStatistics, "targetDbm" | "readingCount" | "weakAreas"> {
  const areaM2ByQuality = { excellent: 0, good: 0, fair: 0, weak: 0, dead: 0 };
  let valueCount = 0;
  let coveredCount = 0;
  histogram.forEach((cellCount, bin) => {
    if (cellCount === 0) return;
    const dbm = -bin / BINS_PER_DB;
    valueCount += cellCount;
    if (dbm >= targetDbm) coveredCount += cellCount;
    areaM2ByQuality[getSignalQuality(dbm)] += cellCount * CELL_AREA_M2;
  });

  const surveyedCount = valueCount + noSignalCellCount;
  const hasValues = valueCount > 0;
  const middleRank = (valueCount - 1) / 2;
  return {
    surveyedAreaM2: surveyedCount * CELL_AREA_M2,
    coverage: surveyedCount > 0 ? coveredCount / surveyedCount : null,
    medianDbm: hasValues
      ? (getDbmAtRank(histogram, Math.floor(middleRank)) +
          getDbmAtRank(histogram, Math.ceil(middleRank))) /
        2
      : null,
    minDbm: hasValues ? getDbmAtRank(histogram, valueCount - 1) : null,
    maxDbm: hasValues ? getDbmAtRank(histogram, 0) : null,
    areaM2ByQuality,
    noSignalAreaM2: noSignalCellCount * CELL_AREA_M2,
  };
}

/** Computes in slices. `grid` must not change until the promise settles. */
export async function computeMapStatistics(
  grid: HeatmapGrid,
  { readings, clipBounds, targetDbm, signal }: StatisticsOptions,
): Promise<MapStatistics> {
  const histogram = new Uint32Array(BIN_COUNT);
  const targetBin = -targetDbm * BINS_PER_DB;
  let noSignalCellCount = 0;

  /** Counts a surveyed cell, and returns whether the cell is below the target. */
  function countCell(tile: Tile, index: number): boolean {
    if (isNoSignalCell(tile, index)) {
      if (isSurveyedCell(tile, index)) noSignalCellCount++;
      return true;
    }
    // The bin of a cell without a value is NaN, which is neither surveyed nor below the target.
    const bin = Math.round(-getCellDbm(grid, tile, index) * BINS_PER_DB);
    if (isSurveyedCell(tile, index)) histogram[bin]!++;
    return bin > targetBin;
  }

  const weakRuns: CellRun[] = [];
  await forEachInSlices(
    grid.tiles.values(),
    (tile) => weakRuns.push(...listCellRuns(tile, clipBounds, countCell)),
    signal,
  );

  const meshCandidates = listMeshCandidates(readings);
  const weakAreas: Omit<WeakArea, "number">[] = [];
  await forEachInSlices(
    groupConnectedRuns(weakRuns),
    (region) => {
      const weakArea = measureWeakArea(grid, region, meshCandidates);
      if (weakArea) weakAreas.push(weakArea);
    },
    signal,
  );
  // Position breaks ties, so that the numbers do not depend on the order of the readings.
  weakAreas.sort(
    (left, right) =>
      right.areaM2 - left.areaM2 ||
      left.bounds.y - right.bounds.y ||
      left.bounds.x - right.bounds.x,
  );

  return {
    ...summarizeHistogram(histogram, noSignalCellCount, targetDbm),
    targetDbm,
    readingCount: readings.length,
    weakAreas: weakAreas.map((weakArea, index) => ({ ...weakArea, number: index + 1 })),
  };
}
