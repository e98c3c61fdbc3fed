import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { buildReading, buildScan, buildScanContent } from "../builders/records";
import { createTestServices } from "../support/createTestServices";
import { readStoredData } from "../support/readStoredData";
import { press, renderApp } from "../support/render";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

// Key derivation runs on a real thread, while this wait counts fake time.
const KEY_DERIVATION_WAIT = { timeout: 3_600_000 };

async function typeInto(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

async function openBackupForm(services) {
  await renderApp(services, "/settings");
  await press(/^Backup and restore/);
  await press("Protect with a password", "switch");
  await typeInto("Password", "abc1");
}

async function backUpAndDeleteAll() {
  const scans = [
    buildScanContent({ readings: [buildReading()] }),
    buildScanContent({ scan: buildScan({ id: "scan2", mode: "heatmap" }) }),
  ];
  const services = await createTestServices({ scans });
  const originalData = await readStoredData(services);
  await openBackupForm(services);
  await typeInto("Repeat password", "abc1");
  await press("Create backup");
  await screen.findByText("Your backup is ready", {}, KEY_DERIVATION_WAIT);
  await press("Save or share");
  await press("Done");
  await press("Back");
  await press("Delete all data");
  await press("Delete all");

  services.fileStorage.externalFiles.set(
    "file:///cache/backup",
    services.shareSheet.sharedFiles[0].bytes,
  );
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///cache/backup" }] });
  await press(/^Backup and restore/);
  await press("Choose a backup");
  await screen.findByText("This backup has a password");
  return { services, originalData };
}

async function restoreWith(password, expectedText) {
  await typeInto("Password", password);
  await press("Restore");
  await screen.findByText(expectedText, {}, KEY_DERIVATION_WAIT);
}

test("a wrong password gives an error and no data", async () => {
  const { services } = await backUpAndDeleteAll();

  await restoreWith("abc2", "Password incorrect");

  expect(await readStoredData(services)).toEqual(await readStoredData(await createTestServices()));
});

test("the right password, after a wrong one, brings every scan back", async () => {
  const { services, originalData } = await backUpAndDeleteAll();
  await restoreWith("abc2", "Password incorrect");

  await restoreWith("abc1", "Backup restored");

  expect(await readStoredData(services)).toEqual(originalData);
});

test("two different passwords make no backup", async () => {
  await openBackupForm(await createTestServices());
  await typeInto("Repeat password", "abc2");

  await press("Create backup");

  expect(screen.getByText("The two passwords are not the same.")).toBeOnTheScreen();
});
