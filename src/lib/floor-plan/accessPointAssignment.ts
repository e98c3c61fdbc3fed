import type { AccessPoint, Reading } from "~/lib/database/records";

export type Network = Pick<Reading, "bssid" | "ssid">;

/** The access point that the user says the phone is on, and the BSSID at that moment. */
export interface ConnectedPick {
  apId: string;
  bssid: string | null;
}

interface UnmatchedBssid {
  bssid: string;
  readingCount: number;
}

/** Returns the access point with the BSSID, else the only one with the SSID, else null. */
export function matchAccessPoint(
  accessPoints: readonly AccessPoint[],
  { bssid, ssid }: Network,
): AccessPoint | null {
  const bssidMatch = bssid !== null && accessPoints.find(({ bssids }) => bssids.includes(bssid));
  if (bssidMatch) return bssidMatch;
  const [ssidMatch, otherSsidMatch] = accessPoints.filter(
    (accessPoint) => ssid !== null && accessPoint.ssid === ssid,
  );
  return ssidMatch && !otherSsidMatch ? ssidMatch : null;
}

/** Returns the access point of a new reading: the match by network ID, else the user's pick. */
export function resolveAccessPoint(
  accessPoints: readonly AccessPoint[],
  network: Network,
  pick: ConnectedPick | null,
): AccessPoint | null {
  const pickedId = pick?.bssid === network.bssid ? pick.apId : null;
  return (
    matchAccessPoint(accessPoints, network) ??
    accessPoints.find(({ id }) => id === pickedId) ??
    null
  );
}

function createCachedMatcher(
  accessPoints: readonly AccessPoint[],
): (network: Network) => string | null {
  const apIdByNetwork = new Map<string, string | null>();
  return (network) => {
    const key = `${network.bssid} ${network.ssid ?? ""}`;
    if (!apIdByNetwork.has(key))
      apIdByNetwork.set(key, matchAccessPoint(accessPoints, network)?.id ?? null);
    return apIdByNetwork.get(key) ?? null;
  };
}

/**
 * Returns the readings whose `apId` changes when `oldAccessPoints` become `newAccessPoints`, with
 * the new value. An assignment that the user picked stays until a network ID matches the reading
 * or its access point is deleted.
 */
export function reassignReadings(
  readings: readonly Reading[],
  oldAccessPoints: readonly AccessPoint[],
  newAccessPoints: readonly AccessPoint[],
): Reading[] {
  const getOldMatch = createCachedMatcher(oldAccessPoints);
  const getNewMatch = createCachedMatcher(newAccessPoints);
  const newIds = new Set<string | null>(newAccessPoints.map(({ id }) => id));
  return readings.flatMap((reading) => {
    const keepsPick = reading.apId !== getOldMatch(reading) && newIds.has(reading.apId);
    const apId = getNewMatch(reading) ?? (keepsPick ? reading.apId : null);
    return apId === reading.apId ? [] : [{ ...reading, apId }];
  });
}

export function countReadingsByAccessPoint(
  readings: readonly Reading[],
): Map<string | null, number> {
  const countByApId = new Map<string | null, number>();
  for (const { apId } of readings) countByApId.set(apId, (countByApId.get(apId) ?? 0) + 1);
  return countByApId;
}

/** Lists the BSSIDs of the readings that match no network ID, with the most readings first. */
export function listUnmatchedBssids(
  readings: readonly Reading[],
  accessPoints: readonly AccessPoint[],
): UnmatchedBssid[] {
  const getMatch = createCachedMatcher(accessPoints);
  const entryByBssid = new Map<string, UnmatchedBssid>();
  for (const reading of readings) {
    const { bssid } = reading;
    if (bssid === null || getMatch(reading) !== null) continue;
    const entry = entryByBssid.get(bssid) ?? { bssid, readingCount: 0 };
    entry.readingCount += 1;
    entryByBssid.set(bssid, entry);
  }
  return [...entryByBssid.values()].sort((a, b) => b.readingCount - a.readingCount);
}
