import AsyncStorage from "@react-native-async-storage/async-storage";
import { createSignal } from "./signal";

const changes = createSignal();

/** Settings that belong to this phone and stay out of backups. */
export const deviceStore = {
  get: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  async set(key, value) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
    changes.announce(key);
  },
  onChange: changes.subscribe,
};
