import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { LIBRARY_KEY } from "~/hooks/queries";
import { useSettings } from "~/hooks/useSettings";
import type { Project } from "~/lib/database/records";
import { getCapUsage, type CappedKind } from "~/lib/entitlements/caps";
import { listProjects } from "~/lib/scans/projects";
import { listScanEntries, type ScanListEntry } from "~/lib/scans/scanList";
import type { Database } from "~/services/database";
import { useServices } from "~/services/ServicesContext";

export interface Library {
  projects: Project[];
  /** Null if there is no project at all. */
  selectedProject: Project | null;
  entries: ScanListEntry[];
}

async function loadLibrary(
  database: Database,
  selectedProjectId: string | null,
  targetDbm: number,
): Promise<Library> {
  const projects = await listProjects(database);
  const selectedProject =
    projects.find(({ id }) => id === selectedProjectId) ?? projects[0] ?? null;
  const entries = selectedProject
    ? await listScanEntries(database, selectedProject.id, targetDbm)
    : [];
  return { projects, selectedProject, entries };
}

/** While another screen covers the hub, its edits mark this stale and do not reload it. */
export function useLibrary(): {
  library: Library | undefined;
  error: Error | null;
  retry: () => void;
} {
  const { database } = useServices();
  const { selectedProjectId, targetDbm } = useSettings();
  const { data, error, refetch } = useQuery({
    queryKey: [...LIBRARY_KEY, "hub", selectedProjectId, targetDbm],
    queryFn: () => loadLibrary(database, selectedProjectId, targetDbm),
    placeholderData: (previousLibrary) => previousLibrary,
    staleTime: 0,
    enabled: useIsFocused(),
  });
  return { library: data, error, retry: () => void refetch() };
}

export function useCapUsage(): Record<CappedKind, number> | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: [...LIBRARY_KEY, "capUsage"],
    queryFn: () => getCapUsage(database),
    staleTime: 0,
  }).data;
}
