import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

/** services/cipher's interface on Node's AES-GCM. The browser tests restore what this seals. */
export const nodeCipher = {
  async seal(bytes, key, additionalData) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv("aes-128-gcm", key, nonce).setAAD(additionalData);
    return new Uint8Array(
      Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]),
    );
  },
  async unseal(bytes, key, additionalData) {
    const cipher = createDecipheriv("aes-128-gcm", key, bytes.subarray(0, 12));
    cipher.setAAD(additionalData).setAuthTag(bytes.subarray(-16));
    return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()]));
  },
};
