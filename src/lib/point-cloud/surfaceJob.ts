import { POINT_STRIDE } from "./pointFormat";
import { splitIntoSteps, type IndexRange, type RasterJob } from "./rasterJob";
import { FIRST_COLOR_INDEX, LEVEL_BY_SHADE, SHADE_LEVEL_COUNT } from "./rasterPalette";
import { createVertexSteps, type RasterInput } from "./rasterVertices";
import { CONTOUR_PHASE, type ModelSurface } from "./scanModel";

/** A 2 by 2 ordered dither, which hides the steps between palette levels. */
const DITHER_THRESHOLDS = [0.125, 0.625, 0.875, 0.375];
const CONTOUR_DARKENING_LEVELS = 4;
const EDGE_TOLERANCE = 1e-6;

/** In a smaller image, contours would cover much of the ground. */
const MIN_SIDE_WITH_CONTOURS_PX = 120;

const TRIANGLES_PER_STEP = 50;
const CONTOUR_PIXELS_PER_STEP = 50_000;

interface Vertex {
  x: number;
  y: number;
  depth: number;
  colorLevel: number;
  shadeLevel: number;
  /** The height in contour intervals. */
  contourLevel: number;
}

interface Frame {
  width: number;
  height: number;
  pixels: Uint8Array;
  depths: Float32Array;
  contourBands: Int16Array;
}

function fillTriangle(frame: Frame, first: Vertex, second: Vertex, third: Vertex): void {
  const { width, height, pixels, depths, contourBands } = frame;
  const secondX = second.x - first.x;
  const secondY = second.y - first.y;
  const thirdX = third.x - first.x;
  const thirdY = third.y - first.y;
  const area = secondX * thirdY - secondY * thirdX;
  if (area === 0) return;
  const left = Math.max(0, Math.ceil(Math.min(first.x, second.x, third.x)));
  const right = Math.min(width - 1, Math.max(first.x, second.x, third.x));
  const top = Math.max(0, Math.ceil(Math.min(first.y, second.y, third.y)));
  const bottom = Math.min(height - 1, Math.max(first.y, second.y, third.y));

  // u, v and w are the barycentric weights of the first, second and third vertex.
  for (let y = top; y <= bottom; y++) {
    const offsetY = y - first.y;
    for (let x = left; x <= right; x++) {
      const offsetX = x - first.x;
      const v = (offsetX * thirdY - offsetY * thirdX) / area;
      if (v < -EDGE_TOLERANCE) continue;
      const w = (offsetY * secondX - offsetX * secondY) / area;
      const u = 1 - v - w;
      if (w < -EDGE_TOLERANCE || u < -EDGE_TOLERANCE) continue;
      const pixel = y * width + x;
      const depth = u * first.depth + v * second.depth + w * third.depth;
      if (depth >= depths[pixel]!) continue;

      const dither = DITHER_THRESHOLDS[(x & 1) + 2 * (y & 1)]!;
      const color = u * first.colorLevel + v * second.colorLevel + w * third.colorLevel + dither;
      const shade = u * first.shadeLevel + v * second.shadeLevel + w * third.shadeLevel + dither;
      depths[pixel] = depth;
      pixels[pixel] = FIRST_COLOR_INDEX + (color | 0) * SHADE_LEVEL_COUNT + (shade | 0);
      contourBands[pixel] = Math.floor(
        u * first.contourLevel + v * second.contourLevel + w * third.contourLevel,
      );
    }
  }
}

/** Darkens each pixel whose right or lower neighbor lies in another contour band. */
function drawContours({ width, pixels, contourBands }: Frame, { start, end }: IndexRange): void {
  for (let pixel = start; pixel < end; pixel++) {
    const color = pixels[pixel]!;
    if (color === 0) continue;
    const band = contourBands[pixel];
    const isContour =
      (contourBands[pixel + 1] !== band && pixels[pixel + 1] !== 0) ||
      (contourBands[pixel + width] !== band && pixels[pixel + width] !== 0);
    if (!isContour) continue;
    const shadeLevel = (color - FIRST_COLOR_INDEX) % SHADE_LEVEL_COUNT;
    pixels[pixel] = color - Math.min(shadeLevel, CONTOUR_DARKENING_LEVELS);
  }
}

/** The job draws the shaded mesh with its height contours. */
export function createSurfaceJob(input: RasterInput, surface: ModelSurface): RasterJob {
  const { points, shades, pointCount } = input.model;
  const { width, height } = input.size;
  const { triangles, contourIntervalM } = surface;
  const frame: Frame = {
    width,
    height,
    pixels: new Uint8Array(width * height),
    depths: new Float32Array(width * height).fill(Infinity),
    contourBands: new Int16Array(width * height),
  };

  const vertices = new Array<Vertex | null>(pointCount).fill(null);
  const vertexSteps = createVertexSteps(input, 1, (index, x, y, depth, _scale, colorLevel) => {
    const shadeLevel = LEVEL_BY_SHADE[shades[index]!]!;
    const contourLevel = points[index * POINT_STRIDE + 1]! / contourIntervalM + CONTOUR_PHASE;
    vertices[index] = { x, y, depth, colorLevel, shadeLevel, contourLevel };
  });
  const triangleSteps = splitIntoSteps(
    triangles.length,
    3 * TRIANGLES_PER_STEP,
    ({ start, end }) => {
      for (let offset = start; offset < end; offset += 3) {
        const first = vertices[triangles[offset]!];
        const second = vertices[triangles[offset + 1]!];
        const third = vertices[triangles[offset + 2]!];
        if (first && second && third) fillTriangle(frame, first, second, third);
      }
    },
  );
  const hasContours = Math.min(width, height) >= MIN_SIDE_WITH_CONTOURS_PX;
  const contourSteps = hasContours
    ? splitIntoSteps(width * (height - 1), CONTOUR_PIXELS_PER_STEP, (range) =>
        drawContours(frame, range),
      )
    : [];
  return { pixels: frame.pixels, steps: [...vertexSteps, ...triangleSteps, ...contourSteps] };
}
