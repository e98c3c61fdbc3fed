import { formatArea, formatDbm, formatLength, formatNumber, formatPercent } from "./format";

test("a negative dBm has a real minus sign", () => {
  expect(formatDbm(-61.4)).toBe("−61 dBm");
});

test("a value that rounds to zero has no sign", () => {
  expect(formatNumber(-0.2)).toBe("0");
});

test.each([
  [10, "metric", "10 m"],
  [100, "metric", "100 m"],
  [3.81, "metric", "3.81 m"],
  [20.089, "metric", "20.1 m"],
  [3.81, "imperial", "12.5 ft"],
])("%s m in %s units reads %s", (meters, unitSystem, expectedText) => {
  expect(formatLength(meters, unitSystem)).toBe(expectedText);
});

test("an area converts to square feet", () => {
  expect(formatArea(100, "imperial")).toBe("1,076 ft²");
});

test.each([
  [0, "0%"],
  [0.001, "<1%"],
  [0.999, "99%"],
  [1, "100%"],
])("the share %s reads %s", (share, expectedText) => {
  expect(formatPercent(share)).toBe(expectedText);
});
