const STEP_COUNT = 10;

/** A finger that lifts while moving starts a fling in Chromium, which swallows the next tap. */
const REST_BEFORE_LIFT_MS = 150;

/** Presses one finger per path, moves each from its first point to its second, and lifts them. */
async function moveFingers(page, paths, holdMs) {
  const session = await page.context().newCDPSession(page);
  const dispatch = (type, fraction) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });

  await dispatch("touchStart", 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) await dispatch("touchMove", step / STEP_COUNT);
  await page.waitForTimeout(REST_BEFORE_LIFT_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

export function drag(page, from, to, { holdMs = 0 } = {}) {
  return moveFingers(page, [[from, to]], holdMs);
}

export function pinch(page, center, scale, startRadius = 40) {
  const getPath = (direction) => [
    { x: center.x + direction * startRadius, y: center.y },
    { x: center.x + direction * startRadius * scale, y: center.y },
  ];
  return moveFingers(page, [getPath(-1), getPath(1)], 0);
}
