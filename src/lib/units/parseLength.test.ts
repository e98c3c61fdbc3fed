import fc from "fast-check";

import { LENGTH_UNITS, METERS_PER_UNIT, parseLength, parseLengthResult } from "./parseLength";

describe("parseLength", () => {
  it.each([
    ["5", "m", 5],
    ["5,5", "m", 5.5],
    [" 5.5 m", "m", 5.5],
    [".5", "m", 0.5],
    ["5.", "m", 5],
    ["0,125", "m", 0.125],
    ["9.315", "m", 9.315],
    ["20089", "mm", 20.089],
    ["20 089", "mm", 20.089],
    ["20\u202f089 mm", "m", 20.089],
    ["1,200.5", "cm", 12.005],
    ["1.200,5", "cm", 12.005],
    ["3 m 20", "m", 3.2],
    ["3m 5cm", "m", 3.05],
    ["10", "ft", 3.048],
    [`12' 6"`, "m", 3.81],
    [`12'-6"`, "m", 3.81],
    ["12'6", "m", 3.81],
    ["12’ 6”", "m", 3.81],
    ["12′6″", "m", 3.81],
    ["12' 6''", "m", 3.81],
    ["12 ft. 6 in.", "m", 3.81],
    ["12 Feet 6 Inches", "m", 3.81],
    [`12' 6 1/2"`, "m", 3.8227],
    [`12'-6-1/2"`, "m", 3.8227],
    [`12' 6½"`, "m", 3.8227],
    ["3/4", "in", 0.01905],
  ])("reads %j in %s as %d m", (text, unit, expectedMeters) => {
    expect(parseLength(text, unit)).toBeCloseTo(expectedMeters, 9);
  });

  it("prefers a typed unit to the selected one", () => {
    expect(parseLength("550 cm", "ft")).toBeCloseTo(5.5, 9);
  });

  it.each([
    "",
    "abc",
    "-5",
    "5 km",
    "1e3",
    "0x10",
    "Infinity",
    "5.5.5",
    "5 5",
    "1/0",
    "4 x 5",
    "3 m 5",
    "5 m 6 in",
    `12' 13"`,
    `6" 12'`,
    "1,200",
  ])("returns null for %j", (text) => {
    expect(parseLength(text, "m")).toBeNull();
  });

  it("reads back any number that is written with a unit", () => {
    const unit = fc.constantFrom(...LENGTH_UNITS);
    fc.assert(
      fc.property(fc.nat(10_000_000), unit, unit, (hundredths, typedUnit, selectedUnit) => {
        const value = hundredths / 100;
        expect(parseLength(`${value} ${typedUnit}`, selectedUnit)).toBe(
          value * METERS_PER_UNIT[typedUnit],
        );
      }),
    );
  });

  it("returns null or a finite length of at least 0 for any text", () => {
    const text = fc.string({ unit: fc.constantFrom(...`0159.,/ -'"mcft½`) });
    fc.assert(
      fc.property(text, (text) => {
        const meters = parseLength(text, "m");
        expect(meters === null || (Number.isFinite(meters) && meters >= 0)).toBe(true);
      }),
    );
  });
});

describe("parseLengthResult", () => {
  it.each([
    ["  ", "empty"],
    ["five", "invalid"],
    ["1,200", "ambiguous"],
    ["1,200 mm", "ambiguous"],
  ])("rejects %j as %s", (text, error) => {
    expect(parseLengthResult(text, "m")).toEqual({ error });
  });
});
