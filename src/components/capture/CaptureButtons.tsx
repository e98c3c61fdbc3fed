import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "~/components/ui/Button";
import { Text } from "~/components/ui/Text";
import { useArStatus } from "~/hooks/ar/arStatus";
import type { CaptureExit } from "~/hooks/capture/useCaptureExit";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import type { CaptureSession } from "~/lib/capture/captureSession";

import { PhotoButton } from "./PhotoButton";

/** In a narrower window, three buttons in a row have room for their labels only. */
const ICON_MIN_WINDOW_WIDTH = 360;

interface CaptureButtonsProps {
  session: CaptureSession;
  exit: CaptureExit;
  isNetworkCounted: boolean;
  isStacked: boolean;
}

export function CaptureButtons({
  session,
  exit,
  isNetworkCounted,
  isStacked,
}: CaptureButtonsProps): ReactElement {
  const { t } = useTranslation(["capture", "common"]);
  const statusKind = useStore(session.store, ({ status }) => status.kind);
  const isOnOtherStorey = useStore(session.store, (state) => state.isOnOtherStorey);
  const hasCamera = useArStatus(
    ({ interruption, hasFailed }) => interruption === null && !hasFailed,
  );
  const start = useMutation({ mutationFn: session.start });
  const hasIcons = useWindowLayout().width >= ICON_MIN_WINDOW_WIDTH;
  const groupClass = isStacked ? "gap-2.5" : "flex-row gap-2.5";
  const buttonClass = isStacked ? undefined : "flex-1";

  if (statusKind === "idle") {
    return (
      <View className="gap-3">
        <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
          {t(`instruction.${session.newScan.mode}`)}
        </Text>
        <Button icon="play" label={t("start")} disabled={!hasCamera} onPress={start.mutate} />
      </View>
    );
  }
  if (statusKind === "ended") {
    return (
      <View className={groupClass}>
        <Button
          className={buttonClass}
          variant="danger"
          label={t("common:discard")}
          onPress={exit.confirmDiscard}
        />
        <Button className={buttonClass} label={t("leave.save")} onPress={exit.stopCapture} />
      </View>
    );
  }

  const toggle =
    statusKind === "recording"
      ? ({ icon: "pause", label: t("pause"), onPress: () => session.pause("user") } as const)
      : ({ icon: "play", label: t("resume"), onPress: session.resume } as const);
  return (
    <View className={groupClass}>
      <PhotoButton session={session} hasCamera={hasCamera} />
      <Button
        {...toggle}
        className={buttonClass}
        variant="secondary"
        icon={hasIcons ? toggle.icon : undefined}
        disabled={!hasCamera || isOnOtherStorey || !isNetworkCounted}
      />
      <Button
        className={buttonClass}
        icon={hasIcons ? "stop" : undefined}
        label={t("stop")}
        onPress={exit.stopCapture}
      />
    </View>
  );
}
