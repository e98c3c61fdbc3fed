import { buildRoomPoints, packPoints } from "../../../test/builders/pointCloud";
import { createPresetView, VIEW_PRESETS } from "./modelView";
import { createProjector } from "./orbitCamera";
import { pickPoint } from "./pickPoint";
import { createCloudModel } from "./scanModel";

const SIZE = { width: 400, height: 600 };
const ROOM = createCloudModel(packPoints(buildRoomPoints({ spacing: 0.05 })), [
  { x: 3, y: 0, z: 2 },
]);
const SCATTERED_POINTS = [
  { x: 0, y: 0, z: 0, dbm: -41 },
  { x: 5, y: 1, z: 1, dbm: -62 },
  { x: 2, y: 2, z: 4, dbm: -83 },
];
const SCATTERED = createCloudModel(packPoints(SCATTERED_POINTS), []);

function pickAt(model, preset, position, { offsetX = 0, ...viewChanges } = {}) {
  const view = { ...createPresetView(model, preset, SIZE), ...viewChanges };
  const { x, y } = createProjector(view.camera, SIZE)(position);
  return pickPoint(model, view, SIZE, { x: x + offsetX, y });
}

test.each(VIEW_PRESETS)("returns the stored point near a tap in the %s view", (preset) => {
  const pickedPoints = SCATTERED_POINTS.map((point) =>
    pickAt(SCATTERED, preset, point, { offsetX: 15, isCutaway: false }),
  );
  expect(pickedPoints).toEqual(SCATTERED_POINTS);
});

test("returns null for a tap beside every point", () => {
  expect(pickAt(SCATTERED, "top", SCATTERED_POINTS[0], { offsetX: 40 })).toBeNull();
});

test("picks the ceiling that occludes the floor", () => {
  expect(pickAt(ROOM, "top", ROOM.box.center, { isCutaway: false }).y).toBe(2.5);
});

test("picks the floor when the cutaway hides the ceiling", () => {
  expect(pickAt(ROOM, "top", ROOM.box.center).y).toBe(0);
});

test("picks the far wall when the cutaway hides the near one", () => {
  expect(pickAt(ROOM, "front", ROOM.box.center).z).toBe(0);
});

test("ignores points outside the slice", () => {
  const slice = { minY: -Infinity, maxY: 2 };
  expect(pickAt(ROOM, "top", ROOM.box.center, { slice, isCutaway: false }).y).toBe(0);
});
