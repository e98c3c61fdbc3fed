import fc from "fast-check";

import { buildAccessPoint } from "../../../test/builders/records";
import { addBssid, formatNetworkId, parseNetworkId } from "./accessPointNetworkId";

const BSSID = "a4:2b:b0:0e:10:01";
const OTHER_BSSID = "a4:2b:b0:0e:20:01";

describe("parseNetworkId", () => {
  it.each([
    ["", []],
    ["  ", []],
    ["A4:2B:B0:0E:10:01", [BSSID]],
    ["a4-2b-b0-e-10-1", [BSSID]],
    [`${BSSID}, ${OTHER_BSSID}`, [BSSID, OTHER_BSSID]],
    [`${BSSID}\n${OTHER_BSSID};`, [BSSID, OTHER_BSSID]],
    [`${BSSID} ${BSSID.toUpperCase()}`, [BSSID]],
  ])("reads %j as BSSIDs", (text, bssids) => {
    expect(parseNetworkId(text)).toEqual({ networkId: { bssids, ssid: null }, error: null });
  });

  it.each(["HomeNet", 'Café, "5G"', "🧊", "a-b"])("reads %j as an SSID", (ssid) => {
    expect(parseNetworkId(` ${ssid} `)).toEqual({ networkId: { bssids: [], ssid }, error: null });
  });

  it.each(["a4:2b:b0:0e:10", "a4:2b:b0:0e:10:0g", `${BSSID}, HomeNet`])(
    "refuses the mistyped BSSID %j",
    (text) => {
      expect(parseNetworkId(text).error).toBe("invalidBssid");
    },
  );

  it("refuses an SSID of more than 32 bytes", () => {
    expect(parseNetworkId("é".repeat(17)).error).toBe("ssidTooLong");
  });

  it("names the access point that already has a BSSID", () => {
    const owner = buildAccessPoint({ bssids: [BSSID] });
    expect(parseNetworkId(BSSID, [owner])).toEqual({ error: "bssidInUse", owner });
  });

  it("reads back every formatted list of BSSIDs", () => {
    const bssid = fc.stringMatching(/^a4(:[0-9a-f]{2}){5}$/);
    fc.assert(
      fc.property(fc.uniqueArray(bssid), (bssids) => {
        const networkId = { bssids, ssid: null };
        expect(parseNetworkId(formatNetworkId(networkId)).networkId).toEqual(networkId);
      }),
    );
  });
});

it("replaces an SSID when a BSSID is added", () => {
  expect(addBssid({ bssids: [], ssid: "HomeNet" }, BSSID)).toEqual({ bssids: [BSSID], ssid: null });
});
