import type { Crypto } from "~/services/crypto";

export function createFakeCrypto(): Crypto {
  return {
    getRandomBytes: (byteCount) => new Uint8Array(byteCount).map(() => Math.random() * 256),
  };
}
