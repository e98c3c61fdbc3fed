import { screen } from "@testing-library/react-native";

import { selectRecords } from "~/lib/database/recordQueries";
import { getIsPro, setIsPro } from "~/lib/entitlements/entitlement";
import { getSettings } from "~/lib/settings/settings";

import { buildScan, buildScanContent } from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { press, renderApp } from "../../../test/support/render";

const example = buildScanContent({
  scan: buildScan({ id: "example", projectId: "examples", isExample: true }),
});

async function renderSettings({ isPro = false } = {}) {
  const services = await createTestServices({ scans: [buildScanContent(), example] });
  await setIsPro(services.database, isPro);
  await renderApp(services, "/settings");
  return services;
}

test.each([
  ["Dark", "radio", { appearance: "dark" }],
  ["Feet", "radio", { unitSystem: "imperial" }],
  ["Haptics", "switch", { isHapticsEnabled: false }],
])("pressing %s is stored", async (name, role, expectedSettings) => {
  const { database } = await renderSettings();

  await press(name, role);

  expect(await getSettings(database)).toMatchObject(expectedSettings);
});

test("a coverage target is stored", async () => {
  const { database } = await renderSettings();
  await press(/^Coverage target/);

  await press("Browsing · −70");

  expect(await getSettings(database)).toMatchObject({ targetDbm: -70 });
});

test("a default palette is stored", async () => {
  const { database } = await renderSettings();
  await press(/^Default colors/);

  await press("Thermal", "radio");

  expect(await getSettings(database)).toMatchObject({
    defaultColorSettings: { paletteId: "thermal" },
  });
});

test("Restore purchase shows the store's answer", async () => {
  await renderSettings();

  await press("Restore purchase");

  expect(await screen.findByText("Nothing to restore")).toBeOnTheScreen();
});

test("deleting the examples keeps the user's scans", async () => {
  const { database } = await renderSettings();
  await press("Delete examples");

  await press("Delete");

  expect(await selectRecords(database, "scans")).toMatchObject([{ id: "scan1" }]);
});

test("deleting all data leaves no scan and no file", async () => {
  const { database, fileStorage } = await renderSettings();
  await press("Delete all data");

  await press("Delete all");

  expect([await selectRecords(database, "scans"), fileStorage.files.size]).toEqual([[], 0]);
});

test("deleting all data keeps Pro", async () => {
  const { database } = await renderSettings({ isPro: true });
  await press("Delete all data");

  await press("Delete all");

  await screen.findByText("All data deleted");
  expect(await getIsPro(database)).toBe(true);
});
