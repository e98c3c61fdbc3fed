import type { Project, Scan, ScanMode } from "~/lib/database/records";
import { DEFAULT_LAYERS } from "~/lib/scans/createScan";

import { buildProject, buildScan } from "../../test/builders/records";

export const EXAMPLE_SSID = "Example Home";

export const EXAMPLE_PROJECT: Project = buildProject({
  id: "examples",
  name: "Examples",
  isExample: true,
});

/** Ids are fixed, so that neither a repeated installation nor a restored backup doubles a scan. */
export function createExampleScan(mode: ScanMode, name: string): Scan {
  return buildScan({
    id: `example-${mode}`,
    projectId: EXAMPLE_PROJECT.id,
    mode,
    name,
    isExample: true,
    visibleLayers: DEFAULT_LAYERS[mode],
  });
}

export function getExampleTime(elapsedS: number): string {
  return new Date(Date.parse(EXAMPLE_PROJECT.createdAt) + elapsedS * 1000).toISOString();
}

/** Adds the fading that makes two real readings at one position differ by a few dB. */
export function addFading(dbm: number, random: () => number): number {
  return Math.round(dbm + 2 * (random() - random()));
}
