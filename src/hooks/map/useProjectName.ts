import { useQuery } from "@tanstack/react-query";

import { LIBRARY_KEY } from "~/hooks/queries";
import { selectRecords } from "~/lib/database/recordQueries";
import { useServices } from "~/services/ServicesContext";

/** Returns null while the project loads. */
export function useProjectName(projectId: string): string | null {
  const { database } = useServices();
  const { data: projects } = useQuery({
    queryKey: [...LIBRARY_KEY, "project", projectId],
    queryFn: () => selectRecords(database, "projects", "WHERE id = ?", [projectId]),
  });
  return projects?.[0]?.name ?? null;
}
