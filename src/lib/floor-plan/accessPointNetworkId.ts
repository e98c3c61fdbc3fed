import type { AccessPoint } from "~/lib/database/records";
import { normalizeBssid } from "~/lib/signal/normalizeBssid";

const MAX_SSID_BYTES = 32;
/** Text that starts like a BSSID is a typing error if it is not one, and never an SSID. */
const BSSID_PREFIX_PATTERN = /^([0-9a-f]{1,2}[:-]){3}/i;

type NetworkId = Pick<AccessPoint, "bssids" | "ssid">;

type NetworkIdResult =
  | { networkId: NetworkId; error: null }
  | { error: "invalidBssid" | "ssidTooLong" }
  | { error: "bssidInUse"; owner: AccessPoint };

/** Reads one or more BSSIDs, or an SSID, or nothing. A BSSID belongs to one access point only. */
export function parseNetworkId(
  text: string,
  otherAccessPoints: readonly AccessPoint[] = [],
): NetworkIdResult {
  const tokens = text.split(/[\s,;]+/).filter((token) => token !== "");
  const bssids = tokens.map(normalizeBssid).filter((bssid) => bssid !== null);

  if (bssids.length === tokens.length) {
    const owner = otherAccessPoints.find((other) =>
      other.bssids.some((bssid) => bssids.includes(bssid)),
    );
    if (owner) return { error: "bssidInUse", owner };
    return { networkId: { bssids: [...new Set(bssids)], ssid: null }, error: null };
  }
  if (tokens.some((token) => BSSID_PREFIX_PATTERN.test(token))) return { error: "invalidBssid" };

  const ssid = text.trim();
  if (new TextEncoder().encode(ssid).length > MAX_SSID_BYTES) return { error: "ssidTooLong" };
  return { networkId: { bssids: [], ssid }, error: null };
}

export function formatNetworkId({ bssids, ssid }: NetworkId): string {
  return ssid ?? bssids.join(", ");
}

/** The BSSID joins the others, or replaces an SSID. */
export function addBssid({ bssids }: NetworkId, bssid: string): NetworkId {
  return { bssids: [...new Set([...bssids, bssid])], ssid: null };
}
