import initSqlJs, { type SqlJsStatic } from "sql.js";

import { createSerializedDatabase } from "~/lib/database/createSerializedDatabase";
import { migrateDatabase } from "~/lib/database/migrations";
import type { Database, SqlExecutor } from "~/services/database";

function openConnection(sqlJs: SqlJsStatic, fileBytes?: Uint8Array): SqlExecutor {
  const connection = new sqlJs.Database(fileBytes);
  return {
    execute: async (sql) => void connection.exec(sql),
    run: async (sql, parameters = []) => void connection.run(sql, [...parameters]),
    async getAll<Row>(sql: string, parameters = []) {
      const statement = connection.prepare(sql, [...parameters]);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}

/**
 * Opens real SQLite in memory, empty or from `fileBytes`, at the current schema version.
 * `loadSqlJs` lets a process without WebAssembly pass the asm.js build.
 */
export async function createTestDatabase(
  fileBytes?: Uint8Array,
  loadSqlJs: () => Promise<SqlJsStatic> = initSqlJs,
): Promise<Database> {
  const database = createSerializedDatabase(async () =>
    openConnection(await loadSqlJs(), fileBytes),
  );
  await migrateDatabase(database);
  return database;
}
