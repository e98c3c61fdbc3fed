import { selectRecords } from "~/lib/database/recordQueries";
import { TABLE_COLUMNS } from "~/lib/database/tables";

/** Returns every user record and every scan file, for comparing two states. */
export async function readStoredData({ database, fileStorage }) {
  const records = {};
  for (const table of Object.keys(TABLE_COLUMNS))
    records[table] = await selectRecords(database, table, "ORDER BY 1, 2");
  const scanFiles = [...fileStorage.files].filter(([path]) => path.startsWith("scans/"));
  return {
    records,
    files: Object.fromEntries(
      scanFiles.map(([path, bytes]) => [path, Buffer.from(bytes).toString("base64")]),
    ),
  };
}
