import { buildAccessPoint, buildReading } from "../../../test/builders/records";
import { listUnmatchedBssids, reassignReadings, resolveAccessPoint } from "./accessPointAssignment";

const BSSID = "a4:2b:b0:5e:10:01";
const OTHER_BSSID = "a4:2b:b0:5e:20:01";
const BY_BSSID = buildAccessPoint({ id: "byBssid", bssids: [BSSID] });
const BY_SSID = buildAccessPoint({ id: "bySsid", ssid: "HomeNet" });
const WITHOUT_ID = buildAccessPoint({ id: "withoutId" });
const ACCESS_POINTS = [BY_SSID, BY_BSSID, WITHOUT_ID];

describe("resolveAccessPoint", () => {
  const pick = { apId: WITHOUT_ID.id, bssid: OTHER_BSSID };

  it("prefers a BSSID to an SSID", () => {
    expect(resolveAccessPoint(ACCESS_POINTS, { bssid: BSSID, ssid: "HomeNet" }, null)).toBe(
      BY_BSSID,
    );
  });

  it("prefers an SSID to the pick", () => {
    expect(resolveAccessPoint(ACCESS_POINTS, { bssid: OTHER_BSSID, ssid: "HomeNet" }, pick)).toBe(
      BY_SSID,
    );
  });

  it("ignores an SSID that two access points have", () => {
    const accessPoints = [BY_SSID, buildAccessPoint({ ssid: "HomeNet" })];
    expect(resolveAccessPoint(accessPoints, { bssid: null, ssid: "HomeNet" }, null)).toBeNull();
  });

  it("does not match an unknown network to an access point without a network ID", () => {
    expect(resolveAccessPoint([WITHOUT_ID], { bssid: null, ssid: null }, null)).toBeNull();
  });

  it("falls back to the pick", () => {
    expect(resolveAccessPoint(ACCESS_POINTS, { bssid: OTHER_BSSID, ssid: null }, pick)).toBe(
      WITHOUT_ID,
    );
  });

  it("ignores a pick that was made on another BSSID", () => {
    expect(resolveAccessPoint(ACCESS_POINTS, { bssid: null, ssid: null }, pick)).toBeNull();
  });
});

describe("reassignReadings", () => {
  it("assigns the readings that a new network ID matches", () => {
    const reading = buildReading({ bssid: BSSID });
    expect(reassignReadings([reading, buildReading()], [], [BY_BSSID])).toEqual([
      { ...reading, apId: BY_BSSID.id },
    ]);
  });

  it("releases the readings that an edited network ID no longer matches", () => {
    const reading = buildReading({ bssid: BSSID, apId: BY_BSSID.id });
    const edited = { ...BY_BSSID, bssids: [OTHER_BSSID] };
    expect(reassignReadings([reading], [BY_BSSID], [edited])).toMatchObject([{ apId: null }]);
  });

  it("keeps an assignment that the user picked", () => {
    const reading = buildReading({ bssid: OTHER_BSSID, apId: WITHOUT_ID.id });
    expect(reassignReadings([reading], [WITHOUT_ID], [WITHOUT_ID, BY_BSSID])).toEqual([]);
  });

  it("lets a network ID override the user's pick", () => {
    const reading = buildReading({ bssid: BSSID, apId: WITHOUT_ID.id });
    expect(reassignReadings([reading], [WITHOUT_ID], [WITHOUT_ID, BY_BSSID])).toMatchObject([
      { apId: BY_BSSID.id },
    ]);
  });

  it("releases the picked readings of a deleted access point", () => {
    const reading = buildReading({ apId: WITHOUT_ID.id });
    expect(reassignReadings([reading], [WITHOUT_ID], [])).toMatchObject([{ apId: null }]);
  });
});

it("lists the BSSIDs that match nothing, with the most readings first", () => {
  const rareBssid = "a4:2b:b0:5e:30:01";
  const readings = [rareBssid, BSSID, OTHER_BSSID, null, OTHER_BSSID].map((bssid) =>
    buildReading({ bssid }),
  );
  expect(listUnmatchedBssids(readings, [BY_BSSID])).toEqual([
    { bssid: OTHER_BSSID, readingCount: 2 },
    { bssid: rareBssid, readingCount: 1 },
  ]);
});
