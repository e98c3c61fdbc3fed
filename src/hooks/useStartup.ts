import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";

import { prepareStorage } from "~/lib/database/prepareStorage";
import type { Services } from "~/services/services";
import { FONT_SOURCES } from "~/theme/fonts";

import { createEntitlementQuery, createSettingsQuery } from "./queries";
import { queryClient } from "./queryClient";

async function startApp(services: Services): Promise<true> {
  await Promise.all([loadFonts(FONT_SOURCES), prepareStorage(services)]);
  await queryClient.fetchQuery(createSettingsQuery(services.database));
  await queryClient.fetchQuery(createEntitlementQuery(services.database));
  return true;
}

/** Loads what the first screen needs. It is static, so that no invalidation runs it again. */
export function useStartup(services: Services): UseQueryResult<true> {
  return useQuery({
    queryKey: ["startup"],
    queryFn: () => startApp(services),
    staleTime: "static",
  });
}
