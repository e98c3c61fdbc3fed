import { i18n } from "~/locales/i18n";

import { getSummaryNotes, getSummaryText, getWeakAreaTexts } from "./summaryText";

const t = i18n.getFixedT(null, "viewer");
const weakArea = {
  number: 1,
  areaM2: 12,
  worstDbm: -84.2,
  hasNoSignal: false,
  wiredPosition: { x: 0, y: 0 },
  meshPosition: { x: 3, y: 4 },
};

test.each([
  [0.95, 0, "Good coverage: 95% of the 180 m² surveyed reaches −67 dBm, with no weak areas."],
  [0.74, 1, "Patchy coverage: 74% of the 180 m² surveyed reaches −67 dBm, with one weak area."],
  [0.3, 2, "Poor coverage: 30% of the 180 m² surveyed reaches −67 dBm, with 2 weak areas."],
  [null, 0, "There are no readings yet, so there is nothing to judge."],
])("the verdict for a coverage of %s with %d weak areas", (coverage, weakAreaCount, expected) => {
  const statistics = {
    coverage,
    surveyedAreaM2: 180,
    targetDbm: -67,
    weakAreas: Array(weakAreaCount).fill(weakArea),
  };
  expect(getSummaryText(t, statistics, "metric")).toBe(expected);
});

test("the notes say when the phone was off Wi-Fi", () => {
  expect(getSummaryNotes(t, { wasOffWifi: true })).toContainEqual(
    expect.stringContaining("off Wi-Fi"),
  );
});

test("a weak area is described in the user's units", () => {
  expect(getWeakAreaTexts(t, weakArea, "imperial")).toMatchObject({
    detail: "129 ft², down to −84 dBm",
    meshSuggestion: expect.stringContaining("16.4 ft"),
  });
});

test("a weak area around a no-signal marker names no dBm", () => {
  const texts = getWeakAreaTexts(t, { ...weakArea, worstDbm: null, hasNoSignal: true }, "metric");
  expect(texts.detail).toBe("12 m² with no Wi-Fi");
});

test("the notes of a terrain map speak of ground and not of rooms", () => {
  expect(getSummaryNotes(t, { mode: "terrain", wasOffWifi: false })).toEqual([
    "Ground that was not walked is not measured.",
  ]);
});
