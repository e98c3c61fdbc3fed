import { insertRecords } from "~/lib/database/recordQueries";
import type { Scan } from "~/lib/database/records";
import type { RecorderOptions } from "~/lib/point-cloud/surfaceRecorder";

import { createFakeFileStorage } from "../fakes/createFakeFileStorage";
import { createTestDatabase } from "../fakes/createTestDatabase";
import { buildProject } from "./records";

interface TestRecorderOptions extends RecorderOptions {
  fileStorage: ReturnType<typeof createFakeFileStorage>;
}

/** A database that holds only `scan`, and an empty file storage. */
export async function buildRecorderOptions(scan: Scan): Promise<TestRecorderOptions> {
  const database = await createTestDatabase();
  await insertRecords(database, "projects", [buildProject({ id: scan.projectId })]);
  await insertRecords(database, "scans", [scan]);
  return { database, fileStorage: createFakeFileStorage(), scanId: scan.id };
}
