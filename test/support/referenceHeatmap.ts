/** The heatmap's rules written cell by cell, without regard for speed, to test the real one against. */
import fc from "fast-check";

const CELL_SIZE_M = 0.25;

/** Covers negative coordinates and several tiles. Half-meter positions make readings share cells. */
const coordinateArbitrary = fc.oneof(
  fc.integer({ min: -600, max: 900 }).map((centimeters) => centimeters / 100),
  fc.integer({ min: -1, max: 1 }).map((halfMeters) => halfMeters / 2),
);
export const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });
export const readingArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  dbm: fc.integer({ min: -100, max: -25 }),
});

function toCellCenter({ x, y }) {
  const snap = (value) => (Math.floor(value / CELL_SIZE_M) + 0.5) * CELL_SIZE_M;
  return { x: snap(x), y: snap(y) };
}

function getSquaredDistance(from, to) {
  return (from.x - to.x) ** 2 + (from.y - to.y) ** 2;
}

function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function listSources(readings) {
  const groups = new Map();
  for (const reading of readings) {
    const key = JSON.stringify(toCellCenter(reading));
    groups.set(key, [...(groups.get(key) ?? []), reading.dbm]);
  }
  return [...groups].map(([key, values]) => ({
    ...JSON.parse(key),
    dbm: getSum(values) / values.length,
  }));
}

function interpolateDbm(sources, center) {
  const sourcesInReach = sources.filter((source) => getSquaredDistance(source, center) <= 9);
  if (sourcesInReach.length === 0) return null;
  const ownSource = sourcesInReach.find((source) => getSquaredDistance(source, center) === 0);
  if (ownSource) return ownSource.dbm;
  const weights = sourcesInReach.map((source) => 1 / getSquaredDistance(source, center));
  return getSum(sourcesInReach.map(({ dbm }, index) => dbm * weights[index])) / getSum(weights);
}

/** Returns every cell that points from the arbitraries can reach. */
export function listReferenceCells(readings, markers = []) {
  const sources = listSources(readings);
  const markerCenters = markers.map(toCellCenter);
  const cells = [];
  for (let y = -9.375; y < 12.5; y += CELL_SIZE_M) {
    for (let x = -9.375; x < 12.5; x += CELL_SIZE_M) {
      const getMinSquaredDistance = (points) =>
        Math.min(...points.map((point) => getSquaredDistance(point, { x, y })));
      const sourceDistance = getMinSquaredDistance(sources);
      const markerDistance = getMinSquaredDistance(markerCenters);
      cells.push({
        x,
        y,
        dbm: interpolateDbm(sources, { x, y }),
        isNoSignal: markerDistance <= 9 && markerDistance < sourceDistance,
        isSurveyed: Math.min(sourceDistance, markerDistance) <= 1.5 ** 2,
      });
    }
  }
  return cells;
}

/** Returns the surveyed m² of each region of `cells` that connects through shared edges. */
export function listReferenceRegionAreas(cells) {
  const unvisitedCells = new Map(cells.map((cell) => [`${cell.x},${cell.y}`, cell]));
  const areasM2 = [];
  for (const firstCell of unvisitedCells.values()) {
    const stack = [firstCell];
    let areaM2 = 0;
    while (stack.length > 0) {
      const { x, y } = stack.pop();
      const cell = unvisitedCells.get(`${x},${y}`);
      if (!unvisitedCells.delete(`${x},${y}`)) continue;
      if (cell.isSurveyed) areaM2 += CELL_SIZE_M ** 2;
      for (const step of [-CELL_SIZE_M, CELL_SIZE_M])
        stack.push({ x: x + step, y }, { x, y: y + step });
    }
    areasM2.push(areaM2);
  }
  return areasM2;
}
