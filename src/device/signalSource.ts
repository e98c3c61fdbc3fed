import type { SignalSource } from "~/services/signalSource";

export function createDeviceSignalSource(): SignalSource {
  return {} as SignalSource;
}
