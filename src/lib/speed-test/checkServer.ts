import { z } from "zod";

import type { Crypto } from "~/services/crypto";

import { createUploadPayload } from "./createUploadPayload";
import {
  downloadBytes,
  requestFileSize,
  uploadBytes,
  type ServerConnection,
} from "./serverRequests";
import { MIN_REQUEST_BYTES } from "./throughput";

const serverUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns the trimmed URL, or null unless `text` is an absolute HTTP or HTTPS URL. */
export function parseServerUrl(text: string): string | null {
  return serverUrlSchema.safeParse(text.trim()).data ?? null;
}

/** Sends one small request of each kind that a speed test uses, and rejects if one fails. */
export async function checkServer(
  connection: ServerConnection,
  crypto: Pick<Crypto, "getRandomBytes">,
): Promise<void> {
  await requestFileSize(connection);
  await downloadBytes(connection, MIN_REQUEST_BYTES);
  await uploadBytes(connection, createUploadPayload(crypto, MIN_REQUEST_BYTES), MIN_REQUEST_BYTES);
}
