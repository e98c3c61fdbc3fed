import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { createProgress } from "~/lib/export/progress";
import { buildWebPage } from "~/lib/export/web-page/buildWebPage";

import { buildProject } from "../../builders/records";
import { createFakeFileStorage } from "../../fakes/createFakeFileStorage";
import { launchBrowser } from "./launchBrowser";

export const PAGE_WINDOWS = {
  desktop: { viewport: { width: 1280, height: 800 } },
  phone: { viewport: { width: 393, height: 760 }, hasTouch: true, isMobile: true },
};

/** Exports a scan with its images unchanged, since Node has no image encoder. */
export function exportWebPage(
  { content, bytesByPath = {} },
  { isPro = false, project = buildProject({ name: "Harbor Street" }), unitSystem = "metric" } = {},
) {
  const fileStorage = createFakeFileStorage({ files: new Map(Object.entries(bytesByPath)) });
  async function encodeImage(sourceUri) {
    const reader = await fileStorage.openReader(sourceUri);
    const uri = "file:///cache/image";
    fileStorage.externalFiles.set(uri, await reader.read(reader.byteCount));
    return { uri };
  }
  return buildWebPage(
    { fileStorage, imageImporter: { encodeImage } },
    { project, content, isPro, progress: createProgress() },
    { unitSystem, targetDbm: -67 },
  );
}

/** Starts Chromium. Every page opens from file:// with the network off. */
export async function startWebPageDriver() {
  const browser = await launchBrowser();
  const directory = mkdtempSync(path.join(tmpdir(), "wavewalk-pages-"));
  let fileCount = 0;

  /** `requestUrls` lists all but the page itself and its data URIs. */
  async function openHtml(html, contextOptions = PAGE_WINDOWS.desktop) {
    const filePath = path.join(directory, `${fileCount++}.html`);
    writeFileSync(filePath, html);
    const fileUrl = pathToFileURL(filePath).href;
    const context = await browser.newContext({ ...contextOptions, offline: true });
    context.setDefaultTimeout(20_000);
    const page = await context.newPage();
    const requestUrls = [];
    const errors = [];
    page.on("request", (request) => {
      if (request.url() !== fileUrl && !request.url().startsWith("data:"))
        requestUrls.push(request.url());
    });
    page.on("pageerror", (error) => errors.push(error.stack));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await page.goto(fileUrl);
    await page.locator(".headline:not(.skeleton), noscript h1").waitFor();
    return { page, requestUrls, errors };
  }

  const closePages = () => Promise.all(browser.contexts().map((context) => context.close()));

  async function close() {
    await browser.close();
    rmSync(directory, { recursive: true });
  }

  return { openHtml, closePages, close };
}

/** Returns the window position of a spot on the plan, given as fractions of its width and height. */
export async function getPlanPoint(page, widthFraction, heightFraction) {
  const { x, y, width, height } = await page.locator(".map-frame").boundingBox();
  return { x: x + widthFraction * width, y: y + heightFraction * height };
}

export function click(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await page.mouse.up();
}
