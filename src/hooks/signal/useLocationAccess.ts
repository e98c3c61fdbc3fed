import { useTranslation } from "react-i18next";

import { usePermission } from "~/hooks/usePermission";
import { useServices } from "~/services/ServicesContext";

interface LocationAccess {
  isDenied: boolean;
  isUndetermined: boolean;
  /** Shows the system prompt, or the system settings once the prompt is no longer offered. */
  requestAccess: () => Promise<unknown>;
  requestLabel: string;
}

/** The location permission, which the app needs only to show the network's name. */
export function useLocationAccess(): LocationAccess {
  const { t } = useTranslation(["signal", "common"]);
  const { permissions } = useServices();
  const { status, request } = usePermission("location");
  const isBlocked = status === "blocked";
  return {
    isDenied: status === "denied" || isBlocked,
    isUndetermined: status === "undetermined",
    requestAccess: isBlocked ? () => permissions.openSystemSettings() : request,
    requestLabel: isBlocked ? t("common:openSettings") : t("location.allow"),
  };
}
