/** The 3D Scan and the terrain map, recorded in the simulated house by the app's own recorders. */
import type { ScanContent } from "~/lib/database/records";
import { getScanDirectory } from "~/lib/files/paths";
import { decodePoints, encodePoints, getPoint, POINT_STRIDE } from "~/lib/point-cloud/pointFormat";

import { packPoints, type ScanWithFiles } from "../../test/builders/pointCloud";
import { recordSimulatedScan } from "../../test/builders/simulatedScan";
import { createExampleScan, EXAMPLE_SSID } from "./exampleRecords";

/** A power of two, so that a rounded float32 ends in zero bytes, which compress well. */
const STEPS_PER_METER = 64;

/** Rounds and sorts the points, which shrinks them to a third in the archive. */
function compactPoints(bytes: Uint8Array): Uint8Array {
  const values = decodePoints(bytes).map(
    (value) => Math.round(value * STEPS_PER_METER) / STEPS_PER_METER,
  );
  const points = Array.from({ length: values.length / POINT_STRIDE }, (_, index) =>
    getPoint(values, index),
  );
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
  return {
    content: { ...normalizeRecords(content, scan), terrainMesh: { scanId: scan.id, fileUri } },
    bytesByPath: { [fileUri]: bytesByPath[content.terrainMesh!.fileUri]! },
  };
}
