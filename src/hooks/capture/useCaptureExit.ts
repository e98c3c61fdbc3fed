import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { requestScanStart } from "~/hooks/hub/scanStart";
import { refreshLibrary } from "~/hooks/queries";
import { showToast } from "~/hooks/toast";
import type { CaptureSession } from "~/lib/capture/captureSession";
import type { CaptureMode } from "~/lib/capture/captureState";
import { useServices } from "~/services/ServicesContext";

type ExitSheet = "naming" | "leave" | "discard" | "empty";

export interface CaptureExit {
  openSheet: ExitSheet | null;
  /** The mode of the scan that starts once this one is saved, or null to open the viewer. */
  nextMode: CaptureMode | null;
  isSaving: boolean;
  isDiscarding: boolean;
  /** Pauses and asks for a name. */
  stopCapture(nextMode?: CaptureMode): void;
  confirmDiscard(): void;
  closeSheet(): void;
  saveScan(name: string): void;
  discardScan(): void;
}

/** Every way out of a capture: saving, discarding, and the question before leaving. */
export function useCaptureExit(session: CaptureSession): CaptureExit {
  const { t } = useTranslation("capture");
  const { database } = useServices();
  const isEmpty = useStore(session.store, (state) => state.isEmpty);
  const [openSheet, setOpenSheet] = useState<ExitSheet | null>(null);
  const [nextMode, setNextMode] = useState<CaptureMode | null>(null);
  const scanId = session.newScan.id;

  const save = useMutation({ mutationFn: session.save, onSuccess: () => void refreshLibrary() });
  const discard = useMutation({ mutationFn: session.discard });

  const isFinished = save.isSuccess || discard.isSuccess;
  usePreventRemove(!isEmpty && !isFinished, () => setOpenSheet("leave"));

  // Navigation waits for the render in which `isFinished` has lifted the guard above.
  const leaveScreen = useEffectEvent(() => {
    if (!save.isSuccess) return router.dismissTo("/");
    if (nextMode === null) return router.replace(`/scan/${scanId}`);
    router.dismissTo("/");
    showToast({ tone: "success", message: t("naming.saved", { name: save.variables }) });
    void requestScanStart(database, nextMode, () => router.push(`/capture/${nextMode}`));
  });
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);

  // However the screen closes, the hub must list what it left: a new project or an unfinished scan.
  useEffect(() => () => void refreshLibrary(), []);

  return {
    openSheet: isFinished ? null : openSheet,
    nextMode,
    isSaving: save.isPending,
    isDiscarding: discard.isPending,
    stopCapture(mode) {
      if (!isEmpty) session.pause("user");
      setNextMode(mode ?? null);
      setOpenSheet(isEmpty ? "empty" : "naming");
    },
    confirmDiscard: () => setOpenSheet("discard"),
    closeSheet() {
      if (!save.isPending && !discard.isPending) setOpenSheet(null);
    },
    saveScan: (name) => save.mutate(name),
    discardScan: () => discard.mutate(),
  };
}
