import type { UseQueryOptions } from "@tanstack/react-query";

import { getIsPro } from "~/lib/entitlements/entitlement";
import { getSettings, type Settings } from "~/lib/settings/settings";
import type { Database } from "~/services/database";

import { queryClient } from "./queryClient";

export const SETTINGS_KEY = ["settings"] as const;
export const ENTITLEMENT_KEY = ["entitlement"] as const;

/** The prefix of every query over the lists of projects and scans, and their counts. */
export const LIBRARY_KEY = ["library"] as const;

export function getScanContentKey(scanId: string): readonly string[] {
  return ["scanContent", scanId];
}

export function createSettingsQuery(database: Database): UseQueryOptions<Settings> {
  return { queryKey: SETTINGS_KEY, queryFn: () => getSettings(database), gcTime: Infinity };
}

export function createEntitlementQuery(database: Database): UseQueryOptions<boolean> {
  return { queryKey: ENTITLEMENT_KEY, queryFn: () => getIsPro(database), gcTime: Infinity };
}

/** Call after creating, changing or deleting a project or scan. Either may change the selection. */
export async function refreshLibrary(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: LIBRARY_KEY }),
    queryClient.invalidateQueries({ queryKey: SETTINGS_KEY }),
  ]);
}

/** Reloads the whole content of a scan. After a small edit, `setQueryData` is far cheaper. */
export async function refreshScan(scanId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getScanContentKey(scanId) }),
    refreshLibrary(),
  ]);
}
