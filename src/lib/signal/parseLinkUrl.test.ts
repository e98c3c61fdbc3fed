import fc from "fast-check";

import { isLinkUrl, parseLinkUrl } from "./parseLinkUrl";

const NOW_MS = 1718000000000;

const parseQuery = (query) => parseLinkUrl(`wavewalk://link?${query}`, NOW_MS);

test.each(["wavewalk://link", "app://link", "wavewalk:///link", "WAVEWALK://link/"])(
  "a sample is read from %s",
  (prefix) => {
    expect(parseLinkUrl(`${prefix}?rssi=-61&ssid=HomeNet&ts=1718000000000`, NOW_MS)).toEqual({
      rssi: -61,
      ssid: "HomeNet",
      bssid: null,
      ts: NOW_MS,
    });
  },
);

test.each(["https://link?rssi=-61", "wavewalk://link-setup?rssi=-61", "wavewalk://scan/link", ""])(
  "%j is not a link URL",
  (url) => {
    expect(isLinkUrl(url)).toBe(false);
  },
);

describe("rssi", () => {
  test.each([
    ["-1", -1],
    ["-120", -120],
    ["−61", -61],
    ["%E2%88%9261", -61],
    ["-61dBm", -61],
    ["-61%20dBm", -61],
    ["-61%C2%A0dBm", -61],
  ])("%s is %d", (text, expectedRssi) => {
    expect(parseQuery(`rssi=${text}`).rssi).toBe(expectedRssi);
  });

  test.each(["0", "-0", "62", "-121", "-127", "NaN", "", "-61.5", "-6e1", "-61%25", "--61"])(
    "%j gives no sample",
    (text) => {
      expect(parseQuery(`rssi=${text}&ssid=HomeNet`)).toBeNull();
    },
  );

  test("is required", () => {
    expect(parseQuery("ssid=HomeNet")).toBeNull();
  });
});

describe("ssid", () => {
  test.each(["🧊", "J & L", "a+b", "100%", "%41", " padded ", 'Café, "5G"', "</script><b>"])(
    "%j is kept exactly",
    (ssid) => {
      expect(parseQuery(`rssi=-61&ssid=${encodeURIComponent(ssid)}`).ssid).toBe(ssid);
    },
  );

  test.each(["a+b", "100%"])("%j is kept when the sender does not encode it", (ssid) => {
    expect(parseQuery(`rssi=-61&ssid=${ssid}`).ssid).toBe(ssid);
  });

  test.each(["", "<unknown ssid>", "<redacted>"])("%j gives a sample without a name", (ssid) => {
    expect(parseQuery(`rssi=-61&ssid=${encodeURIComponent(ssid)}`)).toMatchObject({
      rssi: -61,
      ssid: null,
    });
  });

  test("any encoded name survives the round trip", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme", minLength: 1 }), (ssid) => {
        expect(parseQuery(`rssi=-61&ssid=${encodeURIComponent(ssid)}`).ssid).toBe(ssid);
      }),
    );
  });
});

describe("ts", () => {
  test("defaults to the time of receipt", () => {
    expect(parseQuery("rssi=-61").ts).toBe(NOW_MS);
  });

  test.each([NOW_MS - 60_000, NOW_MS + 2000])("%d is kept", (ts) => {
    expect(parseQuery(`rssi=-61&ts=${ts}`).ts).toBe(ts);
  });

  test.each(["soon", "", "-5", "Infinity", NOW_MS + 2001])("%j gives no sample", (ts) => {
    expect(parseQuery(`rssi=-61&ts=${ts}`)).toBeNull();
  });
});

describe("bssid", () => {
  test("is normalized", () => {
    expect(parseQuery("rssi=-61&bssid=A4:2B:B0:5:10:1").bssid).toBe("a4:2b:b0:05:10:01");
  });

  test("is null when malformed, and the sample is kept", () => {
    expect(parseQuery("rssi=-61&bssid=router")).toMatchObject({ rssi: -61, bssid: null });
  });
});

test("no query makes the parser throw", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (query) => {
      expect(() => parseQuery(`rssi=-61&ssid=${query}`)).not.toThrow();
    }),
  );
});
