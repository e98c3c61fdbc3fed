import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getScanContentKey, refreshLibrary } from "~/hooks/queries";
import { queryClient } from "~/hooks/queryClient";
import { updateRecord } from "~/lib/database/recordQueries";
import type { ScanContent } from "~/lib/database/records";
import { useServices } from "~/services/ServicesContext";

/** Takes the scan's name and marks it as saved. No cap applies: an unfinished scan can always be saved. */
export function useSaveSurvey(scanId: string): UseMutationResult<void, Error, string> {
  const { database } = useServices();
  return useMutation({
    async mutationFn(name) {
      const changes = { name, state: "saved" } as const;
      await updateRecord(database, "scans", scanId, changes);
      queryClient.setQueryData<ScanContent | null>(
        getScanContentKey(scanId),
        (content) => content && { ...content, scan: { ...content.scan, ...changes } },
      );
      void refreshLibrary();
    },
  });
}
