import { z } from "zod";

import type { SqlExecutor, SqlValue } from "~/services/database";

import { TABLE_COLUMNS, type ColumnType, type RecordByTable, type TableName } from "./tables";

const INSERT_BATCH_SIZE = 2000;
const storedListSchema = z.array(z.string());

function getColumns(table: TableName): [name: string, type: ColumnType][] {
  return Object.entries(TABLE_COLUMNS[table]);
}

function encodeValue(value: unknown): SqlValue {
  if (typeof value === "boolean") return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

/** `clause` is SQL that follows the table name, such as "WHERE scanId = ? ORDER BY t". */
export async function selectRecords<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  clause = "",
  parameters: readonly SqlValue[] = [],
): Promise<RecordByTable[Table][]> {
  const rows = await executor.getAll<Record<string, unknown>>(
    `SELECT * FROM ${table} ${clause}`,
    parameters,
  );
  for (const [name, type] of getColumns(table)) {
    if (type === "scalar") continue;
    for (const row of rows) {
      row[name] =
        type === "boolean"
          ? row[name] === 1
          : storedListSchema.parse(JSON.parse(row[name] as string));
    }
  }
  return rows as unknown as RecordByTable[Table][];
}

/** Each statement costs three native calls, so a whole batch travels as one JSON parameter. */
export async function insertRecords<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  records: readonly RecordByTable[Table][],
): Promise<void> {
  const names = getColumns(table).map(([name]) => name);
  const sql = `INSERT INTO ${table} (${names.map((name) => `"${name}"`).join(", ")})
    SELECT ${names.map((name) => `value ->> '${name}'`).join(", ")} FROM json_each(?)`;
  for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
    await executor.run(sql, [JSON.stringify(records.slice(start, start + INSERT_BATCH_SIZE))]);
  }
}

export async function updateRecord<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  id: string,
  changes: Partial<RecordByTable[Table]>,
): Promise<void> {
  const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
  if (entries.length === 0) return;
  const assignments = entries.map(([name]) => `"${name}" = ?`).join(", ");
  const values = entries.map(([, value]) => encodeValue(value));
  await executor.run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...values, id]);
}

export async function deleteRecords(
  executor: SqlExecutor,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  await executor.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}
