import { forEachInSlices } from "~/lib/async/forEachInSlices";
import type { ScanContent } from "~/lib/database/records";
import { listContentFiles } from "~/lib/database/scanContent";
import { getScanDirectory } from "~/lib/files/paths";
import { z } from "zod";

import { scanContentSchema } from "./backupSchema";
import { BackupError } from "./backupTask";

const FILE_NAME_PATTERN = /^[\w-]+\.\w+$/;

/** The two lists that can be long are checked item by item, so that the screen stays responsive. */
const outlineSchema = scanContentSchema.extend({
  readings: z.array(z.unknown()),
  trailPoints: z.array(z.unknown()),
});

function hasValidReferences(content: ScanContent): boolean {
  const { scan, floorPlan, terrainMesh, accessPoints, readings } = content;
  const accessPointIds = new Set(accessPoints.map(({ id }) => id));
  const childLists = [
    floorPlan ? [floorPlan] : [],
    terrainMesh ? [terrainMesh] : [],
    readings,
    content.noSignalMarkers,
    content.trailPoints,
    content.photos,
    content.pointCloudChunks,
  ];
  return (
    childLists.every((records) => records.every(({ scanId }) => scanId === scan.id)) &&
    accessPoints.every(({ floorPlanId }) => floorPlanId === floorPlan?.id) &&
    readings.every(({ apId }) => apId === null || accessPointIds.has(apId)) &&
    (scan.mode !== "floorplan" || floorPlan !== null)
  );
}

/** Both writing and restoring run this, so the app never writes a scan that it would refuse. */
export async function validateScanContent(value: unknown): Promise<ScanContent> {
  const outline = outlineSchema.parse(value);
  for (const listName of ["readings", "trailPoints"] as const) {
    const itemSchema = scanContentSchema.shape[listName].element;
    await forEachInSlices(outline[listName], (item) => itemSchema.parse(item));
  }
  const content = outline as ScanContent;
  if (!hasValidReferences(content))
    throw new BackupError(
      "damaged",
      `Scan "${content.scan.id}" refers to a record outside itself.`,
    );

  const directoryPrefix = `${getScanDirectory(content.scan.id)}/`;
  for (const path of listContentFiles(content)) {
    if (
      !path.startsWith(directoryPrefix) ||
      !FILE_NAME_PATTERN.test(path.slice(directoryPrefix.length))
    ) {
      throw new BackupError("unsafePath", `Path "${path}" is not a file in "${directoryPrefix}".`);
    }
  }
  return content;
}
