import type { Point3 } from "~/lib/geometry/types";
import { CELL_AREA_M2, getCellAt, getCellKey, REACH_CELLS } from "~/lib/heatmap/gridTiles";
import { MAX_MAP_AREA_M2 } from "~/lib/limits";

/** One 16-bit mask holds 2⁴ adjacent cells of a row, and is small enough to be stored unboxed. */
const MASK_SHIFT = 4;
const MASK_CELL_COUNT = 2 ** MASK_SHIFT;

/** The offset of every cell that a reading colors from the reading's own cell. */
const REACH_OFFSETS = listReachOffsets();

/** Counts the cells that the heatmap of a walk would have, with one bit each and no values. */
interface MappedAreaMeter {
  addReading(position: Point3): void;
  /** Whether one more reading could take the map past MAX_MAP_AREA_M2. */
  isFull(): boolean;
}

function listReachOffsets(): { column: number; row: number }[] {
  const range = Array.from({ length: 2 * REACH_CELLS + 1 }, (_, index) => index - REACH_CELLS);
  return range
    .flatMap((row) => range.map((column) => ({ column, row })))
    .filter(({ column, row }) => column ** 2 + row ** 2 <= REACH_CELLS ** 2);
}

export function createMappedAreaMeter(): MappedAreaMeter {
  const masks = new Map<number, number>();
  let cellCount = 0;

  function addCell(column: number, row: number): void {
    const key = getCellKey(column >> MASK_SHIFT, row);
    const bit = 1 << (column & (MASK_CELL_COUNT - 1));
    const mask = masks.get(key) ?? 0;
    if (mask & bit) return;
    masks.set(key, mask | bit);
    cellCount++;
  }

  return {
    addReading({ x, z }) {
      const { column, row } = getCellAt({ x, y: z });
      for (const offset of REACH_OFFSETS) addCell(column + offset.column, row + offset.row);
    },
    isFull: () => (cellCount + REACH_OFFSETS.length) * CELL_AREA_M2 > MAX_MAP_AREA_M2,
  };
}
