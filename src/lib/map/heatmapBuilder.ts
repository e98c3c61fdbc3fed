import type { Point, Rect } from "~/lib/geometry/types";
import {
  addGridMarker,
  addGridReading,
  buildHeatmapGridInSlices,
  removeGridMarker,
  removeGridReading,
  type GridReading,
  type HeatmapGrid,
} from "~/lib/heatmap/heatmapGrid";
import {
  createRenderCache,
  invalidateRenderCache,
  renderHeatmapImage,
  type DocumentOptions,
  type HeatmapImage,
  type RenderCache,
} from "~/lib/heatmap/heatmapImage";
import { getNoSignalRegion } from "~/lib/heatmap/noSignalRegion";

/** Beyond these counts, a sliced rebuild blocks the screen less than edits in place do. */
const MAX_REMOVED_COUNT = 4;
const MAX_ADDED_COUNT = 100;

export interface HeatmapInput {
  readings: readonly GridReading[];
  noSignalMarkers: readonly Point[];
  clipBounds: Rect | null;
}

export interface Heatmap {
  /** The builder's next update changes it in place. */
  grid: HeatmapGrid;
  image: HeatmapImage | null;
  noSignalRegion: readonly Rect[];
}

export interface HeatmapBuilder {
  /** Recomputes only what differs from the previous input. Calls must not overlap. */
  update(input: HeatmapInput): Promise<Heatmap>;
}

interface BuilderOptions extends DocumentOptions {
  signal?: AbortSignal;
  /** Called while a grid is built anew, with a value from 0 to 1. */
  onProgress?: (progress: number) => void;
}

interface BuilderState {
  input: HeatmapInput;
  grid: HeatmapGrid;
  cache: RenderCache;
}

type GridItem = Point & { dbm?: number };

function areItemsEqual(first: GridItem, second: GridItem): boolean {
  if (first === second) return true;
  return first.x === second.x && first.y === second.y && first.dbm === second.dbm;
}

/** Returns what lies between the common prefix and the common suffix of the two lists. */
function diffItems<Item extends GridItem>(
  previous: readonly Item[],
  next: readonly Item[],
): { removed: Item[]; added: Item[] } {
  const commonLength = Math.min(previous.length, next.length);
  let start = 0;
  while (start < commonLength && areItemsEqual(previous[start]!, next[start]!)) start++;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    Math.min(previousEnd, nextEnd) > start &&
    areItemsEqual(previous[previousEnd - 1]!, next[nextEnd - 1]!)
  ) {
    previousEnd--;
    nextEnd--;
  }
  return { removed: previous.slice(start, previousEnd), added: next.slice(start, nextEnd) };
}

/** Edits `state` to match `input` and returns true, or returns false if the change is too large. */
function tryEditInPlace(state: BuilderState, input: HeatmapInput): boolean {
  const readings = diffItems(state.input.readings, input.readings);
  const markers = diffItems(state.input.noSignalMarkers, input.noSignalMarkers);
  const removedPoints = [...readings.removed, ...markers.removed];
  const addedPoints = [...readings.added, ...markers.added];
  if (removedPoints.length > MAX_REMOVED_COUNT || addedPoints.length > MAX_ADDED_COUNT)
    return false;

  for (const reading of readings.removed) removeGridReading(state.grid, reading);
  for (const marker of markers.removed) removeGridMarker(state.grid, marker);
  for (const reading of readings.added) addGridReading(state.grid, reading);
  for (const marker of markers.added) addGridMarker(state.grid, marker);
  for (const point of [...removedPoints, ...addedPoints]) invalidateRenderCache(state.cache, point);
  state.input = input;
  return true;
}

export function createHeatmapBuilder(options: BuilderOptions = {}): HeatmapBuilder {
  const { signal, onProgress } = options;
  let state: BuilderState | null = null;

  async function buildState(input: HeatmapInput): Promise<BuilderState> {
    const grid = await buildHeatmapGridInSlices(input.readings, signal, onProgress);
    for (const marker of input.noSignalMarkers) addGridMarker(grid, marker);
    return { input, grid, cache: createRenderCache() };
  }

  return {
    async update(input) {
      if (state === null || !tryEditInPlace(state, input)) state = await buildState(input);
      const { grid, cache } = state;
      const { clipBounds } = input;
      const image = await renderHeatmapImage(grid, { ...options, clipBounds, cache });
      return { grid, image, noSignalRegion: await getNoSignalRegion(grid, clipBounds, signal) };
    },
  };
}
