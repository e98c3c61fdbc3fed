import fc from "fast-check";

import { estimateTextWidth, wrapText } from "./wrapText";

test("breaks at spaces", () => {
  expect(wrapText("Ground floor east wing", 10, 80)).toEqual(["Ground floor", "east wing"]);
});

test("keeps a unit with its number", () => {
  expect(wrapText("down to 67 dBm", 10, 70)).toEqual(["down to", "67 dBm"]);
});

test("keeps the user's own line breaks", () => {
  expect(wrapText("One\n\nTwo", 10, 500)).toEqual(["One", "", "Two"]);
});

test("no line is wider than the limit", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 80 }), (text) => {
      for (const line of wrapText(text, 10, 60))
        expect(estimateTextWidth(line, 10)).toBeLessThanOrEqual(60.001);
    }),
  );
});

test("no character is lost", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 80 }), (text) => {
      expect(wrapText(text, 10, 60).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
  );
});
