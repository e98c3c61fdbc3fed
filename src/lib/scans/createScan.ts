import { createId } from "~/lib/database/createId";
import { insertRecords } from "~/lib/database/recordQueries";
import type { LayerId, Scan, ScanMode } from "~/lib/database/records";
import { assertBelowCap } from "~/lib/entitlements/caps";
import { getSettings } from "~/lib/settings/settings";
import type { SqlExecutor } from "~/services/database";

import { selectTargetProject } from "./projects";

export const DEFAULT_HEATMAP_OPACITY = 0.8;

export const DEFAULT_LAYERS: Record<ScanMode, LayerId[]> = {
  floorplan: ["heatmap", "plan", "readings", "photos"],
  heatmap: ["heatmap", "plan", "trail", "photos"],
  scan3d: ["heatmap", "plan", "photos", "dimensions"],
  terrain: ["heatmap", "plan", "photos", "dimensions"],
};

export interface NewScan {
  /** Pass an id when the scan's files are written before its record. */
  id?: string;
  mode: ScanMode;
  name: string;
  /** Names the project that is created if the user has none. */
  defaultProjectName: string;
}

/** Inserts an unfinished scan into the selected project. Throws CapReachedError at the cap. */
export async function createScan(transaction: SqlExecutor, newScan: NewScan): Promise<Scan> {
  const { id = createId(), mode, name, defaultProjectName } = newScan;
  await assertBelowCap(transaction, mode);
  const project = await selectTargetProject(transaction, defaultProjectName);
  const { defaultColorSettings } = await getSettings(transaction);
  const createdAt = new Date().toISOString();
  const scan: Scan = {
    id,
    projectId: project.id,
    mode,
    name: name.trim(),
    createdAt,
    updatedAt: createdAt,
    state: "recording",
    isExample: false,
    wasOffWifi: false,
    revision: 0,
    ...defaultColorSettings,
    heatmapOpacity: DEFAULT_HEATMAP_OPACITY,
    visibleLayers: DEFAULT_LAYERS[mode],
    filterApId: null,
  };
  await insertRecords(transaction, "scans", [scan]);
  return scan;
}
