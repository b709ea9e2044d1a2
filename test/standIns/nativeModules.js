import { randomFillSync } from "node:crypto";
import { nodeCipher } from "../nodeCipher";
import { device, step } from "./device";

// In place of expo-crypto, expo-secure-store and AsyncStorage.

export { randomUUID } from "node:crypto";
export const getRandomValues = (array) => randomFillSync(array);
/** As in a development build. */
export const getRandomBytes = (length) => Uint8Array.from({ length }, () => Math.random() * 256);

export const AESEncryptionKey = { import: async (bytes) => bytes };
export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => bytes }) };

export const aesEncryptAsync = async (bytes, key, { additionalData }) =>
  AESSealedData.fromCombined(await nodeCipher.seal(bytes, key, additionalData));

/** As before Android 10, where the result has room for the tag as well. */
export async function aesDecryptAsync(sealed, key, { additionalData }) {
  const opened = await nodeCipher.unseal(await sealed.combined(), key, additionalData);
  const buffer = new Uint8Array(opened.length + 16);
  buffer.set(opened);
  return buffer;
}

const storeOf = (name) => ({
  getItem: async (key) => device[name].get(key) ?? null,
  async setItem(key, value) {
    step(`${name} set`);
    device[name].set(key, value);
  },
});

export const { getItem: getItemAsync, setItem: setItemAsync } = storeOf("secrets");
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 0;
export default storeOf("settings");
