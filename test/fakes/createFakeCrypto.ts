import type { Crypto } from "~/services/crypto";

export function createFakeCrypto(): Crypto {
  return {} as Crypto;
}
