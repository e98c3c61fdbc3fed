import type { Rect, Size } from "~/lib/geometry/types";
import type { MapDescription, MapReading } from "~/lib/map/mapDescription";
import { containsPoint } from "~/lib/map/rects";
import { formatLength, type UnitSystem } from "~/lib/units/format";
import { buildRectsPath, buildTrailPath, thinPoints } from "~/lib/viewport/svgPaths";
import { getFitTransform, toScreenPoint, toScreenRect } from "~/lib/viewport/transform";

import { markup, type Markup } from "../markup";
import type { ImageRegistry } from "./imageRegistry";
import {
  NO_SIGNAL_LABEL,
  renderDimensionLine,
  renderDots,
  renderPin,
  renderTrail,
  SYMBOL_RADIUS,
  type Pin,
} from "./mapSymbols";
import { renderReadingDiscs } from "./renderReadingDiscs";

/** Leaves room for a pin or a dimension line on the edge of the region. */
export const MAP_PADDING = 22;
const DIMENSION_OFFSET = 11;

/** Above these counts, pins and dots shrink so that they hide less of the map. */
const DENSE_PIN_COUNT = 30;
const DENSE_READING_COUNT = 500;
const MIN_DOT_SPACING = 2;

/** Walls stay legible through the heatmap even if a print engine ignores its blend mode. */
const MAX_RASTER_OPACITY_OVER_PLAN = 0.72;

export interface MapSvgContext {
  images: ImageRegistry;
  /** The data URI of each stored image that a description refers to. */
  imageUriByPath: ReadonlyMap<string, string>;
  unitSystem: UnitSystem;
}

export interface MapSvgOptions {
  size: Size;
  /** The part of the map to fit into `size`. Defaults to the whole map. */
  region?: Rect;
  /** Drawn above the description's own pins. Their positions are in map meters. */
  extraPins?: readonly Pin[];
  /** Drawn as colored discs, for a map without a raster. */
  discReadings?: readonly MapReading[];
}

export function getPixelsPerMeter(region: Rect, size: Size): number {
  return getFitTransform(region, size, MAP_PADDING).scale;
}

function listPins({ noSignalMarkers, photos, accessPoints }: MapDescription): Pin[] {
  return [
    ...noSignalMarkers.map(({ x, y }): Pin => ({ kind: "noSignal", label: NO_SIGNAL_LABEL, x, y })),
    ...photos.map(({ number, x, y }): Pin => ({ kind: "photo", label: `${number}`, x, y })),
    ...accessPoints.map(({ number, x, y }): Pin => ({
      kind: "accessPoint",
      label: `${number}`,
      x,
      y,
    })),
  ];
}

function renderDimensions(rect: Rect, sizeM: Size, unitSystem: UnitSystem): Markup {
  const top = rect.y - DIMENSION_OFFSET;
  const left = rect.x - DIMENSION_OFFSET;
  return markup`${[
    renderDimensionLine(
      { x: rect.x, y: top },
      { x: rect.x + rect.width, y: top },
      formatLength(sizeM.width, unitSystem),
    ),
    renderDimensionLine(
      { x: left, y: rect.y + rect.height },
      { x: left, y: rect.y },
      formatLength(sizeM.height, unitSystem),
    ),
  ]}`;
}

/** The document must also hold `HATCH_PATTERN` and the definitions of `context.images`. */
export function renderMapSvg(
  { images, imageUriByPath, unitSystem }: MapSvgContext,
  description: MapDescription,
  { size, region = description.bounds, extraPins = [], discReadings = [] }: MapSvgOptions,
): Markup {
  const { plan, raster, readings, trailSegments, noSignalRegion, dimensionBounds } = description;
  const transform = getFitTransform(region, size, MAP_PADDING);

  function renderPlan(): Markup | null {
    const planUri = plan && imageUriByPath.get(plan.imagePath);
    if (!plan || !planUri) return null;
    const rect = toScreenRect(transform, plan.bounds);
    return markup`<g class="plan" opacity="${plan.opacity ?? 1}" transform="rotate(${plan.rotationDeg} ${rect.x} ${rect.y})">${images.drawImage(planUri, rect)}</g>`;
  }

  function renderRaster(): Markup | null {
    if (raster === null) return null;
    const opacity = Math.min(raster.opacity, plan ? MAX_RASTER_OPACITY_OVER_PLAN : 1);
    return markup`<g opacity="${opacity}" style="mix-blend-mode:multiply">${images.drawImage(raster.imageUri, toScreenRect(transform, raster.bounds))}</g>`;
  }

  const dots = thinPoints(readings, transform, size, MIN_DOT_SPACING);
  const pins = [...listPins(description), ...extraPins]
    .map((pin) => ({ ...pin, ...toScreenPoint(transform, pin) }))
    .filter((pin) => containsPoint({ x: 0, y: 0, ...size }, pin));
  const pinRadius = pins.length > DENSE_PIN_COUNT ? 0.7 * SYMBOL_RADIUS : SYMBOL_RADIUS;

  return markup`<svg class="map" width="${size.width}" height="${size.height}" viewBox="0 0 ${size.width} ${size.height}">${[
    renderPlan(),
    renderRaster(),
    discReadings.length > 0 &&
      renderReadingDiscs(discReadings, transform, description.colorSettings),
    noSignalRegion.length > 0 &&
      markup`<path d="${buildRectsPath(noSignalRegion, transform, size)}" fill="url(#hatch)"/>`,
    trailSegments.length > 0 && renderTrail(buildTrailPath(trailSegments, transform, size)),
    dots.length > 0 && renderDots(dots, dots.length > DENSE_READING_COUNT ? 0.6 : 1.7),
    dimensionBounds &&
      renderDimensions(toScreenRect(transform, dimensionBounds), dimensionBounds, unitSystem),
    pins.map((pin) => renderPin(pin, pinRadius)),
  ]}</svg>`;
}
