import { castPoints } from "../../../dev/simulation/castPoints";
import { createRandom } from "../../../dev/simulation/createRandom";
import { getRoutePose } from "../../../dev/simulation/routes";

export function setArControls(page, changes) {
  return page.evaluate((changes) => wavewalk.fakes.arTracking.controls.setState(changes), changes);
}

function buildStep(route, elapsedS, batchCount) {
  const pose = getRoutePose(route, elapsedS);
  const random = createRandom();
  const batches = Array.from({ length: batchCount }, () => [
    ...castPoints(pose, "depth", random).values,
  ]);
  return { position: pose.position, direction: pose.direction, batches };
}

/**
 * Emits a pose, a sample and `batchCount` batches of depth points for each second of `route`, at
 * once, so that the result does not depend on the frame rate. Needs `motion: "scripted"`.
 */
export function replayRoute(page, route, durationS, { batchCount = 0 } = {}) {
  const steps = Array.from({ length: durationS }, (_, second) =>
    buildStep(route, second, batchCount),
  );
  return page.evaluate((json) => {
    const { arTracking, signalSource } = wavewalk.fakes;
    for (const { position, direction, batches } of JSON.parse(json)) {
      arTracking.emitPose(position, { direction });
      // The feed takes a sample only if it is newer than the last.
      const previousMs = Date.now();
      while (Date.now() === previousMs);
      signalSource.emitSample();
      for (const values of batches) arTracking.emitPoints(values);
    }
  }, JSON.stringify(steps));
}

/** Draws a few frames from one pose of `route`, then stops, so that a screenshot is quick. */
export function holdRoutePose(page, route, elapsedS) {
  return page.evaluate(
    async (json) => {
      const { position, direction, batches } = JSON.parse(json);
      const { arTracking, signalSource } = wavewalk.fakes;
      // A limited pose keeps the jump to this position from counting as a fast walk.
      arTracking.emitPose(position, { direction, trackingState: "limited" });
      arTracking.emitPose(position, { direction });
      signalSource.emitSample();
      for (const values of batches) arTracking.emitPoints(values);
      for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
        arTracking.emitPose(position, { direction });
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 250));
      }
    },
    JSON.stringify(buildStep(route, elapsedS, 16)),
  );
}
