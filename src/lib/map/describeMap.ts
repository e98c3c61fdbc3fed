import type { ColorSettings, LayerId } from "~/lib/database/records";
import { colorizeHeatmapImage } from "~/lib/heatmap/heatmapImage";
import { pickColorSettings } from "~/lib/heatmap/palettes";

import type { Heatmap } from "./heatmapBuilder";
import type { MapDescription } from "./mapDescription";
import type { MapGeometry } from "./mapGeometry";

/** One shared array, so that a hidden layer keeps its identity between descriptions. */
const HIDDEN_LAYER: readonly never[] = [];

interface MapAppearance extends ColorSettings {
  heatmapOpacity: number;
  visibleLayers: readonly LayerId[];
}

/** Without a plan nothing has to show through, and a dark background would only dull the colors. */
function getRasterOpacity(heatmapOpacity: number, hasPlan: boolean): number {
  return hasPlan ? heatmapOpacity : 1 - (1 - heatmapOpacity) ** 2;
}

/** Applies the display choices. This is cheap: nothing is interpolated or encoded again. */
export function describeMap(
  geometry: MapGeometry,
  heatmap: Heatmap | null,
  appearance: MapAppearance,
): MapDescription {
  const layers = new Set(appearance.visibleLayers);
  const colorSettings = pickColorSettings(appearance);
  const visibleHeatmap = layers.has("heatmap") ? heatmap : null;
  const image = visibleHeatmap?.image ?? null;
  const plan = layers.has("plan") ? geometry.plan : null;
  return {
    bounds: geometry.bounds,
    plan,
    raster: image && {
      imageUri: colorizeHeatmapImage(image, colorSettings),
      bounds: image.bounds,
      opacity: getRasterOpacity(appearance.heatmapOpacity, plan !== null),
    },
    noSignalRegion: visibleHeatmap?.noSignalRegion ?? HIDDEN_LAYER,
    readings: layers.has("readings") ? geometry.readings : HIDDEN_LAYER,
    trailSegments: layers.has("trail") ? geometry.trailSegments : HIDDEN_LAYER,
    accessPoints: geometry.accessPoints,
    noSignalMarkers: geometry.noSignalMarkers,
    photos: layers.has("photos") ? geometry.photos : HIDDEN_LAYER,
    dimensionBounds: layers.has("dimensions") ? geometry.dimensionBounds : null,
    colorSettings,
    filter: geometry.filter,
  };
}
