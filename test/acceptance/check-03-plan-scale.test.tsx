import { screen } from "@testing-library/react-native";

import { selectRecords } from "~/lib/database/recordQueries";

import { continueToScale, drawLine, enterLength, renderPlanSetup } from "../support/planSetup";
import { press } from "../support/render";
import { dragGesture, layOutViewport } from "../support/viewport";

async function setUpPlan() {
  const { services } = await renderPlanSetup({ isFeedRunning: true });
  await continueToScale();
  await drawLine(200);
  await enterLength("5");
  await press("Start survey");
  return services;
}

describe("a line of 200 px entered as 5 m", () => {
  it("stores a scale of 0.025 m/px", async () => {
    const { database } = await setUpPlan();

    expect(await selectRecords(database, "floorPlans")).toMatchObject([{ metersPerPx: 0.025 }]);
  });

  it("makes a ruler of 400 px read 10 m", async () => {
    await setUpPlan();
    // At one point per plan pixel, a new ruler spans the middle 500 px of the plan.
    await layOutViewport({ width: 1040, height: 800 });
    await press("Ruler", "radio");
    await dragGesture("ruler-end", { x: 0, y: 0 }, { x: -100, y: 0 });

    expect(screen.getByTestId("ruler-length")).toHaveTextContent("10 m");
  });
});
