import AsyncStorage from "@react-native-async-storage/async-storage";

/** Settings that belong to this phone and stay out of backups. */
export const deviceStore = {
  get: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
};
