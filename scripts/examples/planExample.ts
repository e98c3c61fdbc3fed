import { readFileSync } from "node:fs";

import type { AccessPoint, Reading } from "~/lib/database/records";
import { getScanDirectory } from "~/lib/files/paths";
import { getDistance } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";

import { createRandom } from "../../dev/simulation/createRandom";
import type { ScanWithFiles } from "../../test/builders/pointCloud";
import {
  buildAccessPoint,
  buildFloorPlan,
  buildReading,
  buildScanContent,
} from "../../test/builders/records";
import { SAMPLE_PLAN } from "../sample-plan/samplePlan";
import { addFading, createExampleScan, EXAMPLE_SSID, getExampleTime } from "./exampleRecords";

const READING_INTERVAL_S = 6;
const DBM_AT_ONE_METER = -33;
const PATH_LOSS_EXPONENT = 2.7;
const WALL_LOSS_DB = 8;

/** Both are far from the main bedroom, which leaves a dead zone in the dressing room behind it. */
const ACCESS_POINTS = [
  { number: 1, name: "Router", x: 4.12, y: 2.15, bssids: ["02:00:00:00:00:01"] },
  { number: 2, name: "Mesh node", x: 1.25, y: 7.5, bssids: ["02:00:00:00:00:02"] },
];

/** The x,y positions of the readings in plan meters, room by room in walking order. */
const WALK = {
  entry: "5.4,14.3 6.6,14.35 5.35,13.3 5.2,12.35",
  secondBedroom: "4.1,12.4 3.45,13.3 3.5,14.4 2.3,14.5 1.5,14.45 1.5,12.1 3.2,12.05 5.1,12",
  bath: "5.4,10.3 4.1,10.15 3.6,10.9 1.9,10.9 1.9,9.95 3.5,9.9 5.1,9.7",
  study: "5.1,8.85 4,8.8 2.8,8.85 1.85,8.75 2.2,7.1 3,7.85 4,7.9 5.2,8.3 5.4,7.2",
  livingRoom: "5.3,6.2 4.2,5.7 3.7,5 1.3,5.4 1.7,4.3 1.8,3.1 1.9,1.9 3,2.2 3.3,3.4 3.3,4.4",
  dining: "4.9,5 5,3.8 5.05,2.7 5.2,1.8 6.4,1.85 7.4,2.3 7.35,3.5 7.3,4.7",
  kitchen: "8.4,4.9 9.15,3.8 9.1,2.5 8.3,2.4 9.2,4.8 8.9,6.05 7.5,6 5.8,6",
  utility: "5.7,7.9 6.7,8.3 7.6,8.05 6.6,8.05 5.7,8.7",
  mainBedroom: "5.7,9.5 6.8,9.5 7.5,10.1 8.65,9.2",
  enSuite: "8.7,8.4 9.8,7.9 8.5,7.45 8.85,8.6",
  mainBedroomWindow: "9.7,10.1 8.8,10.7 9.7,11.3 8.75,11.8 8.6,12.7 7.4,12.7",
  dressingRoom: "8.4,13.4 9.8,13.5 9.7,14.1 8.2,14.1",
};

function parseWalk(): Point[] {
  return Object.values(WALK)
    .flatMap((positions) => positions.split(" "))
    .map((pair) => {
      const [x = 0, y = 0] = pair.split(",").map(Number);
      return { x, y };
    });
}

function getSideOfLine(start: Point, end: Point, { x, y }: Point): number {
  return Math.sign((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x));
}

/** Log-distance path loss, plus a fixed loss for each wall on the straight path. */
function estimateDbm(source: Point, position: Point): number {
  const crossedWalls = SAMPLE_PLAN.walls.filter(
    ({ start, end }) =>
      getSideOfLine(source, position, start) !== getSideOfLine(source, position, end) &&
      getSideOfLine(start, end, source) !== getSideOfLine(start, end, position),
  );
  const distanceM = Math.max(1, getDistance(source, position));
  const pathLossDb = 10 * PATH_LOSS_EXPONENT * Math.log10(distanceM);
  return DBM_AT_ONE_METER - pathLossDb - WALL_LOSS_DB * crossedWalls.length;
}

function createReadings(scanId: string, accessPoints: readonly AccessPoint[]): Reading[] {
  const random = createRandom();
  return parseWalk().map((position, index) => {
    const strongest = accessPoints.reduce((best, candidate) =>
      estimateDbm(candidate, position) > estimateDbm(best, position) ? candidate : best,
    );
    return buildReading({
      ...position,
      id: `${scanId}-reading-${index}`,
      scanId,
      t: getExampleTime(index * READING_INTERVAL_S),
      dbm: addFading(estimateDbm(strongest, position), random),
      ssid: EXAMPLE_SSID,
      bssid: strongest.bssids[0] ?? null,
      apId: strongest.id,
    });
  });
}

export function createPlanExample(): ScanWithFiles {
  const scan = createExampleScan("floorplan", "City apartment");
  const { widthPx, heightPx, metersPerPx, referenceLine } = SAMPLE_PLAN;
  const floorPlan = buildFloorPlan({
    id: `${scan.id}-plan`,
    scanId: scan.id,
    imageUri: `${getScanDirectory(scan.id)}/plan.png`,
    widthPx,
    heightPx,
    metersPerPx,
    refLineJson: JSON.stringify(referenceLine),
  });
  const accessPoints = ACCESS_POINTS.map((fields) =>
    buildAccessPoint({
      ...fields,
      id: `${scan.id}-ap-${fields.number}`,
      floorPlanId: floorPlan.id,
    }),
  );
  const readings = createReadings(scan.id, accessPoints);
  return {
    content: buildScanContent({ scan, floorPlan, accessPoints, readings }),
    bytesByPath: { [floorPlan.imageUri]: readFileSync("assets/examples/sample-plan.png") },
  };
}
