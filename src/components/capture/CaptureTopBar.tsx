import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { goBack } from "~/components/navigation/goBack";
import { IconButton } from "~/components/ui/IconButton";
import { useCaptureDuration } from "~/hooks/capture/useCaptureDuration";
import type { CaptureSession } from "~/lib/capture/captureSession";

import { HudPill } from "./HudPill";

function ProgressPill({ session }: { session: CaptureSession }): ReactElement {
  const { t } = useTranslation(["capture", "common"]);
  const statusKind = useStore(session.store, ({ status }) => status.kind);
  const count = useStore(session.store, ({ content }) => content?.readings.length ?? 0);
  const progress = {
    duration: useCaptureDuration(session),
    readings: t("common:readingCount", { count }),
  };

  if (statusKind === "idle") {
    const mode = t(`common:mode.${session.newScan.mode}`);
    return <HudPill tone="primary" label={t("status.ready", { mode })} />;
  }
  const isRecording = statusKind === "recording";
  return (
    <HudPill
      tone={isRecording ? "danger" : "neutral"}
      label={t("status.progress", progress)}
      accessibilityLabel={t(isRecording ? "status.recordingLabel" : "status.pausedLabel", progress)}
    />
  );
}

interface CaptureTopBarProps {
  session: CaptureSession;
  onOpenTips: () => void;
}

export function CaptureTopBar({ session, onOpenTips }: CaptureTopBarProps): ReactElement {
  const { t } = useTranslation("capture");
  return (
    <View className="flex-row items-center justify-between gap-1.5">
      <IconButton icon="close" accessibilityLabel={t("close")} onPress={goBack} />
      <ProgressPill session={session} />
      <IconButton icon="help-circle-outline" accessibilityLabel={t("help")} onPress={onOpenTips} />
    </View>
  );
}
