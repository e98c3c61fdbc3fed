import { toByteArray } from "base64-js";
import { router, type Href } from "expo-router";

import { queryClient } from "~/hooks/queryClient";
import { insertRecords, selectRecords } from "~/lib/database/recordQueries";
import type { Project, ScanContent } from "~/lib/database/records";
import { insertScanContent } from "~/lib/database/scanContent";
import { updateSettings, type Settings } from "~/lib/settings/settings";
import type { Services } from "~/services/services";

import type { FakeServices } from "./fakes/createFakeServices";

/** A browser test sets these before the page loads. */
export interface LaunchOptions {
  isFeedRunning: boolean;
  hasControlPanel: boolean;
  hasExamples: boolean;
}

/** What a browser test reaches through `page.evaluate`. */
export interface TestHooks {
  services: Services;
  fakes: FakeServices;
  navigate(href: Href): void;
  /** Rereads every query, as after a change behind the app's back. */
  refresh(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  insertScan(
    project: Project,
    content: ScanContent,
    base64ByPath: Record<string, string>,
  ): Promise<void>;
}

declare global {
  var wavewalkLaunchOptions: LaunchOptions | undefined;
  var wavewalk: TestHooks;
}

export function getLaunchOptions(): LaunchOptions {
  return (
    globalThis.wavewalkLaunchOptions ?? {
      isFeedRunning: true,
      hasControlPanel: true,
      hasExamples: true,
    }
  );
}

export function installTestHooks(services: Services, fakes: FakeServices): void {
  const { database, fileStorage } = services;
  const refresh = (): Promise<void> => queryClient.invalidateQueries();
  globalThis.wavewalk = {
    services,
    fakes,
    refresh,
    navigate: (href) => router.navigate(href),
    updateSettings: (changes) => updateSettings(database, changes).then(refresh),
    async insertScan(project, content, base64ByPath) {
      for (const [path, base64] of Object.entries(base64ByPath))
        await fileStorage.writeFile(path, toByteArray(base64));
      await database.runTransaction(async (transaction) => {
        const storedProjects = await selectRecords(transaction, "projects", "WHERE id = ?", [
          project.id,
        ]);
        if (storedProjects.length === 0) await insertRecords(transaction, "projects", [project]);
        await insertScanContent(transaction, content);
      });
      await refresh();
    },
  };
}
