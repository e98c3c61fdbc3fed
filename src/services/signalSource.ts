export interface LinkSample {
  /** Signal strength in dBm, an integer from -120 to -1. */
  rssi: number;
  ssid: string | null;
  bssid: string | null;
  /** Time of the measurement in epoch milliseconds. */
  ts: number;
}

/** iOS gives apps no RSSI, so a looping shortcut reads it and calls the app's App Intent. */
export interface ShortcutDriver {
  kind: "shortcut";
  hasSignedShortcut: boolean;
  /** Offers the signed shortcut if the build has one, and otherwise opens the shortcut editor. */
  install(): Promise<void>;
  /** Resolves once the Shortcuts app opens, even if the shortcut is missing. */
  run(shortcutName: string): Promise<void>;
}

/** Android lets the app read the RSSI itself, once a second while in the foreground. */
export interface PollingDriver {
  kind: "polling";
  /** Restarts the polling if it is already on. */
  start(): void;
  stop(): void;
}

export interface SignalSource {
  /** What produces samples on this system. Link URLs work with either driver. */
  readonly driver: ShortcutDriver | PollingDriver;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (sample: LinkSample) => void): () => void;
}
