/** A minimal PNG writer for indexed images. The published encoders are too slow or fail on Hermes. */
import { fromByteArray } from "base64-js";
import { zlibSync } from "fflate";

import { concatBytes } from "~/lib/files/concatBytes";
import type { Size } from "~/lib/geometry/types";

import { encodeChunk, encodeUint32, toScanlines } from "./pngChunks";

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
const COLOR_TYPE_INDEXED = 3;

const DATA_URI_PREFIX = "data:image/png;base64,";

/**
 * With 255 entries, the chunks before the pixel data take 1,077 bytes. That is a multiple of 3, so
 * their base64 text can be joined to that of the pixel data without encoding the pixels again.
 */
export const PNG_PALETTE_SIZE = 255;

/** `pixels` is in row-major order from the top-left corner. */
export interface PixelImage extends Size {
  pixels: Uint8Array;
}

/** The pixel data of an indexed PNG, which any palette can be applied to. */
export interface IndexedPng extends Size {
  pixelChunksBase64: string;
}

function encodeHeader({ width, height }: Size): Uint8Array {
  const format = Uint8Array.of(BIT_DEPTH, COLOR_TYPE_INDEXED, 0, 0, 0);
  const payload = concatBytes([encodeUint32(width), encodeUint32(height), format]);
  return concatBytes([SIGNATURE, encodeChunk("IHDR", payload)]);
}

function encodePixelChunks({ height, pixels }: PixelImage, isCompressed: boolean): Uint8Array {
  const scanlines = toScanlines(pixels, height);
  return concatBytes([
    encodeChunk("IDAT", zlibSync(scanlines, { level: isCompressed ? 1 : 0 })),
    encodeChunk("IEND", new Uint8Array()),
  ]);
}

/** `image.pixels` has one palette index a pixel. */
export function encodeIndexedPng(image: PixelImage, { isCompressed = false } = {}): IndexedPng {
  const pixelChunksBase64 = fromByteArray(encodePixelChunks(image, isCompressed));
  return { width: image.width, height: image.height, pixelChunksBase64 };
}

/** Returns a data URI. `rgbaPalette` has four bytes for each of PNG_PALETTE_SIZE entries. */
export function applyPngPalette(png: IndexedPng, rgbaPalette: Uint8Array): string {
  const colors = rgbaPalette.filter((_, index) => index % 4 !== 3);
  const alphas = rgbaPalette.filter((_, index) => index % 4 === 3);
  const leadingChunks = concatBytes([
    encodeHeader(png),
    encodeChunk("PLTE", colors),
    encodeChunk("tRNS", alphas),
  ]);
  return DATA_URI_PREFIX + fromByteArray(leadingChunks) + png.pixelChunksBase64;
}
