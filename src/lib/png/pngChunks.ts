import { concatBytes } from "~/lib/files/concatBytes";

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function computeCrc32(bytes: Uint8Array): number {
  const table = CRC_TABLE;
  const { length } = bytes;
  let crc = -1;
  for (let index = 0; index < length; index++) {
    crc = table[(crc ^ bytes[index]!) & 0xff]! ^ (crc >>> 8);
  }
  return ~crc;
}

export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

export function encodeChunk(type: string, payload: Uint8Array): Uint8Array {
  const body = concatBytes([Uint8Array.from(type, (letter) => letter.charCodeAt(0)), payload]);
  return concatBytes([encodeUint32(payload.length), body, encodeUint32(computeCrc32(body))]);
}

export function toScanlines(pixels: Uint8Array, height: number): Uint8Array {
  const rowLength = pixels.length / height;
  // Each scanline starts with its filter type, which stays 0 (none).
  const scanlines = new Uint8Array(pixels.length + height);
  for (let row = 0; row < height; row++) {
    scanlines.set(
      pixels.subarray(row * rowLength, (row + 1) * rowLength),
      row * (rowLength + 1) + 1,
    );
  }
  return scanlines;
}
