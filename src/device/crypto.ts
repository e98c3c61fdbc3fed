import { getRandomValues } from "expo-crypto";

import type { Crypto } from "~/services/crypto";

export function createDeviceCrypto(): Crypto {
  return {
    // expo-crypto's `getRandomBytes` stops at 1,024 bytes and can fall back to Math.random.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
