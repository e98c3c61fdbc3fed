import { buildPose } from "../../../test/builders/arPose";
import { createMotionMonitor } from "./motionMonitor";

const UPRIGHT_GRAVITY = { x: 0, y: -9.8, z: 0 };

function sustainMotion(durationMs, { rotationRateDegPerS = 0, gravity = UPRIGHT_GRAVITY }) {
  const monitor = createMotionMonitor();
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 100)
    monitor.addMotionSample({ timeMs, rotationRateDegPerS, gravity });
  return monitor;
}

function getHintAfterMoving(speedMPerS, trackingState) {
  const monitor = createMotionMonitor();
  for (let timeMs = 0; timeMs <= 3000; timeMs += 100) {
    const position = { x: (speedMPerS * timeMs) / 1000, y: 0, z: 0 };
    monitor.addPose(buildPose({ timeMs, position, trackingState }));
  }
  return monitor.getHint(3000);
}

test.each([
  ["upright", {}, null],
  ["in landscape", { gravity: { x: 9.8, y: 0, z: 0 } }, null],
  ["aimed at the floor ahead", { gravity: { x: 0, y: -7, z: -7 } }, null],
  ["with its screen up", { gravity: { x: 0, y: 0, z: -9.8 } }, "pointingDown"],
  ["with its screen down", { gravity: { x: 0, y: 0, z: 9.8 } }, "pointingUp"],
  ["swinging", { rotationRateDegPerS: 220 }, "swinging"],
])("a phone held %s", (_name, motion, expectedHint) => {
  expect(sustainMotion(3000, motion).getHint(3000)).toBe(expectedHint);
});

test("a glance at the floor shows no hint", () => {
  expect(sustainMotion(1000, { gravity: { x: 0, y: 0, z: -9.8 } }).getHint(1000)).toBeNull();
});

test("a hint outlasts its cause only briefly", () => {
  const monitor = sustainMotion(500, { rotationRateDegPerS: 220 });

  expect([monitor.getHint(1500), monitor.getHint(2500)]).toEqual(["swinging", null]);
});

test.each([
  [1.1, "normal", null],
  [2.2, "normal", "walkingTooFast"],
  [2.2, "limited", null],
])("moving at %d m/s with %s tracking gives %s", (speedMPerS, trackingState, expectedHint) => {
  expect(getHintAfterMoving(speedMPerS, trackingState)).toBe(expectedHint);
});
