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
  return page.evaluate(
    async ({ position, direction }) => {
      const { arTracking, signalSource } = wavewalk.fakes;
      for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
        arTracking.emitPose(position, { direction });
        if (frameIndex === 0) signalSource.emitSample();
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 150));
      }
    },
    getPlacement(route, elapsedS),
  );
}
