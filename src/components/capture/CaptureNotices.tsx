import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { TrackingHintBanner } from "~/components/ar/TrackingHintBanner";
import { FeedBanner } from "~/components/link-setup/FeedBanner";
import { NetworkChangePrompt } from "~/components/link-setup/NetworkChangePrompt";
import { Notice } from "~/components/ui/Notice";
import { useArStatus } from "~/hooks/ar/arStatus";
import { useTrackingHint } from "~/hooks/ar/useTrackingHint";
import { playHaptic } from "~/hooks/haptics";
import type { NetworkChangeGuard } from "~/hooks/signal/useNetworkChangeGuard";
import { showToast } from "~/hooks/toast";
import type { CaptureSession } from "~/lib/capture/captureSession";
import type { CaptureMode } from "~/lib/capture/captureState";

import { CaptureStatusNotice } from "./CaptureStatusNotice";

function CaptureHint({ session }: { session: CaptureSession }): ReactElement | null {
  const statusKind = useStore(session.store, ({ status }) => status.kind);
  const isTracking = useArStatus(({ trackingState }) => trackingState === "normal");
  const hint = useTrackingHint({ isPitchChecked: session.newScan.mode === "heatmap" });
  // How the phone is held matters only while recording, and a pause explains a lost camera itself.
  const isRedundant =
    (isTracking && statusKind !== "recording") ||
    (hint === "cameraUnavailable" && statusKind === "paused");
  return isRedundant ? null : <TrackingHintBanner hint={hint} />;
}

function PointLimitNotice({ session }: { session: CaptureSession }): ReactElement | null {
  const { t } = useTranslation("capture");
  const count = useStore(session.store, ({ isPointLimitReached, pointCount }) =>
    isPointLimitReached ? pointCount : null,
  );
  if (count === null) return null;
  return (
    <Notice
      tone="warning"
      icon="dots-hexagon"
      title={t("points.limitTitle")}
      message={t("points.limitMessage", { count })}
    />
  );
}

interface CaptureNoticesProps {
  session: CaptureSession;
  networkGuard: NetworkChangeGuard;
  onStartNext: (mode: CaptureMode) => void;
}

/** The banners over the camera, most urgent first. They scroll where several do not fit. */
export function CaptureNotices({
  session,
  networkGuard,
  onStartNext,
}: CaptureNoticesProps): ReactElement {
  const { t } = useTranslation("capture");
  const statusKind = useStore(session.store, ({ status }) => status.kind);
  const isRecording = statusKind === "recording";

  function markNoWifi(): void {
    const isMarked = session.markNoWifi();
    playHaptic(isMarked ? "success" : "warning");
    showToast(
      isMarked ? { tone: "success", message: t("noWifiMarked") } : { message: t("noPosition") },
    );
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      className="w-full max-w-[440px] shrink grow-0 self-center"
      contentContainerClassName="gap-2"
    >
      <NetworkChangePrompt guard={networkGuard} />
      {networkGuard.uncountedSsid === null && (
        <CaptureStatusNotice session={session} onStartNext={onStartNext} />
      )}
      {(isRecording || statusKind === "idle") && (
        <FeedBanner onMarkNoWifi={isRecording ? markNoWifi : undefined} />
      )}
      {statusKind !== "ended" && <CaptureHint session={session} />}
      {isRecording && <PointLimitNotice session={session} />}
    </ScrollView>
  );
}
