import axios, { AxiosError } from "axios";

import { createFakeCrypto } from "../../../test/fakes/createFakeCrypto";
import { createFakeSpeedTestServer } from "../../../test/fakes/createFakeSpeedTestServer";
import { runSpeedTest } from "./runSpeedTest";
import { toSpeedTestError } from "./SpeedTestError";

beforeEach(() => jest.useFakeTimers());

/** Runs a whole test on the fake clock. The outcome has a `measurement` or an `error`. */
async function runAgainst(server, onProgress = () => undefined) {
  axios.defaults.adapter = server.adapter;
  const startMs = Date.now();
  const outcome = runSpeedTest({
    url: "http://127.0.0.1/test.bin",
    signal: new AbortController().signal,
    crypto: createFakeCrypto(),
    onProgress,
  }).then(
    (measurement) => ({ measurement, durationMs: Date.now() - startMs }),
    (error) => ({ error: toSpeedTestError(error) }),
  );
  await jest.advanceTimersByTimeAsync(40_000);
  return outcome;
}

describe.each([0.5, 5, 50, 900])("on a %d Mbps link", (mbps) => {
  const createServer = () => createFakeSpeedTestServer({ downMbps: mbps, upMbps: mbps });

  test("both rates are within 10%", async () => {
    const { measurement } = await runAgainst(createServer());

    expect(Math.abs(measurement.downMbps / mbps - 1)).toBeLessThan(0.1);
    expect(Math.abs(measurement.upMbps / mbps - 1)).toBeLessThan(0.1);
  });

  test("the test ends within 22 simulated seconds", async () => {
    const { durationMs } = await runAgainst(createServer());

    expect(durationMs).toBeLessThan(22_000);
  });
});

test("at most 32 MB are in flight on a fast link", async () => {
  const server = createFakeSpeedTestServer({ downMbps: 2000, upMbps: 2000 });

  await runAgainst(server);

  expect(server.peakInFlightBytes).toBeLessThanOrEqual(32_000_000);
});

test("latency is a median that ignores the handshake and an outlier", async () => {
  const latenciesMs = [900, 10, 11, 12, 400, 13, 14, 15];
  const server = createFakeSpeedTestServer({ getLatencyMs: (index) => latenciesMs[index] ?? 10 });

  const { measurement } = await runAgainst(server);

  expect(measurement.latencyMs).toBe(13);
});

test("progress passes through latency, download and upload", async () => {
  const phases = new Set();

  await runAgainst(createFakeSpeedTestServer(), ({ phase }) => phases.add(phase));

  expect([...phases]).toEqual(["latency", "download", "upload"]);
});

test("no download can be answered from a cache", async () => {
  const server = createFakeSpeedTestServer();

  await runAgainst(server);

  const downloads = server.requests.filter(({ method }) => method === "get");
  expect(new Set(downloads.map(({ params }) => params.nocache)).size).toBe(downloads.length);
});

const HTML_PAGE = { headers: { "content-type": "text/html; charset=utf-8" } };

test.each([
  ["head", HTML_PAGE, "captivePortal"],
  ["get", HTML_PAGE, "captivePortal"],
  ["post", HTML_PAGE, "captivePortal"],
  ["head", { status: 511 }, "captivePortal"],
  ["get", { status: 503 }, "errorStatus"],
  ["post", { status: 413 }, "errorStatus"],
  ["head", { headers: { "content-length": "50000000" } }, "invalidServer"],
  ["head", { headers: { "accept-ranges": "bytes", "content-length": "512" } }, "invalidServer"],
  ["get", { data: { size: 1432 } }, "invalidServer"],
])("answering %s with %j fails as %s", async (faultyMethod, response, expectedReason) => {
  const server = createFakeSpeedTestServer({
    overrideResponse: (method) => (method === faultyMethod ? response : undefined),
  });

  const { error } = await runAgainst(server);

  expect(error.reason).toBe(expectedReason);
});

test("a server that stops answering fails as a timeout", async () => {
  const server = createFakeSpeedTestServer({
    getLatencyMs: (index) => (index < 20 ? 10 : Infinity),
  });

  const { error } = await runAgainst(server);

  expect(error.reason).toBe("timeout");
});

test("a refused connection fails as unreachable", async () => {
  const adapter = () => Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK));

  const { error } = await runAgainst({ adapter });

  expect(error.reason).toBe("unreachable");
});
