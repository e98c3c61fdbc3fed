/**
 * The bulk counterpart of `stampSource`, for building a whole grid. All sources of one tile go into
 * a buffer that extends past the tile by their reach. There nothing needs clipping, so each weight
 * serves four symmetric cells, which saves about a fifth of the time.
 */
import {
  getCellIndex,
  getCellKey,
  getOrCreateTile,
  getSourceDbm,
  getTileOrigin,
  listTileOrigins,
  OUT_OF_REACH,
  REACH_CELLS,
  TILE_SIDE_CELLS,
  type Cell,
  type HeatmapGrid,
  type Source,
  type Tile,
} from "./gridTiles";

const BUFFER_SIDE = TILE_SIDE_CELLS + 2 * REACH_CELLS;

/** Laid out like a tile of BUFFER_SIDE cells. */
type SumBuffer = Omit<Tile, "markerSquaredDistances">;

/** One quadrant of the cells in reach. With its three quarter turns it covers all but the center. */
const QUADRANT = Array.from({ length: REACH_CELLS * (REACH_CELLS + 1) }, (_, index) => {
  const columnOffset = 1 + (index % REACH_CELLS);
  const rowOffset = Math.floor(index / REACH_CELLS);
  const squaredDistance = columnOffset * columnOffset + rowOffset * rowOffset;
  return {
    squaredDistance,
    weight: 1 / squaredDistance,
    offset: rowOffset * BUFFER_SIDE + columnOffset,
    turnedOffset: columnOffset * BUFFER_SIDE - rowOffset,
  };
}).filter(({ squaredDistance }) => squaredDistance <= REACH_CELLS ** 2);

/** Groups sources by the tile that contains them. */
export function groupSourcesByTile(sources: Iterable<Source>): Source[][] {
  const batches = new Map<number, Source[]>();
  for (const source of sources) {
    const { column, row } = getTileOrigin(source);
    const key = getCellKey(column, row);
    if (!batches.has(key)) batches.set(key, []);
    batches.get(key)!.push(source);
  }
  return Array.from(batches.values());
}

function createBuffer(tileOrigin: Cell): SumBuffer {
  return {
    column: tileOrigin.column - REACH_CELLS,
    row: tileOrigin.row - REACH_CELLS,
    weightSums: new Float64Array(BUFFER_SIDE ** 2),
    weightedDbmSums: new Float64Array(BUFFER_SIDE ** 2),
    sourceSquaredDistances: new Uint8Array(BUFFER_SIDE ** 2).fill(OUT_OF_REACH),
  };
}

/** The four cells are written out because a call or a loop for them costs what the symmetry saves. */
function stampBuffer(buffer: SumBuffer, source: Source): void {
  const { weightSums, weightedDbmSums, sourceSquaredDistances: distances } = buffer;
  const center = (source.row - buffer.row) * BUFFER_SIDE + source.column - buffer.column;
  const dbm = getSourceDbm(source);
  distances[center] = 0;
  for (let index = 0; index < QUADRANT.length; index++) {
    const { squaredDistance, weight, offset, turnedOffset } = QUADRANT[index]!;
    const weightedDbm = weight * dbm;
    const first = center + offset;
    const second = center + turnedOffset;
    const third = center - offset;
    const fourth = center - turnedOffset;
    weightSums[first]! += weight;
    weightSums[second]! += weight;
    weightSums[third]! += weight;
    weightSums[fourth]! += weight;
    weightedDbmSums[first]! += weightedDbm;
    weightedDbmSums[second]! += weightedDbm;
    weightedDbmSums[third]! += weightedDbm;
    weightedDbmSums[fourth]! += weightedDbm;
    if (squaredDistance < distances[first]!) distances[first] = squaredDistance;
    if (squaredDistance < distances[second]!) distances[second] = squaredDistance;
    if (squaredDistance < distances[third]!) distances[third] = squaredDistance;
    if (squaredDistance < distances[fourth]!) distances[fourth] = squaredDistance;
  }
}

/** Adds the part of `buffer` that overlaps the tile at `origin`, which is created only if needed. */
function mergeBuffer(grid: HeatmapGrid, buffer: SumBuffer, origin: Cell): void {
  const startColumn = Math.max(origin.column, buffer.column);
  const endColumn = Math.min(origin.column + TILE_SIDE_CELLS, buffer.column + BUFFER_SIDE);
  const endRow = Math.min(origin.row + TILE_SIDE_CELLS, buffer.row + BUFFER_SIDE);
  let tile: Tile | undefined;
  for (let row = Math.max(origin.row, buffer.row); row < endRow; row++) {
    let from = (row - buffer.row) * BUFFER_SIDE + startColumn - buffer.column;
    let to = getCellIndex(origin, startColumn, row);
    for (let column = startColumn; column < endColumn; column++, from++, to++) {
      const squaredDistance = buffer.sourceSquaredDistances[from]!;
      if (squaredDistance === OUT_OF_REACH) continue;
      tile ??= getOrCreateTile(grid, origin);
      tile.weightSums[to]! += buffer.weightSums[from]!;
      tile.weightedDbmSums[to]! += buffer.weightedDbmSums[from]!;
      const previousDistance = tile.sourceSquaredDistances[to]!;
      if (previousDistance === OUT_OF_REACH) grid.mappedCellCount++;
      if (squaredDistance < previousDistance) tile.sourceSquaredDistances[to] = squaredDistance;
    }
  }
}

/** `sources` is one group from `groupSourcesByTile`. */
export function interpolateBatch(grid: HeatmapGrid, sources: readonly Source[]): void {
  const tileOrigin = getTileOrigin(sources[0]!);
  const buffer = createBuffer(tileOrigin);
  for (const source of sources) stampBuffer(buffer, source);
  for (const origin of listTileOrigins(tileOrigin, TILE_SIDE_CELLS))
    mergeBuffer(grid, buffer, origin);
}
