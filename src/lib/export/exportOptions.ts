import { format } from "date-fns";
import type { TFunction } from "i18next";

import type { AccessPoint, Reading, Scan, ScanContent } from "~/lib/database/records";
import type { UnitSystem } from "~/lib/units/format";

/** Makes the raster of a small survey fine enough for a page or a large image. */
export const SUPERSAMPLED_PIXEL_COUNT = 200_000;

export type ExportTFunction = TFunction<["scanExport", "common"]>;

/** The user's preferences that every export follows. */
export interface ExportOptions {
  t: ExportTFunction;
  /** Words the findings exactly as the viewer does. */
  viewerT: TFunction<"viewer">;
  unitSystem: UnitSystem;
  targetDbm: number;
}

/** Returns the access point that the scan is filtered to, or null if it shows all readings. */
export function getFilterAccessPoint({ scan, accessPoints }: ScanContent): AccessPoint | null {
  return accessPoints.find(({ id }) => id === scan.filterApId) ?? null;
}

/** Returns what a reader must know to read the scan's figures correctly, or null if nothing. */
export function getExportNotice(
  { t, viewerT }: Pick<ExportOptions, "t" | "viewerT">,
  content: ScanContent,
): string | null {
  const filter = getFilterAccessPoint(content);
  const notices = [
    ...(content.scan.isExample ? [viewerT("example.label")] : []),
    ...(filter ? [t("filterNotice", { name: filter.name })] : []),
  ];
  return notices.length > 0 ? notices.join(". ") : null;
}

export function listExportedReadings(content: ScanContent): Reading[] {
  const filter = getFilterAccessPoint(content);
  return filter ? content.readings.filter(({ apId }) => apId === filter.id) : content.readings;
}

export function formatSurveyDate(date: string): string {
  return format(date, "d MMMM yyyy");
}

/** Whether the scan is shown as a cloud or a terrain, and not as a 2D map. */
export function hasModel({ mode }: Scan): boolean {
  return mode === "scan3d" || mode === "terrain";
}
