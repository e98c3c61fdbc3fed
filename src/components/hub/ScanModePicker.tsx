import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import { Sheet } from "~/components/ui/Sheet";
import { useArReadiness } from "~/hooks/ar/useArReadiness";
import { closeScanModePicker, useScanModePickerStore } from "~/hooks/hub/scanModePicker";
import { requestScanStart } from "~/hooks/hub/scanStart";
import { useCapLabel } from "~/hooks/hub/useCapLabel";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import { useServices } from "~/services/ServicesContext";

import { ModeCard, type LauncherMode } from "./ModeCard";

const NOTICE_STYLES = {
  unsupported: { tone: "neutral", icon: "cube-off-outline" },
  cameraDenied: { tone: "warning", icon: "camera-off-outline" },
} as const;

const AR_MODE_ROWS = [
  ["heatmap", "quickScan"],
  ["scan3d", "terrain"],
] as const;

export function ScanModePicker(): ReactElement {
  const { t } = useTranslation("hub");
  const isOpen = useScanModePickerStore((state) => state.isOpen);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeScanModePicker}
      overline={t("launcher.overline")}
      title={t("launcher.title")}
    >
      <ModeCards />
    </Sheet>
  );
}

function ModeCards(): ReactElement {
  const { t } = useTranslation(["hub", "common"]);
  const { database, permissions } = useServices();
  const arReadiness = useArReadiness();
  const getCapLabel = useCapLabel();
  const isPro = useIsPro();
  const isArDisabled = arReadiness === "unsupported" || arReadiness === "cameraDenied";

  function startMode(mode: LauncherMode): void {
    closeScanModePicker();
    if (mode === "quickScan") router.push("/quick-scan");
    else
      void requestScanStart(database, mode, () =>
        router.push(mode === "floorplan" ? "/plan/new" : `/capture/${mode}`),
      );
  }

  function getArModeStatus(mode: LauncherMode): string | undefined {
    if (isArDisabled) return t("launcher.unavailable");
    if (mode !== "quickScan") return getCapLabel(mode);
    return isPro ? undefined : t("cap.unlimited");
  }

  return (
    <>
      <ModeCard
        mode="floorplan"
        status={getCapLabel("floorplan")}
        onPress={() => startMode("floorplan")}
      />
      {isArDisabled && (
        <Notice
          {...NOTICE_STYLES[arReadiness]}
          title={t(`launcher.${arReadiness}.title`)}
          message={t(`launcher.${arReadiness}.message`)}
        >
          <Button
            size="compact"
            variant="secondary"
            className="flex-1"
            label={t("common:openSettings")}
            onPress={() => void permissions.openSystemSettings()}
          />
        </Notice>
      )}
      {AR_MODE_ROWS.map((modes) => (
        <View key={modes[0]} className="flex-row gap-3">
          {modes.map((mode) => (
            <ModeCard
              key={mode}
              mode={mode}
              status={getArModeStatus(mode)}
              disabled={isArDisabled}
              onPress={() => startMode(mode)}
            />
          ))}
        </View>
      ))}
    </>
  );
}
