import type { VNode } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";

import { createRasterPalette } from "~/lib/point-cloud/rasterPalette";
import type { RasterInput } from "~/lib/point-cloud/rasterVertices";
import { rasterizeModel } from "~/lib/point-cloud/renderModelImage";

const DRAFT_PIXEL_COUNT = 500_000;
const FINAL_PIXEL_COUNT = 4_000_000;
const FINAL_PIXEL_RATIO = 2;

/** The sharp frame follows once the view has been still for this long. */
const FINAL_FRAME_DELAY_MS = 150;

function drawFrame(canvas: HTMLCanvasElement, input: RasterInput, maxPixelCount: number): void {
  const { width, height } = input.size;
  const ratio = Math.min(FINAL_PIXEL_RATIO, Math.sqrt(maxPixelCount / (width * height)));
  const size = { width: Math.ceil(width * ratio), height: Math.ceil(height * ratio) };
  const { pixels } = rasterizeModel({ ...input, size });
  const palette = new Uint32Array(createRasterPalette(input.colorSettings).buffer);
  const image = new ImageData(size.width, size.height);
  const colors = new Uint32Array(image.data.buffer);
  for (let index = 0; index < pixels.length; index++) colors[index] = palette[pixels[index]!]!;
  Object.assign(canvas, size);
  canvas.getContext("2d")!.putImageData(image, 0, 0);
}

/** Uses the app's software renderer, so the page also works where WebGL is blocked. */
export function ModelCanvas({ model, view, size, colorSettings }: RasterInput): VNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const canvas = canvasRef.current!;
    const input = { model, view, size, colorSettings };
    let timer: number | undefined;
    const frameId = requestAnimationFrame(() => {
      drawFrame(canvas, input, DRAFT_PIXEL_COUNT);
      timer = setTimeout(() => drawFrame(canvas, input, FINAL_PIXEL_COUNT), FINAL_FRAME_DELAY_MS);
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
    };
  }, [model, view, size, colorSettings]);

  return <canvas ref={canvasRef} className="layer" />;
}
