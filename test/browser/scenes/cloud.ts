import { buildPlanImage } from "../../builders/planImage";
import { buildCloudScan, buildRoomPoints } from "../../builders/pointCloud";
import { buildFloorPlan } from "../../builders/records";
import { recordSimulatedScan } from "../../builders/simulatedScan";
import { insertScan, navigate, tap } from "../support/appDriver";

const recordings = new Map();

/** A recording takes seconds, and every window shows the same one. */
function getRecording(route) {
  if (!recordings.has(route)) recordings.set(route, recordSimulatedScan(route));
  return recordings.get(route);
}

async function openScan(page, { content, bytesByPath }) {
  await insertScan(page, content, bytesByPath);
  await navigate(page, `/scan/${content.scan.id}`);
}

async function tapModel(page, xShare, yShare) {
  const box = await page.getByTestId("model-viewport").last().boundingBox();
  await page.touchscreen.tap(box.x + box.width * xShare, box.y + box.height * yShare);
}

function waitForModel(page) {
  return page.getByTestId("model-viewport").last().locator("canvas").waitFor();
}

export const scenes = [
  {
    name: "cloud",
    async run(page, capture) {
      await openScan(page, await getRecording("stairs"));
      await waitForModel(page);
      await tapModel(page, 0.5, 0.5);
      await capture("cloud-popover");
      await tap(page, "Storey 1", "radio");
      await tap(page, "Measure");
      await tapModel(page, 0.4, 0.6);
      await tapModel(page, 0.62, 0.55);
      await capture("cloud-measure");
      await tap(page, "Measure");
      await tap(page, "Top", "radio");
      await tap(page, "Trail", "checkbox");
      await tap(page, "Height slice");
      await capture("cloud-slice");
    },
  },
  {
    name: "cloud-terrain",
    async run(page, capture) {
      await openScan(page, await getRecording("garden"));
      await waitForModel(page);
      await capture("terrain-viewer");
      const detailsButton = page.getByRole("button", { name: "Show details" });
      if (await detailsButton.isVisible()) await detailsButton.tap();
      await capture("terrain-details");
    },
  },
  {
    name: "cloud-states",
    async run(page, capture) {
      const chunks = [buildRoomPoints({ spacing: 0.05 }), buildRoomPoints()];
      const { content, bytesByPath } = buildCloudScan({ scan: { id: "damaged" }, chunks });
      delete bytesByPath[content.pointCloudChunks[1].fileUri];
      const floorPlan = buildFloorPlan({
        scanId: "damaged",
        widthPx: 960,
        heightPx: 1200,
        metersPerPx: 0.007,
        originX: -0.4,
        originY: -1,
      });
      bytesByPath[floorPlan.imageUri] = buildPlanImage();
      const photos = [{ ...content.readings[1], uri: floorPlan.imageUri }];
      await openScan(page, { content: { ...content, floorPlan, photos }, bytesByPath });
      await waitForModel(page);
      await capture("cloud-damaged");
      await tap(page, "Top", "radio");
      await capture("cloud-plan");
      await openScan(page, buildCloudScan({ scan: { id: "empty" }, chunks: [] }));
      await page.getByText("No points were captured").waitFor();
      await capture("cloud-empty");
    },
  },
];
