import type { SignalSource } from "~/services/signalSource";

export type FakeSignalSource = SignalSource;

export function createFakeSignalSource(_options: { isRunning: boolean }): FakeSignalSource {
  return { subscribe: () => () => undefined };
}
