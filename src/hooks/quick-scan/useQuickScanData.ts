import { useEffect, useState } from "react";

import { useArStatus } from "~/hooks/ar/arStatus";
import { subscribeToSamples } from "~/hooks/signal/feed";
import { getFloorY } from "~/lib/ar/poseGeometry";
import {
  addOccluders,
  clearOccluders,
  createOccluderBuffer,
  type OccluderBuffer,
} from "~/lib/quick-scan/occluderBuffer";
import {
  addFieldReading,
  clearSignalField,
  createSignalField,
  type SignalField,
} from "~/lib/quick-scan/signalField";
import type { ArPose } from "~/services/arTracking";
import { useServices } from "~/services/ServicesContext";

/**
 * Returns buffers that change in place, without a render. The field takes one reading per sample
 * while tracking is normal.
 */
export function useQuickScanData(): { field: SignalField; occluders: OccluderBuffer } {
  const { arTracking } = useServices();
  const [field] = useState(createSignalField);
  const [occluders] = useState(createOccluderBuffer);

  useEffect(() => {
    let pose: ArPose | null = null;
    const subscriptions = [
      arTracking.subscribeToPoses((latestPose) => (pose = latestPose)),
      arTracking.subscribeToPoints((batch) => addOccluders(occluders, batch, pose?.floorY ?? null)),
      subscribeToSamples(({ rssi }) => {
        if (pose === null || useArStatus.getState().trackingState !== "normal") return;
        addFieldReading(field, { ...pose.position, y: getFloorY(pose), dbm: rssi });
      }),
      useArStatus.subscribe((status, previous) => {
        if (status.worldFrameId === previous.worldFrameId) return;
        clearSignalField(field);
        clearOccluders(occluders);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [arTracking, field, occluders]);

  return { field, occluders };
}
