import { insertRecords, selectRecords } from "~/lib/database/recordQueries";
import { insertScanContent, listContentFiles } from "~/lib/database/scanContent";
import { updateSettings } from "~/lib/settings/settings";

import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { buildProject } from "../builders/records";
import { createFakeCrypto } from "../fakes/createFakeCrypto";
import { createFakeFileStorage } from "../fakes/createFakeFileStorage";
import { createFakeImageImporter } from "../fakes/createFakeImageImporter";
import { createFakePdfPrinter } from "../fakes/createFakePdfPrinter";
import { createFakeShareSheet } from "../fakes/createFakeShareSheet";
import { createTestDatabase } from "../fakes/createTestDatabase";
import { FakeArCameraView } from "../fakes/FakeArCameraView";
import { FakeHtmlPreview } from "../fakes/FakeHtmlPreview";

/** Real SQLite and a fake for everything else, as on a fresh install without the examples. */
export async function createTestServices({
  isFeedRunning = false,
  settings = {},
  scans = [],
} = {}) {
  const database = await createTestDatabase();
  await updateSettings(database, { hasInstalledExamples: true, ...settings });
  const fileStorage = createFakeFileStorage();
  const services = {
    ...createFakeServices({ isFeedRunning }),
    crypto: createFakeCrypto(),
    database,
    fileStorage,
    imageImporter: createFakeImageImporter(fileStorage),
    pdfPrinter: createFakePdfPrinter(fileStorage),
    shareSheet: createFakeShareSheet(fileStorage),
    ArCameraView: FakeArCameraView,
    HtmlPreview: FakeHtmlPreview,
  };
  for (const content of scans) await insertScan(services, content);
  return services;
}

/** Stores a scan, its project if that is missing, and each missing file with its path as content. */
export async function insertScan({ database, fileStorage }, content) {
  const { projectId, isExample } = content.scan;
  const projects = await selectRecords(database, "projects", "WHERE id = ?", [projectId]);
  if (projects.length === 0)
    await insertRecords(database, "projects", [buildProject({ id: projectId, isExample })]);
  await insertScanContent(database, content);
  for (const path of listContentFiles(content)) {
    if (!fileStorage.files.has(path)) await fileStorage.writeFile(path, path);
  }
}
