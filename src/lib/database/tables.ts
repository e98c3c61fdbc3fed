import type {
  AccessPoint,
  FloorPlan,
  NoSignalMarker,
  Photo,
  PointCloudChunk,
  Project,
  Reading,
  Scan,
  SpeedResult,
  TerrainMesh,
  TrailPoint,
} from "./records";

export interface RecordByTable {
  projects: Project;
  scans: Scan;
  floorPlans: FloorPlan;
  accessPoints: AccessPoint;
  readings: Reading;
  noSignalMarkers: NoSignalMarker;
  trailPoints: TrailPoint;
  photos: Photo;
  pointCloudChunks: PointCloudChunk;
  terrainMeshes: TerrainMesh;
  speedResults: SpeedResult;
}

export type TableName = keyof RecordByTable;

/** A "boolean" is stored as 0 or 1, a "list" as a JSON array of strings, a "scalar" unchanged. */
export type ColumnType = "scalar" | "boolean" | "list";

const POSITION = { x: "scalar", y: "scalar", z: "scalar" } as const;

export const TABLE_COLUMNS: {
  [Table in TableName]: Record<keyof RecordByTable[Table], ColumnType>;
} = {
  projects: {
    id: "scalar",
    name: "scalar",
    createdAt: "scalar",
    isExample: "boolean",
    clientName: "scalar",
    reportNotes: "scalar",
  },
  scans: {
    id: "scalar",
    projectId: "scalar",
    mode: "scalar",
    name: "scalar",
    createdAt: "scalar",
    updatedAt: "scalar",
    state: "scalar",
    isExample: "boolean",
    wasOffWifi: "boolean",
    revision: "scalar",
    paletteId: "scalar",
    customHue: "scalar",
    colorMin: "scalar",
    colorMax: "scalar",
    invert: "boolean",
    heatmapOpacity: "scalar",
    visibleLayers: "list",
    filterApId: "scalar",
  },
  floorPlans: {
    id: "scalar",
    scanId: "scalar",
    imageUri: "scalar",
    widthPx: "scalar",
    heightPx: "scalar",
    metersPerPx: "scalar",
    refLineJson: "scalar",
    originX: "scalar",
    originY: "scalar",
    rotationDeg: "scalar",
  },
  accessPoints: {
    id: "scalar",
    floorPlanId: "scalar",
    number: "scalar",
    name: "scalar",
    x: "scalar",
    y: "scalar",
    bssids: "list",
    ssid: "scalar",
  },
  readings: {
    id: "scalar",
    scanId: "scalar",
    t: "scalar",
    dbm: "scalar",
    ssid: "scalar",
    bssid: "scalar",
    ...POSITION,
    apId: "scalar",
  },
  noSignalMarkers: { id: "scalar", scanId: "scalar", t: "scalar", ...POSITION },
  trailPoints: { scanId: "scalar", t: "scalar", segmentIndex: "scalar", ...POSITION },
  photos: { id: "scalar", scanId: "scalar", t: "scalar", uri: "scalar", ...POSITION },
  pointCloudChunks: { scanId: "scalar", index: "scalar", fileUri: "scalar", pointCount: "scalar" },
  terrainMeshes: { scanId: "scalar", fileUri: "scalar" },
  speedResults: {
    id: "scalar",
    at: "scalar",
    downMbps: "scalar",
    upMbps: "scalar",
    latencyMs: "scalar",
    ssid: "scalar",
    isMobileData: "boolean",
  },
};
