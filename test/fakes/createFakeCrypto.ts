import { concatBytes } from "~/lib/files/concatBytes";
import type { Crypto } from "~/services/crypto";

const NONCE_BYTE_COUNT = 12;

function getRandomBytes(byteCount: number): Uint8Array<ArrayBuffer> {
  return new Uint8Array(byteCount).map(() => Math.random() * 256);
}

/** The real algorithms through Web Crypto, in Node or a browser. Only the randomness is weak. */
export function createFakeCrypto(): Crypto {
  const { subtle } = globalThis.crypto;
  return {
    getRandomBytes,
    computeSha256: async (bytes) =>
      new Uint8Array(await subtle.digest("SHA-256", bytes as BufferSource)),

    async deriveCipher(password, salt, iterations) {
      const passwordKey = await subtle.importKey(
        "raw",
        new TextEncoder().encode(password),
        "PBKDF2",
        false,
        ["deriveKey"],
      );
      const key = await subtle.deriveKey(
        { name: "PBKDF2", hash: "SHA-256", salt: salt as BufferSource, iterations },
        passwordKey,
        { name: "AES-GCM", length: 256 },
        false,
        ["encrypt", "decrypt"],
      );
      const getAlgorithm = (nonce: Uint8Array, additionalData: Uint8Array): AesGcmParams => ({
        name: "AES-GCM",
        iv: nonce as BufferSource,
        additionalData: additionalData as BufferSource,
      });
      return {
        async seal(plaintext, additionalData) {
          const nonce = getRandomBytes(NONCE_BYTE_COUNT);
          const ciphertext = await subtle.encrypt(
            getAlgorithm(nonce, additionalData),
            key,
            plaintext as BufferSource,
          );
          return concatBytes([nonce, new Uint8Array(ciphertext)]);
        },
        async open(sealedMessage, additionalData) {
          const algorithm = getAlgorithm(
            sealedMessage.subarray(0, NONCE_BYTE_COUNT),
            additionalData,
          );
          return new Uint8Array(
            await subtle.decrypt(
              algorithm,
              key,
              sealedMessage.subarray(NONCE_BYTE_COUNT) as BufferSource,
            ),
          );
        },
      };
    },
  };
}
