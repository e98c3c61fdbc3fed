import { parseServerUrl } from "./checkServer";

test.each([
  "https://speed.example/test.bin",
  "http://192.168.1.20:8787/test.bin",
  "http://nas.local/test.bin",
])("%s is accepted, without surrounding spaces", (url) => {
  expect(parseServerUrl(` ${url} `)).toBe(url);
});

test.each([
  "",
  "speed.example/test.bin",
  "192.168.1.20:8787",
  "ftp://speed.example/test.bin",
  "http://",
])("%j is rejected", (text) => {
  expect(parseServerUrl(text)).toBeNull();
});
