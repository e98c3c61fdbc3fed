/** AES-256-GCM. A sealed message is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  seal(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if the key, `sealedMessage` or `additionalData` differs from those of `seal`. */
  open(sealedMessage: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface Crypto {
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** Derives the key with PBKDF2-HMAC-SHA256 over the UTF-8 encoding of `password`. */
  deriveCipher(password: string, salt: Uint8Array, iterationCount: number): Promise<Cipher>;
}
