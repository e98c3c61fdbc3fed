import { aesDecryptAsync, aesEncryptAsync } from "expo-crypto";

import { KeyDerivation } from "../../modules/key-derivation";
import { createDeviceCrypto } from "./crypto";

jest.mock("../../modules/key-derivation", () => ({
  KeyDerivation: { deriveKey: jest.fn(async () => Uint8Array.of(7)) },
}));
jest.mock("expo-crypto", () => ({
  AESEncryptionKey: { import: async (keyBytes) => ({ keyBytes }) },
  AESSealedData: { fromCombined: (combinedBytes) => ({ combinedBytes, ivSize: 12, tagSize: 16 }) },
  aesEncryptAsync: jest.fn(async () => ({ combined: async () => Uint8Array.of(9) })),
  aesDecryptAsync: jest.fn(async () => new Uint8Array(0)),
}));

const [salt, message, additionalData] = [Uint8Array.of(1), Uint8Array.of(2), Uint8Array.of(3)];
const expectedKey = { keyBytes: Uint8Array.of(7) };
const deriveCipher = () => createDeviceCrypto().deriveCipher("abc1", salt, 600_000);

test("the iterations run in the native module", async () => {
  await deriveCipher();

  expect(KeyDerivation.deriveKey).toHaveBeenCalledWith("abc1", salt, 600_000);
});

test("sealing uses the derived key and authenticates the additional data", async () => {
  await (await deriveCipher()).seal(message, additionalData);

  expect(aesEncryptAsync).toHaveBeenCalledWith(message, expectedKey, { additionalData });
});

test("opening passes the sealed message as bytes, as Android requires", async () => {
  await (await deriveCipher()).open(message, additionalData);

  expect(aesDecryptAsync).toHaveBeenCalledWith(
    expect.objectContaining({ combinedBytes: message }),
    expectedKey,
    { additionalData },
  );
});

test.each([
  ["no surplus bytes", 0],
  ["the 16 surplus bytes of Android 8 and 9", 16],
])("opening returns only the plaintext from an output with %s", async (_, surplusByteCount) => {
  aesDecryptAsync.mockResolvedValueOnce(Uint8Array.of(4, 5, ...new Uint8Array(surplusByteCount)));

  const plaintext = await (await deriveCipher()).open(new Uint8Array(12 + 2 + 16), additionalData);

  expect(plaintext).toEqual(Uint8Array.of(4, 5));
});
