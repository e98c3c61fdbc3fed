import { validateName } from "~/lib/scans/validateName";

import { suggestPlanName } from "./suggestPlanName";

describe("suggestPlanName", () => {
  it.each([
    ["ground-floor.png", "Ground floor"],
    ["level_2_east.pdf", "Level 2 east"],
    ["A-101 Ground floor.pdf", "A-101 Ground floor"],
    ["Cafe.jpg", "Cafe"],
    ["Scandic lobby.pdf", "Scandic lobby"],
  ])("turns %j into %j", (fileName, expectedName) => {
    expect(suggestPlanName(fileName)).toBe(expectedName);
  });

  it.each([
    null,
    ".png",
    "IMG_0042.HEIC",
    "PXL_20270108_101500.jpg",
    "Screenshot 2027-01-08.png",
    "1000004512.jpg",
    "3f2b8c1e-9a41-4c7e-b0d2-5e6f7a8b9c0d.jpeg",
  ])("has no suggestion for %j", (fileName) => {
    expect(suggestPlanName(fileName)).toBeNull();
  });

  it("shortens a long file name so that a page number still fits", () => {
    expect(validateName(`${suggestPlanName(`${"wing".repeat(50)}.pdf`)}, page 1000`)).toBeNull();
  });
});
