import { getMbps, getNextRequestBytes, MIN_REQUEST_BYTES, type Transfer } from "./throughput";

/** One TCP stream rarely fills a link, and OkHttp queues any request beyond five to one host. */
const STREAM_COUNT = 4;
const DURATION_MS = 9000;
/** TCP slow start and the search for a request size fall in this period, which is not counted. */
const WARM_UP_MS = 2000;

const PROGRESS_INTERVAL_MS = 200;
const LIVE_WINDOW_MS = 2000;

interface ThroughputOptions {
  transferBytes: (byteCount: number) => Promise<void>;
  maxRequestBytes: number;
  /** `elapsedFraction` runs from 0 to 1. */
  onProgress: (liveMbps: number, elapsedFraction: number) => void;
}

/** Keeps the link saturated with parallel requests for a fixed time, and returns its Mbps. */
export async function measureThroughput({
  transferBytes,
  maxRequestBytes,
  onProgress,
}: ThroughputOptions): Promise<number> {
  const startMs = performance.now();
  const deadlineMs = startMs + DURATION_MS;
  const transfers: Transfer[] = [];
  const streams = Array.from({ length: STREAM_COUNT }, () => ({ lastEndMs: startMs }));

  async function runStream(stream: { lastEndMs: number }): Promise<void> {
    let byteCount = MIN_REQUEST_BYTES;
    while (stream.lastEndMs < deadlineMs) {
      await transferBytes(byteCount);
      const transfer = { startMs: stream.lastEndMs, endMs: performance.now(), byteCount };
      transfers.push(transfer);
      stream.lastEndMs = transfer.endMs;
      byteCount = getNextRequestBytes(transfer, maxRequestBytes);
    }
  }

  function reportProgress(): void {
    // The bytes of requests in flight are unknown, so the window ends where the oldest one began.
    const toMs = Math.min(...streams.map(({ lastEndMs }) => lastEndMs));
    const liveMbps = getMbps(transfers, Math.max(startMs, toMs - LIVE_WINDOW_MS), toMs);
    onProgress(liveMbps, Math.min(1, (performance.now() - startMs) / DURATION_MS));
  }

  reportProgress();
  const timer = setInterval(reportProgress, PROGRESS_INTERVAL_MS);
  try {
    await Promise.all(streams.map(runStream));
  } finally {
    clearInterval(timer);
  }
  return getMbps(transfers, startMs + WARM_UP_MS, deadlineMs);
}
