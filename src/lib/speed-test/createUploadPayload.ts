import { fromByteArray } from "base64-js";

import type { Crypto } from "~/services/crypto";

/** The block is larger than the window of the compressors that VPNs use, so it can be repeated. */
const RANDOM_BLOCK_BYTES = 196_608;

/**
 * Returns at least `minBytes` of random data. React Native encodes a typed array as base64 in
 * JavaScript for every request, which would cap the measured rate. A blob stays in native memory
 * but can be built only from text, so the random bytes are encoded once, here.
 */
export function createUploadPayload(
  crypto: Pick<Crypto, "getRandomBytes">,
  minBytes: number,
): Blob {
  const block = new Blob([fromByteArray(crypto.getRandomBytes(RANDOM_BLOCK_BYTES))]);
  return new Blob(Array.from({ length: Math.ceil(minBytes / block.size) }, () => block));
}
