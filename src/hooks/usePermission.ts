import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import type { PermissionName, PermissionStatus } from "~/services/permissions";
import { useServices } from "~/services/ServicesContext";

import { queryClient } from "./queryClient";

export interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
}

/** The status refreshes when the user returns from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const { data: status } = useQuery({
    queryKey: ["permission", name],
    queryFn: () => permissions.getStatus(name),
    refetchOnWindowFocus: "always",
  });
  const request = useCallback(async () => {
    const newStatus = await permissions.request(name);
    queryClient.setQueryData(["permission", name], newStatus);
    return newStatus;
  }, [name, permissions]);
  return { status, request };
}
