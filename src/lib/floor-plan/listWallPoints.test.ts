import { FACING_DOWN, FACING_UP, getWallFacing } from "~/lib/point-cloud/facings";

import { listWallPoints } from "./listWallPoints";

const WALL_FACING = getWallFacing(0);

describe("listWallPoints", () => {
  it("projects a column of wall points to one map position", () => {
    const points = Float32Array.of(1, 0.5, -2, -60, 1, 1.5, -2, -60);

    expect(listWallPoints({ points, facings: Uint8Array.of(WALL_FACING, WALL_FACING) })).toEqual([
      { x: 1, y: -2 },
    ]);
  });

  it("leaves out floors and ceilings", () => {
    const points = Float32Array.of(1, 0, -2, -60, 3, 2.5, -2, -60);

    expect(listWallPoints({ points, facings: Uint8Array.of(FACING_UP, FACING_DOWN) })).toEqual([]);
  });
});
