import type { ArTracking } from "~/services/arTracking";
import type { FakeSignalSource } from "./createFakeSignalSource";

export function createFakeArTracking(_signalSource: FakeSignalSource): ArTracking {
  return {} as ArTracking;
}
