import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "~/components/ui/Button";
import type { IconName } from "~/components/ui/Icon";
import { Notice } from "~/components/ui/Notice";
import type { Tone } from "~/components/ui/tones";
import { useUnitSystem } from "~/hooks/useSettings";
import type { CaptureSession } from "~/lib/capture/captureSession";
import type { CaptureMode, PauseReason } from "~/lib/capture/captureState";
import { MAX_MAP_AREA_M2, MAX_READING_COUNT } from "~/lib/limits";
import { formatArea } from "~/lib/units/format";

const PAUSE_STYLES: Record<PauseReason, { icon: IconName; tone: Tone }> = {
  user: { icon: "pause-circle-outline", tone: "neutral" },
  background: { icon: "pause-circle-outline", tone: "warning" },
  cameraUnavailable: { icon: "camera-off-outline", tone: "warning" },
  networkChanged: { icon: "wifi-alert", tone: "warning" },
  storeyChanged: { icon: "stairs", tone: "primary" },
  writeFailed: { icon: "content-save-alert-outline", tone: "danger" },
};

interface CaptureStatusNoticeProps {
  session: CaptureSession;
  onStartNext: (mode: CaptureMode) => void;
}

/** Says why a started capture is not recording, and what the user can do. */
export function CaptureStatusNotice({
  session,
  onStartNext,
}: CaptureStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation("capture");
  const unitSystem = useUnitSystem();
  const status = useStore(session.store, (state) => state.status);
  const isOnOtherStorey = useStore(session.store, (state) => state.isOnOtherStorey);

  if (status.kind === "ended") {
    const limits = {
      readingCount: MAX_READING_COUNT,
      area: formatArea(MAX_MAP_AREA_M2, unitSystem),
    };
    return (
      <Notice
        tone="warning"
        icon="map-marker-alert-outline"
        title={t(`ended.${status.reason}.title`)}
        message={t(`ended.${status.reason}.message`, limits)}
      />
    );
  }
  if (status.kind !== "paused") return null;
  if (isOnOtherStorey) {
    return (
      <Notice tone="warning" icon="stairs" title={t("storey.title")} message={t("storey.message")}>
        <Button size="compact" label={t("storey.heatmap")} onPress={() => onStartNext("heatmap")} />
        <Button
          size="compact"
          variant="secondary"
          label={t("storey.scan3d")}
          onPress={() => onStartNext("scan3d")}
        />
      </Notice>
    );
  }
  return (
    <Notice
      {...PAUSE_STYLES[status.reason]}
      title={t(`paused.${status.reason}.title`)}
      message={t(`paused.${status.reason}.message`)}
    />
  );
}
