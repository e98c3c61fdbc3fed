import type { SqlExecutor } from "~/services/database";

export async function getIsPro(executor: SqlExecutor): Promise<boolean> {
  const [row] = await executor.getAll<{ pro: number }>("SELECT pro FROM entitlement");
  return row?.pro === 1;
}

export function setIsPro(executor: SqlExecutor, isPro: boolean): Promise<void> {
  return executor.run("UPDATE entitlement SET pro = ?", [Number(isPro)]);
}
