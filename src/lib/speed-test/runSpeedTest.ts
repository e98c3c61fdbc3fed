import type { SpeedResult } from "~/lib/database/records";
import { getMedian } from "~/lib/statistics/getMedian";
import type { Crypto } from "~/services/crypto";

import { createUploadPayload } from "./createUploadPayload";
import { measureThroughput } from "./measureThroughput";
import {
  downloadBytes,
  requestFileSize,
  uploadBytes,
  type ServerConnection,
} from "./serverRequests";

const LATENCY_REQUEST_COUNT = 7;
/** With four streams, at most 32 MB are in flight. */
const MAX_REQUEST_BYTES = 8_000_000;

export type SpeedMeasurement = Pick<SpeedResult, "latencyMs" | "downMbps" | "upMbps">;

/** The figure of the current phase is live, and those of later phases are absent. */
export interface SpeedTestProgress extends Partial<SpeedMeasurement> {
  phase: "latency" | "download" | "upload";
  /** The share of the whole test that is done, from 0 to 1. */
  fraction: number;
}

interface SpeedTestOptions extends ServerConnection {
  crypto: Pick<Crypto, "getRandomBytes">;
  onProgress: (progress: SpeedTestProgress) => void;
}

async function measureLatencyMs(connection: ServerConnection): Promise<number> {
  const durationsMs: number[] = [];
  while (durationsMs.length < LATENCY_REQUEST_COUNT) {
    const startMs = performance.now();
    await requestFileSize(connection);
    durationsMs.push(performance.now() - startMs);
  }
  return getMedian(durationsMs);
}

/**
 * Measures latency, download and upload in about 20 s. It rejects at the first failed request, and
 * the caller then aborts `signal` to end the parallel ones.
 */
export async function runSpeedTest({
  crypto,
  onProgress,
  ...connection
}: SpeedTestOptions): Promise<SpeedMeasurement> {
  onProgress({ phase: "latency", fraction: 0 });
  // This request also pays for DNS and the handshakes, which are not part of the latency.
  const fileBytes = await requestFileSize(connection);
  const latencyMs = await measureLatencyMs(connection);

  const downMbps = await measureThroughput({
    transferBytes: (byteCount) => downloadBytes(connection, byteCount),
    maxRequestBytes: Math.min(fileBytes, MAX_REQUEST_BYTES),
    onProgress: (liveMbps, fraction) =>
      onProgress({ phase: "download", fraction: fraction / 2, latencyMs, downMbps: liveMbps }),
  });

  const payload = createUploadPayload(crypto, MAX_REQUEST_BYTES);
  const upMbps = await measureThroughput({
    transferBytes: (byteCount) => uploadBytes(connection, payload, byteCount),
    maxRequestBytes: MAX_REQUEST_BYTES,
    onProgress: (liveMbps, fraction) =>
      onProgress({
        phase: "upload",
        fraction: (1 + fraction) / 2,
        latencyMs,
        downMbps,
        upMbps: liveMbps,
      }),
  });
  return { latencyMs, downMbps, upMbps };
}
