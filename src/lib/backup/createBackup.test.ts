import fc from "fast-check";
import JSZip from "jszip";

import { insertRecords } from "~/lib/database/recordQueries";
import { addToCounter, getCounter } from "~/lib/entitlements/counters";
import { getIsPro, setIsPro } from "~/lib/entitlements/entitlement";

import { buildCloudScan, buildTerrainScan } from "../../../test/builders/pointCloud";
import {
  buildAccessPoint,
  buildReading,
  buildScan,
  buildScanContent,
} from "../../../test/builders/records";
import { createBackupBytes, restoreBytes } from "../../../test/support/backupFiles";
import { createTestServices, insertScan } from "../../../test/support/createTestServices";
import { readStoredData } from "../../../test/support/readStoredData";
import { createBackup } from "./createBackup";

const buildSurvey = (id) => buildScanContent({ scan: buildScan({ id }) });
const createSurveyServices = (...ids) => createTestServices({ scans: ids.map(buildSurvey) });

const text = fc.string({ unit: "grapheme", maxLength: 20 });
const coordinate = fc.integer({ min: -1e6, max: 1e6 }).map((millimeters) => millimeters / 1000);
const randomScan = fc.record({
  name: text,
  invert: fc.boolean(),
  accessPointName: text,
  planBytes: fc.uint8Array({ maxLength: 2000 }),
  readings: fc.array(
    fc.record({
      dbm: fc.integer({ min: -120, max: -1 }),
      ssid: fc.option(text),
      x: coordinate,
      y: coordinate,
    }),
  ),
});

test("random data survives a backup and a restore", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(randomScan, { maxLength: 4 }),
      fc.option(text, { nil: undefined, freq: 2 }),
      async (scans, password) => {
        const [source, target] = [await createTestServices(), await createTestServices()];
        for (const [
          index,
          { name, invert, accessPointName, planBytes, readings },
        ] of scans.entries()) {
          const scanId = `scan${index}`;
          const accessPoint = buildAccessPoint({
            floorPlanId: `${scanId}plan`,
            name: accessPointName,
          });
          await source.fileStorage.writeFile(`scans/${scanId}/plan.png`, planBytes);
          await insertScan(
            source,
            buildScanContent({
              scan: buildScan({ id: scanId, name, invert }),
              accessPoints: [accessPoint],
              readings: readings.map((reading) =>
                buildReading({ ...reading, scanId, apId: accessPoint.id }),
              ),
            }),
          );
        }

        const [bytes] = await createBackupBytes(source, { password });
        await restoreBytes(target, bytes, { password });

        expect(await readStoredData(target)).toEqual(await readStoredData(source));
      },
    ),
    { numRuns: 20 },
  ));

test("clouds, terrain and speed results survive a backup and a restore", async () => {
  const [source, target] = [await createTestServices(), await createTestServices()];
  for (const { content, bytesByPath } of [buildCloudScan(), buildTerrainScan({ id: "terrain1" })]) {
    for (const [path, bytes] of Object.entries(bytesByPath))
      await source.fileStorage.writeFile(path, bytes);
    await insertScan(source, content);
  }
  await insertRecords(source.database, "speedResults", [
    {
      id: "result1",
      at: "2027-01-08T10:00:00.000Z",
      downMbps: 94.2,
      upMbps: 31,
      latencyMs: 12,
      ssid: null,
      isMobileData: true,
    },
  ]);

  await restoreBytes(target, (await createBackupBytes(source))[0]);

  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

test("a file of several encrypted frames survives", async () => {
  const [source, target] = [await createSurveyServices("scan1"), await createTestServices()];
  await source.fileStorage.writeFile(
    "scans/scan1/plan.png",
    source.crypto.getRandomBytes(2_500_000),
  );

  await restoreBytes(target, (await createBackupBytes(source, { password: "abc1" }))[0], {
    password: "abc1",
  });

  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

test("without a password the backup is an ordinary zip", async () => {
  const [bytes] = await createBackupBytes(await createSurveyServices("scan1"));

  expect(Object.keys((await JSZip.loadAsync(bytes, { checkCRC32: true })).files)).toEqual([
    "records/scan1.json",
    "scans/scan1/plan.png",
    "manifest.json",
  ]);
});

test("with a password no name is readable in the file", async () => {
  const [bytes] = await createBackupBytes(await createSurveyServices("scan1"), {
    password: "abc1",
  });

  expect(Buffer.from(bytes).includes("Ground floor")).toBe(false);
});

test("a password matches in either Unicode composition", async () => {
  const [bytes] = await createBackupBytes(await createSurveyServices("scan1"), {
    password: "caf\u00e9",
  });

  await expect(
    restoreBytes(await createTestServices(), bytes, { password: "cafe\u0301" }),
  ).resolves.toMatchObject({ scanCount: 1 });
});

test("each part of a split backup restores alone", async () => {
  const parts = await createBackupBytes(
    await createSurveyServices("scan1", "scan2", "scan3"),
    {},
    1,
  );

  const scanCounts = [];
  for (const bytes of parts)
    scanCounts.push((await restoreBytes(await createTestServices(), bytes)).scanCount);

  expect(scanCounts).toEqual([1, 1, 1]);
});

test("a backup carries neither Pro nor the counters", async () => {
  const [source, target] = [await createSurveyServices("scan1"), await createTestServices()];
  await setIsPro(source.database, true);
  await addToCounter(source.database, "freeWatermarkCredits", 3);

  await restoreBytes(target, (await createBackupBytes(source))[0]);

  expect([
    await getIsPro(target.database),
    await getCounter(target.database, "freeWatermarkCredits"),
  ]).toEqual([false, 0]);
});

test("a scan that has lost a file is still backed up", async () => {
  const source = await createSurveyServices("scan1");
  await source.fileStorage.deletePath("scans/scan1/plan.png");

  await expect(
    restoreBytes(await createTestServices(), (await createBackupBytes(source))[0]),
  ).resolves.toMatchObject({ scanCount: 1 });
});

test("a scan that could not be restored for its size is refused by name", async () => {
  const source = await createSurveyServices("scan1");
  source.fileStorage.getByteCount = async () => 200_000_000;

  await expect(createBackup(source)).rejects.toMatchObject({
    code: "scanTooLarge",
    scanName: "Ground floor",
  });
});

test("a cancelled backup leaves no file", async () => {
  const source = await createSurveyServices("scan1");
  const controller = new AbortController();

  const backup = createBackup(source, {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.3 && controller.abort(),
  });

  await expect(backup).rejects.toMatchObject({ code: "cancelled" });
  expect(await source.fileStorage.listDirectory("tmp")).toEqual([]);
});
