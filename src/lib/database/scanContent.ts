import type { Database, SqlExecutor } from "~/services/database";

import { insertRecords, selectRecords } from "./recordQueries";
import type { Scan, ScanContent } from "./records";

const BY_SCAN = "WHERE scanId = ?";
const BY_SCAN_IN_TIME_ORDER = `${BY_SCAN} ORDER BY t, rowid`;

export async function getScan(executor: SqlExecutor, scanId: string): Promise<Scan | null> {
  const [scan] = await selectRecords(executor, "scans", "WHERE id = ?", [scanId]);
  return scan ?? null;
}

export function getScanContent(database: Database, scanId: string): Promise<ScanContent | null> {
  return database.runTransaction(async (transaction) => {
    const scan = await getScan(transaction, scanId);
    if (scan === null) return null;
    const [floorPlan = null] = await selectRecords(transaction, "floorPlans", BY_SCAN, [scanId]);
    const [terrainMesh = null] = await selectRecords(transaction, "terrainMeshes", BY_SCAN, [
      scanId,
    ]);
    return {
      scan,
      floorPlan,
      terrainMesh,
      accessPoints: await selectRecords(
        transaction,
        "accessPoints",
        "WHERE floorPlanId = ? ORDER BY number",
        [floorPlan?.id ?? null],
      ),
      readings: await selectRecords(transaction, "readings", BY_SCAN_IN_TIME_ORDER, [scanId]),
      noSignalMarkers: await selectRecords(transaction, "noSignalMarkers", BY_SCAN_IN_TIME_ORDER, [
        scanId,
      ]),
      trailPoints: await selectRecords(transaction, "trailPoints", BY_SCAN_IN_TIME_ORDER, [scanId]),
      photos: await selectRecords(transaction, "photos", BY_SCAN_IN_TIME_ORDER, [scanId]),
      pointCloudChunks: await selectRecords(
        transaction,
        "pointCloudChunks",
        `${BY_SCAN} ORDER BY "index"`,
        [scanId],
      ),
    };
  });
}

export async function insertScanContent(
  transaction: SqlExecutor,
  content: ScanContent,
): Promise<void> {
  await insertRecords(transaction, "scans", [content.scan]);
  await insertRecords(transaction, "floorPlans", content.floorPlan ? [content.floorPlan] : []);
  await insertRecords(transaction, "accessPoints", content.accessPoints);
  await insertRecords(transaction, "readings", content.readings);
  await insertRecords(transaction, "noSignalMarkers", content.noSignalMarkers);
  await insertRecords(transaction, "trailPoints", content.trailPoints);
  await insertRecords(transaction, "photos", content.photos);
  await insertRecords(transaction, "pointCloudChunks", content.pointCloudChunks);
  await insertRecords(
    transaction,
    "terrainMeshes",
    content.terrainMesh ? [content.terrainMesh] : [],
  );
}

/** Runs `operation` in a transaction that also advances the scan's `revision` and `updatedAt`. */
export function editScanContent<Result>(
  database: Database,
  scanId: string,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    await transaction.run("UPDATE scans SET revision = revision + 1, updatedAt = ? WHERE id = ?", [
      new Date().toISOString(),
      scanId,
    ]);
    return operation(transaction);
  });
}

export function createEmptyContent(scan: Scan): ScanContent {
  return {
    scan,
    floorPlan: null,
    accessPoints: [],
    readings: [],
    noSignalMarkers: [],
    trailPoints: [],
    photos: [],
    pointCloudChunks: [],
    terrainMesh: null,
  };
}

/** Returns the path of every file that `content` refers to. */
export function listContentFiles(content: ScanContent): string[] {
  return [
    ...(content.floorPlan ? [content.floorPlan.imageUri] : []),
    ...content.photos.map((photo) => photo.uri),
    ...content.pointCloudChunks.map((chunk) => chunk.fileUri),
    ...(content.terrainMesh ? [content.terrainMesh.fileUri] : []),
  ];
}
