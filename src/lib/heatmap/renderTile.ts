/**
 * Renders one tile to palette indices. Interpolation ends abruptly at its radius, which would show
 * as stepped arcs, so the picture (never the statistics) is blurred over about half a meter.
 */
import { clamp } from "~/lib/geometry/math";

import {
  findTile,
  getCellDbm,
  getCellIndex,
  isNoSignalCell,
  OUT_OF_REACH,
  REACH_CELLS,
  TILE_SIDE_CELLS,
  type HeatmapGrid,
  type Tile,
} from "./gridTiles";
import { getPaletteIndex } from "./rasterPalette";

/** How far outside its tile a cell affects a pixel: two cells of blur and one of resampling. */
export const TILE_PADDING_CELLS = 3;

const FIELD_SIDE = TILE_SIDE_CELLS + 2 * TILE_PADDING_CELLS;
const FADE_WIDTH_CELLS = 2;

/** Blurred opacity in this range becomes alpha from 0 to 1. Its long tails would show as bands. */
const MIN_OPACITY = 0.25;
const MAX_OPACITY = 0.85;

const OPACITY_BY_SQUARED_DISTANCE = Array.from({ length: OUT_OF_REACH + 1 }, (_, squaredDistance) =>
  clamp((REACH_CELLS + 0.5 - Math.sqrt(squaredDistance)) / FADE_WIDTH_CELLS, 0, 1),
);

/** The cells of a tile and its padding. Values are premultiplied by their opacity. */
interface Field {
  opacities: Float32Array;
  values: Float32Array;
}

export type DbmTransform = (dbm: number) => number;

function readField(grid: HeatmapGrid, centerTile: Tile, transformDbm?: DbmTransform): Field {
  const opacities = new Float32Array(FIELD_SIDE ** 2);
  const values = new Float32Array(FIELD_SIDE ** 2);
  const startColumn = centerTile.column - TILE_PADDING_CELLS;
  let fieldIndex = 0;
  for (let rowOffset = 0; rowOffset < FIELD_SIDE; rowOffset++) {
    const row = centerTile.row - TILE_PADDING_CELLS + rowOffset;
    let tile: Tile | undefined;
    let index = 0;
    for (
      let column = startColumn;
      column < startColumn + FIELD_SIDE;
      column++, index++, fieldIndex++
    ) {
      if (column === startColumn || column % TILE_SIDE_CELLS === 0) {
        tile = findTile(grid, column, row);
        if (tile) index = getCellIndex(tile, column, row);
      }
      if (tile === undefined) continue;
      const opacity = OPACITY_BY_SQUARED_DISTANCE[tile.sourceSquaredDistances[index]!]!;
      if (opacity === 0 || isNoSignalCell(tile, index)) continue;
      const dbm = getCellDbm(grid, tile, index);
      opacities[fieldIndex] = opacity;
      values[fieldIndex] = opacity * (transformDbm ? transformDbm(dbm) : dbm);
    }
  }
  return { opacities, values };
}

/** Applies the kernel [1 4 6 4 1] / 16. The two outermost cells of the result are not valid. */
function blurAlongAxis(input: Float32Array, stride: number): Float32Array {
  const output = new Float32Array(input.length);
  const farStride = 2 * stride;
  const endIndex = input.length - farStride;
  for (let index = farStride; index < endIndex; index++) {
    const nearSum = input[index - stride]! + input[index + stride]!;
    const farSum = input[index - farStride]! + input[index + farStride]!;
    output[index] = (6 * input[index]! + 4 * nearSum + farSum) / 16;
  }
  return output;
}

function blurField(input: Float32Array): Float32Array {
  return blurAlongAxis(blurAlongAxis(input, 1), FIELD_SIDE);
}

/** Returns the row that lies `fraction` of the way from `row` to the next one. */
function interpolateRow(field: Float32Array, row: number, fraction: number): number[] {
  const line: number[] = [];
  for (let index = row * FIELD_SIDE; line.length < FIELD_SIDE; index++) {
    line.push(field[index]! * (1 - fraction) + field[index + FIELD_SIDE]! * fraction);
  }
  return line;
}

/** Returns `sidePx` × `sidePx` palette indices. */
export function renderTile(
  grid: HeatmapGrid,
  tile: Tile,
  sidePx: number,
  transformDbm?: DbmTransform,
): Uint8Array {
  const field = readField(grid, tile, transformDbm);
  const opacities = blurField(field.opacities);
  const values = blurField(field.values);

  const positions = Array.from({ length: sidePx }, (_, pixel) => {
    const position = TILE_PADDING_CELLS + ((pixel + 0.5) * TILE_SIDE_CELLS) / sidePx - 0.5;
    return { cell: Math.floor(position), fraction: position % 1 };
  });
  const pixels = new Uint8Array(sidePx * sidePx);
  for (let y = 0; y < sidePx; y++) {
    const { cell: row, fraction: down } = positions[y]!;
    const rowOpacities = interpolateRow(opacities, row, down);
    const rowValues = interpolateRow(values, row, down);
    for (let x = 0; x < sidePx; x++) {
      const { cell: column, fraction: right } = positions[x]!;
      const left = 1 - right;
      const opacity = rowOpacities[column]! * left + rowOpacities[column + 1]! * right;
      if (opacity <= MIN_OPACITY) continue;
      const dbm = (rowValues[column]! * left + rowValues[column + 1]! * right) / opacity;
      const alpha = (opacity - MIN_OPACITY) / (MAX_OPACITY - MIN_OPACITY);
      pixels[y * sidePx + x] = getPaletteIndex(dbm, alpha);
    }
  }
  return pixels;
}
