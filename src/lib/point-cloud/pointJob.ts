import type { RasterJob } from "./rasterJob";
import { FIRST_COLOR_INDEX, LEVEL_BY_SHADE, SHADE_LEVEL_COUNT } from "./rasterPalette";
import { createVertexSteps, type RasterInput } from "./rasterVertices";

/** A thumbnail looks no different with more points than this per pixel. */
const MAX_POINTS_PER_PIXEL = 1.5;
const MAX_DIAMETER_PX = 48;

/** Returns the pixel offsets that a disc covers, from the top-left corner of its square. */
function listDiscOffsets(diameter: number, imageWidth: number): Int32Array {
  const offsets: number[] = [];
  const center = (diameter - 1) / 2;
  for (let row = 0; row < diameter; row++) {
    for (let column = 0; column < diameter; column++) {
      if (Math.hypot(column - center, row - center) <= diameter / 2)
        offsets.push(row * imageWidth + column);
    }
  }
  return Int32Array.from(offsets);
}

/** The job draws each point as a disc. */
export function createPointJob(input: RasterInput): RasterJob {
  const { shades, pointCount, pointSizeM } = input.model;
  const { width, height } = input.size;
  const pixels = new Uint8Array(width * height);
  // Whole millimeters keep the inner loop free of floating-point values, which are boxed.
  const depthsMm = new Int32Array(width * height).fill(2 ** 30 - 1);
  const offsetsByDiameter: Int32Array[] = [];
  const stride = Math.max(1, Math.floor(pointCount / (MAX_POINTS_PER_PIXEL * width * height)));

  const steps = createVertexSteps(input, stride, (index, x, y, depth, scale, colorLevel) => {
    const diameter = Math.min(MAX_DIAMETER_PX, Math.ceil(pointSizeM * scale));
    const left = x - diameter / 2;
    const top = y - diameter / 2;
    if (left < 0 || top < 0 || left + diameter > width || top + diameter > height) return;

    const corner = (top | 0) * width + (left | 0);
    const depthMm = (depth * 1000) | 0;
    const shadeLevel = (LEVEL_BY_SHADE[shades[index]!]! + 0.5) | 0;
    const color = FIRST_COLOR_INDEX + ((colorLevel + 0.5) | 0) * SHADE_LEVEL_COUNT + shadeLevel;
    const offsets = (offsetsByDiameter[diameter] ??= listDiscOffsets(diameter, width));
    for (let offsetIndex = offsets.length - 1; offsetIndex >= 0; offsetIndex--) {
      const pixel = corner + offsets[offsetIndex]!;
      if (depthMm >= depthsMm[pixel]!) continue;
      depthsMm[pixel] = depthMm;
      pixels[pixel] = color;
    }
  });
  return { pixels, steps };
}
