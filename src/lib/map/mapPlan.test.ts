import { getPlanOpacity } from "./mapPlan";

test.each([
  [0.2, 1],
  [0.8, 1],
  [1, 0.35],
])("under a heatmap of opacity %d, the plan's opacity is %d", (opacity, expected) => {
  expect(getPlanOpacity({ opacity })).toBeCloseTo(expected);
});

test("a plan without a heatmap does not fade", () => {
  expect(getPlanOpacity(null)).toBe(1);
});
