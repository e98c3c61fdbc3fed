import { createId } from "~/lib/database/createId";
import type { Scan, ScanContent } from "~/lib/database/records";
import {
  createEmptyContent,
  getScanContent,
  insertScanContent,
  listContentFiles,
} from "~/lib/database/scanContent";
import { assertBelowCap } from "~/lib/entitlements/caps";
import { getScanDirectory } from "~/lib/files/paths";
import { MAX_NAME_LENGTH } from "~/lib/limits";

import type { StorageServices } from "./deleteScans";
import { selectTargetProject } from "./projects";

export interface CopyOptions {
  /** Appended to the source's name. */
  nameSuffix: string;
  /** Names the project that is created if the source is an example and the user has none. */
  defaultProjectName: string;
}

export function duplicateScan(
  services: StorageServices,
  scanId: string,
  options: CopyOptions,
): Promise<Scan> {
  return copyScan(services, scanId, options, (content) => content);
}

/** Starts an unfinished survey on the same plan, scale and access points. */
export function copyScanWithoutReadings(
  services: StorageServices,
  scanId: string,
  options: CopyOptions,
): Promise<Scan> {
  return copyScan(services, scanId, options, ({ scan, floorPlan, accessPoints }) => ({
    ...createEmptyContent({
      ...scan,
      state: "recording",
      filterApId: null,
      createdAt: new Date().toISOString(),
    }),
    floorPlan,
    accessPoints,
  }));
}

async function copyScan(
  { database, fileStorage }: StorageServices,
  scanId: string,
  { nameSuffix, defaultProjectName }: CopyOptions,
  selectContent: (content: ScanContent) => ScanContent,
): Promise<Scan> {
  const storedContent = await getScanContent(database, scanId);
  if (storedContent === null) throw new Error(`Scan "${scanId}" does not exist.`);
  const source = selectContent(storedContent);
  const copy = reassignIds(source);

  try {
    const sourcePaths = listContentFiles(source);
    for (const path of sourcePaths) await fileStorage.copyFile(path, movePath(path, copy.scan.id));
    return await database.runTransaction(async (transaction) => {
      await assertBelowCap(transaction, source.scan.mode);
      const projectId = source.scan.isExample
        ? (await selectTargetProject(transaction, defaultProjectName)).id
        : source.scan.projectId;
      const scan = {
        ...copy.scan,
        projectId,
        isExample: false,
        name: appendToName(source.scan.name, nameSuffix),
      };
      await insertScanContent(transaction, { ...copy, scan });
      return scan;
    });
  } catch (error) {
    await fileStorage.deletePath(getScanDirectory(copy.scan.id));
    throw error;
  }
}

/** Shortens `name` if the result would pass the length limit. */
function appendToName(name: string, suffix: string): string {
  return `${[...name].slice(0, MAX_NAME_LENGTH - suffix.length - 1).join("")} ${suffix}`;
}

function movePath(path: string, scanId: string): string {
  return getScanDirectory(scanId) + path.slice(path.lastIndexOf("/"));
}

/** Returns the same content under new ids, with its files in the new scan's directory. */
function reassignIds(content: ScanContent): ScanContent {
  const { scan, floorPlan, terrainMesh } = content;
  const scanId = createId();
  const floorPlanId = createId();
  const newAccessPointIds = new Map(content.accessPoints.map(({ id }) => [id, createId()]));
  const getNewApId = (apId: string | null): string | null =>
    newAccessPointIds.get(apId ?? "") ?? null;

  return {
    scan: { ...scan, id: scanId, filterApId: getNewApId(scan.filterApId) },
    floorPlan: floorPlan && {
      ...floorPlan,
      id: floorPlanId,
      scanId,
      imageUri: movePath(floorPlan.imageUri, scanId),
    },
    accessPoints: content.accessPoints.map((accessPoint) => ({
      ...accessPoint,
      id: getNewApId(accessPoint.id) ?? createId(),
      floorPlanId,
    })),
    readings: content.readings.map((reading) => ({
      ...reading,
      id: createId(),
      scanId,
      apId: getNewApId(reading.apId),
    })),
    noSignalMarkers: content.noSignalMarkers.map((marker) => ({
      ...marker,
      id: createId(),
      scanId,
    })),
    trailPoints: content.trailPoints.map((point) => ({ ...point, scanId })),
    photos: content.photos.map((photo) => ({
      ...photo,
      id: createId(),
      scanId,
      uri: movePath(photo.uri, scanId),
    })),
    pointCloudChunks: content.pointCloudChunks.map((chunk) => ({
      ...chunk,
      scanId,
      fileUri: movePath(chunk.fileUri, scanId),
    })),
    terrainMesh: terrainMesh && { scanId, fileUri: movePath(terrainMesh.fileUri, scanId) },
  };
}
