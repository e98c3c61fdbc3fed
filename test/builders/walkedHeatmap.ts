import type { Scan, ScanContent } from "~/lib/database/records";
import { DEFAULT_LAYERS } from "~/lib/scans/createScan";

import { buildScan, buildScanContent } from "./records";
import { buildSurvey } from "./survey";

const CAMERA_HEIGHT_M = 1.4;

/** The office survey as an AR walk: the same route on (x, z), with no plan and no access points. */
export function buildWalkedHeatmap(
  scanOverrides: Partial<Scan> = {},
  readingCount?: number,
): ScanContent {
  const scan = buildScan({
    mode: "heatmap",
    name: "Evening walk",
    visibleLayers: DEFAULT_LAYERS.heatmap,
    ...scanOverrides,
  });
  const readings = buildSurvey(scan, readingCount).content.readings.map((reading) => ({
    ...reading,
    y: CAMERA_HEIGHT_M,
    z: reading.y,
    apId: null,
  }));
  const trailPoints = readings.map(({ scanId, t, x, z }) => ({
    scanId,
    t,
    x,
    y: 0,
    z,
    segmentIndex: 0,
  }));
  return buildScanContent({ scan, readings, trailPoints });
}
