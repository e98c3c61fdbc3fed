import type { StoreApi } from "zustand/vanilla";

import { insertRecords, updateRecord } from "~/lib/database/recordQueries";
import { editScanContent } from "~/lib/database/scanContent";
import type { Point3 } from "~/lib/geometry/types";
import { importPhoto } from "~/lib/photos/importPhoto";
import type { SurfaceRecorder } from "~/lib/point-cloud/surfaceRecorder";
import type { NewScan } from "~/lib/scans/createScan";
import { deleteScan } from "~/lib/scans/deleteScans";
import type { Services } from "~/services/services";

import type { CaptureMode, CaptureState } from "./captureState";
import { createCaptureWriter, type CaptureWriter } from "./captureWriter";

export interface CaptureStorageOptions {
  services: Pick<Services, "database" | "fileStorage" | "imageImporter">;
  newScan: NewScan & { id: string; mode: CaptureMode };
  /** Null for a Heatmap, which has no points. */
  surfaceRecorder: SurfaceRecorder | null;
}

/** Runs the writes of one capture in call order, and publishes the committed content. */
export interface CaptureStorage {
  stageChanges: CaptureWriter["stageChanges"];
  commitRecords(): Promise<void>;
  /** Commits the records and then the cloud or the ground. */
  commitAll(): Promise<void>;
  storePhoto(sourceUri: string, position: Point3): Promise<void>;
  saveScan(name: string): Promise<void>;
  discardScan(): Promise<void>;
}

export function createCaptureStorage(
  store: StoreApi<CaptureState>,
  { services, newScan, surfaceRecorder }: CaptureStorageOptions,
): CaptureStorage {
  const writer = createCaptureWriter(services.database, newScan);
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only needs to continue.
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function commitRecords(): Promise<void> {
    store.setState({ content: await writer.commitChanges(store.getState().content) });
  }

  async function commitAll(): Promise<void> {
    await commitRecords();
    if (store.getState().content !== null) await surfaceRecorder?.flush();
  }

  return {
    stageChanges: writer.stageChanges,
    commitRecords: () => enqueueTask(commitRecords),
    commitAll: () => enqueueTask(commitAll),
    storePhoto: (sourceUri, position) =>
      enqueueTask(async () => {
        const { content } = store.getState();
        if (content === null) throw new Error(`Scan ${newScan.id} has no record for a photo yet.`);
        const photo = await importPhoto(services, newScan.id, sourceUri, position);
        await editScanContent(services.database, newScan.id, (transaction) =>
          insertRecords(transaction, "photos", [photo]),
        );
        store.setState({ content: { ...content, photos: [...content.photos, photo] } });
      }),
    saveScan: (name) =>
      enqueueTask(async () => {
        await commitAll();
        await updateRecord(services.database, "scans", newScan.id, { name, state: "saved" });
      }),
    discardScan: () => enqueueTask(() => deleteScan(services, newScan.id)),
  };
}
