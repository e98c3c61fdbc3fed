import fc from "fast-check";

import { paginate } from "./paginate";

const BODY_HEIGHT = 500;

function buildBlock(source, height) {
  return { markup: { source }, height };
}

function buildSection(rowHeights) {
  return {
    header: buildBlock("header", 50),
    continuation: buildBlock("continuation", 30),
    rows: rowHeights.map((height) => buildBlock("row", height)),
  };
}

function listSources(sections) {
  return paginate(sections, BODY_HEIGHT).map((page) => page.map(({ markup }) => markup.source));
}

test("a header moves to the next page with its first row", () => {
  expect(listSources([buildSection([300]), buildSection([100])])).toEqual([
    ["header", "row"],
    ["header", "row"],
  ]);
});

test("rows that reach another page are introduced by the continuation", () => {
  expect(listSources([buildSection([200, 200, 200])])).toEqual([
    ["header", "row", "row"],
    ["continuation", "row"],
  ]);
});

test("no block extends below the body", () => {
  const rowHeights = fc.array(fc.integer({ min: 1, max: 450 }));
  fc.assert(
    fc.property(fc.array(rowHeights), (sections) => {
      for (const { top, height } of paginate(sections.map(buildSection), BODY_HEIGHT).flat())
        expect(top + height).toBeLessThanOrEqual(BODY_HEIGHT);
    }),
  );
});
