import type { Scan, ScanContent } from "~/lib/database/records";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import type { UnitSystem } from "~/lib/units/format";

export interface PageModel extends ScanModel {
  /** The scan's count before thinning. It exceeds `pointCount` if the page omits points. */
  capturedPointCount: number;
}

/** Everything that an exported web page shows, apart from its images. */
export interface PageDocument {
  projectName: string;
  dateLabel: string;
  /** Of the phone at the time of the scan, so that every reader sees the same clock times. */
  utcOffsetMinutes: number;
  notes: string;
  unitSystem: UnitSystem;
  targetDbm: number;
  isEditable: boolean;
  /** Whether a reading was moved or deleted in a browser. */
  hasEditedReadings: boolean;
  content: ScanContent;
  /** Null for a 2D map. */
  model: PageModel | null;
}

/** Data URIs, keyed by the paths in the scan's records. */
export type PageImages = Record<string, string>;

/** Whether Pro adds the editor to the page of `scan`. */
export function supportsPageEditing(scan: Scan): boolean {
  return scan.mode === "floorplan";
}
