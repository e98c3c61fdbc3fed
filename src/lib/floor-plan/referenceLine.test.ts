import { computePlanScale, isLineShort, parseReferenceLine } from "./referenceLine";

const IMAGE_SIZE = { widthPx: 300, heightPx: 200 };

function buildLine(lengthPx) {
  return { start: { x: 0, y: 0 }, end: { x: lengthPx * 0.8, y: lengthPx * 0.6 } };
}

describe("computePlanScale", () => {
  it("gives 0.01524 m/px for 200 px entered as 10 ft", () => {
    expect(computePlanScale(IMAGE_SIZE, buildLine(200), "10", "ft").scale.metersPerPx).toBeCloseTo(
      0.01524,
      10,
    );
  });

  it.each([
    ["1640", "ft"],
    ["500", "m"],
    ["500000", "mm"],
  ])("accepts %s %s", (text, unit) => {
    expect(computePlanScale(IMAGE_SIZE, buildLine(200), text, unit).error).toBeUndefined();
  });

  it.each([
    ["1641 ft", 200, "lineTooLong"],
    ["0", 200, "notPositive"],
    ["400 m", 100, "planTooLarge"],
    ["5", 0, "noLine"],
  ])("rejects %s on a line of %d px with %s", (text, lengthPx, error) => {
    expect(computePlanScale(IMAGE_SIZE, buildLine(lengthPx), text, "m")).toEqual({ error });
  });
});

describe("isLineShort", () => {
  it.each([
    [10, IMAGE_SIZE, true],
    [200, IMAGE_SIZE, false],
    [200, { widthPx: 5000, heightPx: 4000 }, true],
  ])("for %d px on %j is %s", (lengthPx, imageSize, expected) => {
    expect(isLineShort(imageSize, buildLine(lengthPx))).toBe(expected);
  });
});

describe("parseReferenceLine", () => {
  it("reads a stored line", () => {
    const referenceLine = { ...buildLine(200), lengthM: 5 };
    expect(parseReferenceLine(JSON.stringify(referenceLine))).toEqual(referenceLine);
  });

  it.each(["", "{}", JSON.stringify({ ...buildLine(200), lengthM: 0 })])(
    "returns null for %j",
    (json) => {
      expect(parseReferenceLine(json)).toBeNull();
    },
  );
});
