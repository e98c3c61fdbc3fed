import { navigate, tap } from "./appDriver";
import { setArControls } from "./arDriver";

/** Opens the capture screen of `mode`, without the first-use tips. */
export async function openCapture(page, mode, arControls = {}) {
  await page.evaluate(() => wavewalk.updateSettings({ hasSeenCaptureHint: true }));
  await setArControls(page, arControls);
  await navigate(page, `/capture/${mode}`);
  await page.getByRole("button", { name: "Start", exact: true }).waitFor();
}

/** Waits until the running capture has stored at least `minCount` readings. */
export function waitForReadings(page, minCount) {
  return page.waitForFunction(
    (minCount) => {
      const label = document.querySelector('[aria-label^="Recording"]')?.ariaLabel ?? "";
      return Number(/(\d+) reading/.exec(label)?.[1]) >= minCount;
    },
    minCount,
    { polling: 250, timeout: 150_000 },
  );
}

/** Starts a capture that moves only through `replayRoute`. */
export async function startScriptedCapture(page, mode) {
  await openCapture(page, mode, { motion: "scripted" });
  await tap(page, "Start");
  await page.getByRole("button", { name: "Pause", exact: true }).waitFor();
}
