import type { ColorSettings, LayerId } from "~/lib/database/records";
import { colorizeHeatmapImage } from "~/lib/heatmap/heatmapImage";
import { pickColorSettings } from "~/lib/heatmap/palettes";

import type { Heatmap } from "./heatmapBuilder";
import type { MapDescription, MapPlan } from "./mapDescription";
import type { MapGeometry } from "./mapGeometry";

/** One shared array, so that a hidden layer keeps its identity between descriptions. */
const HIDDEN_LAYER: readonly never[] = [];

/** The default heatmap opacity, at which walls stay black. */
const PLAN_FADE_START_OPACITY = 0.8;
const MAX_PLAN_FADE = 0.65;

interface MapAppearance extends ColorSettings {
  heatmapOpacity: number;
  visibleLayers: readonly LayerId[];
}

/** Without a plan nothing has to show through, and a dark background would only dull the colors. */
function getRasterOpacity(heatmapOpacity: number, hasPlan: boolean): number {
  return hasPlan ? heatmapOpacity : 1 - (1 - heatmapOpacity) ** 2;
}

/** The heatmap is multiplied onto the plan, so a dark plan has to fade for it to show. */
function fadePlan(plan: MapPlan, heatmapOpacity: number): MapPlan {
  const fade = (heatmapOpacity - PLAN_FADE_START_OPACITY) / (1 - PLAN_FADE_START_OPACITY);
  return fade > 0 ? { ...plan, opacity: 1 - MAX_PLAN_FADE * fade } : plan;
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
    plan: plan && layers.has("heatmap") ? fadePlan(plan, appearance.heatmapOpacity) : plan,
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
