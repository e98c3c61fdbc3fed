export interface LinkSample {
  /** Signal strength in dBm, an integer from -120 to -1. */
  rssi: number;
  ssid: string | null;
  bssid: string | null;
  /** Time of the measurement in epoch milliseconds. */
  ts: number;
}

export interface SignalSource {
  /** Returns a function that unsubscribes. */
  subscribe(listener: (sample: LinkSample) => void): () => void;
}
