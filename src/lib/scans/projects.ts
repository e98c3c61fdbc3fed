import { createId } from "~/lib/database/createId";
import { insertRecords, selectRecords } from "~/lib/database/recordQueries";
import type { Project } from "~/lib/database/records";
import { assertBelowCap } from "~/lib/entitlements/caps";
import { getSettings, updateSettings } from "~/lib/settings/settings";
import type { SqlExecutor } from "~/services/database";

/** Returns the user's projects, oldest first, followed by the example project. */
export function listProjects(executor: SqlExecutor): Promise<Project[]> {
  return selectRecords(executor, "projects", "ORDER BY isExample, createdAt, rowid");
}

export async function createProject(transaction: SqlExecutor, name: string): Promise<Project> {
  await assertBelowCap(transaction, "project");
  const project: Project = {
    id: createId(),
    name: name.trim(),
    createdAt: new Date().toISOString(),
    isExample: false,
    clientName: "",
    reportNotes: "",
  };
  await insertRecords(transaction, "projects", [project]);
  await updateSettings(transaction, { selectedProjectId: project.id });
  return project;
}

/**
 * Selects and returns the project that takes a new scan: the selected one, unless that is the
 * example project. A user without a project gets one named `defaultName`.
 */
export async function selectTargetProject(
  transaction: SqlExecutor,
  defaultName: string,
): Promise<Project> {
  const { selectedProjectId } = await getSettings(transaction);
  const userProjects = (await listProjects(transaction)).filter((project) => !project.isExample);
  const project = userProjects.find(({ id }) => id === selectedProjectId) ?? userProjects[0];
  if (project === undefined) return createProject(transaction, defaultName);
  await updateSettings(transaction, { selectedProjectId: project.id });
  return project;
}
