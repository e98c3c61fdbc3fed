/**
 * Usage: npm run generate:examples. Writes assets/examples/examples.zip, a backup of the example
 * project that the app restores on its first launch. Every run writes the same bytes.
 */
import { writeFileSync } from "node:fs";

import { MANIFEST_PATH } from "~/lib/backup/backupSchema";
import { buildArchive } from "~/lib/backup/buildArchive";
import { insertRecords } from "~/lib/database/recordQueries";
import { insertScanContent } from "~/lib/database/scanContent";

import { createFakeCrypto } from "../test/fakes/createFakeCrypto";
import { createFakeFileStorage } from "../test/fakes/createFakeFileStorage";
import { createTestDatabase } from "../test/fakes/createTestDatabase";
import { EXAMPLE_PROJECT } from "./examples/exampleRecords";
import { createHeatmapExample } from "./examples/heatmapExample";
import { createPlanExample } from "./examples/planExample";
import { recordCloudExample, recordTerrainExample } from "./examples/surfaceExamples";

const OUTPUT_PATH = "assets/examples/examples.zip";

async function main(): Promise<void> {
  const examples = [
    createPlanExample(),
    createHeatmapExample(),
    await recordCloudExample(),
    await recordTerrainExample(),
  ];
  const database = await createTestDatabase();
  const fileStorage = createFakeFileStorage();
  await insertRecords(database, "projects", [EXAMPLE_PROJECT]);
  for (const { content, bytesByPath } of examples) {
    await insertScanContent(database, content);
    for (const [path, bytes] of Object.entries(bytesByPath))
      await fileStorage.writeFile(path, bytes);
  }

  const zip = await buildArchive(
    { crypto: createFakeCrypto(), database, fileStorage },
    examples.map(({ content }) => content.scan.id),
    async () => undefined,
  );
  const { createdAt } = EXAMPLE_PROJECT;
  const manifest = JSON.parse(await zip.file(MANIFEST_PATH)!.async("string"));
  zip.file(MANIFEST_PATH, JSON.stringify({ ...manifest, createdAt }));
  for (const entry of Object.values(zip.files)) entry.date = new Date(createdAt);

  const bytes = await zip.generateAsync({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 9 },
  });
  writeFileSync(OUTPUT_PATH, bytes);
  console.log(`${OUTPUT_PATH}: ${bytes.length} bytes`);
}

void main();
