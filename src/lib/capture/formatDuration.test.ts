import { formatDuration } from "./formatDuration";

test.each([
  [0, "00:00"],
  [134_999, "02:14"],
  [3_599_999, "59:59"],
  [3_734_000, "1:02:14"],
])("%i ms reads as %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
