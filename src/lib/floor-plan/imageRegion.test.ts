import fc from "fast-check";

import { rotateRegion, toPixelRect } from "./imageRegion";

const TOP_LEFT_REGION = { x: 0, y: 0, width: 0.5, height: 0.25 };

describe("rotateRegion", () => {
  it("moves the top-left corner to the top right with a clockwise turn", () => {
    expect(rotateRegion(TOP_LEFT_REGION, 1)).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.5 });
  });

  it.each([0, 1, 2, 3])("undoes %d turns with the negative count", (turnCount) => {
    expect(rotateRegion(rotateRegion(TOP_LEFT_REGION, turnCount), -turnCount)).toEqual(
      TOP_LEFT_REGION,
    );
  });
});

describe("toPixelRect", () => {
  it("never reaches outside the image", () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(fraction, fc.integer({ min: 1, max: 6000 }), (x, width) => {
        const rect = toPixelRect({ x, y: 0, width: 1 - x, height: 1 }, { width, height: 1 });
        expect(rect.x >= 0 && rect.width >= 1 && rect.x + rect.width <= width).toBe(true);
      }),
    );
  });
});
