import { once } from "node:events";
import { createServer } from "node:http";

import serveDirectory from "serve-handler";

import { buildProject } from "../../builders/records";
import { launchBrowser } from "./launchBrowser";

export const WINDOWS = {
  small: { width: 320, height: 568, insets: { top: 20 } },
  phone: { width: 393, height: 852, insets: { top: 54, bottom: 28 } },
  landscape: { width: 852, height: 393, insets: { left: 54, right: 54, bottom: 20 } },
  unfolded: {
    width: 840,
    height: 700,
    insets: { top: 28, bottom: 16 },
    fold: { orientation: "vertical", offset: 420, thickness: 0 },
  },
  tabletop: {
    width: 700,
    height: 840,
    insets: { top: 28, bottom: 16 },
    fold: { orientation: "horizontal", offset: 420, thickness: 0 },
  },
  largeText: { width: 393, height: 852, insets: { top: 54, bottom: 28 }, textScale: 1.6 },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

/** Serves dev/dist on loopback, unless WAVEWALK_URL names a running dev server. */
async function startAppServer() {
  if (process.env.WAVEWALK_URL)
    return { baseUrl: process.env.WAVEWALK_URL, close: () => undefined };
  const options = { public: "dev/dist", rewrites: [{ source: "**", destination: "/index.html" }] };
  const server = createServer((request, response) => serveDirectory(request, response, options));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

/** Starts Chromium and the app's server. Each `openApp` is a fresh install on a touch screen. */
export async function startAppDriver() {
  const [browser, server] = await Promise.all([launchBrowser(), startAppServer()]);

  async function openApp({
    windowName = "phone",
    colorScheme = "dark",
    isFeedRunning = true,
    hasExamples = false,
    deviceScaleFactor = 1,
    locale = "en-GB",
  } = {}) {
    const { width, height, insets, fold = null } = WINDOWS[windowName];
    const context = await browser.newContext({
      viewport: { width, height },
      hasTouch: true,
      colorScheme,
      deviceScaleFactor,
      locale,
    });
    context.setDefaultTimeout(30_000);
    context.setDefaultNavigationTimeout(240_000);
    await context.addInitScript((options) => (globalThis.wavewalkLaunchOptions = options), {
      isFeedRunning,
      hasExamples,
      hasControlPanel: false,
    });

    const page = await context.newPage();
    page.on("pageerror", (error) => console.error(`Page error: ${error.stack}`));
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.goto(server.baseUrl);
    // A dev server shows a Fast Refresh badge over the tab bar.
    await page.addStyleTag({ content: ".__expo_fast_refresh { display: none !important; }" });
    await page
      .getByRole("button", { name: "New scan", exact: true })
      .first()
      .waitFor({ timeout: 120_000 });
    await page.evaluate((fold) => wavewalk.fakes.windowFold.controls.setState({ fold }), fold);
    return page;
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return { browser, openApp, close };
}

export function navigate(page, href) {
  return page.evaluate((href) => wavewalk.navigate(href), href);
}

/** Taps the visible control with exactly this accessible name. */
export function tap(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true }).last().tap();
}

/** Stores a scan and its project. `bytesByPath` holds the files that the scan refers to. */
export function insertScan(
  page,
  content,
  bytesByPath = {},
  project = buildProject({ id: content.scan.projectId }),
) {
  const base64ByPath = Object.fromEntries(
    Object.entries(bytesByPath).map(([path, bytes]) => [
      path,
      Buffer.from(bytes).toString("base64"),
    ]),
  );
  // One JSON string crosses to the page far faster than an object with thousands of readings.
  return page.evaluate(
    (json) => wavewalk.insertScan(...JSON.parse(json)),
    JSON.stringify([project, content, base64ByPath]),
  );
}
