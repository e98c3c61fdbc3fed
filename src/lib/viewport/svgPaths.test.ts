import { buildRectsPath, buildTrailPath, thinPoints } from "./svgPaths";

const TRANSFORM = { scale: 10, x: 0, y: 0 };
const SIZE = { width: 100, height: 100 };
const SCATTERED_POINTS = Array.from({ length: 100_000 }, (_, index) => ({
  x: (index * 0.618) % 10,
  y: (index * 0.4142) % 10,
}));

function toPoints(...pairs) {
  return pairs.map(([x, y]) => ({ x, y }));
}

describe("thinPoints", () => {
  it("leaves out points beyond the view", () => {
    expect(thinPoints(toPoints([1, 2], [11, 2], [-1, 2]), TRANSFORM, SIZE, 5)).toEqual(
      toPoints([10, 20]),
    );
  });

  it("returns at most one point per square", () => {
    expect(thinPoints(SCATTERED_POINTS, TRANSFORM, SIZE, 10)).toHaveLength(100);
  });
});

describe("buildTrailPath", () => {
  it("does not join separate segments", () => {
    const segments = [toPoints([1, 1], [2, 1]), toPoints([5, 5], [5, 6])];
    expect(buildTrailPath(segments, TRANSFORM, SIZE)).toBe("M10 10L20 10M50 50L50 60");
  });

  it("keeps a line that crosses the view with both ends outside", () => {
    expect(buildTrailPath([toPoints([-5, 5], [15, 5])], TRANSFORM, SIZE)).toBe("M-50 50L150 50");
  });

  it("breaks where the trail runs outside the view", () => {
    const trail = toPoints([5, 1], [20, 1], [20, 2], [5, 2]);
    expect(buildTrailPath([trail], TRANSFORM, SIZE)).toBe("M50 10L200 10M200 20L50 20");
  });

  it("bounds the number of vertices", () => {
    expect(buildTrailPath([SCATTERED_POINTS], TRANSFORM, SIZE).split("L").length).toBeLessThan(
      6100,
    );
  });
});

it("clips rectangles to the view", () => {
  const rects = [
    { x: 8, y: -1, width: 5, height: 2 },
    { x: 20, y: 0, width: 1, height: 1 },
  ];
  expect(buildRectsPath(rects, TRANSFORM, SIZE)).toBe("M80 0H100V10H80z");
});
