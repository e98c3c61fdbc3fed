import { getPaperName } from "./paper";

test.each([
  ["US", "letter"],
  ["CA", "letter"],
  ["GB", "a4"],
  [null, "a4"],
])("region %s prints on %s", (regionCode, expectedName) => {
  expect(getPaperName(regionCode)).toBe(expectedName);
});
