import { getRandomValues } from "expo-crypto";

export { randomUUID as newId } from "expo-crypto";

// `getRandomBytes` falls back to `Math.random` in a development build.
export const randomBytes = (length) => getRandomValues(new Uint8Array(length));
