import { useEffect, useState } from "react";

import { useSettings } from "~/hooks/useSettings";
import type { ScanListEntry } from "~/lib/scans/scanList";
import { updateScanSummary } from "~/lib/scans/updateScanSummary";
import { useServices } from "~/services/ServicesContext";

import { refreshLibraryEntry } from "./useLibrary";

/** Computes outdated summaries while `isEnabled`, one at a time and in the order of `entries`. */
export function useSummaryUpdates(
  entries: readonly ScanListEntry[] | undefined,
  isEnabled: boolean,
): void {
  const services = useServices();
  const { targetDbm } = useSettings();
  const [failedScanIds, setFailedScanIds] = useState<string[]>([]);
  const nextScan = entries?.find(
    ({ scan, isSummaryCurrent }) => !isSummaryCurrent && !failedScanIds.includes(scan.id),
  )?.scan;

  useEffect(() => {
    if (!isEnabled || nextScan === undefined) return;
    const controller = new AbortController();
    updateScanSummary(services, nextScan.id, targetDbm, controller.signal)
      .then(() => refreshLibraryEntry(services.database, nextScan.id, targetDbm))
      .catch((error: unknown) => {
        if (controller.signal.aborted) return;
        console.warn(`Cannot summarize scan "${nextScan.id}".`, error);
        setFailedScanIds((scanIds) => [...scanIds, nextScan.id]);
      });
    return () => controller.abort();
  }, [isEnabled, nextScan, services, targetDbm]);
}
