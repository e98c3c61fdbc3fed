import { buildPose } from "../../../test/builders/arPose";
import { getFloorY, getHeadingRadians, selectFloorY } from "./poseGeometry";

test.each([
  ["no plane", [], null],
  ["a table above the floor", [-0.6, -1.4], -1.4],
  ["only a table", [-0.6], null],
  ["a rug's plane and the floor", [-1.38, -1.4], -1.4],
  ["the storey below", [-4.2, -1.4], -1.4],
])("the floor is selected from %s", (_name, planeYs, expectedFloorY) => {
  expect(selectFloorY(planeYs, 0)).toBe(expectedFloorY);
});

test("an undetected floor is estimated from the height of the phone", () => {
  const pose = buildPose({ position: { x: 0, y: 2, z: 0 }, floorY: null });

  expect(getFloorY(pose)).toBeCloseTo(0.65);
});

test("looking along -z points up on the map", () => {
  expect(getHeadingRadians(buildPose())).toBeCloseTo(-Math.PI / 2);
});
