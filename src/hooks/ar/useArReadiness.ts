import { useQuery } from "@tanstack/react-query";

import { usePermission } from "~/hooks/usePermission";
import { useServices } from "~/services/ServicesContext";

export const AR_AVAILABILITY_KEY = ["arAvailability"] as const;

type ArReadiness =
  "checking" | "ready" | "needsPermission" | "needsInstall" | "cameraDenied" | "unsupported";

/** Refreshes when the user returns from the system settings or the store. */
export function useArReadiness(): ArReadiness {
  const { arTracking } = useServices();
  const { status: cameraStatus } = usePermission("camera");
  const { data: availability, isError } = useQuery({
    queryKey: AR_AVAILABILITY_KEY,
    queryFn: () => arTracking.getAvailability(),
    refetchOnWindowFocus: "always",
  });

  if (availability === undefined) return isError ? "unsupported" : "checking";
  if (availability === "unsupported") return "unsupported";
  if (cameraStatus === undefined) return "checking";
  if (cameraStatus === "undetermined") return "needsPermission";
  if (cameraStatus !== "granted") return "cameraDenied";
  return availability;
}
