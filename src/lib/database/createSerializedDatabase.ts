import type { Database, SqlExecutor } from "~/services/database";

/** Queues all work on one connection, so that no statement lands inside another's transaction. */
export function createSerializedDatabase(openConnection: () => Promise<SqlExecutor>): Database {
  let connection: SqlExecutor | null = null;
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    const result = lastTask.then(async () => task((connection ??= await openConnection())));
    // The caller receives the rejection through `result`; the queue only needs to continue.
    lastTask = result.catch(() => undefined);
    return result;
  }

  return {
    execute: (sql) => enqueueTask((executor) => executor.execute(sql)),
    run: (sql, parameters) => enqueueTask((executor) => executor.run(sql, parameters)),
    getAll: (sql, parameters) => enqueueTask((executor) => executor.getAll(sql, parameters)),
    runTransaction: (operation) =>
      enqueueTask(async (executor) => {
        await executor.execute("BEGIN IMMEDIATE");
        try {
          const result = await operation(executor);
          await executor.execute("COMMIT");
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
          await executor.execute("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
