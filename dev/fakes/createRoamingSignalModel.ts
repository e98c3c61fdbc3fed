import type { LinkSample } from "~/services/signalSource";

/** Returns the signal for one sample, or null where the phone cannot connect. */
export type SignalModel = () => Pick<LinkSample, "rssi" | "bssid"> | null;

interface SimulatedAccessPoint {
  bssid: string;
  positionM: number;
}

const FIRST_ACCESS_POINT = { bssid: "a4:2b:b0:5e:10:01", positionM: 0 };
const SECOND_ACCESS_POINT = { bssid: "a4:2b:b0:5e:20:01", positionM: 24 };

const ROUND_TRIP_SAMPLE_COUNT = 84;
/** A phone stays on its access point until another one is this much stronger. */
const ROAMING_HYSTERESIS_DB = 9;

/** The log-distance path loss model, with an indoor exponent of 3. */
function getDbmAt(accessPoint: SimulatedAccessPoint, positionM: number): number {
  return -34 - 30 * Math.log10(Math.hypot(positionM - accessPoint.positionM, 2));
}

/** A repeatable walk back and forth between two access points, with fading on top. */
export function createRoamingSignalModel(): SignalModel {
  let sampleIndex = 0;
  let [joined, candidate] = [FIRST_ACCESS_POINT, SECOND_ACCESS_POINT];

  return function measureSignal() {
    const positionM = 12 - 9 * Math.cos((2 * Math.PI * sampleIndex) / ROUND_TRIP_SAMPLE_COUNT);
    const fadingDb = 1.4 * Math.sin(sampleIndex * 0.9) + Math.sin(sampleIndex * 2.3);
    sampleIndex++;
    if (getDbmAt(candidate, positionM) - getDbmAt(joined, positionM) > ROAMING_HYSTERESIS_DB)
      [joined, candidate] = [candidate, joined];
    return { rssi: getDbmAt(joined, positionM) + fadingDb, bssid: joined.bssid };
  };
}
