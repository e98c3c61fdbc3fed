import { create } from "zustand";

import { IDLE_AR_STATUS, type ArStatus } from "~/lib/ar/arSession";

/** The status of the session that `ArScene` runs. It changes with the state, not with each pose. */
export const useArStatus = create<ArStatus>(() => ({ ...IDLE_AR_STATUS, worldFrameId: 0 }));

/** `listener` runs before the first pose of the new frame. Returns a function that unsubscribes. */
export function subscribeToWorldFrameLoss(listener: () => void): () => void {
  return useArStatus.subscribe((status, previous) => {
    if (status.worldFrameId !== previous.worldFrameId) listener();
  });
}
