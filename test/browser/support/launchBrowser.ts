import { existsSync } from "node:fs";
import path from "node:path";

import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined)
    throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set.");
  return executablePath;
}

export function launchBrowser() {
  // The software renderer provides WebGL on a machine without a GPU.
  return chromium.launch({
    executablePath: findChromium(),
    args: ["--disable-quic", "--font-render-hinting=none", "--enable-unsafe-swiftshader"],
  });
}
