import { getMedian } from "./getMedian";

test.each([
  [[10, 9, 100], 10],
  [[4, 1, 3, 2], 2.5],
  [[], NaN],
])("the median of %j is %d", (values, expectedMedian) => {
  expect(getMedian(values)).toBe(expectedMedian);
});
