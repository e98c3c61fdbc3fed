import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { subscribeToWorldFrameLoss, useArStatus } from "~/hooks/ar/arStatus";
import { playHaptic } from "~/hooks/haptics";
import { subscribeToSamples, useFeedStatus } from "~/hooks/signal/feed";
import {
  useNetworkChangeGuard,
  type NetworkChangeGuard,
} from "~/hooks/signal/useNetworkChangeGuard";
import type { CaptureSession } from "~/lib/capture/captureSession";
import { useServices } from "~/services/ServicesContext";
import type { LinkSample } from "~/services/signalSource";

function useTrackingInput(session: CaptureSession): void {
  const { arTracking } = useServices();
  useEffect(() => arTracking.subscribeToPoses(session.handlePose), [arTracking, session]);
  useEffect(() => arTracking.subscribeToPoints(session.handlePoints), [arTracking, session]);
  useEffect(() => subscribeToWorldFrameLoss(session.handleWorldFrameLoss), [session]);
  // A subscription acts before the next pose, whereas an effect would wait for a render.
  useEffect(
    () =>
      useArStatus.subscribe((status) => {
        if (status.interruption !== null) session.pause(status.interruption);
        else if (status.hasFailed) session.pause("cameraUnavailable");
      }),
    [session],
  );
}

function useSignalInput(session: CaptureSession): NetworkChangeGuard {
  const statusKind = useStore(session.store, ({ status }) => status.kind);
  const isEmpty = useStore(session.store, (state) => state.isEmpty);
  const guard = useNetworkChangeGuard({ isActive: !isEmpty && statusKind !== "ended" });

  const handleSample = useEffectEvent((sample: LinkSample) => {
    const { status } = session.store.getState();
    if (!guard.isSampleCounted(sample)) {
      if (status.kind === "recording") session.pause("networkChanged");
      return;
    }
    if (status.kind === "paused" && status.reason === "networkChanged") session.resume();
    session.handleSample(sample);
  });
  useEffect(() => subscribeToSamples((sample) => handleSample(sample)), []);

  const isRecordingOffWifi = useFeedStatus() === "offWifi" && statusKind === "recording";
  useEffect(() => {
    if (isRecordingOffWifi) session.handleWifiLoss();
  }, [isRecordingOffWifi, session]);

  return guard;
}

/** A walking user watches the floor, not the screen, so a pause that they did not ask for is felt. */
function usePauseHaptic(session: CaptureSession): void {
  useEffect(
    () =>
      session.store.subscribe(({ status }, previous) => {
        if (previous.status.kind !== "recording" || !("reason" in status)) return;
        if (status.reason !== "user") playHaptic("warning");
      }),
    [session],
  );
}

/** Feeds poses, points, samples and interruptions to `session`, all outside React state. */
export function useCaptureInputs(session: CaptureSession): NetworkChangeGuard {
  useTrackingInput(session);
  usePauseHaptic(session);
  // Link setup can open on top of a running capture.
  useFocusEffect(useCallback(() => () => session.pause("background"), [session]));
  return useSignalInput(session);
}
