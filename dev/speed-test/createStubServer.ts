import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";

const HOST = "127.0.0.1";
const FILE_PATH = "/test.bin";
const FILE_CONTENT = randomBytes(8_000_000);
const CHUNK_BYTES = 65_536;

/** Timers fire late, so the throttle may catch up on this much idle time. */
const MAX_BURST_MS = 50;

/** The browser preview runs on another origin. */
const CORS_HEADERS = new Map([
  ["Access-Control-Allow-Origin", "*"],
  ["Access-Control-Allow-Headers", "Content-Type, Range"],
  ["Access-Control-Expose-Headers", "Accept-Ranges"],
  ["Access-Control-Max-Age", "600"],
]);

/** Resolves when the simulated link has carried `byteCount` more bytes. */
type Throttle = (byteCount: number) => Promise<void>;

/** All requests share one throttle, as they would share one link. */
function createThrottle(mbps: number): Throttle {
  let busyUntilMs = 0;
  return async (byteCount) => {
    const nowMs = performance.now();
    busyUntilMs = Math.max(busyUntilMs, nowMs - MAX_BURST_MS) + (byteCount * 8) / (mbps * 1000);
    if (busyUntilMs > nowMs) await sleep(busyUntilMs - nowMs);
  };
}

async function* readThrottled(content: Buffer, throttle: Throttle): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    const chunk = content.subarray(offset, offset + CHUNK_BYTES);
    await throttle(chunk.length);
    yield chunk;
  }
}

async function sendFile(
  request: IncomingMessage,
  response: ServerResponse,
  throttle: Throttle,
): Promise<void> {
  const lastByteIndex = /^bytes=0-(\d+)$/.exec(request.headers.range ?? "")?.[1];
  const content = FILE_CONTENT.subarray(0, Number(lastByteIndex ?? Infinity) + 1);
  if (lastByteIndex !== undefined) {
    response.statusCode = 206;
    response.setHeader("Content-Range", `bytes 0-${content.length - 1}/${FILE_CONTENT.length}`);
  }
  response.setHeader("Accept-Ranges", "bytes");
  response.setHeader("Cache-Control", "no-store");
  response.setHeader("Content-Type", "application/octet-stream");
  response.setHeader("Content-Length", content.length);
  if (request.method === "HEAD") response.end();
  else await pipeline(readThrottled(content, throttle), response);
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  throttle: Throttle,
): Promise<void> {
  const { pathname } = new URL(request.url ?? "/", `http://${HOST}`);
  response.setHeaders(CORS_HEADERS);
  if (request.method === "OPTIONS") {
    response.writeHead(204).end();
  } else if (pathname === "/portal") {
    response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Sign in to Guest Wi-Fi</h1>");
  } else if (pathname !== FILE_PATH) {
    response.writeHead(404).end();
  } else if (request.method === "POST") {
    for await (const chunk of request) await throttle((chunk as Buffer).length);
    response.writeHead(204).end();
  } else {
    await sendFile(request, response, throttle);
  }
}

export interface StubServer {
  /** The URL of the test file. The path /portal on the same origin acts as a captive portal. */
  url: string;
  close(): void;
}

/** Starts a speed-test server on loopback. Port 0 takes any free port. */
export async function createStubServer({
  mbps,
  port = 0,
}: {
  mbps: number;
  port?: number;
}): Promise<StubServer> {
  const throttle = createThrottle(mbps);
  const server = createServer((request, response) => {
    // A cancelled test closes its connections in the middle of a body.
    handleRequest(request, response, throttle).catch(() => response.destroy());
  });
  await once(server.listen(port, HOST), "listening");
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}${FILE_PATH}`,
    close: () => server.close().closeAllConnections(),
  };
}
