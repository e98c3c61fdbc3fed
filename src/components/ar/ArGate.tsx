import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import { AR_AVAILABILITY_KEY, useArReadiness } from "~/hooks/ar/useArReadiness";
import { queryClient } from "~/hooks/queryClient";
import { usePermission } from "~/hooks/usePermission";
import { useSettings, useUpdateSettings } from "~/hooks/useSettings";
import { useServices } from "~/services/ServicesContext";

import { ArCoreNotice } from "./ArCoreNotice";
import { ArGateStep } from "./ArGateStep";
import { ArLoadingScreen } from "./ArLoadingScreen";
import { CameraPurposeList } from "./CameraPurposeList";

function PermissionStep(): ReactElement {
  const { t } = useTranslation(["quickScan", "common"]);
  const { request } = usePermission("camera");
  return (
    <ArGateStep
      step="permission"
      actions={<Button label={t("common:continue")} onPress={() => void request()} />}
    >
      <CameraPurposeList />
    </ArGateStep>
  );
}

function ArCoreNoticeStep(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const acknowledgeNotice = (): void => updateSettings({ hasSeenArCoreNotice: true });
  return (
    <ArGateStep
      step="arCore"
      actions={<Button label={t("continue")} onPress={acknowledgeNotice} />}
    >
      <ArCoreNotice />
    </ArGateStep>
  );
}

function InstallStep(): ReactElement {
  const { t } = useTranslation("quickScan");
  const { arTracking } = useServices();
  const install = useMutation({
    mutationFn: () => arTracking.requestInstall(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: AR_AVAILABILITY_KEY }),
    meta: { showsOwnError: true },
  });
  return (
    <ArGateStep
      step="install"
      actions={
        <Button
          icon="download"
          label={t("gate.install.action")}
          isBusy={install.isPending}
          onPress={() => install.mutate()}
        />
      }
    >
      {install.isError && (
        <Notice tone="danger" icon="alert-outline" message={t("gate.install.failed")} />
      )}
    </ArGateStep>
  );
}

function DisabledStep({ step }: { step: "cameraDenied" | "unsupported" }): ReactElement {
  const { t } = useTranslation(["quickScan", "common"]);
  const { permissions } = useServices();
  const camera = usePermission("camera");
  const isCameraDenied = step === "cameraDenied";

  const floorPlanButton = (
    <Button
      variant={isCameraDenied ? "secondary" : "primary"}
      icon="floor-plan"
      label={t("gate.useFloorPlan")}
      onPress={() => router.replace("/plan/new")}
    />
  );
  const permissionButton =
    isCameraDenied && camera.status === "denied" ? (
      <Button label={t("gate.allowCamera")} onPress={() => void camera.request()} />
    ) : (
      <Button
        variant={isCameraDenied ? "primary" : "secondary"}
        icon="cog-outline"
        label={t("common:openSettings")}
        onPress={() => void permissions.openSystemSettings()}
      />
    );

  return (
    <ArGateStep
      step={step}
      actions={
        <>
          {isCameraDenied ? permissionButton : floorPlanButton}
          {isCameraDenied ? floorPlanButton : permissionButton}
        </>
      }
    >
      <Notice tone="success" icon="check-circle-outline" message={t("gate.otherToolsWork")} />
    </ArGateStep>
  );
}

/** Renders its children once AR can run, and until then the one step that is missing. */
export function ArGate({ children }: { children: ReactNode }): ReactNode {
  const readiness = useArReadiness();
  const { hasSeenArCoreNotice } = useSettings();

  if (readiness === "checking") return <ArLoadingScreen />;
  if (readiness === "unsupported" || readiness === "cameraDenied")
    return <DisabledStep step={readiness} />;
  if (readiness === "needsPermission") return <PermissionStep />;
  if (Platform.OS === "android" && !hasSeenArCoreNotice) return <ArCoreNoticeStep />;
  if (readiness === "needsInstall") return <InstallStep />;
  return children;
}
