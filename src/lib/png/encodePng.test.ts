import fc from "fast-check";

import { decodePng } from "../../../test/support/decodePng";
import { encodeBandedPng } from "./bandedPng";
import { applyPngPalette, encodeIndexedPng, PNG_PALETTE_SIZE } from "./encodePng";

/** All four channels of entry i are i, so a decoded pixel shows its index. */
const IDENTITY_PALETTE = Uint8Array.from(
  { length: PNG_PALETTE_SIZE * 4 },
  (_, index) => index >> 2,
);

const imageArbitrary = fc
  .record({
    width: fc.integer({ min: 1, max: 150 }),
    height: fc.integer({ min: 1, max: 100 }),
    seed: fc.nat(1000),
  })
  .map(({ width, height, seed }) => ({
    width,
    height,
    pixels: Uint8Array.from(
      { length: width * height },
      (_, index) => (index * seed) % PNG_PALETTE_SIZE,
    ),
  }));

function expectDecodedImage(png, image) {
  const { width, height, getRgba } = decodePng(applyPngPalette(png, IDENTITY_PALETTE));
  const wrongIndex = image.pixels.findIndex(
    (value, index) => getRgba(index % width, Math.floor(index / width))[0] !== value,
  );
  expect({ width, height, wrongIndex }).toEqual({
    width: image.width,
    height: image.height,
    wrongIndex: -1,
  });
}

test("an indexed image keeps its pixels, compressed or not", () => {
  const property = fc.property(imageArbitrary, fc.boolean(), (image, isCompressed) => {
    expectDecodedImage(encodeIndexedPng(image, { isCompressed }), image);
  });
  fc.assert(property, { numRuns: 20 });
});

test("a banded image keeps its pixels, whatever the previous image was", async () => {
  const property = fc.asyncProperty(
    imageArbitrary,
    imageArbitrary,
    async (previousImage, image) => {
      expectDecodedImage(
        await encodeBandedPng(image, await encodeBandedPng(previousImage, null)),
        image,
      );
    },
  );
  await fc.assert(property, { numRuns: 20 });
});

test("a banded image encodes only the band that changed", async () => {
  const image = { width: 128, height: 96, pixels: new Uint8Array(128 * 96) };
  const previous = await encodeBandedPng(image, null);
  image.pixels[128 * 40] = 7;
  const { bands } = await encodeBandedPng(image, previous);
  expect(bands.map((band, index) => band === previous.bands[index])).toEqual([true, false, true]);
});
