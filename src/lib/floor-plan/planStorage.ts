import { createId } from "~/lib/database/createId";
import { deleteRecords, insertRecords, updateRecord } from "~/lib/database/recordQueries";
import type { FloorPlan, Scan } from "~/lib/database/records";
import { editScanContent } from "~/lib/database/scanContent";
import { createScanFilePath } from "~/lib/files/paths";
import { createScan } from "~/lib/scans/createScan";
import type { StorageServices } from "~/lib/scans/deleteScans";
import type { Database, SqlExecutor } from "~/services/database";

import type { PlanImageFile } from "./planImport";
import type { PlanScale } from "./referenceLine";

/** The fields of a floor plan that say where it lies on the map. */
export type PlanPlacement = Pick<FloorPlan, "metersPerPx" | "originX" | "originY" | "rotationDeg">;

export interface ScaledPlan {
  image: PlanImageFile;
  scale: PlanScale;
}

export function toPlanImageFile({ imageUri, widthPx, heightPx }: FloorPlan): PlanImageFile {
  return { imagePath: imageUri, widthPx, heightPx };
}

/** Copies the image into the scan's directory, and removes the copy if `insertPlan` fails. */
async function storePlan(
  { fileStorage }: StorageServices,
  scanId: string,
  { image, scale }: ScaledPlan,
  insertPlan: (floorPlan: FloorPlan) => Promise<void>,
): Promise<void> {
  const imageUri = createScanFilePath(scanId, image.imagePath.replace(/.*\./, ""));
  try {
    await fileStorage.copyFile(image.imagePath, imageUri);
    await insertPlan({
      id: createId(),
      scanId,
      imageUri,
      widthPx: image.widthPx,
      heightPx: image.heightPx,
      metersPerPx: scale.metersPerPx,
      refLineJson: JSON.stringify(scale.referenceLine),
      originX: 0,
      originY: 0,
      rotationDeg: 0,
    });
  } catch (error) {
    await fileStorage.deletePath(imageUri);
    throw error;
  }
}

/** Creates an unfinished floor-plan scan and returns its id. Throws CapReachedError at the cap. */
export async function createPlanScan(
  services: StorageServices,
  plan: ScaledPlan,
  names: { name: string; defaultProjectName: string },
): Promise<string> {
  const scanId = createId();
  await storePlan(services, scanId, plan, (floorPlan) =>
    services.database.runTransaction(async (transaction) => {
      await createScan(transaction, { id: scanId, mode: "floorplan", ...names });
      await insertRecords(transaction, "floorPlans", [floorPlan]);
    }),
  );
  return scanId;
}

/** Every position scales with the plan, so that it stays on the same plan pixel. */
export function rescalePlan(
  database: Database,
  floorPlan: FloorPlan,
  scale: PlanScale,
): Promise<void> {
  const { id, scanId } = floorPlan;
  return editScanContent(database, scanId, async (transaction) => {
    const scalePositions = (
      table: string,
      ownerColumn: string,
      ownerId: string,
    ): Promise<unknown> =>
      transaction.run(
        `UPDATE ${table} SET x = x * factor, y = y * factor
         FROM (SELECT ? / metersPerPx AS factor FROM floorPlans WHERE id = ?)
         WHERE ${ownerColumn} = ?`,
        [scale.metersPerPx, id, ownerId],
      );
    for (const table of ["readings", "noSignalMarkers", "photos"])
      await scalePositions(table, "scanId", scanId);
    await scalePositions("accessPoints", "floorPlanId", id);
    await updateRecord(transaction, "floorPlans", id, {
      metersPerPx: scale.metersPerPx,
      refLineJson: JSON.stringify(scale.referenceLine),
    });
  });
}

/** A user who has just aligned a plan expects to see it. */
function showPlanLayer(transaction: SqlExecutor, { id, visibleLayers }: Scan): Promise<void> {
  return updateRecord(transaction, "scans", id, {
    visibleLayers: [...new Set([...visibleLayers, "plan" as const])],
  });
}

/** Adds a plan to an AR scan that has none. */
export function attachPlan(
  services: StorageServices,
  scan: Scan,
  plan: ScaledPlan,
  placement: PlanPlacement,
): Promise<void> {
  return storePlan(services, scan.id, plan, (floorPlan) =>
    editScanContent(services.database, scan.id, async (transaction) => {
      await insertRecords(transaction, "floorPlans", [{ ...floorPlan, ...placement }]);
      await showPlanLayer(transaction, scan);
    }),
  );
}

/** Moves an attached plan. The scan's own positions are true meters, so they stay as they are. */
export function realignPlan(
  database: Database,
  scan: Scan,
  floorPlanId: string,
  placement: PlanPlacement,
): Promise<void> {
  return editScanContent(database, scan.id, async (transaction) => {
    await updateRecord(transaction, "floorPlans", floorPlanId, placement);
    await showPlanLayer(transaction, scan);
  });
}

export async function detachPlan(
  { database, fileStorage }: StorageServices,
  { id, scanId, imageUri }: FloorPlan,
): Promise<void> {
  await editScanContent(database, scanId, (transaction) =>
    deleteRecords(transaction, "floorPlans", [id]),
  );
  await fileStorage.deletePath(imageUri);
}
