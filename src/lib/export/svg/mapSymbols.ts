/** Symbols for maps and legends. Positions and radii are in pixels. */
import type { Point } from "~/lib/geometry/types";
import { buildCirclesPath } from "~/lib/viewport/svgPaths";
import { COLORS } from "~/theme/colors";

import { markup, type Markup } from "../markup";

const { text: INK, primary, danger } = COLORS.light;

export const SYMBOL_RADIUS = 10;

const PIN_STYLES = {
  accessPoint: { fill: INK, stroke: "#fff", text: "#fff", cornerRatio: 1 },
  photo: { fill: "#fff", stroke: INK, text: INK, cornerRatio: 0.35 },
  weakArea: { fill: "#fff", stroke: danger, text: danger, cornerRatio: 1 },
  wired: { fill: primary, stroke: "#fff", text: "#fff", cornerRatio: 0.35 },
  mesh: { fill: "#fff", stroke: primary, text: primary, cornerRatio: 0.35 },
  noSignal: { fill: danger, stroke: "#fff", text: "#fff", cornerRatio: 1 },
};

export type PinKind = keyof typeof PIN_STYLES;

export interface Pin extends Point {
  kind: PinKind;
  label: string;
}

export const NO_SIGNAL_LABEL = "×";

export const HATCH_PATTERN = markup`<pattern id="hatch" width="6" height="6" patternUnits="userSpaceOnUse"><rect width="6" height="6" fill="${danger}" fill-opacity=".1"/><path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke="${danger}"/></pattern>`;

export function renderPin({ kind, label, x, y }: Pin, radius = SYMBOL_RADIUS): Markup {
  const { fill, stroke, text, cornerRatio } = PIN_STYLES[kind];
  const fontSize = radius * (label.length > 2 ? 0.85 : 1.15);
  return markup`<g class="pin ${kind}" transform="translate(${x} ${y})"><rect x="${-radius}" y="${-radius}" width="${2 * radius}" height="${2 * radius}" rx="${radius * cornerRatio}" fill="${fill}" stroke="${stroke}" stroke-width="${radius / 7}"/><text y="${fontSize * 0.35}" font-size="${fontSize}" fill="${text}">${label}</text></g>`;
}

export function renderDots(centers: readonly Point[], radius: number): Markup {
  return markup`<path class="readings" d="${buildCirclesPath(centers, radius)}" fill="${INK}" fill-opacity=".55"/>`;
}

export function renderTrail(pathData: string): Markup {
  return markup`<path class="trail" d="${pathData}" fill="none" stroke="${INK}" stroke-opacity=".6" stroke-width="1.2" stroke-linejoin="round"/>`;
}

export function renderDimensionLine(start: Point, end: Point, label: string): Markup {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  // The slope gives an angle from -90 to 90 degrees, so the label is never upside down.
  const angleDeg = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI || 0;
  const labelWidth = label.length * 6.5 + 12;
  return markup`<g class="dimension" transform="translate(${(start.x + end.x) / 2} ${(start.y + end.y) / 2}) rotate(${angleDeg})"><path d="M${-length / 2} -4v8m0-4h${length}m0-4v8" fill="none" stroke="${primary}"/><rect x="${-labelWidth / 2}" y="-8" width="${labelWidth}" height="16" rx="5" fill="#fff" stroke="${primary}"/><text y="3.7" font-size="10.5" fill="${primary}">${label}</text></g>`;
}

/** Wraps a symbol that is drawn around the origin, for use in a line of text. */
export function renderInlineSymbol(symbol: Markup): Markup {
  return markup`<svg class="symbol" width="22" height="22" viewBox="-11 -11 22 22">${symbol}</svg>`;
}

export function renderInlinePin(kind: PinKind, label: string): Markup {
  return renderInlineSymbol(renderPin({ kind, label, x: 0, y: 0 }, 9));
}
