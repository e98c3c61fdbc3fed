import { crc32, inflateSync } from "node:zlib";

/** Decodes an unfiltered 8-bit PNG data URI with Node's zlib, and throws on a wrong checksum. */
export function decodePng(dataUri) {
  const base64 = dataUri.replace("data:image/png;base64,", "");
  if (/=[^=]/.test(base64)) throw new Error("dataUri has padding inside its base64 text.");
  const bytes = Buffer.from(base64, "base64");
  const chunks = { IHDR: [], PLTE: [], tRNS: [], IDAT: [], IEND: [] };
  for (let offset = 8; offset < bytes.length;) {
    const end = offset + 8 + bytes.readUInt32BE(offset);
    const type = bytes.toString("ascii", offset + 4, offset + 8);
    if (crc32(bytes.subarray(offset + 4, end)) !== bytes.readUInt32BE(end)) {
      throw new Error(`The ${type} chunk has a wrong CRC.`);
    }
    chunks[type].push(bytes.subarray(offset + 8, end));
    offset = end + 4;
  }

  const width = chunks.IHDR[0].readUInt32BE(0);
  const height = chunks.IHDR[0].readUInt32BE(4);
  const scanlines = inflateSync(Buffer.concat(chunks.IDAT));
  const rowLength = scanlines.length / height;

  function getRgba(x, y) {
    const rowStart = y * rowLength + 1;
    if (chunks.PLTE.length === 0)
      return [...scanlines.subarray(rowStart + 4 * x, rowStart + 4 * x + 4)];
    const index = scanlines[rowStart + x];
    return [...chunks.PLTE[0].subarray(3 * index, 3 * index + 3), chunks.tRNS[0][index]];
  }
  return { width, height, getRgba };
}

/** Returns the RGBA value of a `MapRaster` at a point in meters. */
export function getRasterRgba({ imageUri, bounds }, { x, y }) {
  const { width, height, getRgba } = decodePng(imageUri);
  return getRgba(
    Math.floor(((x - bounds.x) / bounds.width) * width),
    Math.floor(((y - bounds.y) / bounds.height) * height),
  );
}
