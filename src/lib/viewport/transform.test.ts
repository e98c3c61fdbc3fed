import { getFitTransform, toScreenRect } from "./transform";

const SIZE = { width: 393, height: 500 };

it.each([
  [2560, 831],
  [300, 200],
  [8000, 6000],
  [200, 3000],
])("fits %d by %d whole, undistorted and as large as possible", (width, height) => {
  const bounds = { x: 0, y: 0, width, height };
  const rect = toScreenRect(getFitTransform(bounds, SIZE, 20), bounds);
  expect(Math.min(rect.x, rect.y)).toBeCloseTo(20);
  expect(rect.width / rect.height).toBeCloseTo(width / height);
});

it("centers the content inside uneven padding", () => {
  const bounds = { x: 5, y: 5, width: 10, height: 10 };
  const padding = { top: 10, right: 0, bottom: 90, left: 0 };
  const transform = getFitTransform(bounds, { width: 100, height: 300 }, padding);
  expect(toScreenRect(transform, bounds)).toEqual({ x: 0, y: 60, width: 100, height: 100 });
});

it("has a finite scale for empty bounds", () => {
  expect(getFitTransform({ x: 3, y: 3, width: 0, height: 0 }, SIZE).scale).toBe(1);
});
