import { useEffect, useState } from "react";

import { subscribeToWorldFrameLoss, useArStatus } from "~/hooks/ar/arStatus";
import { subscribeToSamples } from "~/hooks/signal/feed";
import { getFloorY } from "~/lib/ar/poseGeometry";
import {
  addFieldReading,
  clearSignalField,
  createSignalField,
  type SignalField,
} from "~/lib/quick-scan/signalField";
import type { ArPose } from "~/services/arTracking";
import { useServices } from "~/services/ServicesContext";

/** Returns a field that takes one reading per sample while tracking is normal, without a render. */
export function useSignalField(): SignalField {
  const { arTracking } = useServices();
  const [field] = useState(createSignalField);

  useEffect(() => {
    let pose: ArPose | null = null;
    const subscriptions = [
      arTracking.subscribeToPoses((latestPose) => (pose = latestPose)),
      subscribeToSamples(({ rssi }) => {
        if (pose === null || useArStatus.getState().trackingState !== "normal") return;
        addFieldReading(field, { ...pose.position, y: getFloorY(pose), dbm: rssi });
      }),
      subscribeToWorldFrameLoss(() => clearSignalField(field)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [arTracking, field]);

  return field;
}
