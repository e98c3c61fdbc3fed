import { i18n } from "~/locales/i18n";

import { buildCloudScan, buildTerrainScan } from "../../../../test/builders/pointCloud";
import {
  buildAccessPoint,
  buildProject,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../../test/builders/records";
import { buildSurvey } from "../../../../test/builders/survey";
import { createTestServices } from "../../../../test/support/createTestServices";
import { createProgress } from "../progress";
import { buildReportHtml } from "./buildReportHtml";
import { loadReportData } from "./loadReportData";

async function buildReport(scans, { project = buildProject(), isProjectReport = false } = {}) {
  const services = await createTestServices({ scans: scans.map(({ content }) => content) });
  for (const [path, bytes] of scans.flatMap(({ bytesByPath = {} }) => Object.entries(bytesByPath)))
    await services.fileStorage.writeFile(path, bytes);
  const scope = {
    projectId: project.id,
    scanId: isProjectReport ? null : scans[0].content.scan.id,
  };
  const data = await loadReportData(services, scope, -67, createProgress());
  const { html, pageCount } = buildReportHtml(data, {
    t: i18n.getFixedT("en", ["scanExport", "common"]),
    viewerT: i18n.getFixedT("en", "viewer"),
    unitSystem: "metric",
    targetDbm: -67,
    project,
    surveyorName: "",
    paperName: "a4",
  });
  const pages = html.split('<section class="page').slice(1);
  return { html, pageCount, data, pages, body: pages.join("") };
}

function listHeadings(body) {
  return [...body.matchAll(/<h2><p class="heading">([^<]+)/g)].map(([, title]) => title);
}

function matchNumbers(text, pattern) {
  return pattern.exec(text).slice(1).map(Number);
}

test("a survey's report has every section, in order", async () => {
  const survey = buildSurvey();
  survey.content.photos = [
    { id: "photo", scanId: "scan1", t: "2027-01-08T10:00:00Z", uri: "a.jpg", x: 1, y: 1, z: 0 },
  ];

  const { body } = await buildReport([survey]);

  expect(listHeadings(body).filter((title) => !title.endsWith("continued"))).toEqual([
    "Area by signal quality",
    "Readings by signal strength",
    "Signal heatmap",
    "Pass or fail at −67 dBm",
    "Weak areas",
    "Access points",
    "Signal by access point",
    "Photos",
    "Method and limits",
  ]);
});

test("every page after the cover carries its number", async () => {
  const { pages, pageCount } = await buildReport([buildSurvey()]);
  expect(pages.slice(1).map((page) => /Page \d+ of \d+/.exec(page)[0])).toEqual(
    Array.from({ length: pageCount - 1 }, (_, index) => `Page ${index + 2} of ${pageCount}`),
  );
});

test("the plan is embedded once, however many maps show it", async () => {
  const { html, data } = await buildReport([buildSurvey()]);
  const [planUri] = data.imageUriByPath.values();
  expect(html.split(planUri)).toHaveLength(2);
});

test.each([0, 1])("a scan with %i readings shows no invalid number", async (readingCount) => {
  const { body } = await buildReport([buildSurvey({}, readingCount)]);
  expect(body).not.toMatch(/NaN|Infinity|undefined|\{\{/);
});

test("color handles that are pushed together give a sound legend", async () => {
  const { body } = await buildReport([buildSurvey({ colorMin: -60, colorMax: -60 })]);
  expect(body).not.toMatch(/NaN|Infinity/);
});

test.each([
  ["</script><b>", "&lt;/script&gt;&lt;b&gt;"],
  ['Café, "5G"', "Café, &quot;5G&quot;"],
  ["J & L", "J &amp; L"],
  ["🧊 100% =1+1", "🧊 100% =1+1"],
])("the name %s is text on the cover and in the table", async (name, expectedText) => {
  const content = buildScanContent({
    accessPoints: [buildAccessPoint({ name })],
    readings: [buildReading({ ssid: name })],
  });

  const { body } = await buildReport([{ content }]);

  expect(body).toContain(`<dd>${expectedText}</dd>`);
  expect(body).toContain(`<p class="strong">${expectedText}</p>`);
});

test("a large survey's small maps show each access point's readings as discs", async () => {
  const readings = Array.from({ length: 1600 }, () => buildReading({ apId: "ap", dbm: -90 }));
  const content = buildScanContent({ accessPoints: [buildAccessPoint({ id: "ap" })], readings });

  const { body } = await buildReport([{ content }]);

  const smallMaps = body.slice(body.indexOf("Signal by access point"));
  expect(smallMaps.match(/<circle [^>]+fill="#7A1F4B"/g)).toHaveLength(1);
});

test("a filter is named on every page", async () => {
  const { pages } = await buildReport([buildSurvey({ filterApId: "scan1ap2" })]);
  expect(pages.filter((page) => !page.includes("only readings taken on Studio"))).toEqual([]);
});

test("an example is labelled as simulated on every page", async () => {
  const { pages } = await buildReport([buildSurvey({ isExample: true })]);
  expect(pages.filter((page) => !page.includes("Simulated example"))).toEqual([]);
});

test("a filter leaves other access points out of the table", async () => {
  const { body } = await buildReport([buildSurvey({ filterApId: "scan1ap2" })]);
  expect(body).not.toContain("Lobby");
});

test("a hidden plan layer is neither embedded nor drawn", async () => {
  const { data, body } = await buildReport([buildSurvey({ visibleLayers: ["heatmap"] })]);
  expect(data.imageUriByPath.size).toBe(0);
  expect(body).not.toContain('class="plan"');
});

test("a reading at (100, 50) of a 1000 by 400 px plan is drawn at that position", async () => {
  const content = buildScanContent({ readings: [buildReading({ x: 2.5, y: 1.25 })] });

  const { body } = await buildReport([{ content }]);

  const heatmap = body.slice(body.indexOf("Signal heatmap"));
  const [x, y, width, height] = matchNumbers(
    heatmap,
    /class="plan".*?x="(.+?)" y="(.+?)" width="(.+?)" height="(.+?)"/,
  );
  const [dotLeft, dotY, radius] = matchNumbers(heatmap, /class="readings" d="M(\S+) (.+?)a(\S+)/);
  expect(((dotLeft + radius - x) / width) * 1000).toBeCloseTo(100, 0);
  expect(((dotY - y) / height) * 400).toBeCloseTo(50, 0);
});

test("a walk of 4 m ahead and 2 m to the right goes up the page and turns right", async () => {
  const trailPoints = [
    { x: 0, z: 0 },
    { x: 0, z: -4 },
    { x: 2, z: -4 },
  ].map((point, index) => ({ ...point, y: 0, scanId: "scan1", t: `${index}`, segmentIndex: 0 }));
  const content = buildScanContent({
    scan: buildScan({ mode: "heatmap", visibleLayers: ["trail"] }),
    readings: [buildReading()],
    trailPoints,
  });

  const { body } = await buildReport([{ content }]);

  const [startX, startY, turnX, turnY, endX, endY] = matchNumbers(
    body,
    /class="trail" d="M(\S+) (\S+)L(\S+) (\S+)L(\S+) (\S+)"/,
  );
  expect([turnX, endY]).toEqual([startX, turnY]);
  expect(turnY).toBeLessThan(startY);
  expect((endX - turnX) / (startY - turnY)).toBeCloseTo(0.5);
});

test.each([
  ["cloud", buildCloudScan],
  ["terrain", buildTerrainScan],
])("a %s has a perspective and a top view, each with dimensions", async (_, buildModelScan) => {
  const { pages } = await buildReport([buildModelScan()]);
  const measuredPages = pages.filter((page) => page.includes('class="dimension"'));
  expect(measuredPages.flatMap(listHeadings)).toEqual(["Perspective view", "Top view"]);
});

test("each storey of a 3D scan has its own figures", async () => {
  const steps = [0, 3].flatMap((y) => [1, 2, 3].map((x) => ({ x, y, z: 2, dbm: -40 - 15 * y })));

  const { data } = await buildReport([buildCloudScan({ steps })]);

  expect(data.scans[0].maps.map(({ statistics }) => statistics.medianDbm)).toEqual([-40, -85]);
});

test("the project overview gives the page on which each scan starts", async () => {
  const scans = [buildSurvey({ id: "a", name: "Cellar" }), buildSurvey({ id: "b", name: "Attic" })];

  const { pages } = await buildReport(scans, { isProjectReport: true });

  const [pageNumber] = matchNumbers(pages[1], /Attic.*?%<.*?class="body">(\d+)</);
  expect(pages[pageNumber - 1]).toContain('<p class="title">Attic</p>');
});

test("long notes continue over several pages and lose no line", async () => {
  const lines = Array.from({ length: 120 }, (_, index) => `Note ${index}`);
  const project = buildProject({ reportNotes: lines.join("\n") });

  const { body } = await buildReport([buildSurvey({}, 0)], { project });

  expect(body.match(/Note \d+/g)).toEqual(lines);
});

test("the same walk turns right in a 3D scan's top view", async () => {
  const steps = [
    { x: 1, z: 4 },
    { x: 1, z: 0 },
    { x: 3, z: 0 },
  ].map((step) => ({ ...step, y: 0, dbm: -60 }));

  const { data } = await buildReport([
    buildCloudScan({ scan: { visibleLayers: ["heatmap", "trail"] }, steps }),
  ]);

  const { trailPath } = data.scans[0].model.figures.find(({ viewName }) => viewName === "top");
  const [startX, startY, turnX, turnY, endX, endY] = trailPath.match(/-?[\d.]+/g).map(Number);
  // With y down, a positive cross product is a clockwise turn.
  expect((turnX - startX) * (endY - turnY) - (turnY - startY) * (endX - turnX)).toBeGreaterThan(0);
});

test("a plan fades under a fully opaque heatmap, as it does in the viewer", async () => {
  const { body } = await buildReport([buildSurvey({ heatmapOpacity: 1 })]);

  expect(body).toContain('<g class="plan" opacity="0.35"');
});
