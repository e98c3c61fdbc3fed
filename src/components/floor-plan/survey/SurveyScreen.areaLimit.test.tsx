import { screen } from "@testing-library/react-native";

import { buildReading } from "../../../../test/builders/records";
import { press, renderApp } from "../../../../test/support/render";
import {
  createSurveyServices,
  getStoredReadings,
  openSurvey,
  tapPlan,
} from "../../../../test/support/survey";

jest.mock("~/lib/limits", () => ({ ...jest.requireActual("~/lib/limits"), MAX_MAP_AREA_M2: 70 }));

/** Each of them maps 28 m². */
function buildDistantReadings(count) {
  return Array.from({ length: count }, (_, index) => buildReading({ x: 4 + 7 * index, y: 5 }));
}

it("says why a reading that could pass the area limit is refused", async () => {
  await openSurvey({ readings: buildDistantReadings(2) });
  await tapPlan({ x: 22, y: 5 });
  expect(screen.getByText(/reached its limit of 70 m²/)).toBeOnTheScreen();
});

it.each([
  ["at", 2],
  ["beyond", 3],
])("stores no more readings %s the area limit", async (_, readingCount) => {
  const services = await openSurvey({ readings: buildDistantReadings(readingCount) });
  await tapPlan({ x: 22, y: 5 });
  expect(await getStoredReadings(services)).toHaveLength(readingCount);
});

it("leads from the viewer of a map beyond the area limit to correcting its scale", async () => {
  const services = await createSurveyServices({ readings: buildDistantReadings(3) });
  const app = await renderApp(services, "/scan/scan1");
  await press("Correct scale");
  expect(app.getPathname()).toBe("/scan/scan1/scale");
});
