import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

const NONCE_AND_TAG_BYTES = 12 + 16;

/** AES-GCM. Sealed bytes are the nonce, the ciphertext and the tag. */
export const cipher = {
  async seal(bytes, key, additionalData) {
    const sealed = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealed.combined();
  },

  async unseal(bytes, key, additionalData) {
    const sealed = AESSealedData.fromCombined(bytes);
    const opened = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key), {
      additionalData,
    });
    // Android hands back its whole buffer, which before Android 10 is 16 bytes too long.
    return opened.subarray(0, bytes.length - NONCE_AND_TAG_BYTES);
  },
};
