import { dragCropHandle, findCropHandle } from "./cropRegion";

const REGION = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

describe("findCropHandle", () => {
  it.each([
    ["a corner", { x: 0.2, y: 0.8 }, { x: -1, y: 1 }],
    ["an edge", { x: 0.7, y: 0.5 }, { x: 1, y: 0 }],
    ["the middle", { x: 0.5, y: 0.5 }, { x: 0, y: 0 }],
    ["nothing far outside", { x: 0.05, y: 0.5 }, null],
  ])("finds %s", (_name, point, expectedHandle) => {
    expect(findCropHandle(REGION, point, { x: 0.1, y: 0.1 })).toEqual(expectedHandle);
  });
});

describe("dragCropHandle", () => {
  it("moves only the dragged edge", () => {
    expect(dragCropHandle(REGION, { x: -1, y: 0 }, { x: 0.25, y: 0.25 })).toEqual({
      ...REGION,
      x: 0.5,
      width: 0.25,
    });
  });

  it("stops a corner at the image's border", () => {
    expect(dragCropHandle(REGION, { x: 1, y: 1 }, { x: 2, y: 2 })).toEqual({
      ...REGION,
      width: 0.75,
      height: 0.75,
    });
  });

  it("stops an edge before the opposite one", () => {
    expect(dragCropHandle(REGION, { x: 1, y: 0 }, { x: -2, y: 0 }).width).toBeCloseTo(0.05);
  });

  it("keeps the size of a region that is moved against the border", () => {
    expect(dragCropHandle(REGION, { x: 0, y: 0 }, { x: -2, y: 2 })).toEqual({
      ...REGION,
      x: 0,
      y: 0.5,
    });
  });
});
