import { insertRecords, updateRecord } from "~/lib/database/recordQueries";
import type { Scan, ScanContent } from "~/lib/database/records";
import { createEmptyContent, editScanContent } from "~/lib/database/scanContent";
import { createScan, type NewScan } from "~/lib/scans/createScan";
import type { Database, SqlExecutor } from "~/services/database";

type CaptureRecords = Pick<ScanContent, "readings" | "trailPoints" | "noSignalMarkers">;

interface Batch extends CaptureRecords {
  scanChanges: Partial<Scan>;
}

export interface CaptureWriter {
  /** Holds `changes` until the next commit. */
  stageChanges(changes: Partial<Batch>): void;
  /**
   * Stores what is staged in one transaction, and keeps it staged if that rejects. The scan is
   * created with its first reading or marker; before that, the result is null. Calls must not
   * overlap.
   *
   * @param content The result of the previous commit.
   */
  commitChanges(content: ScanContent | null): Promise<ScanContent | null>;
}

const EMPTY_BATCH: Batch = { readings: [], trailPoints: [], noSignalMarkers: [], scanChanges: {} };

/** Keeps the identity of `records` when nothing is added, so that views of it do not recompute. */
function appendRecords<Item>(records: Item[], addedRecords: Item[] = []): Item[] {
  return addedRecords.length === 0 ? records : records.concat(addedRecords);
}

function mergeRecords(earlier: CaptureRecords, later: Partial<CaptureRecords>): CaptureRecords {
  return {
    readings: appendRecords(earlier.readings, later.readings),
    trailPoints: appendRecords(earlier.trailPoints, later.trailPoints),
    noSignalMarkers: appendRecords(earlier.noSignalMarkers, later.noSignalMarkers),
  };
}

function mergeBatches(earlier: Batch, later: Partial<Batch>): Batch {
  const scanChanges = { ...earlier.scanChanges, ...later.scanChanges };
  return { ...mergeRecords(earlier, later), scanChanges };
}

async function insertBatch(
  transaction: SqlExecutor,
  content: ScanContent,
  batch: Batch,
): Promise<ScanContent> {
  await insertRecords(transaction, "readings", batch.readings);
  await insertRecords(transaction, "trailPoints", batch.trailPoints);
  await insertRecords(transaction, "noSignalMarkers", batch.noSignalMarkers);
  await updateRecord(transaction, "scans", content.scan.id, batch.scanChanges);
  const scan = { ...content.scan, ...batch.scanChanges };
  return { ...content, ...mergeRecords(content, batch), scan };
}

export function createCaptureWriter(database: Database, newScan: NewScan): CaptureWriter {
  let stagedBatch = EMPTY_BATCH;

  function writeBatch(content: ScanContent | null, batch: Batch): Promise<ScanContent> {
    if (content !== null) {
      return editScanContent(database, content.scan.id, (transaction) =>
        insertBatch(transaction, content, batch),
      );
    }
    return database.runTransaction(async (transaction) =>
      insertBatch(transaction, createEmptyContent(await createScan(transaction, newScan)), batch),
    );
  }

  return {
    stageChanges(changes) {
      stagedBatch = mergeBatches(stagedBatch, changes);
    },
    async commitChanges(content) {
      const batch = stagedBatch;
      const hasMeasurement = batch.readings.length > 0 || batch.noSignalMarkers.length > 0;
      if (batch === EMPTY_BATCH || (content === null && !hasMeasurement)) return content;
      stagedBatch = EMPTY_BATCH;
      try {
        return await writeBatch(content, batch);
      } catch (error) {
        stagedBatch = mergeBatches(batch, stagedBatch);
        throw error;
      }
    },
  };
}
