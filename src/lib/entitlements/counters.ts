import type { SqlExecutor } from "~/services/database";

export type CounterName = "quickScanStarts" | "freeWatermarkCredits";

export async function getCounter(executor: SqlExecutor, name: CounterName): Promise<number> {
  const [row] = await executor.getAll<{ value: number }>(
    "SELECT value FROM counters WHERE name = ?",
    [name],
  );
  return row?.value ?? 0;
}

/** Adds `delta`, stopping at 0, and returns the new value. */
export async function addToCounter(
  executor: SqlExecutor,
  name: CounterName,
  delta: number,
): Promise<number> {
  await executor.run(
    "INSERT INTO counters VALUES (?, max(0, ?)) ON CONFLICT (name) DO UPDATE SET value = max(0, value + ?)",
    [name, delta, delta],
  );
  return getCounter(executor, name);
}
