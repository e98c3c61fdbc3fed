import { screen } from "@testing-library/react-native";

import { getScanContent } from "~/lib/database/scanContent";

import { buildFloorPlan, buildScan, buildScanContent } from "../../../../test/builders/records";
import {
  continueToScale,
  drawLine,
  enterLength,
  renderPlanSetup,
} from "../../../../test/support/planSetup";
import { press } from "../../../../test/support/render";
import { dragGesture, layOutViewport } from "../../../../test/support/viewport";

/** Returns a function that reads the scan's stored plan. */
async function renderAlignment({ mode = "heatmap", floorPlan = null } = {}) {
  const scans = [buildScanContent({ scan: buildScan({ mode }), floorPlan })];
  const { services } = await renderPlanSetup({ url: "/scan/scan1/align", scans });
  return async () => (await getScanContent(services.database, "scan1")).floorPlan;
}

describe("attaching a plan", () => {
  it.each(["heatmap", "scan3d", "terrain"])(
    "stores its scale and rotation on a %s scan",
    async (mode) => {
      const getStoredPlan = await renderAlignment({ mode });
      await continueToScale();
      await drawLine(200);
      await enterLength("5");
      await press("Continue");
      await press("Rotate", "radio");
      await press("Rotate right by 90°");
      await press("Save");

      expect(await getStoredPlan()).toMatchObject({ metersPerPx: 0.025, rotationDeg: 90 });
    },
  );

  it("needs no known length", async () => {
    const getStoredPlan = await renderAlignment();
    await continueToScale();
    await press(/^Skip/);
    await press("Save");

    expect(await getStoredPlan()).toMatchObject({ widthPx: 1000, heightPx: 400 });
  });

  it("is not offered for a floor-plan scan", async () => {
    await renderAlignment({ mode: "floorplan", floorPlan: buildFloorPlan() });

    expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
  });
});

describe("an attached plan", () => {
  it("moves in the direction of a drag", async () => {
    const getStoredPlan = await renderAlignment({ floorPlan: buildFloorPlan() });
    await layOutViewport();
    await dragGesture("viewport-drag", { x: 100, y: 200 }, { x: 200, y: 200 });
    await press("Save");

    const { originX, originY } = await getStoredPlan();
    expect([Math.sign(originX), originY]).toEqual([1, 0]);
  });

  it("is removed after a confirmation", async () => {
    const getStoredPlan = await renderAlignment({ floorPlan: buildFloorPlan() });
    await press("Remove the plan");
    await press("Remove");

    expect(await getStoredPlan()).toBeNull();
  });

  it("asks before an unsaved alignment is dropped", async () => {
    await renderAlignment({ floorPlan: buildFloorPlan() });
    await press("Move left");
    await press("Back");

    expect(screen.getByText("This alignment has not been saved.")).toBeOnTheScreen();
  });
});
