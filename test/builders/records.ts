/** Valid records with neutral values. A test overrides only the fields that it is about. */
import { createId } from "~/lib/database/createId";
import type {
  AccessPoint,
  FloorPlan,
  Project,
  Reading,
  Scan,
  ScanContent,
} from "~/lib/database/records";
import { createEmptyContent } from "~/lib/database/scanContent";
import { DEFAULT_COLOR_SETTINGS } from "~/lib/settings/settings";

const CREATED_AT = "2027-01-08T10:00:00.000Z";

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: "project1",
    name: "Office",
    createdAt: CREATED_AT,
    isExample: false,
    clientName: "",
    reportNotes: "",
    ...overrides,
  };
}

export function buildScan(overrides: Partial<Scan> = {}): Scan {
  return {
    id: "scan1",
    projectId: "project1",
    mode: "floorplan",
    name: "Ground floor",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    state: "saved",
    isExample: false,
    wasOffWifi: false,
    revision: 0,
    ...DEFAULT_COLOR_SETTINGS,
    heatmapOpacity: 0.8,
    visibleLayers: ["heatmap", "plan", "readings", "photos"],
    filterApId: null,
    ...overrides,
  };
}

/** A plan of 25 by 10 m. */
export function buildFloorPlan(overrides: Partial<FloorPlan> = {}): FloorPlan {
  const scanId = overrides.scanId ?? "scan1";
  return {
    id: `${scanId}plan`,
    scanId,
    imageUri: `scans/${scanId}/plan.png`,
    widthPx: 1000,
    heightPx: 400,
    metersPerPx: 0.025,
    refLineJson: JSON.stringify({ start: { x: 0, y: 0 }, end: { x: 200, y: 0 }, lengthM: 5 }),
    originX: 0,
    originY: 0,
    rotationDeg: 0,
    ...overrides,
  };
}

export function buildAccessPoint(overrides: Partial<AccessPoint> = {}): AccessPoint {
  return {
    id: createId(),
    floorPlanId: "scan1plan",
    number: 1,
    name: "AP 1",
    x: 1,
    y: 1,
    bssids: [],
    ssid: null,
    ...overrides,
  };
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return {
    id: createId(),
    scanId: "scan1",
    t: CREATED_AT,
    dbm: -60,
    ssid: "HomeNet",
    bssid: null,
    x: 1,
    y: 1,
    z: 0,
    apId: null,
    ...overrides,
  };
}

/** A floor-plan scan gets a plan unless `overrides` says otherwise. */
export function buildScanContent(overrides: Partial<ScanContent> = {}): ScanContent {
  const scan = overrides.scan ?? buildScan();
  const floorPlan = scan.mode === "floorplan" ? buildFloorPlan({ scanId: scan.id }) : null;
  return { ...createEmptyContent(scan), floorPlan, ...overrides };
}
