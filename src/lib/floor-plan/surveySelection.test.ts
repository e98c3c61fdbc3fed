import { SURVEY_TABLES } from "./surveyEdit";
import { findTappedItem } from "./surveySelection";

const ITEMS = {
  accessPoints: [{ id: "ap", x: 0, y: 0 }],
  readings: [{ id: "reading", x: 0.4, y: 0 }],
  noSignalMarkers: [],
  photos: [],
};

function findTappedId(x, tables = SURVEY_TABLES) {
  return findTappedItem(ITEMS, tables, { x, y: 0 }, 1)?.id;
}

it("prefers a marker to the reading that it covers", () => {
  expect(findTappedId(0.4)).toBe("ap");
});

it("selects the nearest item beside a marker", () => {
  expect(findTappedId(0.8)).toBe("reading");
});

it("selects nothing beyond the radius", () => {
  expect(findTappedId(1.5)).toBeUndefined();
});

it("considers only the given tables", () => {
  expect(findTappedId(0, ["readings"])).toBe("reading");
});
