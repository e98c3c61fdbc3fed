import { getScanContent } from "~/lib/database/scanContent";
import { CapReachedError } from "~/lib/entitlements/caps";

import {
  buildAccessPoint,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { copyScanWithoutReadings, duplicateScan } from "./copyScan";
import { deleteScan } from "./deleteScans";

const OPTIONS = { nameSuffix: "copy", defaultProjectName: "My place" };
const accessPoint = buildAccessPoint({ name: "Lobby" });
const survey = buildScanContent({
  accessPoints: [accessPoint],
  readings: [buildReading({ dbm: -71, apId: accessPoint.id })],
});

test("a duplicate's readings belong to its own access points", async () => {
  const services = await createTestServices({ scans: [survey] });

  const { id } = await duplicateScan(services, "scan1", OPTIONS);

  const copy = await getScanContent(services.database, id);
  expect(copy.readings).toMatchObject([{ dbm: -71, apId: copy.accessPoints[0].id }]);
});

test("a duplicate keeps its plan after the source is deleted", async () => {
  const services = await createTestServices({ scans: [survey] });
  const { id } = await duplicateScan(services, "scan1", OPTIONS);

  await deleteScan(services, "scan1");

  const { floorPlan } = await getScanContent(services.database, id);
  expect([...services.fileStorage.files.keys()]).toEqual([floorPlan.imageUri]);
});

test("a duplicate's name stays within 80 characters", async () => {
  const services = await createTestServices({
    scans: [buildScanContent({ scan: buildScan({ name: "x".repeat(80) }) })],
  });

  const { name } = await duplicateScan(services, "scan1", OPTIONS);

  expect(name).toBe(`${"x".repeat(75)} copy`);
});

test("a duplicate that the cap refuses leaves no files", async () => {
  const services = await createTestServices({
    scans: [survey, buildScanContent({ scan: buildScan({ id: "scan2" }) })],
  });

  await expect(duplicateScan(services, "scan1", OPTIONS)).rejects.toThrow(CapReachedError);
  expect(await services.fileStorage.listDirectory("scans")).toEqual(["scan1", "scan2"]);
});

test("a repeated survey has the plan, scale and access points but no readings", async () => {
  const services = await createTestServices({ scans: [survey] });

  const { id } = await copyScanWithoutReadings(services, "scan1", OPTIONS);

  expect(await getScanContent(services.database, id)).toMatchObject({
    scan: { state: "recording" },
    floorPlan: { metersPerPx: 0.025 },
    accessPoints: [{ name: "Lobby" }],
    readings: [],
  });
});

test("a repeated survey of an example goes into the user's own project", async () => {
  const services = await createTestServices({
    scans: [buildScanContent({ scan: buildScan({ isExample: true }) })],
  });

  const scan = await copyScanWithoutReadings(services, "scan1", OPTIONS);

  expect(scan.isExample).toBe(false);
  expect(scan.projectId).not.toBe("project1");
});
