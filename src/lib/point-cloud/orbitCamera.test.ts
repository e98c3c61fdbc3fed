import fc from "fast-check";

import { buildCloudScan, buildRoomPoints, packPoints } from "../../../test/builders/pointCloud";
import { projectDimensionLines } from "./dimensionLines";
import { createPresetView, VIEW_PRESETS } from "./modelView";
import {
  createProjector,
  getViewProjectionMatrix,
  panCamera,
  rotateCamera,
  zoomCamera,
} from "./orbitCamera";
import { projectTrail } from "./projectTrail";
import { createCloudModel } from "./scanModel";

const SIZE = { width: 400, height: 600 };
const ROOM = buildRoomPoints();
const MODEL = createCloudModel(packPoints(ROOM), []);
const { camera: CAMERA } = createPresetView(MODEL, "perspective", SIZE);

function expectNear(point, expectedPoint) {
  expect(Math.hypot(point.x - expectedPoint.x, point.y - expectedPoint.y)).toBeLessThan(0.01);
}

test("the GL matrix puts a point where the projector does, within the clip volume", () => {
  const angle = fc.double({ min: -1.5, max: 1.5, noNaN: true });
  const pose = fc.record({ yawRadians: angle, pitchRadians: angle, isOrthographic: fc.boolean() });
  const property = fc.property(pose, fc.nat(ROOM.length - 1), (changes, index) => {
    const camera = { ...CAMERA, ...changes };
    const { x, y, z } = ROOM[index];
    const matrix = getViewProjectionMatrix(camera, SIZE, 10);
    const [clipX, clipY, clipZ, w] = [0, 1, 2, 3].map(
      (row) => matrix[row] * x + matrix[row + 4] * y + matrix[row + 8] * z + matrix[row + 12],
    );
    const position = {
      x: (SIZE.width * (1 + clipX / w)) / 2,
      y: (SIZE.height * (1 - clipY / w)) / 2,
    };
    expectNear(position, createProjector(camera, SIZE)({ x, y, z }));
    expect(Math.abs(clipZ)).toBeLessThan(w);
  });
  fc.assert(property);
});

test("a pan moves the target with the finger", () => {
  const camera = panCamera(CAMERA, { x: 30, y: -50 }, SIZE);
  expectNear(createProjector(camera, SIZE)(CAMERA.target), { x: 230, y: 250 });
});

test("a zoom magnifies about its focus", () => {
  const camera = zoomCamera(CAMERA, 2, { x: 100, y: 300 }, SIZE);
  expectNear(createProjector(camera, SIZE)(CAMERA.target), { x: 300, y: 300 });
});

test("an orbit stops straight above the model", () => {
  expect(rotateCamera(CAMERA, { x: 0, y: 5000 }).pitchRadians).toBe(Math.PI / 2);
});

test.each(VIEW_PRESETS)("the %s view shows the whole model", (preset) => {
  const project = createProjector(createPresetView(MODEL, preset, SIZE).camera, SIZE);
  const isOutside = ({ x, y }) => x < 0 || y < 0 || x > SIZE.width || y > SIZE.height;
  expect(ROOM.map(project).filter(isOutside)).toEqual([]);
});

test.each([
  ["perspective", ["length", "width", "height"]],
  ["top", ["length", "width"]],
  ["front", ["length", "height"]],
])("the %s view has the dimension lines %j", (preset, expectedDimensions) => {
  const lines = projectDimensionLines(MODEL.box, createPresetView(MODEL, preset, SIZE), SIZE);
  expect(lines.map((line) => line.dimension)).toEqual(expectedDimensions);
});

test("a walk of 4 m ahead and 2 m to the right is a right turn in the top view", () => {
  const steps = [
    { x: 1, y: 0, z: 4, dbm: -50 },
    { x: 1, y: 0, z: 0, dbm: -50 },
    { x: 3, y: 0, z: 0, dbm: -50 },
  ];
  const { trailPoints } = buildCloudScan({ chunks: [], steps }).content;
  const project = createProjector(createPresetView(MODEL, "top", SIZE).camera, SIZE);
  const [startX, startY, cornerX, cornerY, endX, endY] = projectTrail(trailPoints, null, project)
    .match(/[\d.]+/g)
    .map(Number);

  const { scale } = project(steps[0]);
  const legs = [cornerX - startX, cornerY - startY, endX - cornerX, endY - cornerY];
  expect(legs.map((length) => length / scale)).toEqual(
    [0, -4, 2, 0].map((meters) => expect.closeTo(meters, 1)),
  );
});
