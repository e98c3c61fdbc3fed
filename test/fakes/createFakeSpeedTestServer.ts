import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

type ResponseFields = Pick<AxiosResponse, "status" | "headers" | "data">;

interface FakeSpeedTestServerOptions {
  downMbps?: number;
  upMbps?: number;
  /** Returns the round-trip time of a request. */
  getLatencyMs?: (requestIndex: number) => number;
  /** Returns the fields in which a response differs from a correct server's. */
  overrideResponse?: (method: string | undefined) => Partial<ResponseFields> | undefined;
}

export interface FakeSpeedTestServer {
  adapter: AxiosAdapter;
  requests: InternalAxiosRequestConfig[];
  /** The most body bytes that were in flight at one time. */
  peakInFlightBytes: number;
}

const FILE_HEADERS = {
  "accept-ranges": "bytes",
  "content-length": "50000000",
  "content-type": "application/octet-stream",
};

function getBodyBytes({ method, headers, data }: InternalAxiosRequestConfig): number {
  if (method === "post") return (data as Blob).size;
  return method === "get" ? Number(String(headers.get("Range")).split("-")[1]) + 1 : 0;
}

/** Waits for `durationMs`, and rejects as axios's adapters do on a timeout or an abort. */
function waitForResponse(config: InternalAxiosRequestConfig, durationMs: number): Promise<void> {
  const { timeout = Infinity, signal } = config;
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new CanceledError());
    signal?.addEventListener?.("abort", handleAbort);
    setTimeout(
      () => {
        signal?.removeEventListener?.("abort", handleAbort);
        if (durationMs <= timeout) resolve();
        else reject(new AxiosError("timeout exceeded", AxiosError.ETIMEDOUT));
      },
      Math.min(durationMs, timeout),
    );
  });
}

/** An axios adapter that simulates a server behind one shared link. It works under fake timers. */
export function createFakeSpeedTestServer({
  downMbps = 80,
  upMbps = 20,
  getLatencyMs = () => 12,
  overrideResponse,
}: FakeSpeedTestServerOptions = {}): FakeSpeedTestServer {
  let busyUntilMs = 0;
  let inFlightBytes = 0;

  const server: FakeSpeedTestServer = {
    requests: [],
    peakInFlightBytes: 0,
    async adapter(config) {
      const byteCount = getBodyBytes(config);
      const mbps = config.method === "post" ? upMbps : downMbps;
      const arrivalMs = Date.now() + getLatencyMs(server.requests.length);
      busyUntilMs = Math.max(busyUntilMs, arrivalMs) + (byteCount * 8) / (mbps * 1000);
      server.requests.push(config);

      inFlightBytes += byteCount;
      server.peakInFlightBytes = Math.max(server.peakInFlightBytes, inFlightBytes);
      await waitForResponse(config, busyUntilMs - Date.now());
      inFlightBytes -= byteCount;

      const response = {
        config,
        status: 200,
        statusText: "",
        headers: FILE_HEADERS,
        data: { size: byteCount },
        ...overrideResponse?.(config.method),
      };
      if (response.status < 300) return response;
      throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
    },
  };
  return server;
}
