import { clamp } from "~/lib/geometry/math";
import type { Size } from "~/lib/geometry/types";

import { wrapText } from "./report/wrapText";

export const PNG_LONG_SIDE_PX = 2400;

/** In layout units. The image is laid out in these and then scaled to its size in pixels. */
export const PNG_METRICS = {
  margin: 28,
  picturePadding: 26,
  titleSize: 26,
  titleLineHeight: 32,
  captionSize: 12,
  captionLineHeight: 18,
  figureWidth: 130,
  legendHeight: 74,
};

const MIN_WIDTH = 600;
const MAX_WIDTH = 800;
const MIN_PICTURE_HEIGHT = 130;
const MAX_PICTURE_HEIGHT = 860;

export interface PngLayout {
  size: Size;
  headerHeight: number;
  /** The full-width area between the header and the legend. */
  pictureSize: Size;
}

/** `captions` are the small lines above and below the title. */
export function layOutPng(subject: Size, title: string, captions: readonly string[]): PngLayout {
  const { margin, picturePadding, titleSize, titleLineHeight, captionLineHeight } = PNG_METRICS;
  const aspectRatio = subject.width / subject.height;
  const padding = 2 * picturePadding;
  const width = clamp((MAX_PICTURE_HEIGHT - padding) * aspectRatio + padding, MIN_WIDTH, MAX_WIDTH);
  const pictureHeight = clamp(
    (width - padding) / aspectRatio + padding,
    MIN_PICTURE_HEIGHT,
    MAX_PICTURE_HEIGHT,
  );

  const textWidth = width - 2 * margin - PNG_METRICS.figureWidth;
  const captionLineCount = captions.flatMap((text) =>
    wrapText(text, PNG_METRICS.captionSize, textWidth),
  ).length;
  const titleHeight = wrapText(title, titleSize, textWidth).length * titleLineHeight;
  const headerHeight = margin + titleHeight + captionLineCount * captionLineHeight;
  return {
    size: { width, height: headerHeight + pictureHeight + PNG_METRICS.legendHeight },
    headerHeight,
    pictureSize: { width, height: pictureHeight },
  };
}
