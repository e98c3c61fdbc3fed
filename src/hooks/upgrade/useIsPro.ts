import { useQuery } from "@tanstack/react-query";

import { createEntitlementQuery } from "~/hooks/queries";
import { useServices } from "~/services/ServicesContext";

/** The entitlement is loaded before the first screen renders. */
export function useIsPro(): boolean {
  const { database } = useServices();
  return useQuery(createEntitlementQuery(database)).data ?? false;
}
