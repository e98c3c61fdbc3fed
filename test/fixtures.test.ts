/** What a released version stored must open whole in every later one. Never regenerate these files. */
import { readFileSync } from "node:fs";

import { createTestDatabase } from "./fakes/createTestDatabase";
import { restoreBytes } from "./support/backupFiles";
import { createTestServices } from "./support/createTestServices";
import { readStoredData } from "./support/readStoredData";

const readFixture = (fileName) =>
  new Uint8Array(readFileSync(`test/fixtures/version-1/${fileName}`));
const expectedData = JSON.parse(readFileSync("test/fixtures/version-1/expected.json", "utf8"));

test("a version-1 database opens with every record", async () => {
  const services = {
    ...(await createTestServices()),
    database: await createTestDatabase(readFixture("wavewalk.db")),
  };

  expect((await readStoredData(services)).records).toMatchObject(expectedData.records);
});

test.each([
  ["backup.zip", undefined],
  ["backup.wavewalk", "pässword 1"],
])("the version-1 file %s restores every record and file", async (fileName, password) => {
  const services = await createTestServices();

  await restoreBytes(services, readFixture(fileName), { password });

  expect(await readStoredData(services)).toMatchObject(expectedData);
});
