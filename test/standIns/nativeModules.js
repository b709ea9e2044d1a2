import { randomBytes } from "node:crypto";
import { device, step } from "./device";

// In place of expo-crypto, expo-secure-store, AsyncStorage and services/cipher.

export { randomUUID } from "node:crypto";
export { nodeCipher as cipher } from "../nodeCipher";
export const getRandomBytes = (length) => new Uint8Array(randomBytes(length));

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
