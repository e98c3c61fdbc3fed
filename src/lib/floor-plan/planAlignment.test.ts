import {
  adjustPlacement,
  centerPlanOn,
  estimatePlanScale,
  getDragAdjustment,
} from "./planAlignment";

const IMAGE_SIZE = { widthPx: 1000, heightPx: 400 };
const PLACEMENT = { originX: 4, originY: 1, rotationDeg: 0, metersPerPx: 0.01 };
const PIVOT = { x: 1, y: 1 };

function dragPlan(tool, from, to) {
  return adjustPlacement(PLACEMENT, IMAGE_SIZE, getDragAdjustment(tool, PIVOT, from, to));
}

describe("dragging a plan", () => {
  it("moves it with the finger", () => {
    expect(dragPlan("move", { x: 0, y: 0 }, { x: 2, y: -3 })).toEqual({
      ...PLACEMENT,
      originX: 6,
      originY: -2,
    });
  });

  it("rotates it clockwise about the pivot", () => {
    expect(dragPlan("rotate", { x: 3, y: 1 }, { x: 1, y: 5 })).toEqual({
      ...PLACEMENT,
      originX: expect.closeTo(1),
      originY: 4,
      rotationDeg: 90,
    });
  });

  it("scales it about the pivot", () => {
    expect(dragPlan("scale", { x: 2, y: 1 }, { x: 3, y: 1 })).toEqual({
      ...PLACEMENT,
      originX: 7,
      metersPerPx: 0.02,
    });
  });

  it("does not scale it from the pivot itself", () => {
    expect(dragPlan("scale", PIVOT, { x: 3, y: 1 })).toEqual(PLACEMENT);
  });
});

describe("adjustPlacement", () => {
  it.each([
    [0, 0.001],
    [1e6, 1],
  ])("limits a scaleFactor of %d to a plan of 1 to 1,000 m", (scaleFactor, expectedMetersPerPx) => {
    expect(
      adjustPlacement(PLACEMENT, IMAGE_SIZE, { pivot: PIVOT, scaleFactor }).metersPerPx,
    ).toBeCloseTo(expectedMetersPerPx, 9);
  });

  it("wraps a negative rotation", () => {
    expect(
      adjustPlacement(PLACEMENT, IMAGE_SIZE, { pivot: PIVOT, rotationDeg: -90 }).rotationDeg,
    ).toBe(270);
  });
});

describe("a first placement", () => {
  const scanBounds = { x: -10, y: -10, width: 20, height: 10 };

  it("is centered on the scan", () => {
    expect(centerPlanOn(scanBounds, IMAGE_SIZE, 0.01)).toMatchObject({ originX: -5, originY: -7 });
  });

  it("is as long as the scan when no length is known", () => {
    expect(estimatePlanScale(IMAGE_SIZE, scanBounds).metersPerPx).toBe(0.02);
  });
});
