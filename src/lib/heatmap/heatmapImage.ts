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

/** A map this small is magnified on screen, so it gets two pixels a cell. */
const MAX_SUPERSAMPLED_AREA_M2 = 2000;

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

interface RenderOptions {
  clipBounds: Rect | null;
  cache?: RenderCache;
  transformDbm?: DbmTransform;
  /** Slower, for an image that is stored in a document. */
  isCompressed?: boolean;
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

function chooseTileSidePx({ width, height }: Size): number {
  if (width * height <= MAX_SUPERSAMPLED_AREA_M2) return 2 * TILE_SIDE_CELLS;
  const maxPixelsPerMeter = Math.min(
    MAX_SIDE_PX / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  let tileSidePx = TILE_SIDE_CELLS;
  while (tileSidePx > 1 && tileSidePx / TILE_SIDE_M > maxPixelsPerMeter) tileSidePx /= 2;
  return tileSidePx;
}

/** Renders in slices. Returns null if nothing lies in `clipBounds`. */
export async function renderHeatmapImage(
  grid: HeatmapGrid,
  { clipBounds, cache = createRenderCache(), transformDbm, isCompressed, signal }: RenderOptions,
): Promise<HeatmapImage | null> {
  const gridBounds = getGridBounds(grid);
  const bounds = gridBounds && clipBounds ? intersectRects(gridBounds, clipBounds) : gridBounds;
  if (bounds === null || grid.sources.size === 0) return null;

  const tileSidePx = chooseTileSidePx(bounds);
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
