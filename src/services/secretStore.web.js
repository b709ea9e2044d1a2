// A browser has no keychain. The code sits in the same profile as the records that it protects.
export { deviceStore as secretStore } from "./deviceStore";
