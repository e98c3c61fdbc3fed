import { getScaleBarLength } from "./scaleBar";

it.each([
  [30, 2],
  [100, 1],
  [160, 0.5],
  [1.5, 50],
])("at %d points per meter chooses %d m", (pointsPerMeter, meters) => {
  expect(getScaleBarLength(pointsPerMeter, 100, "metric")).toEqual({
    meters,
    width: meters * pointsPerMeter,
  });
});

it("chooses a round number of feet in imperial units", () => {
  expect(getScaleBarLength(30, 100, "imperial").meters).toBeCloseTo(3.048);
});
