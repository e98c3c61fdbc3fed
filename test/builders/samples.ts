import type { LinkSample } from "~/services/signalSource";

export function buildSample(overrides: Partial<LinkSample> = {}): LinkSample {
  return { rssi: -61, ssid: "HomeNet", bssid: null, ts: 0, ...overrides };
}
