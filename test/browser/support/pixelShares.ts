/** Returns the share of a PNG's pixels for which `isMatch(red, green, blue)` is true. */
async function getPixelShare(page, pngBytes, isMatch) {
  const base64 = await page.evaluate(async (pngBase64) => {
    const blob = await (await fetch(`data:image/png;base64,${pngBase64}`)).blob();
    const image = await createImageBitmap(blob, { resizeWidth: 320, resizeQuality: "pixelated" });
    const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return btoa(Array.from(data, (byte) => String.fromCharCode(byte)).join(""));
  }, pngBytes.toString("base64"));

  const rgba = Buffer.from(base64, "base64");
  let matchCount = 0;
  for (let offset = 0; offset < rgba.length; offset += 4)
    if (isMatch(rgba[offset], rgba[offset + 1], rgba[offset + 2])) matchCount++;
  return matchCount / (rgba.length / 4);
}

/** Counts saturated colors, which in a viewer or an export only the signal has. */
export function getSignalShare(page, pngBytes) {
  return getPixelShare(page, pngBytes, (...rgb) => Math.max(...rgb) - Math.min(...rgb) > 60);
}

/** Counts the green of a strong signal, which the simulated house lacks. */
export function getGreenShare(page, pngBytes) {
  return getPixelShare(page, pngBytes, (red, green) => green > red + 60);
}
