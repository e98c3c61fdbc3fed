import { AR_POINT_STRIDE } from "~/services/arTracking";

import { castPoints } from "./castPoints";
import { createPose, getDirection } from "./createPose";
import { createRandom } from "./createRandom";
import { FURNITURE } from "./furniture";
import { GARDEN_DIMENSIONS } from "./garden";
import { getSimulatedDbm } from "./getSimulatedDbm";
import { HOUSE_DIMENSIONS, HOUSE_SHELL, ROOMS } from "./house";
import { getRouteDurationS, getRoutePose, ROUTE_NAMES } from "./routes";
import { getDistanceToBounds } from "./solids";
import { steerPose } from "./steerPose";

function listPoses(route) {
  const length = Math.floor(getRouteDurationS(route) * 5);
  return Array.from({ length }, (_, index) => getRoutePose(route, index / 5));
}

/** One meter from the front door, facing it. */
const POSE_AT_DOOR = createPose({ x: 5.7, y: 1.2, z: 1.1 }, getDirection(-Math.PI / 2, 0), 0);

test.each(ROUTE_NAMES)("the %s route passes through no wall or furniture", (route) => {
  const obstacles = [...HOUSE_SHELL, ...FURNITURE];

  const collisions = listPoses(route).filter(({ position }) =>
    obstacles.some((box) => getDistanceToBounds({ ...position, y: position.y - 1 }, box) < 0.1),
  );

  expect(collisions.map((pose) => pose.position)).toEqual([]);
});

test.each(ROUTE_NAMES)("the %s route closes without a jump", (route) => {
  const { position } = getRoutePose(route, getRouteDurationS(route) - 0.001);

  expect(position.y).toBeCloseTo(getRoutePose(route, 0).position.y);
});

test("the stairs route reaches the upper storey", () => {
  const floorYs = listPoses("stairs").map((pose) => pose.floorY);

  expect(Math.max(...floorYs)).toBeCloseTo(HOUSE_DIMENSIONS.storeyHeight);
});

test("the garden route descends the slope", () => {
  const floorYs = listPoses("garden").map((pose) => pose.floorY);

  expect(Math.min(...floorYs)).toBeLessThan(GARDEN_DIMENSIONS.topY - GARDEN_DIMENSIONS.drop / 2);
});

test("the routes enter every room", () => {
  const poses = ROUTE_NAMES.flatMap(listPoses);

  const unvisitedRooms = ROOMS.filter(({ storey, x, z }) => {
    const floorY = storey * HOUSE_DIMENSIONS.storeyHeight;
    const room = { x, y: [floorY, floorY + HOUSE_DIMENSIONS.ceilingHeight], z };
    return poses.every((pose) => getDistanceToBounds(pose.position, room) > 0);
  });

  expect(unvisitedRooms.map((room) => room.name)).toEqual([]);
});

test("the ground floor has both an excellent signal and a dead zone", () => {
  const dbms = listPoses("groundFloor").map((pose) => getSimulatedDbm(pose.position));

  expect(Math.max(...dbms)).toBeGreaterThan(-50);
  expect(Math.min(...dbms)).toBeLessThan(-80);
});

test("depth points lie on the surface in view", () => {
  const { values } = castPoints(POSE_AT_DOOR, "depth", createRandom());

  const zValues = values.filter((_, index) => index % AR_POINT_STRIDE === 2);

  expect(zValues).toHaveLength(2000);
  expect(zValues.every((z) => z > 0.05 && z < 0.17)).toBe(true);
});

test("feature points include outliers", () => {
  const { values } = castPoints(POSE_AT_DOOR, "features", createRandom());

  expect(values.some((z, index) => index % AR_POINT_STRIDE === 2 && z < -0.2)).toBe(true);
});

test("steering stops at a wall", () => {
  expect(steerPose(POSE_AT_DOOR, { forwardM: 2 }).position.z).toBe(POSE_AT_DOOR.position.z);
});
