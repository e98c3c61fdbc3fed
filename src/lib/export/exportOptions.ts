import type { TFunction } from "i18next";

import type { AccessPoint, Reading, ScanContent } from "~/lib/database/records";
import type { UnitSystem } from "~/lib/units/format";

export type ExportTFunction = TFunction<["scanExport", "common"]>;

/** The user's preferences that every export follows. */
export interface ExportOptions {
  t: ExportTFunction;
  unitSystem: UnitSystem;
  targetDbm: number;
}

/** Returns the access point that the scan is filtered to, or null if it shows all readings. */
export function getFilterAccessPoint({ scan, accessPoints }: ScanContent): AccessPoint | null {
  return accessPoints.find(({ id }) => id === scan.filterApId) ?? null;
}

export function listExportedReadings(content: ScanContent): Reading[] {
  const filter = getFilterAccessPoint(content);
  return filter ? content.readings.filter(({ apId }) => apId === filter.id) : content.readings;
}
