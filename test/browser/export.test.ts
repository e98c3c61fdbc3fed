import { readFileSync } from "node:fs";

import { buildCloudScan } from "../builders/pointCloud";
import {
  buildAccessPoint,
  buildProject,
  buildReading,
  buildScan,
  buildScanContent,
} from "../builders/records";
import { buildSolidPng } from "../builders/solidPng";
import { buildSurvey } from "../builders/survey";
import { insertScan, navigate, startAppDriver, tap } from "./support/appDriver";

let driver;

beforeAll(async () => {
  driver = await startAppDriver();
});

afterAll(() => driver.close());

/** Shares the scan with Pro, and returns the bytes of the downloaded file. */
async function exportScan(
  { content, bytesByPath },
  formatName,
  { project, ...launchOptions } = {},
) {
  const page = await driver.openApp(launchOptions);
  await page.evaluate(() => wavewalk.fakes.billing.controls.setState({ isPro: true }));
  await insertScan(page, content, bytesByPath, project);
  await navigate(page, `/scan/${content.scan.id}`);
  await tap(page, "Export");
  await tap(page, formatName, "radio");
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Share")]);
  const bytes = readFileSync(await download.path());
  await page.context().close();
  return bytes;
}

describe("the PNG", () => {
  function getPngRect(bytes) {
    return { x: 0, y: 0, width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  }

  /** Returns the box around the pixels in `rect` whose color is near `rgb`. */
  async function findColorBox(pngBytes, rgb, rect, tolerance = 8) {
    const page = await driver.browser.newPage();
    await page.setContent(`<img src="data:image/png;base64,${pngBytes.toString("base64")}">`);
    const box = await page.evaluate(
      ([rgb, { x, y, width, height }, tolerance]) => {
        const context = new OffscreenCanvas(width, height).getContext("2d");
        context.drawImage(document.images[0], -x, -y);
        const { data } = context.getImageData(0, 0, width, height);
        let [left, top, right, bottom] = [width, height, 0, 0];
        for (let index = 0; index < width * height; index++) {
          if (rgb.some((value, channel) => Math.abs(data[4 * index + channel] - value) > tolerance))
            continue;
          const [column, row] = [index % width, Math.floor(index / width)];
          [left, right] = [Math.min(left, column), Math.max(right, column + 1)];
          [top, bottom] = [Math.min(top, row), Math.max(bottom, row + 1)];
        }
        return { x: x + left, y: y + top, width: right - left, height: bottom - top };
      },
      [rgb, rect, tolerance],
    );
    await page.close();
    return { ...box, centerX: box.x + box.width / 2, centerY: box.y + box.height / 2 };
  }

  test("shows a reading at (100, 50) of a 1000 by 400 px plan at that position", async () => {
    const planRgb = [255, 200, 255];

    const content = buildScanContent({
      scan: buildScan({ visibleLayers: ["plan", "readings"] }),
      readings: [buildReading({ x: 2.5, y: 1.25 })],
    });
    const bytesByPath = {
      [content.floorPlan.imageUri]: buildSolidPng({ width: 1000, height: 400 }, planRgb),
    };

    const png = await exportScan({ content, bytesByPath }, "PNG image");

    const plan = await findColorBox(png, planRgb, getPngRect(png));
    // The dot is translucent ink, and the only dark thing on the plan.
    const dot = await findColorBox(png, [0, 0, 0], plan, 180);
    expect(((dot.centerX - plan.x) / plan.width) * 1000).toBeCloseTo(100, -0.5);
    expect(((dot.centerY - plan.y) / plan.height) * 400).toBeCloseTo(50, -0.5);
  });

  test("shows the end of a walk 4 m ahead and 2 m right above and right of its start", async () => {
    const content = buildScanContent({
      scan: buildScan({ mode: "heatmap", visibleLayers: ["heatmap"], heatmapOpacity: 1 }),
      readings: [
        buildReading({ x: 0, y: 1, z: 0, dbm: -30 }),
        buildReading({ x: 2, y: 1, z: -4, dbm: -90 }),
      ],
    });

    const png = await exportScan({ content }, "PNG image");

    const { width, height } = getPngRect(png);
    const mapRect = { x: 0, y: 300, width, height: height - 520 };
    const start = await findColorBox(png, [0x0b, 0x7a, 0x80], mapRect);
    const end = await findColorBox(png, [0x7a, 0x1f, 0x4b], mapRect);
    expect(end.centerX).toBeGreaterThan(start.centerX);
    expect(end.centerY).toBeLessThan(start.centerY);
  });

  test("of a 3D scan is 2,400 px long on a dense screen", async () => {
    const png = await exportScan(buildCloudScan(), "PNG image", { deviceScaleFactor: 3 });
    const { width, height } = getPngRect(png);
    expect(Math.max(width, height)).toBeCloseTo(2400, -1);
  });
});

describe.each([
  ["en-GB", "A4"],
  ["en-US", "Letter"],
])("the report for %s, with long names and notes", (locale, paperFormat) => {
  const longName =
    "Wing West, Mezzanine above the Warehouse and the Workshop (Buildings M, W and Q)";
  let page;

  beforeAll(async () => {
    const survey = buildSurvey({ name: longName });
    for (let number = 3; number <= 30; number++) {
      const name = number % 2 === 0 ? longName : "W".repeat(80);
      survey.content.accessPoints.push(buildAccessPoint({ number, name, ssid: "m".repeat(32) }));
    }
    const reportNotes = "Doors closed, good weather, BUILDING OCCUPIED. ".repeat(85);
    const project = buildProject({ name: longName, clientName: longName, reportNotes });
    const html = await exportScan(survey, "PDF report", { locale, project });
    page = await driver.browser.newPage();
    await page.setContent(html.toString());
    await page.evaluate(() => document.fonts.ready);
  });

  afterAll(() => page.close());

  test(`prints each page on one sheet of ${paperFormat}`, async () => {
    const pdf = await page.pdf({ format: paperFormat });
    const sheetCount = pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
    expect(sheetCount).toBe(await page.locator(".page").count());
  });

  test("has no text that overflows its box or runs into the footer", async () => {
    const overflowingTexts = await page.evaluate(() =>
      [...document.querySelectorAll("main p")]
        .filter((paragraph) => {
          const footer = paragraph.closest(".page").querySelector("footer");
          const isTooLow =
            paragraph.getBoundingClientRect().bottom > footer.getBoundingClientRect().top;
          return isTooLow || paragraph.scrollWidth > paragraph.clientWidth + 1;
        })
        .map((paragraph) => paragraph.textContent),
    );
    expect(overflowingTexts).toEqual([]);
  });
});
