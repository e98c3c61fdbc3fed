import { readFileSync } from "node:fs";
import { basename } from "node:path";

import { getScanDirectory } from "~/lib/files/paths";

import { createRandom } from "../../dev/simulation/createRandom";
import { getSimulatedDbm } from "../../dev/simulation/getSimulatedDbm";
import { getRouteDurationS, getRoutePose } from "../../dev/simulation/routes";
import type { ScanWithFiles } from "../../test/builders/pointCloud";
import { buildReading, buildScanContent } from "../../test/builders/records";
import { addFading, createExampleScan, EXAMPLE_SSID, getExampleTime } from "./exampleRecords";
import { PHOTO_VIEWPOINTS } from "./photoViewpoints";

/** The route is walked at this share of its speed, as a careful surveyor would. */
const SPEED_FACTOR = 0.5;

/** One lap of the simulated house's ground floor, with a reading each second. */
export function createHeatmapExample(): ScanWithFiles {
  const scan = createExampleScan("heatmap", "Downstairs");
  const scanId = scan.id;
  const random = createRandom();
  const durationS = Math.floor(getRouteDurationS("groundFloor") / SPEED_FACTOR);

  const readings = Array.from({ length: durationS }, (_, second) => {
    const { position } = getRoutePose("groundFloor", second * SPEED_FACTOR);
    return buildReading({
      ...position,
      id: `${scanId}-reading-${second}`,
      scanId,
      t: getExampleTime(second),
      dbm: addFading(getSimulatedDbm(position), random),
      ssid: EXAMPLE_SSID,
    });
  });
  const trailPoints = readings.map(({ t, x, z }) => ({ scanId, t, x, y: 0, z, segmentIndex: 0 }));

  const bytesByPath: ScanWithFiles["bytesByPath"] = {};
  const photos = PHOTO_VIEWPOINTS.map(({ imagePath, routeTimeS }, index) => {
    const uri = `${getScanDirectory(scanId)}/${basename(imagePath)}`;
    bytesByPath[uri] = readFileSync(imagePath);
    return {
      ...getRoutePose("groundFloor", routeTimeS).position,
      id: `${scanId}-photo-${index}`,
      scanId,
      t: getExampleTime(routeTimeS / SPEED_FACTOR),
      uri,
    };
  });
  return { content: buildScanContent({ scan, readings, trailPoints, photos }), bytesByPath };
}
