import type { EncodedImage, ImageEncodingOptions } from "~/services/imageImporter";

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  // A canvas on the CPU encodes far faster than one that must be read back from a software GPU.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (context === null) throw new Error(`Cannot create a canvas of ${width} by ${height} px.`);
  context.imageSmoothingQuality = "high";
  return context;
}

export async function encodeCanvas(
  canvas: HTMLCanvasElement,
  format: ImageEncodingOptions["format"],
): Promise<EncodedImage> {
  // `toBlob` waits for idle time, which never comes while the simulated camera is rendering.
  const blob = await (await fetch(canvas.toDataURL(`image/${format}`))).blob();
  return { uri: URL.createObjectURL(blob), widthPx: canvas.width, heightPx: canvas.height };
}
