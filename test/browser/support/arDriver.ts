import { castPoints } from "../../../dev/simulation/castPoints";
import { createRandom } from "../../../dev/simulation/createRandom";
import { getRoutePose } from "../../../dev/simulation/routes";

export function setArControls(page, changes) {
  return page.evaluate((changes) => wavewalk.fakes.arTracking.controls.setState(changes), changes);
}

function getPlacement(route, elapsedS) {
  const { position, direction } = getRoutePose(route, elapsedS);
  return { position, direction };
}

/** Emits a pose and a sample for each second of `route`, at once. Needs `motion: "scripted"`. */
export function replayRoute(page, route, durationS) {
  const placements = Array.from({ length: durationS }, (_, second) => getPlacement(route, second));
  return page.evaluate((placements) => {
    const { arTracking, signalSource } = wavewalk.fakes;
    for (const { position, direction } of placements) {
      arTracking.emitPose(position, { direction });
      // The feed takes a sample only if it is newer than the last.
      const previousMs = Date.now();
      while (Date.now() === previousMs);
      signalSource.emitSample();
    }
  }, placements);
}

/** Draws a few frames from one pose of `route`, then stops, so that a screenshot is quick. */
export function holdRoutePose(page, route, elapsedS) {
  const pose = getRoutePose(route, elapsedS);
  const random = createRandom();
  const batches = Array.from({ length: 16 }, () => [...castPoints(pose, "depth", random).values]);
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
    JSON.stringify({ ...getPlacement(route, elapsedS), batches }),
  );
}
