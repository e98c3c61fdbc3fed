import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { LIBRARY_KEY } from "~/hooks/queries";
import { queryClient } from "~/hooks/queryClient";
import { useSettings } from "~/hooks/useSettings";
import type { Project } from "~/lib/database/records";
import { getCapUsage, type CappedKind } from "~/lib/entitlements/caps";
import { listProjects } from "~/lib/scans/projects";
import { getScanEntry, listScanEntries, type ScanListEntry } from "~/lib/scans/scanList";
import type { Database } from "~/services/database";
import { useServices } from "~/services/ServicesContext";

export interface Library {
  projects: Project[];
  /** Null if there is no project at all. */
  selectedProject: Project | null;
  entries: ScanListEntry[];
}

/** The selected project's id completes this key. */
function getLibraryKeyPrefix(targetDbm: number): readonly unknown[] {
  return [...LIBRARY_KEY, "hub", targetDbm];
}

/** Reloads one scan's entry, where `refreshLibrary` would reload the whole list. */
export async function refreshLibraryEntry(
  database: Database,
  scanId: string,
  targetDbm: number,
): Promise<void> {
  const newEntry = await getScanEntry(database, scanId, targetDbm);
  if (newEntry === null) return;
  queryClient.setQueriesData<Library>(
    { queryKey: getLibraryKeyPrefix(targetDbm) },
    (library) =>
      library && {
        ...library,
        entries: library.entries.map((entry) => (entry.scan.id === scanId ? newEntry : entry)),
      },
  );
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
    queryKey: [...getLibraryKeyPrefix(targetDbm), selectedProjectId],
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
