import type { ScanContent } from "~/lib/database/records";
import { getDistance } from "~/lib/geometry/math";

import { buildReading, buildScan, buildScanContent } from "./records";

const STEPS_PER_LEG = 5;

/** Map positions of a walk from the sample plan's entrance through its living room and kitchen. */
const WAYPOINTS = [
  { x: 0, y: 0 },
  { x: 0, y: -4.5 },
  { x: 3.2, y: -4.2 },
  { x: 0.1, y: -4.9 },
  { x: 0, y: -8.6 },
  { x: -3.3, y: -9.2 },
  { x: -3.2, y: -12.2 },
  { x: 3.6, y: -12 },
  { x: 3.6, y: -9 },
];
const ROUTER_POSITION = { x: -3, y: -11 };

/** A Heatmaps scan with no plan attached. */
export function buildSamplePlanWalk(): ScanContent {
  const scan = buildScan({ mode: "heatmap", name: "Home", visibleLayers: ["heatmap", "trail"] });
  const points = WAYPOINTS.slice(1).flatMap((end, legIndex) => {
    const start = WAYPOINTS[legIndex]!;
    return Array.from({ length: STEPS_PER_LEG }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / STEPS_PER_LEG,
      y: start.y + ((end.y - start.y) * step) / STEPS_PER_LEG,
    }));
  });
  const readings = points.map((point) =>
    buildReading({
      x: point.x,
      y: 0,
      z: point.y,
      dbm: Math.round(-40 - 3.4 * getDistance(ROUTER_POSITION, point)),
    }),
  );
  const trailPoints = readings.map(({ scanId, t, x, y, z }) => ({
    scanId,
    t,
    x,
    y,
    z,
    segmentIndex: 0,
  }));
  return buildScanContent({ scan, readings, trailPoints });
}
