import { normalizeBssid } from "./normalizeBssid";

test.each([
  "A4:2B:B0:05:10:01",
  "a4-2b-b0-05-10-01",
  "a4:2b:b0:5:10:1",
  " a42b.b005.1001 ",
  "A42BB0051001",
])("%j is normalized", (text) => {
  expect(normalizeBssid(text)).toBe("a4:2b:b0:05:10:01");
});

test.each([
  "",
  "HomeNet",
  "a4:2b:b0:05:10",
  "a4:2b:b0:05:10:0g",
  "02:00:00:00:00:00",
  "0:0:0:0:0:0",
])("%j is not a BSSID", (text) => {
  expect(normalizeBssid(text)).toBeNull();
});
