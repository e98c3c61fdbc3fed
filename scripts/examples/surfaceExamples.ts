/** The 3D Scan and the terrain map, recorded in the simulated house by the app's own recorders. */
import type { ScanContent } from "~/lib/database/records";
import { getScanDirectory } from "~/lib/files/paths";
import type { Point3 } from "~/lib/geometry/types";
import {
  decodePoints,
  encodePoints,
  getPoint,
  POINT_STRIDE,
  type SignalPoint,
} from "~/lib/point-cloud/pointFormat";
import { decodeTerrain, encodeTerrain } from "~/lib/terrain/terrainFile";

import { packPoints, type ScanWithFiles } from "../../test/builders/pointCloud";
import { recordSimulatedScan } from "../../test/builders/simulatedScan";
import { createExampleScan, EXAMPLE_SSID } from "./exampleRecords";

/** A power of two, so that a rounded float32 ends in zero bytes, which compress well. */
const STEPS_PER_METER = 64;

const PATIO_ACCESS_POINT = { x: 4.5, z: 8.2 };
const DBM_AT_ONE_METER = -33;
const PATH_LOSS_EXPONENT = 2.8;
/** Foliage absorbs the signal in the far corner of the garden. */
const SHRUBS = { x: 10.5, z: 17.5, radiusM: 5, lossDb: 26 };

function unpackPoints(values: Float32Array): SignalPoint[] {
  return Array.from({ length: values.length / POINT_STRIDE }, (_, index) =>
    getPoint(values, index),
  );
}

/** The house's own router leaves the whole garden weak, so this example has an outdoor one. */
function applyGardenSignal<Position extends Point3>(position: Position): Position {
  const getDistanceTo = ({ x, z }: Pick<Point3, "x" | "z">): number =>
    Math.hypot(position.x - x, position.z - z);
  const pathLossDb =
    10 * PATH_LOSS_EXPONENT * Math.log10(Math.max(1, getDistanceTo(PATIO_ACCESS_POINT)));
  const foliageLossDb = SHRUBS.lossDb * Math.exp(-((getDistanceTo(SHRUBS) / SHRUBS.radiusM) ** 2));
  return { ...position, dbm: Math.round(DBM_AT_ONE_METER - pathLossDb - foliageLossDb) };
}

/** Rounds and sorts the points, which shrinks them to a third in the archive. */
function compactPoints(bytes: Uint8Array): Uint8Array {
  const values = decodePoints(bytes).map(
    (value) => Math.round(value * STEPS_PER_METER) / STEPS_PER_METER,
  );
  const points = unpackPoints(values);
  points.sort((left, right) => left.dbm - right.dbm || left.y - right.y || left.z - right.z);
  return encodePoints(packPoints(points));
}

/** Replaces the random ids and the times of the recording, which would differ on each run. */
function normalizeRecords(content: ScanContent, scan: ScanContent["scan"]): ScanContent {
  const readings = content.readings.map((reading, index) => ({
    ...reading,
    id: `${scan.id}-reading-${index}`,
    ssid: EXAMPLE_SSID,
  }));
  return { ...content, scan, readings };
}

export async function recordCloudExample(): Promise<ScanWithFiles> {
  const scan = createExampleScan("scan3d", "Up the stairs");
  const recording = await recordSimulatedScan("stairs", { scan });
  const bytesByPath: ScanWithFiles["bytesByPath"] = {};
  const pointCloudChunks = recording.content.pointCloudChunks.map((chunk) => {
    const fileUri = `${getScanDirectory(scan.id)}/chunk-${chunk.index}.points`;
    bytesByPath[fileUri] = compactPoints(recording.bytesByPath[chunk.fileUri]!);
    return { ...chunk, fileUri };
  });
  return {
    content: { ...normalizeRecords(recording.content, scan), pointCloudChunks },
    bytesByPath,
  };
}

export async function recordTerrainExample(): Promise<ScanWithFiles> {
  const scan = createExampleScan("terrain", "Back garden");
  const { content, bytesByPath } = await recordSimulatedScan("garden", { scan });
  const fileUri = `${getScanDirectory(scan.id)}/ground.terrain`;
  const { points } = decodeTerrain(bytesByPath[content.terrainMesh!.fileUri]!);
  const readings = content.readings.map(applyGardenSignal);
  return {
    content: {
      ...normalizeRecords({ ...content, readings }, scan),
      terrainMesh: { scanId: scan.id, fileUri },
    },
    bytesByPath: {
      [fileUri]: encodeTerrain(packPoints(unpackPoints(points).map(applyGardenSignal))),
    },
  };
}
