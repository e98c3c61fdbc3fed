import { buildAccessPoint } from "../../builders/records";
import { buildSolidPng } from "../../builders/solidPng";
import { buildSurvey } from "../../builders/survey";
import { buildWalkedHeatmap } from "../../builders/walkedHeatmap";
import { insertScan, navigate, tap } from "../support/appDriver";

async function openScan(page, { content, bytesByPath }) {
  await insertScan(page, content, bytesByPath);
  await navigate(page, `/scan/${content.scan.id}`);
  await page.getByRole("heading", { name: content.scan.name }).last().waitFor();
}

async function tapMap(page, xShare, yShare) {
  const box = await page.getByTestId("viewport").last().boundingBox();
  await page.touchscreen.tap(box.x + box.width * xShare, box.y + box.height * yShare);
}

/** Beside the map the details are always shown. */
async function showDetails(page) {
  if (await page.getByRole("button", { name: "Show details" }).last().isVisible())
    await tap(page, "Show details");
}

export const scenes = [
  {
    name: "viewer",
    async run(page, capture) {
      await openScan(page, buildSurvey());
      await page
        .getByText(/coverage$/)
        .last()
        .waitFor();
      await capture("viewer");
      await tapMap(page, 0.42, 0.62);
      await capture("viewer-popover");
      await tapMap(page, 0.01, 0.01);
      await tap(page, "Dimensions", "checkbox");
      await tap(page, "Ruler");
      await capture("viewer-measuring");
      await tap(page, "Ruler");
      await tap(page, "Dimensions", "checkbox");
      await tap(page, "Colors");
      await tap(page, "Custom hue", "radio");
      await capture("viewer-colors");
      await tap(page, "Signal", "radio");
      await tap(page, "Close");
      await showDetails(page);
      await capture("viewer-details");
      await page.getByRole("button", { name: /^Correct scale/ }).scrollIntoViewIfNeeded();
      await capture("viewer-details-end");
      await page.getByRole("button", { name: /^Weak area 1/ }).tap();
      await capture("viewer-weak-area");
    },
  },
  {
    name: "viewer states",
    async run(page, capture) {
      const walk = buildWalkedHeatmap({ id: "walk", wasOffWifi: true }, 60);
      walk.noSignalMarkers = [
        { id: "marker", scanId: "walk", t: walk.scan.createdAt, x: 2, y: 0, z: 13 },
      ];
      await openScan(page, { content: walk });
      await capture("viewer-walked");
      await showDetails(page);
      await capture("viewer-walked-details");

      const longName =
        "Second floor of the north wing, after the new access points went up in the atrium".slice(
          0,
          80,
        );
      await openScan(page, buildSurvey({ id: "unfinished", name: longName, state: "paused" }, 30));
      await capture("viewer-unfinished");
      await openScan(page, buildSurvey({ id: "empty", name: "Basement" }, 0));
      await capture("viewer-empty");
      await openScan(page, { content: buildWalkedHeatmap({ id: "emptyWalk", name: "Garage" }, 0) });
      await capture("viewer-empty-walk");

      const example = buildSurvey({
        id: "example",
        projectId: "examples",
        name: "Office",
        isExample: true,
        filterApId: "spare",
      });
      const floorPlanId = example.content.floorPlan.id;
      example.content.accessPoints.push(
        buildAccessPoint({ id: "spare", floorPlanId, number: 3, name: "Kitchen", x: 2, y: 12 }),
      );
      await openScan(page, example);
      await capture("viewer-no-match");
    },
  },
  {
    name: "viewer of a large map",
    async run(page, capture) {
      const { content, bytesByPath } = buildSurvey({ name: "Distribution center" });
      content.floorPlan.metersPerPx *= 60;
      content.readings = Array.from({ length: 9000 }, (_, index) => ({
        ...content.readings[0],
        id: `reading${index}`,
        x: 30 + 7 * (index % 90),
        y: 30 + 7 * Math.floor(index / 90),
      }));
      await insertScan(page, content, bytesByPath);
      await navigate(page, `/scan/${content.scan.id}`);

      await page.getByText("The heatmap could not be drawn").waitFor();
      await capture("viewer-too-large");
    },
  },
  {
    name: "viewer of a dark plan",
    async run(page, capture) {
      const { content } = buildSurvey({ heatmapOpacity: 1 });
      const { imageUri, widthPx, heightPx } = content.floorPlan;
      const blueprint = buildSolidPng({ width: widthPx, height: heightPx }, [16, 32, 72]);
      await openScan(page, { content, bytesByPath: { [imageUri]: blueprint } });
      await page.getByTestId("map-raster").last().waitFor();
      await capture("viewer-dark-plan");
    },
  },
];
