import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";

import { startArSession, type ArSession } from "~/lib/ar/arSession";
import type { ArTracking } from "~/services/arTracking";
import { useServices } from "~/services/ServicesContext";

import { useArStatus } from "./arStatus";

interface SharedSession {
  session: ArSession | null;
  referenceCount: number;
}

const useSharedSession = create<SharedSession>(() => ({
  session: null,
  referenceCount: 0,
}));

function retainSession(arTracking: ArTracking): ArSession {
  const shared = useSharedSession.getState();
  const session = shared.session ?? startArSession(arTracking, useArStatus);
  useSharedSession.setState({ session, referenceCount: shared.referenceCount + 1 });
  return session;
}

/** The stop waits for the end of the commit, so a remount by a layout change keeps the frame. */
function releaseSession(): void {
  useSharedSession.setState(({ referenceCount }) => ({ referenceCount: referenceCount - 1 }));
  void Promise.resolve().then(() => {
    const { session, referenceCount } = useSharedSession.getState();
    if (referenceCount > 0) return;
    session?.stop();
    useSharedSession.setState({ session: null });
  });
}

export function restartArSession(): void {
  useSharedSession.getState().session?.restart();
}

/** Tracks while the component is mounted, and releases the camera in the background. */
export function useArSession(): void {
  const { arTracking } = useServices();

  useEffect(() => {
    const session = retainSession(arTracking);
    // "inactive" covers a system prompt or Control Center, during which the camera keeps running.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") session.pause();
      if (appState === "active") session.resume();
    });
    return () => {
      subscription.remove();
      releaseSession();
    };
  }, [arTracking]);
}
