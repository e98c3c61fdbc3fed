import { screen } from "@testing-library/react-native";

import { getScanContent } from "~/lib/database/scanContent";

import { buildFloorPlan, buildReading, buildScanContent } from "../../../../test/builders/records";
import { enterLength, renderPlanSetup } from "../../../../test/support/planSetup";
import { press } from "../../../../test/support/render";

function renderRescale(overrides = {}, settings = {}) {
  return renderPlanSetup({
    url: "/scan/scan1/scale",
    scans: [buildScanContent(overrides)],
    settings,
  });
}

describe("correcting the scale", () => {
  it("starts from the stored length in the user's unit", async () => {
    await renderRescale({}, { unitSystem: "imperial" });

    expect(await screen.findByLabelText("Real length of the line")).toHaveDisplayValue("16.4042");
  });

  it("stores the new scale and moves the readings with it", async () => {
    const { services } = await renderRescale({ readings: [buildReading({ x: 1, y: 2 })] });
    await enterLength("10");
    await press("Save");

    expect(await getScanContent(services.database, "scan1")).toMatchObject({
      floorPlan: { metersPerPx: 0.05 },
      readings: [{ x: 2, y: 4 }],
    });
  });

  it("asks for a line when the stored one is unreadable", async () => {
    await renderRescale({ floorPlan: buildFloorPlan({ refLineJson: "{}" }) });
    await press("Save");

    expect(screen.getByText("First draw a line on the plan.")).toBeOnTheScreen();
  });

  it("leaves once the user discards a change", async () => {
    const { app } = await renderRescale();
    await enterLength("10");
    await press("Back");
    await press("Discard");

    expect(app.getPathname()).toBe("/");
  });
});
