import { createHash } from "node:crypto";

import JSZip from "jszip";

import { buildReading, buildScan, buildScanContent } from "../../../test/builders/records";
import { createBackupBytes, restoreBytes } from "../../../test/support/backupFiles";
import { createTestServices } from "../../../test/support/createTestServices";
import { readStoredData } from "../../../test/support/readStoredData";

const PASSWORD = "abc1";
const RECORDS_PATH = "records/scan1.json";

const buildSurvey = (id) =>
  buildScanContent({
    scan: buildScan({ id }),
    readings: [buildReading({ id: `${id}reading`, scanId: id })],
  });
const createTarget = () => createTestServices({ scans: [buildSurvey("existing")] });

let source, plainBytes, encryptedBytes;
beforeAll(async () => {
  source = await createTestServices({ scans: ["scan1", "scan2", "scan3"].map(buildSurvey) });
  [plainBytes] = await createBackupBytes(source);
  [encryptedBytes] = await createBackupBytes(source, { password: PASSWORD });
});

async function editArchive(edit, compression = "STORE") {
  const zip = await JSZip.loadAsync(plainBytes);
  const manifest = JSON.parse(await zip.file("manifest.json").async("string"));
  await edit(zip, manifest);
  return zip
    .file("manifest.json", JSON.stringify(manifest))
    .generateAsync({ type: "uint8array", compression });
}

/** Keeps the checksum right, so that only the records are at fault. */
function editRecords(edit) {
  return editArchive(async (zip, manifest) => {
    const content = JSON.parse(await zip.file(RECORDS_PATH).async("string"));
    edit(content);
    const json = JSON.stringify(content);
    zip.file(RECORDS_PATH, json);
    manifest.entries[RECORDS_PATH] = {
      byteCount: json.length,
      sha256: createHash("sha256").update(json).digest("base64"),
    };
  });
}

test("a restore reports what it added, even past the free caps", async () => {
  expect(await restoreBytes(await createTestServices(), plainBytes)).toEqual({
    projectCount: 1,
    scanCount: 3,
    speedResultCount: 0,
    skippedScanCount: 0,
  });
});

test("restoring twice adds no duplicates", async () => {
  const target = await createTestServices();
  await restoreBytes(target, plainBytes);

  const counts = await restoreBytes(target, plainBytes);

  expect(counts).toMatchObject({ scanCount: 0, skippedScanCount: 3 });
  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

test("a backup that another program has compressed restores", async () => {
  const bytes = await editArchive(() => undefined, "DEFLATE");

  await expect(restoreBytes(await createTestServices(), bytes)).resolves.toMatchObject({
    scanCount: 3,
  });
});

test.each([
  ["a wrong password", "passwordIncorrect", () => encryptedBytes, "abc2"],
  ["a missing password", "passwordRequired", () => encryptedBytes, undefined],
  ["a truncated encrypted file", "damaged", () => encryptedBytes.slice(0, -10), PASSWORD],
  ["a truncated zip", "damaged", () => plainBytes.slice(0, 2000), undefined],
  ["an empty file", "foreign", () => new Uint8Array(), undefined],
  ["a text file", "foreign", () => new TextEncoder().encode("t,x,y,dbm\n"), undefined],
  [
    "another zip",
    "foreign",
    () => new JSZip().file("notes.txt", "Hello").generateAsync({ type: "uint8array" }),
    undefined,
  ],
  [
    "a newer version",
    "newerVersion",
    () => editArchive((_, manifest) => (manifest.version = 2)),
    undefined,
  ],
  [
    "an unpacked size over the limit",
    "tooLarge",
    () => editArchive((_, manifest) => (manifest.entries[RECORDS_PATH].byteCount = 300e6)),
    undefined,
  ],
  [
    "an entry larger than declared",
    "damaged",
    () => editArchive((zip) => zip.file(RECORDS_PATH, new Uint8Array(3e6)), "DEFLATE"),
    undefined,
  ],
  [
    "a changed file",
    "damaged",
    () => editArchive((zip) => zip.file("scans/scan1/plan.png", "changed")),
    undefined,
  ],
  ["a missing entry", "damaged", () => editArchive((zip) => zip.remove(RECORDS_PATH)), undefined],
  [
    "an entry with an unsafe path",
    "unsafePath",
    () => editArchive((zip) => zip.file("../SQLite/wavewalk.db", "x")),
    undefined,
  ],
  [
    "a record that names another scan's file",
    "unsafePath",
    () => editRecords((content) => (content.floorPlan.imageUri = "scans/existing/plan.png")),
    undefined,
  ],
  [
    "an invalid reading",
    "damaged",
    () => editRecords((content) => (content.readings[0].dbm = "strong")),
    undefined,
  ],
  [
    "a reading of another scan",
    "damaged",
    () => editRecords((content) => (content.readings[0].scanId = "existing")),
    undefined,
  ],
])("%s fails as %s and changes nothing", async (_, expectedCode, getBytes, password) => {
  const target = await createTarget();
  const dataBefore = await readStoredData(target);

  await expect(restoreBytes(target, await getBytes(), { password })).rejects.toMatchObject({
    code: expectedCode,
  });

  expect(await readStoredData(target)).toEqual(dataBefore);
});

test("a file over 200 MB is refused", async () => {
  const bytes = new Uint8Array(200_000_001);
  bytes.set(plainBytes);

  await expect(restoreBytes(await createTarget(), bytes)).rejects.toMatchObject({
    code: "tooLarge",
  });
});

test.each([
  ["too little free space", ({ fileStorage }) => (fileStorage.availableByteCount = 100)],
  [
    "a failed write of the second file",
    ({ fileStorage }) => {
      const { writeFile } = fileStorage;
      jest
        .spyOn(fileStorage, "writeFile")
        .mockImplementationOnce(writeFile)
        .mockRejectedValue(new Error("ENOSPC"));
    },
  ],
  [
    "a failed insert of the last scan",
    ({ database }) =>
      database.execute(
        `CREATE TRIGGER failInsert BEFORE INSERT ON readings WHEN NEW.scanId = 'scan3' BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
      ),
  ],
])("%s changes nothing", async (_, arrangeFailure) => {
  const target = await createTarget();
  const dataBefore = await readStoredData(target);
  await arrangeFailure(target);

  await expect(restoreBytes(target, plainBytes)).rejects.toBeDefined();

  expect(await readStoredData(target)).toEqual(dataBefore);
});

test.each([0, 0.3, 0.6, 0.9])("a cancel at progress %s changes nothing", async (cancelFraction) => {
  const target = await createTarget();
  const dataBefore = await readStoredData(target);
  const controller = new AbortController();

  const restore = restoreBytes(target, plainBytes, {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= cancelFraction && controller.abort(),
  });

  await expect(restore).rejects.toMatchObject({ code: "cancelled" });
  expect(await readStoredData(target)).toEqual(dataBefore);
});
