import * as SecureStore from "expo-secure-store";

// Readable while the phone is locked, for the backup made on leaving the app. Never copied to
// another phone, so that two phones can't write backups as one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
