import {
  buildAccessPoint,
  buildProject,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { createTestDatabase } from "../../../test/fakes/createTestDatabase";
import { deleteRecords, insertRecords, selectRecords, updateRecord } from "./recordQueries";
import { editScanContent, getScan, getScanContent, insertScanContent } from "./scanContent";

async function createDatabaseWith(content = buildScanContent()) {
  const database = await createTestDatabase();
  await insertRecords(database, "projects", [buildProject()]);
  await insertScanContent(database, content);
  return database;
}

test("stored content reads back unchanged", async () => {
  const accessPoint = buildAccessPoint({ name: `Café, "5G" 🧊`, bssids: ["aa:bb:cc:00:00:01"] });
  const content = buildScanContent({
    scan: buildScan({ invert: true, name: "007" }),
    accessPoints: [accessPoint],
    readings: [buildReading({ x: 0.1 + 0.2, ssid: "100%", apId: accessPoint.id })],
  });
  const database = await createDatabaseWith(content);

  expect(await getScanContent(database, "scan1")).toEqual(content);
});

test("deleting an access point keeps its readings", async () => {
  const accessPoint = buildAccessPoint();
  const database = await createDatabaseWith(
    buildScanContent({
      accessPoints: [accessPoint],
      readings: [buildReading({ apId: accessPoint.id })],
    }),
  );

  await deleteRecords(database, "accessPoints", [accessPoint.id]);

  expect(await selectRecords(database, "readings")).toMatchObject([{ apId: null }]);
});

test("an edit advances the revision", async () => {
  const database = await createDatabaseWith();

  await editScanContent(database, "scan1", (transaction) =>
    insertRecords(transaction, "readings", [buildReading()]),
  );

  expect(await getScan(database, "scan1")).toMatchObject({ revision: 1 });
});

test("a failed edit changes nothing", async () => {
  const database = await createDatabaseWith();

  const edit = editScanContent(database, "scan1", async (transaction) => {
    await insertRecords(transaction, "readings", [buildReading()]);
    throw new Error("Write failed.");
  });

  await expect(edit).rejects.toThrow("Write failed.");
  expect(await getScanContent(database, "scan1")).toEqual(buildScanContent());
});

test("twenty readings added during a rename are all stored, and so is the name", async () => {
  const database = await createDatabaseWith();
  const addReading = () =>
    editScanContent(database, "scan1", (transaction) =>
      insertRecords(transaction, "readings", [buildReading()]),
    );

  await Promise.all([
    ...Array.from({ length: 10 }, addReading),
    updateRecord(database, "scans", "scan1", { name: "Attic" }),
    ...Array.from({ length: 10 }, addReading),
  ]);

  const content = await getScanContent(database, "scan1");
  expect([content.scan.name, content.readings.length]).toEqual(["Attic", 20]);
});
