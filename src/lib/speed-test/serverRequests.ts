import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";

import { createId } from "~/lib/database/createId";

import { SpeedTestError } from "./SpeedTestError";

const REQUEST_TIMEOUT_MS = 10_000;
const MIN_FILE_BYTES = 1_000_000;
const BINARY_CONTENT_TYPE = "application/octet-stream";

/** React Native keeps a blob's bytes in native memory until `close` or a garbage collection. */
type NativeBlob = Blob & { close?: () => void };

export interface ServerConnection {
  /** The URL of the test file. */
  url: string;
  signal: AbortSignal;
}

/** Rejects a response that is a web page, which is how a captive portal answers any request. */
async function sendRequest<Body>(
  { url, signal }: ServerConnection,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  const response = await axios.request<Body>({
    url,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...config,
  });
  if (/html/i.test(String(response.headers["content-type"])))
    throw new SpeedTestError("captivePortal", `${config.method} ${url} returned HTML.`);
  return response;
}

/** Sends a HEAD request, and returns the size of the test file in bytes. */
export async function requestFileSize(connection: ServerConnection): Promise<number> {
  const { headers } = await sendRequest(connection, {
    method: "HEAD",
    params: { nocache: createId() },
  });
  // A server that ignores the Range header would send the whole file into memory.
  if (headers["accept-ranges"] !== "bytes")
    throw new SpeedTestError("invalidServer", 'The Accept-Ranges header is not "bytes".');
  const fileBytes = Number(headers["content-length"] ?? 0);
  if (fileBytes < MIN_FILE_BYTES) {
    const message = `Content-Length is ${fileBytes}, expected at least ${MIN_FILE_BYTES}.`;
    throw new SpeedTestError("invalidServer", message);
  }
  return fileBytes;
}

/** Downloads the first `byteCount` bytes of the test file as a blob, which JavaScript never reads. */
export async function downloadBytes(
  connection: ServerConnection,
  byteCount: number,
): Promise<void> {
  const { data: blob } = await sendRequest<NativeBlob>(connection, {
    method: "GET",
    params: { nocache: createId() },
    headers: { Range: `bytes=0-${byteCount - 1}` },
    responseType: "blob",
  });
  const receivedBytes = blob.size;
  blob.close?.();
  if (receivedBytes !== byteCount) {
    const message = `Received ${receivedBytes} bytes, expected ${byteCount}.`;
    throw new SpeedTestError("invalidServer", message);
  }
}

/** Posts the first `byteCount` bytes of `payload`. */
export async function uploadBytes(
  connection: ServerConnection,
  payload: Blob,
  byteCount: number,
): Promise<void> {
  await sendRequest(connection, {
    method: "POST",
    headers: { "Content-Type": BINARY_CONTENT_TYPE },
    data: payload.slice(0, byteCount, BINARY_CONTENT_TYPE),
    // axios does not recognize React Native's Blob, and would serialize it as JSON.
    transformRequest: [],
  });
}
