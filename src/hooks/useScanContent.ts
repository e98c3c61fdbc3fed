import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { updateRecord } from "~/lib/database/recordQueries";
import type { Scan, ScanContent } from "~/lib/database/records";
import { getScanContent } from "~/lib/database/scanContent";
import { useServices } from "~/services/ServicesContext";

import { getScanContentKey, refreshLibrary, refreshScan } from "./queries";
import { queryClient } from "./queryClient";

/** A scan can hold 100,000 readings, so it leaves memory soon after its last screen closes. */
const CONTENT_CACHE_TIME_MS = 10_000;

/** `data` is null if the scan does not exist. */
export function useScanContent(scanId: string): UseQueryResult<ScanContent | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: getScanContentKey(scanId),
    queryFn: () => getScanContent(database, scanId),
    gcTime: CONTENT_CACHE_TIME_MS,
    structuralSharing: false,
  });
}

/** Changes fields of the scan's own record at once, without reloading its readings. */
export function useUpdateScan(scanId: string): (changes: Partial<Scan>) => void {
  const { database } = useServices();
  return useMutation({
    mutationFn: (changes: Partial<Scan>) => updateRecord(database, "scans", scanId, changes),
    onMutate: (changes) => {
      queryClient.setQueryData<ScanContent | null>(
        getScanContentKey(scanId),
        (content) => content && { ...content, scan: { ...content.scan, ...changes } },
      );
    },
    onSuccess: refreshLibrary,
    onError: () => refreshScan(scanId),
  }).mutate;
}
