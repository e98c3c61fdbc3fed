/** A believable survey of the office in planImage.ts, with a weak kitchen. */
import type { AccessPoint, Reading, Scan, ScanContent } from "~/lib/database/records";
import { getDistance } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";

import {
  buildPlanImage,
  PLAN_HEIGHT_M,
  PLAN_PIXELS_PER_METER,
  PLAN_WALLS,
  PLAN_WIDTH_M,
} from "./planImage";
import {
  buildAccessPoint,
  buildFloorPlan,
  buildReading,
  buildScan,
  buildScanContent,
} from "./records";

const COLUMN_COUNT = 8;
const ROW_COUNT = 10;
const READING_INTERVAL_MS = 6000;
const DBM_AT_ONE_METER = -40;
const LOSS_PER_DECADE_DB = 24;
const WALL_LOSS_DB = 6;
const APPLIANCES = { x: 1, y: 14, lossDb: 13, radiusM: 4 };

function countWallsBetween(from: Point, to: Point): number {
  const getSide = (a: Point, b: Point, point: Point): number =>
    Math.sign((b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x));
  return PLAN_WALLS.filter(([x1, y1, x2, y2]) => {
    const [start, end] = [
      { x: x1, y: y1 },
      { x: x2, y: y2 },
    ];
    return (
      getSide(from, to, start) !== getSide(from, to, end) &&
      getSide(start, end, from) !== getSide(start, end, to)
    );
  }).length;
}

function estimateDbm(accessPoint: Point, point: Point): number {
  const applianceShare = Math.max(0, 1 - getDistance(point, APPLIANCES) / APPLIANCES.radiusM);
  return Math.round(
    DBM_AT_ONE_METER -
      LOSS_PER_DECADE_DB * Math.log10(Math.max(1, getDistance(accessPoint, point))) -
      WALL_LOSS_DB * countWallsBetween(accessPoint, point) -
      APPLIANCES.lossDb * applianceShare,
  );
}

/** The walk goes back and forth, row by row, and strays from the grid as a person does. */
function getWalkPoint(index: number): Point {
  const row = Math.floor(index / COLUMN_COUNT);
  const column = row % 2 === 0 ? index % COLUMN_COUNT : COLUMN_COUNT - 1 - (index % COLUMN_COUNT);
  return {
    x: 1 + column * 1.43 + 0.3 * Math.sin(index * 12.9),
    y: 1.1 + row * 1.43 + 0.3 * Math.sin(index * 78.2),
  };
}

function buildWalkReading(scan: Scan, accessPoints: AccessPoint[], index: number): Reading {
  const point = getWalkPoint(index);
  const strongest = accessPoints.reduce((best, candidate) =>
    estimateDbm(candidate, point) > estimateDbm(best, point) ? candidate : best,
  );
  return buildReading({
    ...point,
    id: `${scan.id}reading${index}`,
    scanId: scan.id,
    t: new Date(Date.parse(scan.createdAt) + index * READING_INTERVAL_MS).toISOString(),
    dbm: estimateDbm(strongest, point),
    ssid: "Harbor-Staff",
    bssid: strongest.bssids[0] ?? null,
    apId: strongest.id,
  });
}

export interface Survey {
  content: ScanContent;
  /** The files that `content` refers to. */
  bytesByPath: Record<string, Uint8Array>;
}

/** Has the access points "Lobby" and "Studio". Fewer than 80 readings leave the far end unsurveyed. */
export function buildSurvey(
  scanOverrides: Partial<Scan> = {},
  readingCount = COLUMN_COUNT * ROW_COUNT,
): Survey {
  const scan = buildScan(scanOverrides);
  const floorPlan = buildFloorPlan({
    scanId: scan.id,
    widthPx: PLAN_WIDTH_M * PLAN_PIXELS_PER_METER,
    heightPx: PLAN_HEIGHT_M * PLAN_PIXELS_PER_METER,
    metersPerPx: 1 / PLAN_PIXELS_PER_METER,
    refLineJson: JSON.stringify({ start: { x: 20, y: 20 }, end: { x: 940, y: 20 }, lengthM: 11.5 }),
  });
  const accessPoints = [
    { number: 1, name: "Lobby", x: 2.4, y: 2.6, bssids: ["02:00:00:00:01:01"] },
    { number: 2, name: "Studio", x: 9, y: 7.4, bssids: ["02:00:00:00:01:02"] },
  ].map((fields) =>
    buildAccessPoint({ ...fields, id: `${scan.id}ap${fields.number}`, floorPlanId: floorPlan.id }),
  );
  const readings = Array.from({ length: readingCount }, (_, index) =>
    buildWalkReading(scan, accessPoints, index),
  );
  return {
    content: buildScanContent({ scan, floorPlan, accessPoints, readings }),
    bytesByPath: { [floorPlan.imageUri]: buildPlanImage() },
  };
}
