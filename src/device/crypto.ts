import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from "expo-crypto";

import type { Crypto } from "~/services/crypto";

import { KeyDerivation } from "../../modules/key-derivation";

export function createDeviceCrypto(): Crypto {
  return {
    // expo-crypto's `getRandomBytes` stops at 1,024 bytes and can fall back to Math.random.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    computeSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),

    async deriveCipher(password, salt, iterationCount) {
      const key = await AESEncryptionKey.import(
        await KeyDerivation.deriveKey(password, salt, iterationCount),
      );
      return {
        seal: async (plaintext, additionalData) =>
          (await aesEncryptAsync(plaintext, key, { additionalData })).combined(),
        async open(sealedMessage, additionalData) {
          const sealedData = AESSealedData.fromCombined(sealedMessage);
          const output = await aesDecryptAsync(sealedData, key, { additionalData });
          // expo-crypto returns its whole output buffer, which is 16 bytes too long before Android 10.
          return output.subarray(0, sealedMessage.length - sealedData.ivSize - sealedData.tagSize);
        },
      };
    },
  };
}
