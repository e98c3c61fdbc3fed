import type { Size } from "~/lib/geometry/types";
import { applyPngPalette, encodeIndexedPng, PNG_PALETTE_SIZE } from "~/lib/png/encodePng";

/** Returns the bytes of a PNG file of one opaque color. */
export function buildSolidPng(size: Size, rgb: readonly number[]): Uint8Array {
  const palette = new Uint8Array(4 * PNG_PALETTE_SIZE);
  palette.set([...rgb, 255]);
  const pixels = new Uint8Array(size.width * size.height);
  const dataUri = applyPngPalette(encodeIndexedPng({ ...size, pixels }), palette);
  return Uint8Array.from(Buffer.from(dataUri.split(",")[1]!, "base64"));
}
