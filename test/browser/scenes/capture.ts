import { navigate, tap } from "../support/appDriver";
import { replayRoute, setArControls } from "../support/arDriver";
import { openCapture, startScriptedCapture, waitForReadings } from "../support/captureDriver";

/** Walks faster than a person would, then stands, so that a scene has a map within seconds. */
async function walkRoute(page, readingCount) {
  await tap(page, "Start");
  await setArControls(page, { speedFactor: 3 });
  await waitForReadings(page, readingCount);
  await setArControls(page, { isWalking: false });
}

/** Turns on the spot to face the trail. */
async function turnAround(page) {
  await page.evaluate(() => wavewalk.fakes.arTracking.steer({ turnRadians: Math.PI }));
  await page.waitForTimeout(3000);
}

function setFakeControls(page, fakeName, changes) {
  return page.evaluate(
    ([fakeName, changes]) => wavewalk.fakes[fakeName].controls.setState(changes),
    [fakeName, changes],
  );
}

/** Emits a cube of 80³ voxels behind the camera, which is more than a cloud holds. */
function fillCloud(page) {
  return page.evaluate(() => {
    const { arTracking, signalSource } = wavewalk.fakes;

    const values = new Float32Array(4 * 80 ** 3);
    for (let index = 0; index < 80 ** 3; index++) {
      const [x, y, z] = [index, index / 80, index / 80 ** 2].map(
        (voxel) => ((Math.floor(voxel) % 80) + 0.5) / 20,
      );
      values.set([x + 3, y - 1, z + 1, 1], 4 * index);
    }
    arTracking.emitPose({ x: 5, y: 1, z: 1 });
    signalSource.emitSample();
    arTracking.emitPoints(values);
  });
}

export const scenes = [
  {
    name: "capture-heatmap",
    async run(page, capture) {
      await navigate(page, "/capture/heatmap");
      await page.getByRole("button", { name: "Got it" }).waitFor();
      await capture("capture-tips");
      await tap(page, "Got it");
      await capture("capture-ready");
      await walkRoute(page, 11);
      await tap(page, "Take Photo");
      await turnAround(page);
      await capture("capture-heatmap");
      const enlargeButton = page.getByRole("button", { name: "Enlarge the live map" });
      if (await enlargeButton.isVisible()) {
        await enlargeButton.tap();
        await capture("capture-map-enlarged");
      }
      await tap(page, "Leave scan");
      await capture("capture-leave");
      await tap(page, "Save scan");
      await capture("capture-naming");
    },
  },
  {
    name: "capture-interruptions",
    async run(page, capture) {
      await openCapture(page, "heatmap");
      await walkRoute(page, 4);
      await setFakeControls(page, "network", { connectionType: "cellular" });
      await setArControls(page, { trackingReason: "insufficientLight" });
      await page.getByText("No signal feed").waitFor();
      await capture("capture-off-wifi");
      await setFakeControls(page, "network", { connectionType: "wifi" });
      await setArControls(page, { trackingReason: null, isInterrupted: true });
      await capture("capture-camera-interrupted");
      await setArControls(page, { isInterrupted: false, route: "stairs", isWalking: true });
      await page.getByText("You changed floors").waitFor();
      await setArControls(page, { isWalking: false });
      await capture("capture-storey-changed");
      await page.evaluate(() => wavewalk.fakes.arTracking.loseWorldFrame());
      await capture("capture-frame-lost");
    },
  },
  {
    name: "capture-questions",
    async run(page, capture) {
      await startScriptedCapture(page, "heatmap");
      await tap(page, "Stop");
      await capture("capture-empty");
      await tap(page, "Keep scanning");
      await replayRoute(page, "groundFloor", 20);
      await setFakeControls(page, "signalSource", {
        ssid: "Harbor Guest, second floor, east wing",
      });
      await page.getByText("You joined another network").waitFor();
      await capture("capture-network-question");
      await tap(page, "Don’t count");
      await capture("capture-network-declined");
      await tap(page, "Leave scan");
      await tap(page, "Discard");
      await capture("capture-discard");
    },
  },
  {
    name: "capture-limits",
    async run(page, capture) {
      await startScriptedCapture(page, "scan3d");
      await fillCloud(page);
      await page.getByText("Point limit reached").waitFor();
      await capture("capture-point-limit");
      await page.evaluate(() => {
        wavewalk.services.database.runTransaction = () =>
          Promise.reject(new Error("database or disk is full"));
      });
      await replayRoute(page, "stairs", 1);
      await page.getByText("Paused: the scan could not be stored").waitFor();
      await capture("capture-write-failed");
    },
  },
  ...[
    ["scan3d", "stairs"],
    ["terrain", "garden"],
  ].map(([mode, route]) => ({
    name: `capture-${mode}`,
    async run(page, capture) {
      await openCapture(page, mode, { route });
      await walkRoute(page, 6);
      await capture(`capture-${mode}`);
    },
  })),
];
