import { deleteRecords, insertRecords, updateRecord } from "~/lib/database/recordQueries";
import type { SqlExecutor } from "~/services/database";

import type { SurveyEdit } from "./surveyEdit";

function getIds(records: readonly { id: string }[] = []): string[] {
  return records.map(({ id }) => id);
}

/** Readings refer to access points, so those are stored first, updated in place and deleted last. */
export async function writeSurveyEdit(
  transaction: SqlExecutor,
  { before, after }: SurveyEdit,
): Promise<void> {
  const oldApIds = getIds(before.accessPoints);
  for (const accessPoint of after.accessPoints ?? []) {
    if (oldApIds.includes(accessPoint.id))
      await updateRecord(transaction, "accessPoints", accessPoint.id, accessPoint);
    else await insertRecords(transaction, "accessPoints", [accessPoint]);
  }

  for (const table of ["readings", "noSignalMarkers", "photos"] as const) {
    const oldIds = getIds(before[table]);
    if (oldIds.length > 0) await deleteRecords(transaction, table, oldIds);
    await insertRecords(transaction, table, after[table] ?? []);
  }

  const newApIds = getIds(after.accessPoints);
  const deletedApIds = oldApIds.filter((id) => !newApIds.includes(id));
  if (deletedApIds.length > 0) await deleteRecords(transaction, "accessPoints", deletedApIds);
}
