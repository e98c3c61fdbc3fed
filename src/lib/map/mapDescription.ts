/** What to draw, in map meters with y down. The viewer, thumbnails and exports all draw this. */
import type { ColorSettings } from "~/lib/database/records";
import type { Point, Rect } from "~/lib/geometry/types";

export interface MapPlan {
  imagePath: string;
  /** The plan before rotation. It is rotated clockwise about its top-left corner. */
  bounds: Rect;
  rotationDeg: number;
  /** Below 1 the plan fades into white. Defaults to 1. */
  opacity?: number;
}

export interface MapRaster {
  /** A PNG data URI of bounded size, to be drawn with smoothing. */
  imageUri: string;
  bounds: Rect;
  opacity: number;
}

export interface MapMarker extends Point {
  id: string;
}

export interface MapReading extends MapMarker {
  dbm: number;
  t: string;
  apId: string | null;
}

interface NumberedMapMarker extends MapMarker {
  number: number;
}

export interface MapAccessPoint extends NumberedMapMarker {
  name: string;
}

export interface MapPhoto extends NumberedMapMarker {
  imagePath: string;
}

/** A hidden layer is null or empty. The access-point filter is already applied. */
export interface MapDescription {
  /** The region that shows the whole map. */
  bounds: Rect;
  plan: MapPlan | null;
  raster: MapRaster | null;
  /** The region to hatch around no-signal markers, as rectangles that do not overlap. */
  noSignalRegion: readonly Rect[];
  readings: readonly MapReading[];
  trailSegments: readonly (readonly Point[])[];
  accessPoints: readonly MapAccessPoint[];
  noSignalMarkers: readonly MapMarker[];
  photos: readonly MapPhoto[];
  /** The rectangle whose width and height get dimension lines. */
  dimensionBounds: Rect | null;
  colorSettings: ColorSettings;
  /** The access point whose readings are shown, or null for all readings. */
  filter: MapAccessPoint | null;
}
