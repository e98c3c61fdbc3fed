import { navigate, tap } from "../support/appDriver";
import { holdRoutePose, replayRoute, setArControls } from "../support/arDriver";

async function openQuickScan(page) {
  await setArControls(page, { motion: "scripted" });
  await navigate(page, "/quick-scan");
  await page.getByRole("radio", { name: "Lava" }).waitFor();
}

async function setDeviceState(page, camera, availability) {
  await page.evaluate((camera) => wavewalk.fakes.permissions.controls.setState({ camera }), camera);
  await setArControls(page, { availability });
  await page.evaluate(() => wavewalk.refresh());
}

export const scenes = [
  {
    name: "quick-scan-styles",
    async run(page, capture) {
      await openQuickScan(page);
      await replayRoute(page, "groundFloor", 45);
      for (const [signalLevel, elapsedS] of [
        ["strong", 2],
        ["weak", 17.5],
      ]) {
        for (const style of ["Lava", "Orbs", "Balls"]) {
          await tap(page, style, "radio");
          await holdRoutePose(page, "groundFloor", elapsedS);
          await capture(`quick-scan-${style.toLowerCase()}-${signalLevel}`);
        }
      }
    },
  },
  {
    name: "quick-scan-states",
    async run(page, capture) {
      await setArControls(page, { isWalking: false, trackingReason: "initializing" });
      await navigate(page, "/quick-scan");
      await page.getByText("Finding the floor").waitFor();
      await capture("quick-scan-initializing");
      await setArControls(page, { trackingReason: null, isInterrupted: true });
      await capture("quick-scan-interrupted");
      await page.evaluate(() =>
        wavewalk.fakes.signalSource.controls.setState({ isRunning: false }),
      );
      await page.getByText("No signal feed").waitFor();
      await capture("quick-scan-no-feed");
      await page.evaluate(() => wavewalk.fakes.arTracking.fail());
      await capture("quick-scan-camera-failed");
    },
  },
  {
    name: "ar-gate",
    async run(page, capture) {
      await setDeviceState(page, "undetermined", "ready");
      await navigate(page, "/quick-scan");
      await page.getByText("See your Wi-Fi as you walk").waitFor();
      await capture("ar-gate-permission");
      await setDeviceState(page, "blocked", "ready");
      await capture("ar-gate-camera-denied");
      await setDeviceState(page, "granted", "needsInstall");
      await capture("ar-gate-install");
      await setDeviceState(page, "granted", "unsupported");
      await capture("ar-gate-unsupported");
    },
  },
];
