/** Draws an office floor as a PNG, so that no test needs an image file. */
import { crc32, deflateSync } from "node:zlib";

import { clamp } from "~/lib/geometry/math";

type Segment = readonly [x1: number, y1: number, x2: number, y2: number];

export const PLAN_WIDTH_M = 12;
export const PLAN_HEIGHT_M = 15;
export const PLAN_PIXELS_PER_METER = 80;

/** In meters. Gaps are doors. */
export const PLAN_WALLS: readonly Segment[] = [
  ...outlineRect(0.25, 0.25, 11.5, 14.5),
  [4.6, 0.25, 4.6, 3.3],
  [4.6, 4.3, 4.6, 5.1],
  [0.25, 5.1, 4.6, 5.1],
  [7.4, 0.25, 7.4, 3.3],
  [7.4, 4.3, 7.4, 5.1],
  [7.4, 5.1, 11.75, 5.1],
  [0.25, 7.5, 2.2, 7.5],
  [0.25, 9.9, 3.2, 9.9],
  [4.1, 9.9, 7.9, 9.9],
  [8.9, 9.9, 11.75, 9.9],
  [5, 9.9, 5, 14.75],
  [7.7, 9.9, 7.7, 14.75],
];

const FURNITURE: readonly Segment[] = [
  ...outlineRect(8.9, 1.4, 1.5, 2.3),
  ...outlineRect(4.1, 6.2, 2.9, 1.1),
  ...outlineRect(4.1, 8, 2.9, 1.1),
  ...outlineRect(0.7, 13.7, 3.8, 0.7),
  ...outlineRect(8.9, 11.8, 2.1, 1),
];

const ROOM_NAMES = [
  ["LOBBY", 2.4, 4.3],
  ["MEETING", 9.6, 4.3],
  ["STUDIO", 10.2, 9.1],
  ["KITCHEN", 2.6, 11.1],
  ["WC", 6.35, 11.1],
  ["OFFICE", 9.8, 13.7],
] as const;

/** Polylines on a grid of 4 by 6 units. Each pair of digits is one vertex. */
const GLYPHS: Record<string, string> = {
  B: "06003041423303 3344453606",
  C: "4130100105163645",
  D: "00304145360600",
  E: "40000646 0333",
  F: "400006 0333",
  G: "41301001051636454323",
  H: "0006 4046 0343",
  I: "1030 2026 1636",
  K: "0006 400346",
  L: "000646",
  M: "0600234046",
  N: "06004640",
  O: "103041453616050110",
  S: "413010010213334445361605",
  T: "0040 2026",
  U: "000516364540",
  W: "0016233640",
  Y: "002340 2326",
};
const GLYPH_UNIT_M = 0.045;
const GLYPH_ADVANCE = 5.8;

function outlineRect(x: number, y: number, width: number, height: number): Segment[] {
  const [right, bottom] = [x + width, y + height];
  return [
    [x, y, right, y],
    [right, y, right, bottom],
    [x, bottom, right, bottom],
    [x, y, x, bottom],
  ];
}

function outlineText(text: string, centerX: number, top: number): Segment[] {
  return [...text].flatMap((letter, letterIndex) => {
    const left = centerX + (letterIndex - text.length / 2) * GLYPH_ADVANCE * GLYPH_UNIT_M;
    return (GLYPHS[letter] ?? "").split(" ").flatMap((polyline) => {
      const getCoordinate = (index: number): number =>
        (index % 2 === 0 ? left : top) + Number(polyline[index]) * GLYPH_UNIT_M;
      return Array.from({ length: polyline.length / 2 - 1 }, (_, vertex): Segment => {
        const index = 2 * vertex;
        return [
          getCoordinate(index),
          getCoordinate(index + 1),
          getCoordinate(index + 2),
          getCoordinate(index + 3),
        ];
      });
    });
  });
}

function createChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), data.length + 8);
  return chunk;
}

/** `rows` holds 8-bit gray pixels, with a filter byte before each row. */
function encodeGrayPng(rows: Uint8Array, width: number, height: number): Uint8Array {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  header.writeUInt8(8, 8);
  return new Uint8Array(
    Buffer.concat([
      Buffer.from("89504e470d0a1a0a", "hex"),
      createChunk("IHDR", header),
      createChunk("IDAT", deflateSync(rows)),
      createChunk("IEND", Buffer.alloc(0)),
    ]),
  );
}

/** Returns a PNG of 960 by 1200 px that shows 12 by 15 m. */
export function buildPlanImage(): Uint8Array {
  const width = PLAN_WIDTH_M * PLAN_PIXELS_PER_METER;
  const height = PLAN_HEIGHT_M * PLAN_PIXELS_PER_METER;
  const rows = new Uint8Array((width + 1) * height).fill(255);
  for (let y = 0; y < height; y++) rows[y * (width + 1)] = 0;

  function drawSegment(segment: Segment, radius: number, gray: number): void {
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = segment.map((value) => value * PLAN_PIXELS_PER_METER);
    const [dx, dy] = [x2 - x1, y2 - y1];
    const reach = Math.ceil(radius) + 1;
    for (let y = Math.floor(Math.min(y1, y2)) - reach; y <= Math.max(y1, y2) + reach; y++) {
      for (let x = Math.floor(Math.min(x1, x2)) - reach; x <= Math.max(x1, x2) + reach; x++) {
        const along = clamp(((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy), 0, 1);
        const distance = Math.hypot(x - x1 - along * dx, y - y1 - along * dy);
        const coverage = clamp(radius + 0.5 - distance, 0, 1);
        const index = y * (width + 1) + x + 1;
        rows[index] = Math.min(rows[index] ?? 255, 255 - coverage * (255 - gray));
      }
    }
  }

  for (const segment of FURNITURE) drawSegment(segment, 1.2, 140);
  for (const segment of PLAN_WALLS) drawSegment(segment, 6, 28);
  for (const [name, x, y] of ROOM_NAMES)
    for (const segment of outlineText(name, x, y)) drawSegment(segment, 1.7, 28);
  return encodeGrayPng(rows, width, height);
}
