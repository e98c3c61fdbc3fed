import { openDatabaseAsync } from "expo-sqlite";

import { createSerializedDatabase } from "~/lib/database/createSerializedDatabase";
import type { Database } from "~/services/database";

const DATABASE_NAME = "wavewalk.db";

export function createDeviceDatabase(): Database {
  return createSerializedDatabase(async () => {
    const connection = await openDatabaseAsync(DATABASE_NAME);
    return {
      execute: (sql) => connection.execAsync(sql),
      run: async (sql, parameters = []) => void (await connection.runAsync(sql, [...parameters])),
      getAll: (sql, parameters = []) => connection.getAllAsync(sql, [...parameters]),
    };
  });
}
