/**
 * In a browser, view-shot draws through html2canvas, which finds a font's baseline with an inline
 * image. Tailwind's reset makes every image a block, and all text of a snapshot would sit too low.
 */
export function correctSnapshotText(): void {
  const style = document.createElement("style");
  style.textContent = "body > div > img { display: inline; }";
  document.head.append(style);
}
