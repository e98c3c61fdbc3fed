/**
 * The stored records. Times are ISO 8601 strings, lengths are meters, and every `uri` field is a
 * path relative to the documents directory.
 *
 * Positions in a floor-plan scan are plan pixels times `metersPerPx` from the top-left corner, with
 * y down and z = 0. Positions in an AR scan have y up, and their 2D map is (x, z) seen from above.
 */
import type { Point3 } from "~/lib/geometry/types";

export const SCAN_MODES = ["floorplan", "heatmap", "scan3d", "terrain"] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

/** A scan is unfinished in every state but "saved". */
export const SCAN_STATES = ["recording", "paused", "saved"] as const;
export type ScanState = (typeof SCAN_STATES)[number];

export const PALETTE_IDS = ["signal", "viridis", "thermal", "custom"] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

/** "heatmap" is the signal-colored layer of any mode: the raster, the cloud or the ground. */
export const LAYER_IDS = ["heatmap", "plan", "readings", "trail", "photos", "dimensions"] as const;
export type LayerId = (typeof LAYER_IDS)[number];

export interface Project {
  id: string;
  name: string;
  createdAt: string;
  isExample: boolean;
  clientName: string;
  reportNotes: string;
}

export interface ColorSettings {
  paletteId: PaletteId;
  /** Hue in degrees of the "custom" palette. */
  customHue: number;
  colorMin: number;
  colorMax: number;
  invert: boolean;
}

export interface ScanDisplay extends ColorSettings {
  heatmapOpacity: number;
  visibleLayers: LayerId[];
  /** The access point whose readings are shown, or null for all readings. */
  filterApId: string | null;
}

export interface Scan extends ScanDisplay {
  id: string;
  projectId: string;
  mode: ScanMode;
  name: string;
  createdAt: string;
  updatedAt: string;
  state: ScanState;
  isExample: boolean;
  /** Whether the phone was off Wi-Fi during part of an AR capture. */
  wasOffWifi: boolean;
  /** Increases with every change to the scan's content. Cached results are keyed by it. */
  revision: number;
}

export interface Reading extends Point3 {
  id: string;
  scanId: string;
  t: string;
  dbm: number;
  ssid: string | null;
  bssid: string | null;
  apId: string | null;
}

/**
 * A plan pixel p lies at origin + rotate(p * metersPerPx, rotationDeg) on the map, with rotation
 * clockwise on screen. Origin and rotation are 0 unless the plan is attached to an AR scan.
 */
export interface FloorPlan {
  id: string;
  scanId: string;
  imageUri: string;
  widthPx: number;
  heightPx: number;
  metersPerPx: number;
  refLineJson: string;
  originX: number;
  originY: number;
  rotationDeg: number;
}

export interface AccessPoint {
  id: string;
  floorPlanId: string;
  /** The label on the map. It stays the same when other access points are deleted. */
  number: number;
  name: string;
  x: number;
  y: number;
  /** The network ID is a list of normalized BSSIDs, or an SSID, or neither. */
  bssids: string[];
  ssid: string | null;
}

export interface NoSignalMarker extends Point3 {
  id: string;
  scanId: string;
  t: string;
}

/** A position on the floor under the camera. No line joins points of different segments. */
export interface TrailPoint extends Point3 {
  scanId: string;
  t: string;
  segmentIndex: number;
}

export interface Photo extends Point3 {
  id: string;
  scanId: string;
  t: string;
  uri: string;
}

export interface PointCloudChunk {
  scanId: string;
  index: number;
  fileUri: string;
  pointCount: number;
}

export interface TerrainMesh {
  scanId: string;
  fileUri: string;
}

export interface SpeedResult {
  id: string;
  at: string;
  downMbps: number;
  upMbps: number;
  latencyMs: number;
  /** Null on mobile data, and for a Wi-Fi network whose name was unknown. */
  ssid: string | null;
  isMobileData: boolean;
}

/** A scan with every record that belongs to it. Timed records are in time order. */
export interface ScanContent {
  scan: Scan;
  floorPlan: FloorPlan | null;
  accessPoints: AccessPoint[];
  readings: Reading[];
  noSignalMarkers: NoSignalMarker[];
  trailPoints: TrailPoint[];
  photos: Photo[];
  pointCloudChunks: PointCloudChunk[];
  terrainMesh: TerrainMesh | null;
}
