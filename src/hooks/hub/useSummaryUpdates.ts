import { useEffect, useState } from "react";

import { LIBRARY_KEY } from "~/hooks/queries";
import { queryClient } from "~/hooks/queryClient";
import { useSettings } from "~/hooks/useSettings";
import { SCAN_MODES } from "~/lib/database/records";
import type { ScanListEntry } from "~/lib/scans/scanList";
import { updateScanSummary } from "~/lib/scans/updateScanSummary";
import { useServices } from "~/services/ServicesContext";

/** Computes missing summaries while `isEnabled`, one at a time and in display order. */
export function useSummaryUpdates(
  entries: readonly ScanListEntry[] | undefined,
  isEnabled: boolean,
): void {
  const services = useServices();
  const { targetDbm } = useSettings();
  const [failedScanIds, setFailedScanIds] = useState<string[]>([]);

  const outdatedEntries = (entries ?? []).filter(
    ({ scan, figures }) => figures === null && !failedScanIds.includes(scan.id),
  );
  const [nextScan] = SCAN_MODES.flatMap((mode) =>
    outdatedEntries.map(({ scan }) => scan).filter((scan) => scan.mode === mode),
  );

  useEffect(() => {
    if (!isEnabled || nextScan === undefined) return;
    const controller = new AbortController();
    updateScanSummary(services, nextScan.id, targetDbm, controller.signal).then(
      () => queryClient.invalidateQueries({ queryKey: LIBRARY_KEY }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        console.warn(`Cannot summarize scan "${nextScan.id}".`, error);
        setFailedScanIds((scanIds) => [...scanIds, nextScan.id]);
      },
    );
    return () => controller.abort();
  }, [isEnabled, nextScan, services, targetDbm]);
}
