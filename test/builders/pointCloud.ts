/** Small, exact clouds and terrains. `simulatedScan.ts` records believable ones. */
import type { Scan, ScanContent } from "~/lib/database/records";
import type { Point3 } from "~/lib/geometry/types";
import { encodePoints, type SignalPoint } from "~/lib/point-cloud/pointFormat";
import { DEFAULT_LAYERS } from "~/lib/scans/createScan";
import { encodeTerrain } from "~/lib/terrain/terrainFile";
import { getCellCenter, getCellNumber } from "~/lib/terrain/terrainGrid";

import { buildReading, buildScan, buildScanContent } from "./records";

const START_MS = Date.parse("2027-01-08T10:00:00.000Z");
const PHONE_HEIGHT_M = 1.35;

export interface ScanWithFiles {
  content: ScanContent;
  bytesByPath: Record<string, Uint8Array>;
}

export function packPoints(points: readonly SignalPoint[]): Float32Array {
  return Float32Array.from(points.flatMap(({ x, y, z, dbm }) => [x, y, z, dbm]));
}

/** Returns the values of an ArPointBatch. */
export function packBatch(positions: readonly Point3[], confidence = 1): Float32Array {
  return Float32Array.from(positions.flatMap(({ x, y, z }) => [x, y, z, confidence]));
}

function listSteps(length: number, spacing: number): number[] {
  return Array.from({ length: Math.round(length / spacing) + 1 }, (_, index) => index * spacing);
}

/** The floor, ceiling and walls of a room with one corner at the origin. dBm falls along x. */
export function buildRoomPoints({
  length = 6,
  width = 4,
  height = 2.5,
  spacing = 0.1,
} = {}): SignalPoint[] {
  const xs = listSteps(length, spacing);
  const ys = listSteps(height, spacing);
  const zs = listSteps(width, spacing);
  return [
    ...[0, height].flatMap((y) => xs.flatMap((x) => zs.map((z) => ({ x, y, z })))),
    ...[0, width].flatMap((z) => xs.flatMap((x) => ys.map((y) => ({ x, y, z })))),
    ...[0, length].flatMap((x) => zs.flatMap((z) => ys.map((y) => ({ x, y, z })))),
  ].map((point) => ({ ...point, dbm: Math.round(-45 - (36 * point.x) / length) }));
}

/** One trail point and one reading a second, at each of the given floor positions. */
export function buildWalk(
  scanId: string,
  steps: readonly SignalPoint[],
): Pick<ScanContent, "trailPoints" | "readings"> {
  const getTime = (index: number): string => new Date(START_MS + index * 1000).toISOString();
  return {
    trailPoints: steps.map(({ x, y, z }, index) => ({
      scanId,
      t: getTime(index),
      segmentIndex: 0,
      x,
      y,
      z,
    })),
    readings: steps.map((step, index) =>
      buildReading({ ...step, scanId, t: getTime(index), y: step.y + PHONE_HEIGHT_M }),
    ),
  };
}

const STRAIGHT_WALK = [1, 2, 3, 4, 5].map((x) => ({ x, y: 0, z: 2, dbm: -45 - 6 * x }));

interface CloudScanOptions {
  scan?: Partial<Scan>;
  /** The points of each chunk. */
  chunks?: readonly (readonly SignalPoint[])[];
  steps?: readonly SignalPoint[];
}

/** By default, a walk along a room of 6 by 4 by 2.5 m. */
export function buildCloudScan({
  scan: scanOverrides,
  chunks = [buildRoomPoints()],
  steps = STRAIGHT_WALK,
}: CloudScanOptions = {}): ScanWithFiles {
  const scan = buildScan({
    mode: "scan3d",
    name: "Studio",
    visibleLayers: DEFAULT_LAYERS.scan3d,
    ...scanOverrides,
  });
  const getPath = (index: number): string => `scans/${scan.id}/chunk${index}.points`;
  const pointCloudChunks = chunks.map((points, index) => ({
    scanId: scan.id,
    index,
    fileUri: getPath(index),
    pointCount: points.length,
  }));
  return {
    content: buildScanContent({ scan, pointCloudChunks, ...buildWalk(scan.id, steps) }),
    bytesByPath: Object.fromEntries(
      chunks.map((points, index) => [getPath(index), encodePoints(packPoints(points))]),
    ),
  };
}

/** The cell centers of a slope that rises by 1 m along x. dBm falls along x. */
export function buildSlopePoints({ length = 6, width = 4 } = {}): SignalPoint[] {
  const listCenters = (size: number): number[] =>
    Array.from({ length: getCellNumber(size + 0.01) + 1 }, (_, index) => getCellCenter(index));
  return listCenters(length).flatMap((x) =>
    listCenters(width).map((z) => ({
      x,
      y: x / length,
      z,
      dbm: Math.round(-45 - (36 * x) / length),
    })),
  );
}

/** A walk up a slope of 6 by 4 m. */
export function buildTerrainScan(scanOverrides: Partial<Scan> = {}): ScanWithFiles {
  const scan = buildScan({
    mode: "terrain",
    name: "Slope",
    visibleLayers: DEFAULT_LAYERS.terrain,
    ...scanOverrides,
  });
  const fileUri = `scans/${scan.id}/ground.terrain`;
  const steps = STRAIGHT_WALK.map((step) => ({ ...step, y: step.x / 6 }));
  return {
    content: buildScanContent({
      scan,
      terrainMesh: { scanId: scan.id, fileUri },
      ...buildWalk(scan.id, steps),
    }),
    bytesByPath: { [fileUri]: encodeTerrain(packPoints(buildSlopePoints())) },
  };
}
