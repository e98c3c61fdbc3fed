import { getFloorY } from "~/lib/ar/poseGeometry";
import type { Scan } from "~/lib/database/records";
import { getScanContent, listContentFiles } from "~/lib/database/scanContent";
import { createCloudRecorder } from "~/lib/point-cloud/cloudRecorder";
import type { SignalPoint } from "~/lib/point-cloud/pointFormat";
import { DEFAULT_LAYERS } from "~/lib/scans/createScan";
import { createTerrainRecorder } from "~/lib/terrain/terrainRecorder";
import type { ArPointBatch } from "~/services/arTracking";

import { castPoints } from "../../dev/simulation/castPoints";
import { createRandom } from "../../dev/simulation/createRandom";
import { getSimulatedDbm } from "../../dev/simulation/getSimulatedDbm";
import { getRouteDurationS, getRoutePose } from "../../dev/simulation/routes";
import { buildWalk, type ScanWithFiles } from "./pointCloud";
import { buildRecorderOptions } from "./recorderOptions";
import { buildScan } from "./records";

const BATCHES_PER_SECOND = 5;
const FLUSH_INTERVAL_S = 3;

const SCAN_BY_ROUTE = {
  stairs: { id: "stairs", mode: "scan3d", name: "Hall and stairs" },
  garden: { id: "garden", mode: "terrain", name: "Back garden" },
} as const;

interface SimulationOptions {
  source?: ArPointBatch["source"];
  /** The part of the route that is recorded. By default, one lap. */
  startS?: number;
  endS?: number;
  scan?: Partial<Scan>;
}

/** Walks a route of the simulated house with the real recorder. Needs real timers. */
export async function recordSimulatedScan(
  route: keyof typeof SCAN_BY_ROUTE,
  {
    source = "depth",
    startS = 0,
    endS = getRouteDurationS(route),
    scan: overrides,
  }: SimulationOptions = {},
): Promise<ScanWithFiles> {
  const scan = buildScan({
    ...SCAN_BY_ROUTE[route],
    visibleLayers: DEFAULT_LAYERS.scan3d,
    ...overrides,
  });
  const options = await buildRecorderOptions(scan);
  const recorder = (scan.mode === "terrain" ? createTerrainRecorder : createCloudRecorder)(options);
  const random = createRandom();
  const steps: SignalPoint[] = [];

  for (let second = startS; second < endS; second++) {
    const samplePose = getRoutePose(route, second);
    const dbm = getSimulatedDbm(samplePose.position);
    steps.push({ ...samplePose.position, y: getFloorY(samplePose), dbm });
    for (let batchIndex = 0; batchIndex < BATCHES_PER_SECOND; batchIndex++) {
      const pose = getRoutePose(route, second + batchIndex / BATCHES_PER_SECOND);
      recorder.addPoints(castPoints(pose, source, random).values, pose.position, dbm);
    }
    if (second % FLUSH_INTERVAL_S === 0) await recorder.flush();
  }
  await recorder.flush();

  const content = {
    ...(await getScanContent(options.database, scan.id))!,
    ...buildWalk(scan.id, steps),
  };
  const bytesByPath: ScanWithFiles["bytesByPath"] = {};
  for (const path of listContentFiles(content))
    bytesByPath[path] = await options.fileStorage.readBytes(path);
  return { content, bytesByPath };
}
