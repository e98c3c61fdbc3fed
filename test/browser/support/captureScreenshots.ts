/**
 * Usage: npm run screenshots -- [--windows phone,small] [--scale 2] [scene name prefix ...]
 *
 * Runs the scenes that test/browser/scenes/*.ts export, and writes each state that they capture to
 * output/screenshots/<window>/<state>-<light|dark>.png.
 */
import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { startAppDriver, WINDOWS } from "./appDriver";
import { scaleText } from "./scaleText";

const SCENE_DIRECTORY = path.resolve("test/browser/scenes");
const ANIMATION_SETTLE_MS = 450;

async function captureState(page, windowName, stateName) {
  const { textScale } = WINDOWS[windowName];
  if (textScale) await scaleText(page, textScale);
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({
      path: `output/screenshots/${windowName}/${stateName}-${colorScheme}.png`,
    });
  }
}

async function main() {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: {
      windows: { type: "string", default: Object.keys(WINDOWS).join(",") },
      scale: { type: "string", default: "1" },
    },
  });
  const fileNames = readdirSync(SCENE_DIRECTORY).filter(
    (fileName) => prefixes.length === 0 || prefixes.some((prefix) => fileName.startsWith(prefix)),
  );

  const driver = await startAppDriver();
  for (const fileName of fileNames) {
    const { scenes } = await import(path.join(SCENE_DIRECTORY, fileName));
    for (const { name, launchOptions, run } of scenes) {
      for (const windowName of values.windows.split(",")) {
        const page = await driver.openApp({
          ...launchOptions,
          windowName,
          deviceScaleFactor: Number(values.scale),
        });
        try {
          await run(page, (stateName) => captureState(page, windowName, stateName));
          console.log(`${windowName}: ${name}`);
        } catch (error) {
          await page.screenshot({ path: `output/screenshots/failed/${windowName}-${name}.png` });
          console.error(`${windowName}: ${name} failed. ${error.message}`);
          process.exitCode = 1;
        }
        await page.context().close();
      }
    }
  }
  await driver.close();
}

void main();
