import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { LIBRARY_KEY } from "~/hooks/queries";
import { selectRecords } from "~/lib/database/recordQueries";
import type { Project, Scan } from "~/lib/database/records";
import { getScan } from "~/lib/database/scanContent";
import { useServices } from "~/services/ServicesContext";

export interface ExportSourceIds {
  scanId?: string;
  /** Used only without `scanId`. */
  projectId?: string;
}

export interface ExportSource {
  project: Project;
  /** Null for a whole project. */
  scan: Scan | null;
}

/** `data` is null if the scan or project does not exist. */
export function useExportSource({
  scanId,
  projectId,
}: ExportSourceIds): UseQueryResult<ExportSource | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...LIBRARY_KEY, "exportSource", scanId, projectId],
    async queryFn() {
      const scan = scanId === undefined ? null : await getScan(database, scanId);
      const id = scanId === undefined ? projectId : scan?.projectId;
      const [project] = await selectRecords(database, "projects", "WHERE id = ?", [id ?? null]);
      return project ? { project, scan } : null;
    },
  });
}
