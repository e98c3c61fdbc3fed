import type { ScanContent, ScanMode, TrailPoint } from "~/lib/database/records";

const MIN_STOREY_HEIGHT_M = 2;

/** Trail heights this near to each other belong to one level floor. */
const FLOOR_TOLERANCE_M = 0.15;

/** A storey ends this far below the next floor, which leaves out its ceiling. */
const CEILING_CLEARANCE_M = 0.45;

export interface HeightRange {
  minY: number;
  maxY: number;
}

/** The range runs from just below the floor to just below the ceiling, or is infinite. */
export interface Storey extends HeightRange {
  /** Starts at 1, with the lowest storey first. */
  number: number;
  floorY: number;
}

export interface StoreyContent {
  storey: Storey;
  content: ScanContent;
}

/** Returns the median of the most populated window of `sortedHeights`. */
function findDominantHeight(sortedHeights: Float64Array): number {
  let dominantHeight = 0;
  let maxCount = 0;
  let endIndex = 0;
  sortedHeights.forEach((height, startIndex) => {
    while (sortedHeights[endIndex]! <= height + FLOOR_TOLERANCE_M) endIndex++;
    if (endIndex - startIndex <= maxCount) return;
    maxCount = endIndex - startIndex;
    dominantHeight = sortedHeights[(startIndex + endIndex) >> 1]!;
  });
  return dominantHeight;
}

/** Returns at least one storey. Only a 3D Scan can have several. */
export function findStoreys(mode: ScanMode, trailPoints: readonly TrailPoint[]): Storey[] {
  const floorHeights: number[] = [];
  let heights = Float64Array.from(trailPoints, (point) => point.y).sort();
  do {
    const floorY = findDominantHeight(heights);
    floorHeights.push(floorY);
    heights = heights.filter((height) => Math.abs(height - floorY) >= MIN_STOREY_HEIGHT_M);
  } while (heights.length > 0 && mode === "scan3d");

  return floorHeights
    .sort((left, right) => left - right)
    .map((floorY, index) => ({
      number: index + 1,
      floorY,
      minY: index === 0 ? -Infinity : floorY - FLOOR_TOLERANCE_M,
      maxY: (floorHeights[index + 1] ?? Infinity) - CEILING_CLEARANCE_M,
    }));
}

/**
 * Returns the content of each storey, for maps and statistics. A record belongs to the storey
 * whose floor was nearest to the trail at its time, so a staircase is split halfway up.
 */
export function splitByStorey(content: ScanContent): StoreyContent[] {
  const storeys = findStoreys(content.scan.mode, content.trailPoints);
  if (storeys.length === 1) return storeys.map((storey) => ({ storey, content }));

  const { trailPoints } = content;
  const storeyByTrailIndex = trailPoints.map(({ y }) =>
    storeys.reduce((nearest, storey) =>
      Math.abs(storey.floorY - y) < Math.abs(nearest.floorY - y) ? storey : nearest,
    ),
  );

  function filterRecords<Timed extends { t: string }>(records: Timed[], storey: Storey): Timed[] {
    let trailIndex = 0;
    return records.filter(({ t }) => {
      while (trailIndex + 1 < trailPoints.length && trailPoints[trailIndex + 1]!.t <= t)
        trailIndex++;
      return storeyByTrailIndex[trailIndex] === storey;
    });
  }

  // A return to a storey starts a new trail segment, so that no line crosses the time spent away.
  let segmentIndex = -1;
  const splitTrailPoints = trailPoints.map((point, index) => {
    const isContinued =
      point.segmentIndex === trailPoints[index - 1]?.segmentIndex &&
      storeyByTrailIndex[index] === storeyByTrailIndex[index - 1];
    if (!isContinued) segmentIndex++;
    return { ...point, segmentIndex };
  });

  return storeys.map((storey) => ({
    storey,
    content: {
      ...content,
      readings: filterRecords(content.readings, storey),
      noSignalMarkers: filterRecords(content.noSignalMarkers, storey),
      photos: filterRecords(content.photos, storey),
      trailPoints: splitTrailPoints.filter((_, index) => storeyByTrailIndex[index] === storey),
    },
  }));
}
