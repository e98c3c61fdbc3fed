/** Draws a grid as one indexed PNG of bounded size. Its colors are applied afterwards. */
import { forEachInSlices } from "~/lib/async/forEachInSlices";
import type { ColorSettings } from "~/lib/database/records";
import type { Point, Rect, Size } from "~/lib/geometry/types";
import { getBoundingRect, intersectRects } from "~/lib/map/rects";
import { encodeBandedPng, type BandedPng } from "~/lib/png/bandedPng";
import { applyPngPalette, encodeIndexedPng, type IndexedPng } from "~/lib/png/encodePng";

import {
  CELL_SIZE_M,
  getCellAt,
  getCellKey,
  listTileOrigins,
  REACH_CELLS,
  TILE_SIDE_CELLS,
  type HeatmapGrid,
} from "./gridTiles";
import { getSignalRgb } from "./palettes";
import { createRasterPalette } from "./rasterPalette";
import { renderTile, TILE_PADDING_CELLS, type DbmTransform } from "./renderTile";

const TILE_SIDE_M = TILE_SIDE_CELLS * CELL_SIZE_M;
const MAX_PIXEL_COUNT = 800_000;
const MAX_SIDE_PX = 2048;
const MAX_TILE_SIDE_PX = 512;

/** A small map is magnified on screen, so it gets up to four pixels a cell. */
const SCREEN_SUPERSAMPLING = { maxTileSidePx: 4 * TILE_SIDE_CELLS, maxPixelCount: 200_000 };

export interface HeatmapImage {
  png: IndexedPng;
  bounds: Rect;
}

/** What one rendering of a grid keeps for the next. */
export interface RenderCache {
  /** Keyed like `HeatmapGrid.tiles`. */
  tilePixels: Map<number, Uint8Array>;
  png: BandedPng | null;
}

/** For an image that is stored in a document, and not redrawn with every reading. */
export interface DocumentOptions {
  /** Makes the image much smaller and slower to encode. */
  isCompressed?: boolean;
  /** Enlarges a small image up to this many pixels, because PDF readers magnify without smoothing. */
  supersampledPixelCount?: number;
}

interface RenderOptions extends DocumentOptions {
  clipBounds: Rect | null;
  cache?: RenderCache;
  transformDbm?: DbmTransform;
  signal?: AbortSignal;
}

export function createRenderCache(): RenderCache {
  return { tilePixels: new Map(), png: null };
}

/** Drops the tiles whose pixels a reading or marker at `point` affects. */
export function invalidateRenderCache(cache: RenderCache, point: Point): void {
  const origins = listTileOrigins(getCellAt(point), REACH_CELLS + TILE_PADDING_CELLS);
  for (const { column, row } of origins) cache.tilePixels.delete(getCellKey(column, row));
}

function getGridBounds(grid: HeatmapGrid): Rect | null {
  const corners = Array.from(grid.tiles.values(), ({ column, row }) => ({
    x: column * CELL_SIZE_M,
    y: row * CELL_SIZE_M,
  }));
  const bounds = getBoundingRect(corners);
  return (
    bounds && { ...bounds, width: bounds.width + TILE_SIDE_M, height: bounds.height + TILE_SIDE_M }
  );
}

/** Returns the largest power of two that keeps the image within its limits. */
function chooseTileSidePx({ width, height }: Size, supersampledPixelCount: number): number {
  function isWithinLimits(tileSidePx: number): boolean {
    const pixelsPerMeter = tileSidePx / TILE_SIDE_M;
    const pixelCount = width * height * pixelsPerMeter ** 2;
    if (Math.max(width, height) * pixelsPerMeter > MAX_SIDE_PX) return false;
    if (tileSidePx <= TILE_SIDE_CELLS) return pixelCount <= MAX_PIXEL_COUNT;
    const isScreenSized =
      tileSidePx <= SCREEN_SUPERSAMPLING.maxTileSidePx &&
      pixelCount <= SCREEN_SUPERSAMPLING.maxPixelCount;
    return isScreenSized || pixelCount <= supersampledPixelCount;
  }

  let tileSidePx = MAX_TILE_SIDE_PX;
  while (tileSidePx > 1 && !isWithinLimits(tileSidePx)) tileSidePx /= 2;
  return tileSidePx;
}

/** Renders in slices. Returns null if nothing lies in `clipBounds`. */
export async function renderHeatmapImage(
  grid: HeatmapGrid,
  {
    clipBounds,
    cache = createRenderCache(),
    transformDbm,
    isCompressed,
    supersampledPixelCount = 0,
    signal,
  }: RenderOptions,
): Promise<HeatmapImage | null> {
  const gridBounds = getGridBounds(grid);
  const bounds = gridBounds && clipBounds ? intersectRects(gridBounds, clipBounds) : gridBounds;
  if (bounds === null || grid.sources.size === 0) return null;

  const tileSidePx = chooseTileSidePx(bounds, supersampledPixelCount);
  const pixelsPerMeter = tileSidePx / TILE_SIDE_M;
  const width = Math.max(1, Math.round(bounds.width * pixelsPerMeter));
  const height = Math.max(1, Math.round(bounds.height * pixelsPerMeter));
  const pixels = new Uint8Array(width * height);

  await forEachInSlices(
    grid.tiles,
    ([key, tile]) => {
      const left = Math.round((tile.column * CELL_SIZE_M - bounds.x) * pixelsPerMeter);
      const top = Math.round((tile.row * CELL_SIZE_M - bounds.y) * pixelsPerMeter);
      const startX = Math.max(0, -left);
      const endX = Math.min(tileSidePx, width - left);
      const startY = Math.max(0, -top);
      const endY = Math.min(tileSidePx, height - top);
      if (startX >= endX || startY >= endY) return;

      let tilePixels = cache.tilePixels.get(key);
      if (tilePixels?.length !== tileSidePx ** 2) {
        tilePixels = renderTile(grid, tile, tileSidePx, transformDbm);
        cache.tilePixels.set(key, tilePixels);
      }
      for (let y = startY; y < endY; y++) {
        const rowPixels = tilePixels.subarray(y * tileSidePx + startX, y * tileSidePx + endX);
        pixels.set(rowPixels, (top + y) * width + left + startX);
      }
    },
    signal,
  );

  const image = { width, height, pixels };
  if (isCompressed) return { png: encodeIndexedPng(image, { isCompressed }), bounds };
  cache.png = await encodeBandedPng(image, cache.png, signal);
  return { png: cache.png, bounds };
}

/** Returns a PNG data URI. Its cost does not depend on the size of `image`. */
export function colorizeHeatmapImage(image: HeatmapImage, colorSettings: ColorSettings): string {
  return applyPngPalette(
    image.png,
    createRasterPalette((dbm) => getSignalRgb(dbm, colorSettings)),
  );
}
