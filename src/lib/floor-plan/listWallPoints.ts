import type { Point } from "~/lib/geometry/types";
import { FACING_UP } from "~/lib/point-cloud/facings";
import { POINT_STRIDE } from "~/lib/point-cloud/pointFormat";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

const CELL_SIZE_M = 0.1;
/** More columns than any scan spans, so that a cell's number is unique. */
const CELLS_PER_ROW = 1_000_000;

/** Returns a cloud's walls as seen from above: map positions, at most one per cell of 10 cm. */
export function listWallPoints({
  points,
  facings,
}: Pick<ScanModel, "points" | "facings">): Point[] {
  const pointsByCell = new Map<number, Point>();
  facings.forEach((facing, index) => {
    if (facing >= FACING_UP) return;
    const x = points[index * POINT_STRIDE]!;
    const y = points[index * POINT_STRIDE + 2]!;
    const cellNumber = Math.floor(y / CELL_SIZE_M) * CELLS_PER_ROW + Math.floor(x / CELL_SIZE_M);
    if (!pointsByCell.has(cellNumber)) pointsByCell.set(cellNumber, { x, y });
  });
  return [...pointsByCell.values()];
}
