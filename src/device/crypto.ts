import type { Crypto } from "~/services/crypto";

export function createDeviceCrypto(): Crypto {
  return {} as Crypto;
}
