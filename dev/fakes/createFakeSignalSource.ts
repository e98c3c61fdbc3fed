import { createStore, type StoreApi } from "zustand/vanilla";

import type {
  LinkSample,
  PollingDriver,
  ShortcutDriver,
  SignalSource,
} from "~/services/signalSource";

import type { FakeNetwork } from "./createFakeNetwork";
import { createRoamingSignalModel, type SignalModel } from "./createRoamingSignalModel";

const SAMPLE_INTERVAL_MS = 1000;

interface SignalControls {
  isRunning: boolean;
  /** Undefined follows the signal model. */
  dbm: number | undefined;
  /** Undefined follows the signal model. */
  bssid: string | null | undefined;
  ssid: string | null;
  platform: "ios" | "android";
  /** While false, running the shortcut starts nothing, as with a missing shortcut on a phone. */
  isShortcutInstalled: boolean;
  hasSignedShortcut: boolean;
}

export interface FakeSignalSource extends SignalSource {
  controls: StoreApi<SignalControls>;
  /** Delivers one sample at once, whether or not the feed is running. */
  emitSample(overrides?: Partial<LinkSample>): void;
  /** Lets a simulation supply the signal. Null returns to the built-in drift and roaming. */
  setSignalModel(model: SignalModel | null): void;
}

interface FakeSignalSourceOptions {
  isRunning: boolean;
  /** The feed delivers nothing while this network is not Wi-Fi. */
  network: FakeNetwork;
}

export function createFakeSignalSource({
  isRunning,
  network,
}: FakeSignalSourceOptions): FakeSignalSource {
  const controls = createStore<SignalControls>(() => ({
    isRunning,
    dbm: undefined,
    bssid: undefined,
    ssid: "HomeNet",
    platform: "ios",
    isShortcutInstalled: isRunning,
    hasSignedShortcut: false,
  }));
  const listeners = new Set<(sample: LinkSample) => void>();
  const roamingModel = createRoamingSignalModel();
  let measureSignal = roamingModel;
  let timer: ReturnType<typeof setInterval> | undefined;

  function emitSample(overrides: Partial<LinkSample> = {}): void {
    const signal = measureSignal();
    const { dbm = signal?.rssi, bssid = signal?.bssid ?? null, ssid } = controls.getState();
    const rssi = overrides.rssi ?? dbm;
    if (rssi === undefined) return;
    const sample = { rssi: Math.round(rssi), ssid, bssid, ts: Date.now(), ...overrides };
    listeners.forEach((listener) => listener(sample));
  }

  function emitSampleIfOnWifi(): void {
    if (network.controls.getState().connectionType === "wifi") emitSample();
  }

  function resetTimer(): void {
    clearInterval(timer);
    if (!controls.getState().isRunning || listeners.size === 0) return;
    timer = setInterval(emitSampleIfOnWifi, SAMPLE_INTERVAL_MS);
    emitSampleIfOnWifi();
  }

  controls.subscribe((state, previous) => {
    if (state.isRunning !== previous.isRunning) resetTimer();
    if (state.isRunning && !state.isShortcutInstalled)
      controls.setState({ isShortcutInstalled: true });
  });

  const shortcutDriver: ShortcutDriver = {
    kind: "shortcut",
    get hasSignedShortcut() {
      return controls.getState().hasSignedShortcut;
    },
    install: async () => controls.setState({ isShortcutInstalled: true }),
    run: async () => controls.setState((state) => ({ isRunning: state.isShortcutInstalled })),
  };
  const pollingDriver: PollingDriver = {
    kind: "polling",
    start: () => controls.setState({ isRunning: true }),
    stop: () => controls.setState({ isRunning: false }),
  };

  return {
    controls,
    emitSample,
    get driver() {
      return controls.getState().platform === "ios" ? shortcutDriver : pollingDriver;
    },
    setSignalModel(model) {
      measureSignal = model ?? roamingModel;
    },
    subscribe(listener) {
      listeners.add(listener);
      resetTimer();
      return () => {
        listeners.delete(listener);
        resetTimer();
      };
    },
  };
}
