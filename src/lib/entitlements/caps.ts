import type { ScanMode } from "~/lib/database/records";
import type { SqlExecutor } from "~/services/database";

import { getIsPro } from "./entitlement";

export type CappedKind = "project" | ScanMode;

export const FREE_CAPS: Record<CappedKind, number> = {
  project: 1,
  heatmap: 3,
  floorplan: 2,
  scan3d: 2,
  terrain: 2,
};

export class CapReachedError extends Error {
  constructor(readonly kind: CappedKind) {
    super(`The free-tier cap of ${FREE_CAPS[kind]} for kind "${kind}" is reached.`);
  }
}

/** Counts saved records that are not examples. */
export async function getCapUsage(executor: SqlExecutor): Promise<Record<CappedKind, number>> {
  const rows = await executor.getAll<{ kind: CappedKind; recordCount: number }>(
    `SELECT 'project' AS kind, count(*) AS recordCount FROM projects WHERE NOT isExample
     UNION ALL
     SELECT mode, count(*) FROM scans WHERE NOT isExample AND state = 'saved' GROUP BY mode`,
  );
  const usage = { project: 0, heatmap: 0, floorplan: 0, scan3d: 0, terrain: 0 };
  for (const { kind, recordCount } of rows) usage[kind] = recordCount;
  return usage;
}

/** Every way of creating a project or scan calls this. Throws CapReachedError at the cap. */
export async function assertBelowCap(executor: SqlExecutor, kind: CappedKind): Promise<void> {
  if (await getIsPro(executor)) return;
  const usage = await getCapUsage(executor);
  if (usage[kind] >= FREE_CAPS[kind]) throw new CapReachedError(kind);
}
