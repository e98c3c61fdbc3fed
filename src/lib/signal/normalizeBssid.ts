/** iOS omits an octet's leading zero, and router labels use dashes, dots or no separator. */
const SEPARATED_OCTETS_PATTERN = /^[0-9a-f]{1,2}([:-][0-9a-f]{1,2}){5}$/;
const PACKED_OCTETS_PATTERN = /^[0-9a-f]{4}(\.?[0-9a-f]{4}){2}$/;

/** The systems report these when they withhold the BSSID or the phone is not associated. */
const PLACEHOLDER_BSSIDS = ["02:00:00:00:00:00", "00:00:00:00:00:00"];

function splitOctets(text: string): string[] | null {
  if (SEPARATED_OCTETS_PATTERN.test(text)) return text.split(/[:-]/);
  return PACKED_OCTETS_PATTERN.test(text) ? text.match(/[0-9a-f]{2}/g) : null;
}

/** Returns the BSSID in lower case, zero-padded and colon-separated, or null if `text` is none. */
export function normalizeBssid(text: string): string | null {
  const octets = splitOctets(text.trim().toLowerCase());
  if (octets === null) return null;
  const bssid = octets.map((octet) => octet.padStart(2, "0")).join(":");
  return PLACEHOLDER_BSSIDS.includes(bssid) ? null : bssid;
}
