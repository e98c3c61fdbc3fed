import type { Rect } from "~/lib/geometry/types";

import { markup, type Markup } from "../markup";

/** Lets any number of maps draw an image that the document holds once. */
export interface ImageRegistry {
  /** Returns an SVG element that stretches the image at `dataUri` over `rect`. */
  drawImage(dataUri: string, rect: Rect): Markup;
  /** Returns the definitions of every image drawn so far. */
  renderDefinitions(): Markup;
}

export function createImageRegistry(): ImageRegistry {
  const idByUri = new Map<string, string>();
  return {
    drawImage(dataUri, { x, y, width, height }) {
      const id = idByUri.get(dataUri) ?? `image${idByUri.size}`;
      idByUri.set(dataUri, id);
      return markup`<use href="#${id}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;
    },
    renderDefinitions: () =>
      markup`${[...idByUri].map(
        ([dataUri, id]) =>
          markup`<symbol id="${id}" viewBox="0 0 1000 1000" preserveAspectRatio="none"><image width="1000" height="1000" preserveAspectRatio="none" href="${dataUri}"/></symbol>`,
      )}`,
  };
}
