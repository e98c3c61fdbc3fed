import { buildPlanImage } from "../builders/planImage";
import { buildCloudScan, buildTerrainScan, buildWalk } from "../builders/pointCloud";
import {
  buildAccessPoint,
  buildProject,
  buildReading,
  buildScan,
  buildScanContent,
} from "../builders/records";
import { buildSurvey } from "../builders/survey";
import { pinch } from "./support/touchGestures";
import {
  click,
  dragMouse,
  exportWebPage,
  getPlanPoint,
  PAGE_WINDOWS,
  startWebPageDriver,
} from "./support/webPageDriver";

let driver;

beforeAll(async () => {
  driver = await startWebPageDriver();
});
afterEach(() => driver.closePages());
afterAll(() => driver.close());

async function openPage(scan, options, contextOptions) {
  return driver.openHtml(await exportWebPage(scan, options), contextOptions);
}

/** One reading at pixel (100, 50) of a plan of 1000 by 400 px. */
function buildOneReadingPlan(overrides = {}) {
  const content = buildScanContent({
    readings: [buildReading({ x: 2.5, y: 1.25, dbm: -58 })],
    ...overrides,
  });
  return { content, bytesByPath: { [content.floorPlan.imageUri]: buildPlanImage() } };
}

/** Waits for the frame that follows the last input. */
async function getMapBox(page) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  return page.locator(".map-frame").boundingBox();
}

async function getStageCenter(page) {
  const { x, y, width, height } = await page.getByRole("application").boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function getTrailVertices(page) {
  const pathData = await page.locator("path.trail").getAttribute("d");
  return [...pathData.matchAll(/[ML](\S+) ([^ML]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
}

test.each([
  ["floor plan", buildSurvey],
  ["3D scan", buildCloudScan],
  ["terrain", buildTerrainScan],
  ["scan without readings", () => buildSurvey({}, 0)],
  ["3D scan without points", () => buildCloudScan({ chunks: [], steps: [] })],
])("the page of a %s opens offline with no request and no error", async (_, buildFixture) => {
  const { requestUrls, errors } = await openPage(buildFixture());
  expect({ requestUrls, errors }).toEqual({ requestUrls: [], errors: [] });
});

test("without scripts, the page says to open it in a browser", async () => {
  const { page } = await openPage(buildSurvey(), {}, { javaScriptEnabled: false });
  expect(await page.locator("noscript p").textContent()).toContain("Open it in a web browser");
});

test.each(['Café, "5G"', "=1+1", "</script><b>", "</title><!-- 📶 {{name}}"])(
  "the name %s stays text",
  async (name) => {
    const accessPoints = [buildAccessPoint({ name })];
    const scan = buildOneReadingPlan({ scan: buildScan({ name }), accessPoints });
    const { page } = await openPage(scan, { project: buildProject({ name, reportNotes: name }) });
    const texts = await page
      .locator(".overline span, h1, .notes, .list-row strong")
      .allTextContents();
    expect([await page.title(), ...texts]).toEqual(Array(5).fill(name));
  },
);

test("an example is labelled as simulated in the header", async () => {
  const { page } = await openPage(buildSurvey({ isExample: true }));
  expect(await page.getByRole("banner").textContent()).toContain("Simulated example");
});

describe("a map", () => {
  test("shows a reading at (100, 50) of a 1000×400 plan on that spot", async () => {
    const { page } = await openPage(buildOneReadingPlan());
    const dot = await page.locator("path.readings").boundingBox();
    const expected = await getPlanPoint(page, 100 / 1000, 50 / 400);
    expect(
      Math.hypot(dot.x + dot.width / 2 - expected.x, dot.y + dot.height / 2 - expected.y),
    ).toBeLessThan(1);
  });

  test("shows the measured dBm under the mouse", async () => {
    const { page } = await openPage(buildOneReadingPlan());
    const { x, y } = await getPlanPoint(page, 0.1, 0.125);
    await page.mouse.move(x, y);
    expect(await page.getByRole("tooltip").textContent()).toMatch(/^−58 dBmGoodMeasured/);
  });

  test("shows an estimate for a tap beside a reading", async () => {
    const { page } = await openPage(buildOneReadingPlan(), {}, PAGE_WINDOWS.phone);
    const { x, y } = await getPlanPoint(page, 0.18, 0.125);
    await page.touchscreen.tap(x, y);
    expect(await page.getByRole("tooltip").textContent()).toMatch(/^About −58 dBm.*Estimated/);
  });

  test("follows a mouse drag", async () => {
    const { page } = await openPage(buildSurvey());
    const [before, center] = [await getMapBox(page), await getStageCenter(page)];
    await dragMouse(page, center, { x: center.x + 100, y: center.y });
    expect((await getMapBox(page)).x).toBeCloseTo(before.x + 100, 0);
  });

  test("zooms about the mouse with the wheel", async () => {
    const { page } = await openPage(buildSurvey());
    const [before, focus] = [await getMapBox(page), await getPlanPoint(page, 0.3, 0.4)];
    await page.mouse.move(focus.x, focus.y);
    await page.mouse.wheel(0, -400);
    await page.waitForFunction(
      (width) => document.querySelector(".map-frame").offsetWidth > 2 * width,
      before.width,
    );
    expect(Math.abs((await getPlanPoint(page, 0.3, 0.4)).x - focus.x)).toBeLessThan(2);
  });

  test("zooms with the keyboard", async () => {
    const { page } = await openPage(buildSurvey());
    const before = await getMapBox(page);
    await page.getByRole("application").press("+");
    expect((await getMapBox(page)).width / before.width).toBeCloseTo(1.5);
  });

  test("zooms with a pinch", async () => {
    const { page } = await openPage(buildSurvey(), {}, PAGE_WINDOWS.phone);
    const before = await getMapBox(page);
    await pinch(page, await getStageCenter(page), 2);
    expect((await getMapBox(page)).width / before.width).toBeCloseTo(2, 1);
  });

  test("opens with the viewer's layers", async () => {
    const { page } = await openPage(buildSurvey({ visibleLayers: ["plan", "trail"] }));
    const chips = page
      .getByRole("group", { name: "Layers" })
      .getByRole("button", { pressed: true });
    expect(await chips.allTextContents()).toEqual(["Plan", "Trail"]);
  });

  test("opens with the viewer's color range", async () => {
    const { page } = await openPage(buildSurvey({ colorMin: -80, colorMax: -45 }));
    expect(await page.locator(".range-values").textContent()).toBe("−80 dBm−45 dBm");
  });

  test("opens with the viewer's filter and says so", async () => {
    const { page } = await openPage(buildSurvey({ filterApId: "scan1ap2" }));
    expect(await page.getByText("Filter on").textContent()).toContain("Studio");
  });

  test("counts only the readings of the chosen access point", async () => {
    const survey = buildSurvey();
    const expectedCount = survey.content.readings.filter(({ apId }) => apId === "scan1ap1").length;
    const { page } = await openPage(survey);
    await page.getByLabel("Show readings from").selectOption("scan1ap1");
    const pathData = await page.locator("path.readings").getAttribute("d");
    expect(pathData.match(/M/g)).toHaveLength(expectedCount);
  });

  test("is recolored by another palette", async () => {
    const { page } = await openPage(buildSurvey());
    const before = await page.locator(".raster").getAttribute("src");
    await click(page, "Colors");
    await click(page, "Thermal");
    expect(await page.locator(".raster").getAttribute("src")).not.toBe(before);
  });

  test("measures the 25 m width of its plan with the ruler", async () => {
    const { page } = await openPage(buildOneReadingPlan());
    await click(page, "Ruler");
    for (const endIndex of [0, 1]) {
      const { x, y } = await page.locator(".point-marker").nth(endIndex).boundingBox();
      await dragMouse(page, { x: x + 9, y: y + 9 }, await getPlanPoint(page, endIndex, 0.5));
    }
    expect(await page.getByRole("status", { name: "Ruler" }).textContent()).toBe("25 m");
  });

  test("zooms to a weak area", async () => {
    const { page } = await openPage(buildSurvey());
    const before = await getMapBox(page);
    await page.getByRole("button", { name: /Weak area 1/ }).click();
    expect((await getMapBox(page)).width).toBeGreaterThan(1.2 * before.width);
  });

  test("opens a photo from its marker", async () => {
    const photo = {
      id: "photo",
      scanId: "scan1",
      t: "2027-01-08T10:00:00.000Z",
      uri: "photo.png",
      x: 12.5,
      y: 5,
      z: 0,
    };
    const scan = buildOneReadingPlan({
      scan: buildScan({ visibleLayers: ["photos"] }),
      photos: [photo],
    });
    scan.bytesByPath[photo.uri] = buildPlanImage();
    const { page } = await openPage(scan, {}, PAGE_WINDOWS.phone);
    const { x, y } = await getPlanPoint(page, 0.5, 0.5);
    await page.touchscreen.tap(x, y);
    expect(await page.getByRole("dialog").getByRole("img").getAttribute("alt")).toBe("Photo 1");
  });
});

describe("a walk 4 m ahead and then 2 m to the right", () => {
  const steps = [
    [0, 0],
    [0, -4],
    [2, -4],
  ].map(([x, z]) => ({ x, y: 0, z, dbm: -50 }));
  const visibleLayers = ["heatmap", "trail"];

  function getDirections([start, corner, end]) {
    const getAngleDeg = (from, to) =>
      Math.round((Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI) + 0;
    return { firstLegDeg: getAngleDeg(start, corner), secondLegDeg: getAngleDeg(corner, end) };
  }

  test("goes up and then right on the map", async () => {
    const scan = buildScan({ mode: "heatmap", visibleLayers });
    const { page } = await openPage({
      content: buildScanContent({ scan, ...buildWalk(scan.id, steps) }),
    });
    expect(getDirections(await getTrailVertices(page))).toEqual({
      firstLegDeg: 0,
      secondLegDeg: 90,
    });
  });

  test("goes up and then right in the top view of a 3D scan", async () => {
    const { page } = await openPage(buildCloudScan({ scan: { visibleLayers }, steps }));
    await click(page, "Top");
    expect(getDirections(await getTrailVertices(page))).toEqual({
      firstLegDeg: 0,
      secondLegDeg: 90,
    });
  });
});

describe.each([
  ["3D scan", buildCloudScan],
  ["terrain", buildTerrainScan],
])("a %s", (_, buildFixture) => {
  test("is drawn in the middle of the stage", async () => {
    const { page } = await openPage(buildFixture());
    const alpha = await page.waitForFunction(() => {
      const canvas = document.querySelector("canvas");
      return canvas.getContext("2d").getImageData(canvas.width / 2, canvas.height / 2, 1, 1)
        .data[3];
    });
    expect(await alpha.jsonValue()).toBe(255);
  });

  test("orbits with a drag", async () => {
    const { page } = await openPage(buildFixture());
    const dimensionLines = page.locator("path.dimension");
    const [before, center] = [await dimensionLines.getAttribute("d"), await getStageCenter(page)];
    await dragMouse(page, center, { x: center.x + 80, y: center.y });
    expect(await dimensionLines.getAttribute("d")).not.toBe(before);
  });

  test("shows the dBm of a tapped point", async () => {
    const { page } = await openPage(buildFixture(), {}, PAGE_WINDOWS.phone);
    const { x, y } = await getStageCenter(page);
    await page.touchscreen.tap(x, y);
    expect(await page.getByRole("tooltip").textContent()).toMatch(/^−\d\d dBm/);
  });
});
