import type { ScanContent } from "~/lib/database/records";
import type { Point3 } from "~/lib/geometry/types";

import { packColumn, unpackColumn, type PackedColumn } from "./packedColumn";

const READING_UNITS_PER_METER = 1000;
const TRAIL_UNITS_PER_METER = 100;

type TimedPoint = Point3 & { t: string };
type PackedPoints = Record<keyof TimedPoint, PackedColumn>;

export interface PackedContent extends Omit<ScanContent, "readings" | "trailPoints"> {
  readings: PackedPoints & { dbm: PackedColumn; accessPointIndex: PackedColumn };
  trailPoints: PackedPoints & { segmentIndex: PackedColumn };
}

function packField<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  scale?: number,
): PackedColumn {
  return packColumn(items.map(getValue), scale);
}

function packPoints(points: readonly TimedPoint[], unitsPerMeter: number): PackedPoints {
  return {
    x: packField(points, ({ x }) => x, unitsPerMeter),
    y: packField(points, ({ y }) => y, unitsPerMeter),
    z: packField(points, ({ z }) => z, unitsPerMeter),
    t: packField(points, ({ t }) => Date.parse(t)),
  };
}

function unpackPoints(columns: PackedPoints, unitsPerMeter: number): TimedPoint[] {
  const xs = unpackColumn(columns.x, unitsPerMeter);
  const ys = unpackColumn(columns.y, unitsPerMeter);
  const zs = unpackColumn(columns.z, unitsPerMeter);
  return unpackColumn(columns.t).map((timeMs, index) => ({
    x: xs[index]!,
    y: ys[index]!,
    z: zs[index]!,
    t: new Date(timeMs).toISOString(),
  }));
}

/** Omits SSIDs and BSSIDs: the page shows none, and a BSSID can reveal a building's address. */
export function packContent(content: ScanContent): PackedContent {
  const { accessPoints, readings, trailPoints } = content;
  const indexByApId = new Map<string | null, number>(
    accessPoints.map(({ id }, index) => [id, index]),
  );
  return {
    ...content,
    accessPoints: accessPoints.map((accessPoint) => ({ ...accessPoint, bssids: [], ssid: null })),
    readings: {
      ...packPoints(readings, READING_UNITS_PER_METER),
      dbm: packField(readings, ({ dbm }) => dbm),
      accessPointIndex: packField(readings, ({ apId }) => indexByApId.get(apId) ?? -1),
    },
    trailPoints: {
      ...packPoints(trailPoints, TRAIL_UNITS_PER_METER),
      segmentIndex: packField(trailPoints, ({ segmentIndex }) => segmentIndex),
    },
  };
}

export function unpackContent(packed: PackedContent): ScanContent {
  const { scan, accessPoints, readings, trailPoints } = packed;
  const dbms = unpackColumn(readings.dbm);
  const accessPointIndices = unpackColumn(readings.accessPointIndex);
  const segmentIndices = unpackColumn(trailPoints.segmentIndex);
  return {
    ...packed,
    readings: unpackPoints(readings, READING_UNITS_PER_METER).map((point, index) => ({
      ...point,
      id: String(index),
      scanId: scan.id,
      dbm: dbms[index]!,
      ssid: null,
      bssid: null,
      apId: accessPoints[accessPointIndices[index]!]?.id ?? null,
    })),
    trailPoints: unpackPoints(trailPoints, TRAIL_UNITS_PER_METER).map((point, index) => ({
      ...point,
      scanId: scan.id,
      segmentIndex: segmentIndices[index]!,
    })),
  };
}
