import { useTranslation } from "react-i18next";

import { showToast } from "~/hooks/toast";
import { useUpdateSettings } from "~/hooks/useSettings";
import { useServices } from "~/services/ServicesContext";

/** Returns a function that runs the shortcut on iOS and turns polling on on Android. */
export function useStartFeed(): () => void {
  const { t } = useTranslation("signal");
  const { driver } = useServices().signalSource;
  const updateSettings = useUpdateSettings();

  return function startFeed() {
    if (driver.kind === "polling") {
      updateSettings({ isSignalPollingEnabled: true });
      driver.start();
      return;
    }
    driver
      .run(t("shortcut.name"))
      .catch(() => showToast({ tone: "danger", message: t("shortcut.appMissing") }));
  };
}
