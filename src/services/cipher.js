import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

/** AES-GCM. Sealed bytes are the nonce, the ciphertext and the tag. */
export const cipher = {
  async seal(bytes, key, additionalData) {
    const sealed = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealed.combined();
  },
  unseal: async (bytes, key, additionalData) =>
    aesDecryptAsync(AESSealedData.fromCombined(bytes), await AESEncryptionKey.import(key), {
      additionalData,
    }),
};
