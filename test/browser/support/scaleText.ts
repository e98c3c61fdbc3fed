/** Imitates the system's text size, which a browser ignores, with the caps that ui/Text sets. */
export function scaleText(page, textScale) {
  return page.evaluate((textScale) => {
    const elements = [...document.querySelectorAll("div[dir=auto], h1, input, textarea")].filter(
      (element) => !element.dataset.isScaled && !element.closest("[role=tab]"),
    );
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const maxScale = /Sora/.test(fontFamily) ? 2 : /Chakra/.test(fontFamily) ? 1.3 : 1;
      const scale = Math.min(textScale, maxScale);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.dataset.isScaled = "true";
    }
  }, textScale);
}
