import fc from "fast-check";

import { buildSolidPng } from "../../../test/builders/solidPng";
import { isImageTruncated } from "./isImageTruncated";

const PNG = buildSolidPng({ width: 2, height: 2 }, [255, 255, 255]);

/** An EXIF segment with a thumbnail's start and end markers, then a scan and the end marker. */
const JPEG = Uint8Array.from(
  Buffer.from("ffd8" + "ffe10006ffd8ffd9" + "ffda000212ff0034" + "ffd9", "hex"),
);

describe.each([
  ["PNG", PNG],
  ["JPEG", JPEG],
])("a %s", (_format, bytes) => {
  it("is complete with data after its end marker", () => {
    expect(isImageTruncated(Uint8Array.of(...bytes, 1, 2, 3))).toBe(false);
  });

  it("is truncated wherever it is cut", () => {
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), (byteCount) => {
        expect(isImageTruncated(bytes.subarray(0, byteCount))).toBe(true);
      }),
    );
  });
});
