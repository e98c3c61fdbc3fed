import type { LinkSample } from "~/services/signalSource";

import { parseSampleFields } from "./parseSampleFields";

const LINK_URL_PATTERN = /^(wavewalk|app):\/{2,3}link\/?([?#]|$)/i;

/** Whether `url` addresses the signal feed, however malformed its fields are. */
export function isLinkUrl(url: string): boolean {
  return LINK_URL_PATTERN.test(url);
}

/** Returns the sample in a URL such as `wavewalk://link?rssi=-61&ssid=HomeNet`, or null. */
export function parseLinkUrl(url: string, receivedAtMs: number): LinkSample | null {
  if (!isLinkUrl(url)) return null;
  // Shortcuts and Android's URI encoder write a space as %20, so a "+" belongs to the SSID.
  // expo-linking's own `parse` decodes twice, which fails on the SSID "100%".
  const { searchParams } = new URL(url.replaceAll("+", "%2B"));
  return parseSampleFields(
    {
      rssi: searchParams.get("rssi"),
      ssid: searchParams.get("ssid"),
      bssid: searchParams.get("bssid"),
      ts: searchParams.get("ts"),
    },
    receivedAtMs,
  );
}
