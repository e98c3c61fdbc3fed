import type { ArTracking } from "~/services/arTracking";

export function createDeviceArTracking(): ArTracking {
  return {} as ArTracking;
}
