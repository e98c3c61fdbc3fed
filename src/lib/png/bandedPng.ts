/**
 * Encodes an uncompressed indexed PNG in bands of rows, each in its own IDAT chunk. The next version
 * of the image then reuses the base64 text of every band that has not changed.
 */
import { fromByteArray } from "base64-js";

import { forEachInSlices } from "~/lib/async/forEachInSlices";
import { concatBytes } from "~/lib/files/concatBytes";

import type { IndexedPng, PixelImage } from "./encodePng";
import { encodeChunk, encodeUint32, toScanlines } from "./pngChunks";

const TARGET_BAND_BYTES = 4096;
const ADLER_MODULUS = 65521;

const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);

/** `byteSum` and `runningSum` are the two sums of Adler-32 over the scanlines, started from 0. */
interface Band {
  pixels: Uint8Array;
  base64: string;
  scanlineLength: number;
  byteSum: number;
  runningSum: number;
}

export interface BandedPng extends IndexedPng {
  bands: Band[];
}

/** Wraps at most 65,535 bytes in a DEFLATE block without compression. */
function encodeStoredBlock(bytes: Uint8Array, isFinal = false): Uint8Array {
  const { length } = bytes;
  const header = Uint8Array.of(Number(isFinal), length, length >> 8, ~length, ~length >> 8);
  return concatBytes([header, bytes]);
}

/** Appends empty blocks until the length is a multiple of 3, so that base64 texts can be joined. */
function encodeAlignedChunk(deflateBytes: Uint8Array): string {
  let payload = deflateBytes;
  while (payload.length % 3 !== 0)
    payload = concatBytes([payload, encodeStoredBlock(new Uint8Array())]);
  return fromByteArray(encodeChunk("IDAT", payload));
}

function encodeBand(pixels: Uint8Array, width: number): Band {
  const scanlines = toScanlines(pixels, pixels.length / width);
  const scanlineLength = scanlines.length;
  let byteSum = 0;
  let runningSum = 0;
  for (let index = 0; index < scanlineLength; index++) {
    byteSum += scanlines[index]!;
    runningSum += byteSum;
  }
  const base64 = encodeAlignedChunk(encodeStoredBlock(scanlines));
  return { pixels, base64, scanlineLength, byteSum, runningSum };
}

function encodeTrailer(bands: readonly Band[]): string {
  let low = 1;
  let high = 0;
  for (const { scanlineLength, byteSum, runningSum } of bands) {
    high = (high + scanlineLength * low + runningSum) % ADLER_MODULUS;
    low = (low + byteSum) % ADLER_MODULUS;
  }
  const finalBlock = encodeStoredBlock(new Uint8Array(), true);
  const lastChunk = encodeChunk(
    "IDAT",
    concatBytes([finalBlock, encodeUint32((high << 16) | low)]),
  );
  return fromByteArray(concatBytes([lastChunk, encodeChunk("IEND", new Uint8Array())]));
}

/** Copies `bytes` into a buffer of whole 32-bit words. */
function copyAligned(bytes: Uint8Array): Uint8Array {
  const copy = new Uint8Array(new ArrayBuffer(Math.ceil(bytes.length / 4) * 4), 0, bytes.length);
  copy.set(bytes);
  return copy;
}

/** Compares two results of `copyAligned`, four bytes at a time. */
function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  const firstWords = new Int32Array(first.buffer);
  const secondWords = new Int32Array(second.buffer);
  for (let index = firstWords.length - 1; index >= 0; index--) {
    if (firstWords[index] !== secondWords[index]) return false;
  }
  return true;
}

/** Encodes in slices. `previous` is an earlier version of the image, of any size. */
export async function encodeBandedPng(
  { width, height, pixels }: PixelImage,
  previous: BandedPng | null,
  signal?: AbortSignal,
): Promise<BandedPng> {
  const bandLength = Math.ceil(TARGET_BAND_BYTES / width) * width;
  const pixelBands = Array.from({ length: Math.ceil(pixels.length / bandLength) }, (_, index) =>
    copyAligned(pixels.subarray(index * bandLength, (index + 1) * bandLength)),
  );
  const previousBands = previous?.width === width ? previous.bands : [];
  const bands: Band[] = [];
  await forEachInSlices(
    pixelBands,
    (bandPixels) => {
      const previousBand = previousBands[bands.length];
      const isUnchanged = previousBand && areBytesEqual(previousBand.pixels, bandPixels);
      bands.push(isUnchanged ? previousBand : encodeBand(bandPixels, width));
    },
    signal,
  );
  const chunks = [
    encodeAlignedChunk(ZLIB_HEADER),
    ...bands.map(({ base64 }) => base64),
    encodeTrailer(bands),
  ];
  return { width, height, bands, pixelChunksBase64: chunks.join("") };
}
