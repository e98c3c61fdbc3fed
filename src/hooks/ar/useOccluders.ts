import { useEffect, useState } from "react";

import {
  addOccluders,
  clearOccluders,
  createOccluderBuffer,
  type OccluderBuffer,
} from "~/lib/ar/occluderBuffer";
import { useServices } from "~/services/ServicesContext";

import { subscribeToWorldFrameLoss } from "./arStatus";

/** Returns a buffer that follows the depth sensor in place, without a render. */
export function useOccluders(): OccluderBuffer {
  const { arTracking } = useServices();
  const [occluders] = useState(createOccluderBuffer);

  useEffect(() => {
    let floorY: number | null = null;
    const subscriptions = [
      arTracking.subscribeToPoses((pose) => (floorY = pose.floorY)),
      arTracking.subscribeToPoints((batch) => addOccluders(occluders, batch, floorY)),
      subscribeToWorldFrameLoss(() => clearOccluders(occluders)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [arTracking, occluders]);

  return occluders;
}
