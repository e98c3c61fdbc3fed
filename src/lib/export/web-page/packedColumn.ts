/** Quantized values, each stored as its difference from the previous one, which deflates well. */
export type PackedColumn = number[];

/** Absorbs the rounding error of a value that is already quantized, so repacking is lossless. */
const EPSILON = 1e-6;

/** Rounds down to a multiple of 1 / `scale`, so that a position never leaves its heatmap cell. */
export function packColumn(values: readonly number[], scale = 1): PackedColumn {
  let previous = 0;
  return values.map((value) => {
    const quantized = Math.floor(value * scale + EPSILON);
    const delta = quantized - previous;
    previous = quantized;
    return delta;
  });
}

export function unpackColumn(column: PackedColumn, scale = 1): number[] {
  let quantized = 0;
  return column.map((delta) => (quantized += delta) / scale);
}
