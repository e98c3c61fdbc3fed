import { buildScanContent } from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { prepareStorage } from "./prepareStorage";

test("a launch deletes temporary and orphaned files, and keeps a scan's own", async () => {
  const services = await createTestServices({ scans: [buildScanContent()] });
  await services.fileStorage.writeFile("tmp/export/report.pdf", "report");
  await services.fileStorage.writeFile("scans/interrupted/plan.png", "plan");

  await prepareStorage(services);

  expect([...services.fileStorage.files.keys()]).toEqual(["scans/scan1/plan.png"]);
});

test("a database of a newer version is refused", async () => {
  const services = await createTestServices();
  await services.database.execute("PRAGMA user_version = 999");

  await expect(prepareStorage(services)).rejects.toThrow("version 999 is newer");
});
