import { updateRecord } from "~/lib/database/recordQueries";
import { editScanContent } from "~/lib/database/scanContent";

import { buildTerrainScan } from "../../../test/builders/pointCloud";
import { createTestServices } from "../../../test/support/createTestServices";
import { getScanEntry } from "./scanList";
import { updateScanSummary } from "./updateScanSummary";

const TARGET_DBM = -67;
const OTHER_TARGET_DBM = -60;

async function createSummarizedServices() {
  const { content, bytesByPath } = buildTerrainScan();
  const services = await createTestServices({ scans: [content] });
  for (const [path, bytes] of Object.entries(bytesByPath))
    await services.fileStorage.writeFile(path, bytes);
  await updateScanSummary(services, "scan1", TARGET_DBM);
  return services;
}

test("an edit to the content outdates the figures", async () => {
  const { database } = await createSummarizedServices();

  await editScanContent(database, "scan1", async () => undefined);

  expect(await getScanEntry(database, "scan1", TARGET_DBM)).toMatchObject({ figures: null });
});

test("a new palette outdates the summary but keeps its figures", async () => {
  const { database } = await createSummarizedServices();

  await updateRecord(database, "scans", "scan1", { paletteId: "thermal" });

  expect(await getScanEntry(database, "scan1", TARGET_DBM)).toMatchObject({
    figures: { coverage: expect.any(Number) },
    isSummaryCurrent: false,
  });
});

test("a new target outdates the figures but keeps the thumbnail", async () => {
  const { database } = await createSummarizedServices();

  expect(await getScanEntry(database, "scan1", OTHER_TARGET_DBM)).toMatchObject({
    figures: null,
    thumbnailKey: expect.any(String),
  });
});

test("a new target does not read the points of a 3D thumbnail again", async () => {
  const services = await createSummarizedServices();
  const readBytes = jest.spyOn(services.fileStorage, "readBytes");

  await updateScanSummary(services, "scan1", OTHER_TARGET_DBM);

  expect(readBytes).not.toHaveBeenCalled();
});
